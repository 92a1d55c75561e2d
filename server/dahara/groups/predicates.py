"""The only definitions of group membership. A pending request is not a membership."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, or_, select
from sqlalchemy.orm import aliased

from dahara.core.statements import ViewerId
from dahara.groups.models import Group, GroupMember, MemberStatus

GroupId = UUID | SQLColumnExpression[UUID]

# An alias, so that these subqueries do not correlate with an outer join on `GroupMember`.
_Member = aliased(GroupMember)
_IS_APPROVED = _Member.status == MemberStatus.MEMBER


def select_member_ids(group_id: GroupId) -> Select[tuple[UUID]]:
    return select(_Member.user_id).where(_Member.group_id == group_id, _IS_APPROVED)


def select_admin_ids(group_id: GroupId) -> Select[tuple[UUID]]:
    return select_member_ids(group_id).where(_Member.is_admin)


def select_joined_group_ids(user_id: ViewerId) -> Select[tuple[UUID]]:
    return select(_Member.group_id).where(_Member.user_id == user_id, _IS_APPROVED)


def is_group_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Anyone may find a group, even a private one. A hidden group is left to its admins."""
    administered_group_ids = select_joined_group_ids(viewer_id).where(_Member.is_admin)
    return or_(Group.hidden_at.is_(None), Group.id.in_(administered_group_ids))


def is_group_open_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Match the groups whose chat `viewer_id` may read and write."""
    return and_(Group.id.in_(select_joined_group_ids(viewer_id)), is_group_visible_to(viewer_id))
