"""Writes of friendships. A pair of users has at most one row, in either direction."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import InvalidInputError, NotFoundError
from dahara.friends.models import Friendship, FriendshipStatus
from dahara.friends.predicates import is_rider_visible_to
from dahara.friends.quota import consume_request_quota
from dahara.notifications.models import NotificationKind
from dahara.notifications.sending import notify_users, withdraw_notifications
from dahara.users.models import User


async def lock_friendship(
    session: AsyncSession, *, user_id: UUID, rider_id: UUID
) -> Friendship | None:
    """Serialise every write about this pair, which may have no row yet, and return its row."""
    if user_id == rider_id:
        raise InvalidInputError("invalid_input", "rider_id must not be the caller's id")
    await acquire_transaction_lock(
        session, f"friendship:{min(user_id, rider_id)}:{max(user_id, rider_id)}"
    )
    pair = tuple_(Friendship.requester_id, Friendship.addressee_id)
    return await session.scalar(
        select(Friendship).where(pair.in_([(user_id, rider_id), (rider_id, user_id)]))
    )


async def _withdraw_request_notification(session: AsyncSession, friendship: Friendship) -> None:
    await withdraw_notifications(
        session,
        kind=NotificationKind.FRIEND_REQUEST,
        target_id=friendship.requester_id,
        user_ids=[friendship.addressee_id],
    )


async def _accept_friendship(session: AsyncSession, friendship: Friendship) -> None:
    if friendship.status == FriendshipStatus.ACCEPTED:
        return
    friendship.status = FriendshipStatus.ACCEPTED
    await _withdraw_request_notification(session, friendship)
    notify_users(
        session,
        user_ids=[friendship.requester_id],
        kind=NotificationKind.FRIEND_ACCEPTED,
        target_id=friendship.addressee_id,
        actor_id=friendship.addressee_id,
    )


async def delete_friendship(session: AsyncSession, friendship: Friendship) -> None:
    await _withdraw_request_notification(session, friendship)
    await session.delete(friendship)


async def send_request(session: AsyncSession, *, user_id: UUID, rider_id: UUID) -> None:
    """Ask `rider_id` for friendship, or accept if `rider_id` has already asked."""
    friendship = await lock_friendship(session, user_id=user_id, rider_id=rider_id)
    if not await session.scalar(
        select(User.id).where(User.id == rider_id, is_rider_visible_to(user_id))
    ):
        raise NotFoundError("Rider", rider_id)
    if friendship is None:
        await consume_request_quota(session, user_id=user_id)
        session.add(
            Friendship(requester_id=user_id, addressee_id=rider_id, status=FriendshipStatus.PENDING)
        )
        notify_users(
            session,
            user_ids=[rider_id],
            kind=NotificationKind.FRIEND_REQUEST,
            target_id=user_id,
            actor_id=user_id,
        )
    elif friendship.addressee_id == user_id:
        await _accept_friendship(session, friendship)


async def _lock_received_request(
    session: AsyncSession, *, user_id: UUID, rider_id: UUID
) -> Friendship:
    friendship = await lock_friendship(session, user_id=user_id, rider_id=rider_id)
    if friendship is None or friendship.addressee_id != user_id:
        raise NotFoundError("Friend request from", rider_id)
    return friendship


async def accept_request(session: AsyncSession, *, user_id: UUID, rider_id: UUID) -> None:
    friendship = await _lock_received_request(session, user_id=user_id, rider_id=rider_id)
    await _accept_friendship(session, friendship)


async def decline_request(session: AsyncSession, *, user_id: UUID, rider_id: UUID) -> None:
    friendship = await _lock_received_request(session, user_id=user_id, rider_id=rider_id)
    if friendship.status == FriendshipStatus.PENDING:
        friendship.status = FriendshipStatus.DECLINED
        await _withdraw_request_notification(session, friendship)


async def cancel_request(session: AsyncSession, *, user_id: UUID, rider_id: UUID) -> None:
    """Withdraw the request of `user_id`. One that was accepted meanwhile stays a friendship."""
    friendship = await lock_friendship(session, user_id=user_id, rider_id=rider_id)
    if (
        friendship
        and friendship.requester_id == user_id
        and friendship.status != FriendshipStatus.ACCEPTED
    ):
        await delete_friendship(session, friendship)


async def remove_friend(session: AsyncSession, *, user_id: UUID, rider_id: UUID) -> None:
    friendship = await lock_friendship(session, user_id=user_id, rider_id=rider_id)
    if friendship and friendship.status == FriendshipStatus.ACCEPTED:
        await delete_friendship(session, friendship)
