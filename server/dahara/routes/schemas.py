from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dahara.core.enums import Region, Visibility
from dahara.core.pagination import PageQuery
from dahara.core.positions import PositionQuery
from dahara.core.schemas import ApiModel, Description, SearchQuery, Title
from dahara.maps.schemas import MapCluster, MapQuery
from dahara.routes.models import Difficulty, RidingType, RouteFact
from dahara.tracks.schemas import (
    ElevationProfile,
    LineString,
    LineStringInput,
    PhotoUrls,
    SegmentStartIndexes,
    TrackInput,
)
from dahara.users.schemas import UserSummary

_Kilometres = Annotated[float, Field(ge=0, le=100_000)]
_Facts = Annotated[list[RouteFact], Field(max_length=len(RouteFact))]


class RouteFilters(ApiModel):
    q: SearchQuery | None = None
    region: Region | None = None
    difficulty: Difficulty | None = None
    type: RidingType | None = None
    min_km: _Kilometres | None = None
    max_km: _Kilometres | None = None
    author_id: UUID | None = None


class RouteListQuery(PositionQuery, RouteFilters, PageQuery):
    """Newest first; nearest start first when `lat` and `lng` are given."""


class RouteMapQuery(RouteFilters, MapQuery):
    pass


class _RouteFields(ApiModel):
    id: UUID
    author_id: UUID | None
    title: str
    title_en: str | None
    region: Region
    difficulty: Difficulty
    riding_type: RidingType
    visibility: Visibility
    distance_km: float
    elevation_m: int | None
    estimated_duration_s: int
    facts: list[RouteFact]
    geometry: LineString
    segment_start_indexes: list[int]
    hidden_at: datetime | None
    created_at: datetime


class RouteSummary(_RouteFields):
    """A list item, whose `geometry` is simplified."""

    cover_url: str | None
    distance_to_start_km: float | None


class RouteSource(ApiModel):
    url: str
    credit: str


class RouteDetail(_RouteFields):
    author: UserSummary | None
    description: str
    photo_urls: list[str]
    elevation_profile: ElevationProfile
    source: RouteSource | None
    is_horse_access_unverified: bool


class RouteMap(ApiModel):
    """`routes` holds the lines in view when at most 20 routes start there; otherwise none."""

    total_count: int
    clusters: list[MapCluster]
    routes: list[RouteSummary]


class RouteCreate(ApiModel):
    """The track comes from exactly one of `tripId` and `geometry`."""

    id: UUID
    trip_id: UUID | None = None
    geometry: LineStringInput | None = None
    segment_start_indexes: SegmentStartIndexes = Field(default=[0])
    trims_endpoints: bool = True
    title: Title
    description: Description = ""
    region: Region
    difficulty: Difficulty
    riding_type: RidingType
    visibility: Visibility
    facts: _Facts = Field(default=[])
    photo_urls: PhotoUrls = Field(default=[])

    @model_validator(mode="after")
    def check_track_source(self) -> Self:
        if (self.trip_id is None) == (self.geometry is None):
            raise ValueError("exactly one of tripId and geometry is required")
        return self


class RouteUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    title: Title | None = None
    description: Description | None = None
    region: Region | None = None
    difficulty: Difficulty | None = None
    riding_type: RidingType | None = None
    visibility: Visibility | None = None
    facts: _Facts | None = None
    photo_urls: PhotoUrls | None = None


class RoutePreviewQuery(ApiModel):
    trims_endpoints: bool = True


class RoutePreviewInput(TrackInput, RoutePreviewQuery):
    pass


class RoutePreview(ApiModel):
    """The exact line that publishing would store. `geometry` is null if trimming leaves none."""

    geometry: LineString | None
    segment_start_indexes: list[int]
    distance_km: float
    elevation_m: int | None
    elevation_profile: ElevationProfile
