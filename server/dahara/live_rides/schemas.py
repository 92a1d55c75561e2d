from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dahara.core.schemas import ApiModel, Latitude, Longitude, Timestamp
from dahara.live_rides.models import LiveRideLanguage

# src/companion/trackBatch.ts has the same limit.
_MAX_BATCH_POINT_COUNT = 1000


class LiveLinkInput(ApiModel):
    language: LiveRideLanguage


class ReturnTimeInput(ApiModel):
    language: LiveRideLanguage
    return_at: Timestamp


class LiveTrackPoint(ApiModel):
    lat: Latitude
    lng: Longitude
    is_segment_start: bool = False


class LivePosition(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0, le=10_000)]
    located_at: Timestamp


class LiveTrackBatch(ApiModel):
    """`points` are the recording's points from `start_index` on."""

    recording_id: UUID
    start_index: Annotated[int, Field(ge=0, le=10_000_000)]
    points: Annotated[list[LiveTrackPoint], Field(max_length=_MAX_BATCH_POINT_COUNT)]
    last_position: LivePosition


class LiveRideState(ApiModel):
    id: UUID
    share_url: str | None
    return_at: datetime | None
    # The link that the contacts receive; null until the alert is raised.
    alert_url: str | None
    # 0 without a return time.
    reachable_contact_count: int
    expires_at: datetime


class CurrentLiveRide(ApiModel):
    ride: LiveRideState | None


class LiveTrackReceipt(ApiModel):
    ride: LiveRideState
    # The `start_index` of the next batch.
    next_index: int
