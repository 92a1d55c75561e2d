"""Every write of a group or its members first locks the group's row.

Rights and the admin count are read after the lock, so two requests cannot both act on stale ones.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.groups.models import Group, GroupMember

# FOR NO KEY UPDATE, which does not delay the insertion of rows that refer to the group.
SELECT_LOCKED_GROUPS = select(Group).with_for_update(key_share=True)


async def lock_group(session: AsyncSession, *, group_id: UUID) -> Group:
    group = await session.scalar(SELECT_LOCKED_GROUPS.where(Group.id == group_id))
    if group is None:
        raise NotFoundError("Group", group_id)
    return group


async def lock_administered_group(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID
) -> Group:
    group = await lock_group(session, group_id=group_id)
    member = await session.get(GroupMember, (group_id, admin_id))
    if member is None or not member.is_admin:
        raise NotFoundError("Administered group", group_id)
    return group
