"""Creation, editing and deletion of groups."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.deletion import delete_conversation
from dahara.chat.models import Conversation
from dahara.core.count_limits import enforce_count_limit
from dahara.core.idempotency import find_replayed_entity
from dahara.groups.events import emit_membership_event
from dahara.groups.locking import SELECT_LOCKED_GROUPS, lock_administered_group
from dahara.groups.models import Group, GroupMember, MemberStatus
from dahara.groups.predicates import select_joined_group_ids, select_member_ids
from dahara.groups.schemas import GroupCreate, GroupUpdate
from dahara.media.attachments import delete_item_media, set_item_media
from dahara.notifications.sending import withdraw_notifications
from dahara.proposals.models import RideProposal
from dahara.users.models import User

# The existing groups that an account created; joining has no limit.
MAX_GROUP_COUNT = 100


async def _set_photo(
    session: AsyncSession, group: Group, *, photo_url: str | None, uploader_id: UUID
) -> None:
    urls = [photo_url] if photo_url else []
    await set_item_media(session, item_id=group.id, uploader_id=uploader_id, urls=urls)
    group.photo_url = photo_url


async def create_group(session: AsyncSession, *, user_id: UUID, body: GroupCreate) -> None:
    if await find_replayed_entity(
        session, Group, entity_id=body.id, owner_column=Group.creator_id, owner_id=user_id
    ):
        return
    await enforce_count_limit(
        session,
        Group.creator_id,
        owner_id=user_id,
        limit=MAX_GROUP_COUNT,
        error_code="too_many_groups",
    )
    conversation = Conversation()
    session.add(conversation)
    await session.flush()
    group = Group(
        **body.model_dump(by_alias=False), creator_id=user_id, conversation_id=conversation.id
    )
    session.add(group)
    await session.flush()
    session.add(
        GroupMember(group_id=group.id, user_id=user_id, status=MemberStatus.MEMBER, is_admin=True)
    )
    await _set_photo(session, group, photo_url=body.photo_url, uploader_id=user_id)
    emit_membership_event(session, event="member:approved", group=group, user_ids=[user_id])


async def update_group(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, update: GroupUpdate
) -> None:
    group = await lock_administered_group(session, group_id=group_id, admin_id=admin_id)
    changes = update.model_dump(by_alias=False, exclude_none=True, exclude={"photo_url"})
    for name, value in changes.items():
        setattr(group, name, value)
    if "photo_url" in update.model_fields_set:
        await _set_photo(session, group, photo_url=update.photo_url, uploader_id=admin_id)


async def delete_locked_group(session: AsyncSession, group: Group) -> None:
    member_ids = (await session.scalars(select_member_ids(group.id))).all()
    emit_membership_event(session, event="member:removed", group=group, user_ids=member_ids)
    proposal_ids = await session.scalars(select(RideProposal.id).filter_by(group_id=group.id))
    for target_id in [group.id, *proposal_ids]:
        await withdraw_notifications(session, target_id=target_id)
    await delete_item_media(session, item_ids=[group.id])
    await delete_conversation(session, conversation_id=group.conversation_id)


async def delete_group(session: AsyncSession, *, group_id: UUID, admin_id: UUID) -> None:
    group = await lock_administered_group(session, group_id=group_id, admin_id=admin_id)
    await delete_locked_group(session, group)


async def transfer_admin_roles(session: AsyncSession, *, user_id: UUID) -> None:
    """Prepare the deletion of an account, in the same transaction.

    A group left without an admin passes to its longest-standing member; an empty one is deleted.
    """
    joined_groups = SELECT_LOCKED_GROUPS.where(Group.id.in_(select_joined_group_ids(user_id)))
    # A fixed lock order prevents a deadlock between two deletions.
    for group in (await session.scalars(joined_groups.order_by(Group.id))).all():
        successor = await session.scalar(
            select(GroupMember)
            .join(User, User.id == GroupMember.user_id)
            .where(
                GroupMember.group_id == group.id,
                GroupMember.status == MemberStatus.MEMBER,
                GroupMember.user_id != user_id,
            )
            .order_by(
                User.suspended_at.is_not(None), GroupMember.is_admin.desc(), GroupMember.joined_at
            )
            .limit(1)
        )
        if successor is None:
            await delete_locked_group(session, group)
        else:
            successor.is_admin = True
