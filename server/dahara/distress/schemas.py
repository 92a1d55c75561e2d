from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dahara.core.emails import Email
from dahara.core.phones import Phone
from dahara.core.schemas import ApiModel, Latitude, Longitude, Name, Timestamp
from dahara.distress.models import EmergencyNumber

_EARTH_CIRCUMFERENCE_M = 40_075_000


class EmergencyContactInput(ApiModel):
    name: Name
    phone: Phone
    email: Email | None = None


class EmergencyContactItem(ApiModel):
    id: UUID
    name: str
    phone: str
    email: str | None


class DistressEventInput(ApiModel):
    dialed_number: EmergencyNumber
    created_at: Timestamp
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: Annotated[float, Field(ge=0, le=_EARTH_CIRCUMFERENCE_M)] | None = None
    located_at: Timestamp | None = None

    @model_validator(mode="after")
    def require_complete_position(self) -> Self:
        if [self.lat, self.lng, self.accuracy_m].count(None) not in (0, 3):
            raise ValueError("lat, lng and accuracyM must be all set or all null")
        return self


class DistressEventItem(ApiModel):
    id: UUID
    dialed_number: EmergencyNumber
    created_at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    located_at: datetime | None
