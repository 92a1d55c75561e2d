from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dahara.core.enums import Region
from dahara.core.pagination import PageQuery
from dahara.core.schemas import NO_NUL, ApiModel, Name, SearchQuery, limit_text
from dahara.groups.models import MemberStatus
from dahara.media.schemas import MediaUrl
from dahara.users.schemas import UserSummary

GroupDescription = Annotated[str, limit_text(500), NO_NUL]


class GroupCreate(ApiModel):
    id: UUID
    name: Name
    description: GroupDescription = ""
    region: Region
    is_private: bool = True
    photo_url: MediaUrl | None = None


class GroupUpdate(ApiModel):
    """An omitted or null field keeps its value, except that a null `photoUrl` removes it."""

    name: Name | None = None
    description: GroupDescription | None = None
    region: Region | None = None
    is_private: bool | None = None
    photo_url: MediaUrl | None = None


class GroupScope(StrEnum):
    ALL = "all"
    MINE = "mine"
    DISCOVER = "discover"


class GroupListQuery(PageQuery):
    scope: GroupScope = Field(
        default=GroupScope.ALL, description="`mine` includes the groups with a pending request."
    )
    q: SearchQuery | None = None
    region: Region | None = None


class GroupSummary(ApiModel):
    id: UUID
    conversation_id: UUID
    name: str
    description: str
    region: Region
    is_private: bool
    photo_url: str | None
    member_count: int
    member_status: MemberStatus | None = Field(description="The viewer's; null for an outsider.")
    is_admin: bool
    pending_count: int = Field(description="0 unless the viewer is an admin.")
    hidden_at: datetime | None
    created_at: datetime


class GroupDetail(GroupSummary):
    admin_ids: list[UUID] = Field(description="Empty for an outsider of a private group.")


class GroupMemberListQuery(PageQuery):
    status: MemberStatus = MemberStatus.MEMBER


class GroupMemberItem(UserSummary):
    region: Region | None
    is_admin: bool
    joined_at: datetime


class GroupMemberUpdate(ApiModel):
    is_admin: bool
