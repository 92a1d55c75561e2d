from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.enums import Region
from dahara.core.models import Base
from dahara.editor.publishing import Publication

# Bounds how far before a date range an overlapping event can start, so an index serves the range.
MAX_EVENT_DURATION = timedelta(days=31)


class EventType(StrEnum):
    COMPETITION = "competition"
    SHOW = "show"
    FUNDAY = "funday"
    WORKSHOP = "workshop"


class Event(Publication):
    __tablename__ = "events"
    __table_args__ = (Index(None, "starts_at", "id"), Index(None, "updated_at", "id"))
    log_noun = "event"

    type: Mapped[EventType]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    region: Mapped[Region]
    venue: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    description: Mapped[str]
    image_url: Mapped[str | None]


class EventInterest(Base):
    __tablename__ = "event_interests"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
