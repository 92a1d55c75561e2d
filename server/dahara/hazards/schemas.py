from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dahara.authorities.schemas import Authority
from dahara.core.clock import get_now
from dahara.core.schemas import NO_NUL, ApiModel, Latitude, Longitude, Timestamp, limit_text
from dahara.hazards.models import HazardAnswerKind, HazardCategory, HazardStatus
from dahara.media.schemas import MediaUrl

HazardText = Annotated[str, limit_text(500), NO_NUL]
# A phone's clock may run fast.
_PastTimestamp = Annotated[Timestamp, AfterValidator(lambda value: min(value, get_now()))]


class HazardPosition(ApiModel):
    lat: Latitude
    lng: Longitude


class HazardReportCreate(HazardPosition):
    id: UUID
    category: HazardCategory
    description: HazardText = ""
    media_urls: Annotated[list[MediaUrl], Field(max_length=5)] = Field(default=[])
    observed_at: _PastTimestamp | None = None


class HazardAnswerUpdate(ApiModel):
    answer: HazardAnswerKind
    answered_at: _PastTimestamp | None = None


class HazardActor(StrEnum):
    REPORTER = "reporter"
    RIDERS = "riders"
    EDITOR = "editor"
    SYSTEM = "system"


class HazardStatusChange(ApiModel):
    status: HazardStatus
    changed_at: datetime
    actor: HazardActor
    note: str
    authority_name_he: str
    authority_name_en: str


class HazardMarker(ApiModel):
    id: UUID
    category: HazardCategory
    lat: float
    lng: float


class HazardMap(ApiModel):
    """The newest open hazards in view. `isTruncated` means that zooming in shows more."""

    items: list[HazardMarker]
    is_truncated: bool


class HazardSummary(HazardMarker):
    """What any rider may see: nothing in it identifies the reporter."""

    description: str
    media_urls: list[str]
    observed_at: datetime
    confirmed_at: datetime | None


class NearbyHazard(HazardSummary):
    distance_m: int


class NearbyHazards(ApiModel):
    items: list[NearbyHazard]


class RouteHazard(HazardSummary):
    # Read from JSON, which PostgreSQL writes in the session's time zone.
    observed_at: Timestamp
    confirmed_at: Timestamp | None
    distance_along_km: float
    distance_from_route_m: int


class RouteHazards(ApiModel):
    items: list[RouteHazard]


class HazardReportSummary(HazardSummary):
    status: HazardStatus
    authority: Authority
    hidden_at: datetime | None
    created_at: datetime


class HazardReportDetail(HazardReportSummary):
    """`history` is empty unless the caller is the reporter or an editor."""

    is_mine: bool
    history: list[HazardStatusChange]
    is_delivery_delayed: bool
    confirmation_count: int
    cleared_count: int
    my_answer: HazardAnswerKind | None
