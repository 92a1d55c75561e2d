from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.clock import get_now
from dahara.core.enums import Region
from dahara.core.models import Base, Entity
from dahara.core.search import define_search_column, define_search_index
from dahara.moderation.hiding import Hideable


class Group(Hideable, Entity):
    __tablename__ = "groups"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "region", "created_at", "id"),
        define_search_index("groups"),
    )

    # Grants no rights: those come from `GroupMember.is_admin`.
    creator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    region: Mapped[Region]
    is_private: Mapped[bool]
    photo_url: Mapped[str | None]
    search_text: Mapped[str] = define_search_column("name", "description")


class MemberStatus(StrEnum):
    PENDING = "pending"
    MEMBER = "member"


class GroupMember(Base):
    __tablename__ = "group_members"
    __table_args__ = (
        Index(None, "group_id", "status", "joined_at", "user_id"),
        CheckConstraint("status = 'member' OR NOT is_admin", name="admin_is_member"),
    )

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[MemberStatus]
    is_admin: Mapped[bool] = mapped_column(default=False)
    # The time of the request while it is pending, then of its approval.
    joined_at: Mapped[datetime] = mapped_column(default=get_now)


class GroupRemoval(Base):
    """A user whom an admin removed, and who needs approval to return even to a public group."""

    __tablename__ = "group_removals"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
