from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from dahara.core.clock import get_now
from dahara.core.models import Entity


class FlagTargetType(StrEnum):
    AD = "ad"
    ROUTE = "route"
    TRIP = "trip"
    MESSAGE = "message"
    GROUP = "group"
    BUSINESS = "business"
    HAZARD = "hazard"
    PROFILE = "profile"


class FlagReason(StrEnum):
    SPAM = "spam"
    FRAUD = "fraud"
    OFFENSIVE = "offensive"
    ANIMAL_WELFARE = "animal_welfare"
    INACCURATE = "inaccurate"
    PRIVACY = "privacy"
    OTHER = "other"


class CaseStatus(StrEnum):
    # Has flags that no editor has reviewed. The item is hidden once there are enough of them.
    PENDING = "pending"
    HIDDEN = "hidden"
    RESTORED = "restored"


def _define_target_column(table_name: str) -> MappedColumn[UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"), unique=True)


class ModerationCase(Entity):
    """The moderation state of one item, from its first flag or its hiding by an editor."""

    __tablename__ = "moderation_cases"
    __table_args__ = (Index(None, "status", "status_changed_at", "id"),)

    target_type: Mapped[FlagTargetType]
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.PENDING)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_now)
    # Shown to the owner. Null while the item is visible.
    hidden_reason: Mapped[FlagReason | None]

    # Exactly one is set. They are foreign keys, so that every deletion of the item cascades.
    ad_id: Mapped[UUID | None] = _define_target_column("ads")
    route_id: Mapped[UUID | None] = _define_target_column("routes")
    trip_id: Mapped[UUID | None] = _define_target_column("trips")
    message_id: Mapped[UUID | None] = _define_target_column("messages")
    group_id: Mapped[UUID | None] = _define_target_column("groups")
    business_id: Mapped[UUID | None] = _define_target_column("businesses")
    hazard_id: Mapped[UUID | None] = _define_target_column("hazard_reports")
    profile_id: Mapped[UUID | None] = _define_target_column("users")


class ContentFlag(Entity):
    """Kept after its review, so that the same user cannot flag the item again."""

    __tablename__ = "content_flags"
    __table_args__ = (
        UniqueConstraint("case_id", "user_id"),
        Index(None, "user_id", "created_at"),
    )

    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    reason: Mapped[FlagReason]
    is_dismissed: Mapped[bool] = mapped_column(default=False)
