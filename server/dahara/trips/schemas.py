from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dahara.core.enums import Region, Visibility
from dahara.core.pagination import PageQuery
from dahara.core.schemas import ApiModel, Timestamp, Title
from dahara.tracks.schemas import ElevationProfile, LineString, PhotoUrls, TrackInput
from dahara.users.schemas import UserSummary

_MAX_DURATION_S = 365 * 24 * 3600

ParticipantIds = Annotated[list[UUID], Field(max_length=30)]


class TripCreate(TrackInput):
    id: UUID
    title: Title
    started_at: Timestamp
    ended_at: Timestamp
    duration_s: int = Field(ge=0, le=_MAX_DURATION_S, description="Excludes pauses.")
    visibility: Visibility = Visibility.PRIVATE
    photo_urls: PhotoUrls = Field(default=[])
    route_id: UUID | None = None
    horse_id: UUID | None = None
    participants: ParticipantIds = Field(default=[])

    @model_validator(mode="after")
    def check_time_order(self) -> Self:
        if self.ended_at < self.started_at:
            raise ValueError("endedAt must not precede startedAt")
        return self


class TripUpdate(ApiModel):
    """An omitted or null field keeps its value, but a null `horseId` removes the horse."""

    title: Title | None = None
    visibility: Visibility | None = None
    photo_urls: PhotoUrls | None = None
    participants: ParticipantIds | None = None
    horse_id: UUID | None = None


class TripListQuery(PageQuery):
    horse_id: UUID | None = None


class _TripFields(ApiModel):
    id: UUID
    user_id: UUID
    user: UserSummary
    route_id: UUID | None
    horse_id: UUID | None = Field(description="Null for other viewers.")
    title: str
    started_at: datetime
    ended_at: datetime
    duration_s: int
    distance_km: float
    elevation_m: int | None
    visibility: Visibility
    region: Region
    geometry: LineString | None = Field(
        description="Trimmed for other viewers, and null if the whole ride is near an endpoint."
    )
    segment_start_indexes: list[int]
    hidden_at: datetime | None


class TripSummary(_TripFields):
    """A list item, whose `geometry` is simplified."""

    cover_url: str | None


class TripDetail(_TripFields):
    photo_urls: list[str]
    participants: list[UUID] = Field(description="Empty unless the viewer took part.")
    elevation_profile: ElevationProfile
    published_route_id: UUID | None = Field(description="Null for other viewers.")


class TripTotals(ApiModel):
    trip_count: int
    distance_km: float
    duration_s: int
    elevation_m: int
