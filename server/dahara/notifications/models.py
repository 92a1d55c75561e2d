from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Entity


class NotificationKind(StrEnum):
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"
    JOIN_REQUEST = "join_request"
    JOIN_APPROVED = "join_approved"
    RIDE_PROPOSAL = "ride_proposal"
    RIDE_CANCELLED = "ride_cancelled"
    TRIP_PARTICIPANT = "trip_participant"
    REPORT_STATUS = "report_status"
    AD_EXPIRING = "ad_expiring"
    CLAIM_APPROVED = "claim_approved"
    CLAIM_REJECTED = "claim_rejected"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "created_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The item that the notification opens; `kind` determines its table.
    target_id: Mapped[UUID] = mapped_column(index=True)
    # A group's name, an ad's title or a report's status; never a user's name.
    subject: Mapped[str]
    read_at: Mapped[datetime | None]
