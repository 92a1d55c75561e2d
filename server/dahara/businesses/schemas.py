from datetime import datetime
from typing import Annotated
from uuid import UUID

from dahara.businesses.models import BusinessType, ClaimStatus
from dahara.businesses.phones import BusinessPhone
from dahara.core.pagination import PageQuery
from dahara.core.positions import PositionQuery
from dahara.core.schemas import (
    NO_NUL,
    ApiModel,
    Description,
    Latitude,
    Longitude,
    SearchQuery,
    Title,
    limit_text,
)
from dahara.maps.schemas import MapCluster, MapQuery


class BusinessFilters(ApiModel):
    q: SearchQuery | None = None
    type: BusinessType | None = None


class BusinessListQuery(PositionQuery, BusinessFilters, PageQuery):
    """By name; nearest first when `lat` and `lng` are given."""


class BusinessMapQuery(BusinessFilters, MapQuery):
    pass


class _BusinessFields(ApiModel):
    id: UUID
    name: str
    type: BusinessType
    phone: str
    lat: float
    lng: float
    service_area: str
    verified: bool
    hidden_at: datetime | None


class BusinessSummary(_BusinessFields):
    distance_km: float | None


class BusinessDetail(_BusinessFields):
    """The owner is never named. `claimStatus` is that of the caller's own claim."""

    description: str
    has_mobile_phone: bool
    is_mine: bool
    is_claimable: bool
    claim_status: ClaimStatus | None


class BusinessMap(ApiModel):
    """`businesses` holds those in view when there are at most 20; otherwise none."""

    total_count: int
    clusters: list[MapCluster]
    businesses: list[BusinessSummary]


class BusinessUpdate(ApiModel):
    name: Title
    type: BusinessType
    phone: BusinessPhone
    lat: Latitude
    lng: Longitude
    service_area: Annotated[str, limit_text(200), NO_NUL] = ""
    description: Description = ""


class BusinessCreate(BusinessUpdate):
    id: UUID


class BusinessClaimInput(ApiModel):
    note: Annotated[str, limit_text(500), NO_NUL] = ""
