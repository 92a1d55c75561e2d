from datetime import date, datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dahara.core.enums import Region
from dahara.core.pagination import PageQuery
from dahara.core.schemas import ApiModel, Description, Latitude, Longitude, Timestamp, Title
from dahara.events.models import MAX_EVENT_DURATION, EventType
from dahara.media.schemas import MediaUrl

_Date = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]


class EventListQuery(PageQuery):
    """Events that overlap the inclusive range of Israel dates, earliest first.

    Without `fromDate`, the range starts now.
    """

    type: EventType | None = None
    region: Region | None = None
    from_date: _Date | None = None
    to_date: _Date | None = None
    only_interested: bool = False


class EventSummary(ApiModel):
    id: UUID
    title: str
    type: EventType
    starts_at: datetime
    ends_at: datetime
    region: Region
    venue: str
    image_url: str | None
    published_at: datetime | None
    is_interested: bool


class EventDetail(EventSummary):
    lat: float
    lng: float
    description: str
    interested_count: int


class EventInterestUpdate(ApiModel):
    is_interested: bool


class EventUpdate(ApiModel):
    title: Title
    type: EventType
    starts_at: Timestamp
    ends_at: Timestamp
    region: Region
    venue: Title
    lat: Latitude
    lng: Longitude
    description: Description = ""
    image_url: MediaUrl | None = None
    is_published: bool

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if not timedelta(0) < self.ends_at - self.starts_at <= MAX_EVENT_DURATION:
            raise ValueError(
                f"endsAt must follow startsAt by at most {MAX_EVENT_DURATION.days} days"
            )
        return self


class EventCreate(EventUpdate):
    id: UUID
