"""Reads of groups and their members."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, false, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement
from dahara.core.rows import find_row
from dahara.core.statements import VIEWER_ID
from dahara.friends.predicates import is_rider_visible_to
from dahara.groups.models import Group, GroupMember, MemberStatus
from dahara.groups.predicates import is_group_visible_to, select_admin_ids
from dahara.groups.schemas import (
    GroupDetail,
    GroupListQuery,
    GroupMemberItem,
    GroupMemberListQuery,
    GroupScope,
    GroupSummary,
)
from dahara.users.models import User

_Viewer = aliased(GroupMember)
_GROUP_ID = bindparam("group_id", type_=Group.id.type)
_IS_ADMIN = func.coalesce(_Viewer.is_admin, false())
_MAY_SEE_MEMBERS = or_(~Group.is_private, _Viewer.status == MemberStatus.MEMBER)


def _count_members(status: MemberStatus) -> ColumnElement[int]:
    return (
        select(func.count())
        .where(GroupMember.group_id == Group.id, GroupMember.status == status)
        .scalar_subquery()
    )


_SELECT_GROUPS = (
    select(
        Group.id,
        Group.conversation_id,
        Group.name,
        Group.description,
        Group.region,
        Group.is_private,
        Group.photo_url,
        Group.hidden_at,
        Group.created_at,
        _Viewer.status.label("member_status"),
        _IS_ADMIN.label("is_admin"),
        _count_members(MemberStatus.MEMBER).label("member_count"),
        case((_IS_ADMIN, _count_members(MemberStatus.PENDING)), else_=0).label("pending_count"),
    )
    .select_from(Group)
    .outerjoin(_Viewer, and_(_Viewer.group_id == Group.id, _Viewer.user_id == VIEWER_ID))
    .where(is_group_visible_to(VIEWER_ID))
)


def _define_group_list(condition: ColumnElement[bool]) -> PagedStatement:
    return PagedStatement(
        _SELECT_GROUPS.where(condition),
        sort_keys=[Group.created_at, Group.id],
        filters={"region": Group.region == bindparam("region")},
        search_column=Group.search_text,
    )


_GROUPS_BY_SCOPE = {
    GroupScope.ALL: _define_group_list(true()),
    GroupScope.MINE: _define_group_list(_Viewer.group_id.is_not(None)),
    GroupScope.DISCOVER: _define_group_list(_Viewer.group_id.is_(None)),
}

_SELECT_GROUP = _SELECT_GROUPS.where(Group.id == _GROUP_ID)
_SELECT_GROUP_DETAIL = _SELECT_GROUP.add_columns(
    func.array(select_admin_ids(_GROUP_ID).where(_MAY_SEE_MEMBERS).scalar_subquery()).label(
        "admin_ids"
    )
)
_SELECT_ACCESS = _SELECT_GROUP.with_only_columns(
    _IS_ADMIN.label("is_admin"), _MAY_SEE_MEMBERS.label("may_see_members")
)

_MEMBERS = PagedStatement(
    select(
        User.id,
        User.display_name,
        User.avatar_url,
        User.region,
        GroupMember.is_admin,
        GroupMember.joined_at,
    )
    .join(GroupMember, GroupMember.user_id == User.id)
    .where(GroupMember.group_id == _GROUP_ID, GroupMember.status == bindparam("status")),
    sort_keys=[GroupMember.joined_at, GroupMember.user_id],
    filters={"is_filtered": is_rider_visible_to(VIEWER_ID)},
    is_descending=False,
)


async def list_groups(
    session: AsyncSession, *, viewer_id: UUID, query: GroupListQuery
) -> Page[GroupSummary]:
    statement = _GROUPS_BY_SCOPE[query.scope]
    rows, next_cursor = await statement.fetch_page(session, query=query, viewer_id=viewer_id)
    return Page[GroupSummary].model_validate({"items": rows, "next_cursor": next_cursor})


async def get_group_detail(
    session: AsyncSession, *, group_id: UUID, viewer_id: UUID
) -> GroupDetail:
    values = {"group_id": group_id, "viewer_id": viewer_id}
    row = await find_row(session, _SELECT_GROUP_DETAIL, values)
    if row is None:
        raise NotFoundError("Group", group_id)
    return GroupDetail.model_validate(row)


async def list_members(
    session: AsyncSession, *, group_id: UUID, viewer_id: UUID, query: GroupMemberListQuery
) -> Page[GroupMemberItem]:
    """Admins also see blocked and hidden riders, whom they could not remove otherwise."""
    values = {"group_id": group_id, "viewer_id": viewer_id}
    access = await find_row(session, _SELECT_ACCESS, values)
    lists_requests = query.status == MemberStatus.PENDING
    if access is None or not (access["is_admin"] if lists_requests else access["may_see_members"]):
        raise NotFoundError("Members of group", group_id)
    rows, next_cursor = await _MEMBERS.fetch_page(
        session, query=query, is_filtered=not access["is_admin"], **values
    )
    return Page[GroupMemberItem].model_validate({"items": rows, "next_cursor": next_cursor})
