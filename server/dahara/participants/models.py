from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Base


class TripParticipant(Base):
    __tablename__ = "trip_participants"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The row outlives a participant's own removal, so that the owner cannot name them again.
    has_left: Mapped[bool] = mapped_column(default=False)
