from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Entity


class EmergencyNumber(StrEnum):
    AMBULANCE = "101"
    POLICE = "100"
    FIRE = "102"


class EmergencyContact(Entity):
    __tablename__ = "emergency_contacts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]


class DistressEvent(Entity):
    """`created_at` is the phone's time of dialling, which can precede the upload by days."""

    __tablename__ = "distress_events"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        CheckConstraint("num_nulls(lat, lng, accuracy_m) IN (0, 3)", name="complete_position"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    dialed_number: Mapped[EmergencyNumber]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    located_at: Mapped[datetime | None]
