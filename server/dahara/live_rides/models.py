from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Double, ForeignKey, Index, Integer, text
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Base, Entity


class LiveRideLanguage(StrEnum):
    HEBREW = "he"
    ENGLISH = "en"


class OverdueMessageStatus(StrEnum):
    ALERT_PENDING = "alert_pending"
    ALERT_SENT = "alert_sent"
    ALL_CLEAR_PENDING = "all_clear_pending"
    CLOSED = "closed"


class LiveRide(Entity):
    """The shared link and the overdue alert of one ride. Each works without the other."""

    __tablename__ = "live_rides"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_live_rides_armed", "return_at", postgresql_where=text("alert_token IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    language: Mapped[LiveRideLanguage]
    share_token: Mapped[str | None] = mapped_column(unique=True)
    return_at: Mapped[datetime | None]
    # Set while an alert is raised. Revoking the shared link leaves it valid.
    alert_token: Mapped[str | None] = mapped_column(unique=True)
    ended_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def needs_positions(self) -> bool:
        return self.ended_at is None and (self.share_token or self.return_at) is not None


class LiveTrack(Base):
    """Every position that is stored for a live ride."""

    __tablename__ = "live_tracks"

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("live_rides.id", ondelete="CASCADE"), primary_key=True
    )
    recording_id: Mapped[UUID]
    lats: Mapped[list[float]] = mapped_column(ARRAY(Double))
    lngs: Mapped[list[float]] = mapped_column(ARRAY(Double))
    segment_start_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # The last position, which also changes while the rider rests and the track does not grow.
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    located_at: Mapped[datetime]


class OverdueMessage(Entity):
    """One alert to one contact, and its all-clear."""

    __tablename__ = "overdue_messages"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("live_rides.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Counts from 0 within each alert.
    contact_index: Mapped[int]
    phone: Mapped[str] = mapped_column(index=True)
    email: Mapped[str | None] = mapped_column(index=True)
    status: Mapped[OverdueMessageStatus]
    # Null while nothing is pending.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
