from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dahara.ads.models import AdBoard, AdStatus
from dahara.core.enums import Region
from dahara.core.pagination import Page, PageQuery
from dahara.core.schemas import NO_NUL, ApiModel, Description, Name, SearchQuery, Title, limit_text
from dahara.horses.models import HorseSex
from dahara.media.schemas import MediaUrl
from dahara.users.models import RiderLevel
from dahara.users.schemas import UserSummary

_Category = Annotated[str, limit_text(40, min_length=1), NO_NUL]
_PriceIls = Annotated[int, Field(ge=0, le=1_000_000)]


class AdListQuery(PageQuery):
    """Most recently published or renewed first."""

    q: SearchQuery | None = None
    board: AdBoard | None = None
    region: Region | None = None
    category: _Category | None = None
    min_price: _PriceIls | None = None
    max_price: _PriceIls | None = None


class _AdFields(ApiModel):
    id: UUID
    user_id: UUID
    board: AdBoard
    category: str
    title: str
    price_ils: int
    region: Region
    age_years: int | None
    sex: HorseSex | None
    status: AdStatus
    hidden_at: datetime | None
    created_at: datetime
    expires_at: datetime


class AdSummary(_AdFields):
    cover_url: str | None


class AdDetail(_AdFields):
    seller: UserSummary
    description: str
    photo_urls: list[str]
    breed: str | None
    height_cm: int | None
    rider_level: RiderLevel | None
    is_favorite: bool


class MyAdPage(Page[AdSummary]):
    active_count: int


class AdHorseFields(ApiModel):
    """Ignored on the equipment board."""

    age_years: Annotated[int, Field(ge=0, le=50)] | None = None
    sex: HorseSex | None = None
    breed: Name | None = None
    height_cm: Annotated[int, Field(ge=40, le=230)] | None = None
    rider_level: RiderLevel | None = None


class AdUpdate(AdHorseFields):
    """The first photo is the cover. An ad on the horses board needs at least one."""

    board: AdBoard
    category: _Category
    title: Title
    description: Description = ""
    price_ils: Annotated[_PriceIls, Field(strict=True)]
    region: Region
    photo_urls: Annotated[list[MediaUrl], Field(max_length=8)] = Field(default=[])


class AdCreate(AdUpdate):
    id: UUID


class AdStatusUpdate(ApiModel):
    """`active` renews the ad: it is on the board for 60 days from now."""

    status: Literal[AdStatus.ACTIVE, AdStatus.SOLD, AdStatus.REMOVED]


class AdFavoriteUpdate(ApiModel):
    is_favorite: bool
