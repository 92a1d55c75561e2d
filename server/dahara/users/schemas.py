from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dahara.core.enums import Region
from dahara.core.schemas import ApiModel, Name
from dahara.media.schemas import MediaUrl
from dahara.users.models import RiderLevel, UserRole


class UserSummary(ApiModel):
    """What other users may know about an author, member or sender."""

    id: UUID
    display_name: str
    avatar_url: str | None


class Me(UserSummary):
    phone: str | None
    email: str | None
    region: Region | None
    level: RiderLevel | None
    roles: list[UserRole]
    is_editor: bool
    terms_accepted_at: datetime | None
    hidden_at: datetime | None
    created_at: datetime


class MeUpdate(ApiModel):
    """An omitted or null field keeps its value, except that a null `avatarUrl` removes it."""

    display_name: Name | None = None
    region: Region | None = None
    level: RiderLevel | None = None
    roles: Annotated[list[UserRole], Field(max_length=len(UserRole))] | None = None
    avatar_url: MediaUrl | None = None
    accepts_terms: bool = False
