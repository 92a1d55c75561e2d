"""Joining and leaving a group, and what admins do with its members."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.errors import ConflictError, NotFoundError
from dahara.groups.events import emit_membership_event
from dahara.groups.locking import lock_administered_group, lock_group
from dahara.groups.models import Group, GroupMember, GroupRemoval, MemberStatus
from dahara.groups.predicates import select_admin_ids
from dahara.notifications.models import NotificationKind
from dahara.notifications.sending import notify_users, withdraw_notifications


async def _require_other_admin(session: AsyncSession, member: GroupMember) -> None:
    admin_ids = (await session.scalars(select_admin_ids(member.group_id))).all()
    if list(admin_ids) == [member.user_id]:
        raise ConflictError("last_admin", f"User {member.user_id} is the group's last admin")


async def _withdraw_request_notifications(session: AsyncSession, member: GroupMember) -> None:
    await withdraw_notifications(
        session,
        kind=NotificationKind.JOIN_REQUEST,
        target_id=member.group_id,
        actor_id=member.user_id,
    )


async def _delete_member(session: AsyncSession, group: Group, member: GroupMember) -> None:
    await _require_other_admin(session, member)
    await _withdraw_request_notifications(session, member)
    await session.delete(member)
    emit_membership_event(session, event="member:removed", group=group, user_ids=[member.user_id])


async def join_group(session: AsyncSession, *, group_id: UUID, user_id: UUID) -> None:
    """Join a public group, or ask the admins of a private one."""
    group = await lock_group(session, group_id=group_id)
    if await session.get(GroupMember, (group_id, user_id)):
        return
    if group.hidden_at is not None:
        raise NotFoundError("Group", group_id)
    removal = await session.get(GroupRemoval, (group_id, user_id))
    if group.is_private or removal is not None:
        session.add(GroupMember(group_id=group_id, user_id=user_id, status=MemberStatus.PENDING))
        notify_users(
            session,
            user_ids=(await session.scalars(select_admin_ids(group_id))).all(),
            kind=NotificationKind.JOIN_REQUEST,
            target_id=group_id,
            actor_id=user_id,
            subject=group.name,
        )
    else:
        session.add(GroupMember(group_id=group_id, user_id=user_id, status=MemberStatus.MEMBER))
        emit_membership_event(session, event="member:approved", group=group, user_ids=[user_id])


async def leave_group(session: AsyncSession, *, group_id: UUID, user_id: UUID) -> None:
    """Leave the group, or cancel a pending request."""
    group = await lock_group(session, group_id=group_id)
    if member := await session.get(GroupMember, (group_id, user_id)):
        await _delete_member(session, group, member)


async def approve_request(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, user_id: UUID
) -> None:
    group = await lock_administered_group(session, group_id=group_id, admin_id=admin_id)
    member = await session.get(GroupMember, (group_id, user_id))
    if member is None:
        raise NotFoundError("Join request of", user_id)
    if member.status == MemberStatus.MEMBER:
        return
    member.status = MemberStatus.MEMBER
    member.joined_at = get_now()
    await session.execute(delete(GroupRemoval).filter_by(group_id=group_id, user_id=user_id))
    await _withdraw_request_notifications(session, member)
    notify_users(
        session,
        user_ids=[user_id],
        kind=NotificationKind.JOIN_APPROVED,
        target_id=group_id,
        subject=group.name,
    )
    emit_membership_event(session, event="member:approved", group=group, user_ids=[user_id])


async def reject_request(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, user_id: UUID
) -> None:
    """A request that another admin approved meanwhile stays approved."""
    group = await lock_administered_group(session, group_id=group_id, admin_id=admin_id)
    member = await session.get(GroupMember, (group_id, user_id))
    if member and member.status == MemberStatus.PENDING:
        await _delete_member(session, group, member)


async def remove_member(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, user_id: UUID
) -> None:
    group = await lock_administered_group(session, group_id=group_id, admin_id=admin_id)
    if member := await session.get(GroupMember, (group_id, user_id)):
        await _delete_member(session, group, member)
        await session.merge(GroupRemoval(group_id=group_id, user_id=user_id))


async def set_admin_role(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, user_id: UUID, is_admin: bool
) -> None:
    await lock_administered_group(session, group_id=group_id, admin_id=admin_id)
    member = await session.get(GroupMember, (group_id, user_id))
    if member is None or member.status != MemberStatus.MEMBER:
        raise NotFoundError("Member", user_id)
    if not is_admin:
        await _require_other_admin(session, member)
    member.is_admin = is_admin
