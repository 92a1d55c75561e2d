from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.clock import get_now
from dahara.core.models import Base, Entity


class RideProposal(Entity):
    """Its organiser, its note and its visibility are those of the message that carries it."""

    __tablename__ = "ride_proposals"
    __table_args__ = (Index(None, "group_id", "starts_at", "id"),)

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    route_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("routes.id", ondelete="SET NULL"), index=True
    )
    starts_at: Mapped[datetime]
    meeting_point: Mapped[str]
    cancelled_at: Mapped[datetime | None]


class ProposalAnswer(Base):
    __tablename__ = "proposal_answers"

    proposal_id: Mapped[UUID] = mapped_column(
        ForeignKey("ride_proposals.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_going: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
