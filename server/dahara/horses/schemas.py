import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from dahara.businesses.models import BusinessType
from dahara.businesses.phones import BusinessPhone
from dahara.core.clock import get_israel_date
from dahara.core.schemas import NO_NUL, ApiModel, Name, Title, limit_text
from dahara.horses.intervals import compute_default_next_due
from dahara.horses.models import CareType, HorseSex, Vaccine
from dahara.media.schemas import MediaUrl

_MIN_YEAR = 1970
_MAX_YEAR = 2200
# The phone's clock, which dates a record made offline, can be ahead of the server's.
_CLOCK_TOLERANCE = dt.timedelta(days=1)


def _get_latest_date() -> dt.date:
    return get_israel_date() + _CLOCK_TOLERANCE


class HorseUpdate(ApiModel):
    name: Name
    sex: HorseSex
    breed: Name | None = None
    birth_year: int | None = Field(default=None, ge=_MIN_YEAR, le=_MAX_YEAR)
    color: Name | None = None
    photo_url: MediaUrl | None = None

    @field_validator("birth_year")
    @classmethod
    def reject_future_year(cls, year: int | None) -> int | None:
        if year is not None and year > _get_latest_date().year:
            raise ValueError("birthYear must not be in the future")
        return year


class HorseCreate(HorseUpdate):
    id: UUID


class HorseDetail(ApiModel):
    id: UUID
    name: str
    sex: HorseSex
    breed: str | None
    birth_year: int | None
    color: str | None
    photo_url: str | None
    ride_count: int
    distance_km: float


class CareRecordUpdate(ApiModel):
    type: CareType
    vaccine: Vaccine | None = Field(
        default=None, description="Ignored unless `type` is vaccination; then `other` by default."
    )
    date: dt.date
    next_due: dt.date | None = Field(
        default=None, description="Omitted: the default interval of `type`. Null: nothing is due."
    )
    notes: Annotated[str, limit_text(1000), NO_NUL] = ""
    performed_by: Title | None = None
    business_id: UUID | None = None

    @field_validator("date")
    @classmethod
    def check_date_range(cls, value: dt.date) -> dt.date:
        if value.year < _MIN_YEAR or value > _get_latest_date():
            raise ValueError(f"date must be between the year {_MIN_YEAR} and today")
        return value

    @model_validator(mode="after")
    def apply_defaults(self) -> Self:
        is_vaccination = self.type == CareType.VACCINATION
        self.vaccine = (self.vaccine or Vaccine.OTHER) if is_vaccination else None
        if "next_due" not in self.model_fields_set:
            self.next_due = compute_default_next_due(self.type, self.date)
        if self.next_due is not None and self.next_due <= self.date:
            raise ValueError("nextDue must be later than date")
        return self


class CareRecordCreate(CareRecordUpdate):
    id: UUID


class CareRecordDetail(ApiModel):
    id: UUID
    horse_id: UUID
    type: CareType
    vaccine: Vaccine | None
    date: dt.date
    next_due: dt.date | None
    notes: str
    performed_by: str | None
    business_id: UUID | None


class ProfessionalUpdate(ApiModel):
    role: BusinessType
    name: Title
    phone: BusinessPhone


class ProfessionalCreate(ApiModel):
    """`name` and `phone` make a private contact when there is no such listing."""

    id: UUID
    role: BusinessType
    business_id: UUID | None = None
    name: Title | None = None
    phone: BusinessPhone | None = None

    @model_validator(mode="after")
    def require_listing_or_contact(self) -> Self:
        if self.business_id is None and (self.name is None or self.phone is None):
            raise ValueError("businessId, or both name and phone, is required")
        return self


class ProfessionalDetail(ApiModel):
    id: UUID
    horse_id: UUID
    business_id: UUID | None
    role: BusinessType
    name: str
    phone: str


class DueCareItem(ApiModel):
    """The latest record of one kind for one horse. `id` is the record's."""

    id: UUID
    horse_id: UUID
    horse_name: str
    horse_photo_url: str | None
    type: CareType
    vaccine: Vaccine | None
    next_due: dt.date


class DueCareList(ApiModel):
    items: list[DueCareItem]


class HorseRide(ApiModel):
    id: UUID
    horse_id: UUID
    title: str
    started_at: dt.datetime
    distance_km: float


class Stable(ApiModel):
    """Everything that the app keeps on the phone. All lists but the rides are in creation order."""

    horses: list[HorseDetail]
    care_records: list[CareRecordDetail]
    professionals: list[ProfessionalDetail]
    recent_rides: list[HorseRide]
