from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dahara.ads.models import Ad
from dahara.core.models import Base, Entity
from dahara.moderation.hiding import Hideable
from dahara.proposals.models import RideProposal


class Conversation(Entity):
    """The chat of the group that refers to it, or the direct chat of two users."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="ordered_users"),
    )

    # Null in a group's conversation, and after the user deletes the account.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    second_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    last_sequence: Mapped[int] = mapped_column(server_default="0")


class Message(Hideable, Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        Index(None, "sender_id", "created_at"),
        Index(None, "proposal_id", postgresql_where=text("proposal_id IS NOT NULL")),
        Index(None, "ad_id", postgresql_where=text("ad_id IS NOT NULL")),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Counts from 1 within the conversation, without gaps.
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    text: Mapped[str] = mapped_column(server_default="")
    media_url: Mapped[str | None]
    proposal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(RideProposal.id, ondelete="SET NULL")
    )
    ad_id: Mapped[UUID | None] = mapped_column(ForeignKey(Ad.id, ondelete="SET NULL"))
    # A deleted message loses its content but keeps its row, and so its sequence number.
    deleted_at: Mapped[datetime | None]


class ReadMarker(Base):
    __tablename__ = "read_markers"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sequence: Mapped[int]
