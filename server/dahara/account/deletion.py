"""Deletes an account. Foreign keys remove or anonymise most rows; this module does the rest."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, delete, not_, or_, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.ads.models import Ad
from dahara.auth.access_tokens import AccessClaims
from dahara.auth.dependencies import load_any_caller
from dahara.auth.suspended_destinations import retain_suspension
from dahara.businesses.models import Business
from dahara.chat.deletion import delete_conversation
from dahara.chat.models import Conversation, Message
from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.core.errors import ConflictError
from dahara.core.settings import Settings
from dahara.editor.action_log import anonymize_actions, retain_logged_name
from dahara.friends.predicates import select_blocked_ids
from dahara.groups.models import Group
from dahara.groups.predicates import is_group_open_to
from dahara.groups.service import transfer_admin_roles
from dahara.hazards.answers import withdraw_answers
from dahara.horses.models import CareRecord, Horse, HorseProfessional
from dahara.live_rides.models import OverdueMessage, OverdueMessageStatus
from dahara.media.attachments import delete_item_media, delete_unattached_media
from dahara.media.models import Media
from dahara.notifications.models import Notification
from dahara.proposals.models import RideProposal
from dahara.proposals.service import cancel_proposal
from dahara.realtime.connections import close_user_sockets
from dahara.routes.models import Route
from dahara.trips.models import Trip
from dahara.users.models import User


async def delete_account(
    session: AsyncSession, settings: Settings, *, claims: AccessClaims
) -> None:
    user_id = claims.user_id
    await close_user_sockets(session, user_id=user_id)
    # The lock makes a concurrent insert of the user's rows wait, and then fail.
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    caller = await load_any_caller(session, claims)
    await _require_no_overdue_alert(session, user_id)

    await _cancel_open_proposals(session, user_id)
    await transfer_admin_roles(session, user_id=user_id)
    await _delete_unreadable_conversations(session, user_id)
    await withdraw_answers(session, user_id=user_id)
    item_ids = [
        user_id,
        *await _list_cascading_item_ids(session, user_id),
        *await _delete_non_public_routes(session, user_id),
        *await _delete_listings(session, user_id),
    ]
    if caller.is_suspended:
        retain_suspension(session, settings, user)
        await retain_logged_name(session, user)
    else:
        await anonymize_actions(session, user_id=user_id, item_ids=item_ids)
    # Notifications quote titles, and have no foreign key to their target.
    await session.execute(delete(Notification).where(Notification.target_id.in_(item_ids)))
    await delete_item_media(session, item_ids=item_ids)
    await delete_unattached_media(session, condition=Media.uploader_id == user_id)
    await session.execute(delete(User).where(User.id == user_id))


async def _require_no_overdue_alert(session: AsyncSession, user_id: UUID) -> None:
    """Alerted contacts need the link until they receive the all-clear, or it has been tried."""
    awaits_all_clear = or_(
        OverdueMessage.status == OverdueMessageStatus.ALERT_SENT,
        and_(
            OverdueMessage.status == OverdueMessageStatus.ALL_CLEAR_PENDING,
            OverdueMessage.failure_count == 0,
        ),
    )
    statement = select(awaits_all_clear).where(OverdueMessage.user_id == user_id)
    # The lock waits for an alert that is in delivery.
    if any(await session.scalars(statement.with_for_update())):
        raise ConflictError(
            "overdue_alert_active", f"The contacts of user {user_id} await an all-clear"
        )


async def _cancel_open_proposals(session: AsyncSession, user_id: UUID) -> None:
    """Tell the riders who are going, so that they do not wait for an absent organiser."""
    proposal_ids = await session.scalars(
        select(RideProposal.id)
        .join(Message, Message.proposal_id == RideProposal.id)
        .join(Group, Group.id == RideProposal.group_id)
        .where(
            Message.sender_id == user_id,
            RideProposal.starts_at > get_now(),
            is_group_open_to(user_id),
        )
    )
    for proposal_id in proposal_ids.all():
        await cancel_proposal(session, proposal_id=proposal_id, user_id=user_id)


async def _delete_unreadable_conversations(session: AsyncSession, user_id: UUID) -> None:
    """Delete the direct chats whose peer is deleted, and those that a block would stop hiding."""
    statement = (
        select(Conversation.id, Conversation.first_user_id, Conversation.second_user_id)
        .where(or_(Conversation.first_user_id == user_id, Conversation.second_user_id == user_id))
        # When both users leave at once, the second deletion waits here and sees the first.
        .order_by(Conversation.id)
        .with_for_update()
    )
    absent_peer_ids = {None, *await session.scalars(select_blocked_ids(user_id))}
    for conversation_id, *user_ids in (await session.execute(statement)).all():
        if absent_peer_ids.intersection(user_ids):
            await delete_conversation(session, conversation_id=conversation_id)


async def _list_cascading_item_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the items that the cascade deletes, and that media or logs refer to by id alone."""
    statement = union_all(
        select(Ad.id).where(Ad.user_id == user_id),
        select(Horse.id).where(Horse.owner_id == user_id),
        select(Trip.id).where(Trip.user_id == user_id),
    )
    return (await session.scalars(statement)).all()


async def _delete_non_public_routes(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    is_public = and_(Route.visibility == Visibility.PUBLIC, Route.hidden_at.is_(None))
    statement = delete(Route).where(Route.author_id == user_id, not_(is_public))
    return (await session.scalars(statement.returning(Route.id))).all()


async def _delete_listings(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """A listing is often its owner's own name and phone, which clients' stables have copied."""
    is_owned = Business.owner_id == user_id
    listing_ids = select(Business.id).where(is_owned)
    await session.execute(
        delete(HorseProfessional).where(HorseProfessional.business_id.in_(listing_ids))
    )
    await session.execute(
        update(CareRecord).where(CareRecord.business_id.in_(listing_ids)).values(performed_by=None)
    )
    return (await session.scalars(delete(Business).where(is_owned).returning(Business.id))).all()
