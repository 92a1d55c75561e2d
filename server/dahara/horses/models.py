import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dahara.businesses.models import BusinessType
from dahara.core.models import Entity


class HorseSex(StrEnum):
    MARE = "mare"
    GELDING = "gelding"
    STALLION = "stallion"


class CareType(StrEnum):
    SHOEING = "shoeing"
    DEWORMING = "deworming"
    VACCINATION = "vaccination"
    VET = "vet"
    DENTAL = "dental"
    OTHER = "other"


class Vaccine(StrEnum):
    INFLUENZA = "influenza"
    TETANUS = "tetanus"
    RABIES = "rabies"
    WEST_NILE = "west_nile"
    HERPES = "herpes"
    OTHER = "other"


class Horse(Entity):
    __tablename__ = "horses"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    sex: Mapped[HorseSex]
    breed: Mapped[str | None]
    birth_year: Mapped[int | None]
    color: Mapped[str | None]
    photo_url: Mapped[str | None]


class CareRecord(Entity):
    """Its kind is `type` together with `vaccine`, which only a vaccination has."""

    __tablename__ = "care_records"
    __table_args__ = (Index(None, "horse_id", "date", "created_at", "id"),)

    horse_id: Mapped[UUID] = mapped_column(ForeignKey("horses.id", ondelete="CASCADE"))
    type: Mapped[CareType]
    vaccine: Mapped[Vaccine | None]
    date: Mapped[dt.date]
    next_due: Mapped[dt.date | None]
    notes: Mapped[str] = mapped_column(default="")
    # A name, so that the history outlives the listing or the private contact.
    performed_by: Mapped[str | None]
    business_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("businesses.id", ondelete="SET NULL"), index=True
    )


class HorseProfessional(Entity):
    """A linked listing, or without `business_id` a private contact."""

    __tablename__ = "horse_professionals"
    __table_args__ = (UniqueConstraint("horse_id", "business_id"),)

    horse_id: Mapped[UUID] = mapped_column(ForeignKey("horses.id", ondelete="CASCADE"))
    business_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("businesses.id", ondelete="SET NULL"), index=True
    )
    role: Mapped[BusinessType]
    # For a link, copied from the listing and shown only if the listing is deleted or hidden.
    name: Mapped[str]
    phone: Mapped[str]
