from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.friends.predicates import is_rider_visible_to
from dahara.notifications.models import NotificationKind
from dahara.notifications.sending import notify_users, withdraw_notifications
from dahara.participants.models import TripParticipant
from dahara.participants.predicates import is_friend_or_fellow_member_of
from dahara.trips.models import Trip
from dahara.users.models import User


async def set_participants(
    session: AsyncSession, trip: Trip, *, user_ids: Collection[UUID]
) -> None:
    """Make `user_ids` the participants of the locked or new `trip`.

    An ineligible user is skipped, not refused: a friendship can end while the ride waits in the
    phone's outbox. A current participant stays without being checked again.
    """
    is_of_trip = TripParticipant.trip_id == trip.id
    removed_ids = await session.scalars(
        delete(TripParticipant)
        .where(is_of_trip, ~TripParticipant.has_left, TripParticipant.user_id.not_in(user_ids))
        .returning(TripParticipant.user_id)
    )
    await withdraw_notifications(
        session,
        kind=NotificationKind.TRIP_PARTICIPANT,
        target_id=trip.id,
        user_ids=removed_ids.all(),
    )

    select_added_ids = select(User.id).where(
        User.id.in_(user_ids),
        User.id != trip.user_id,
        User.id.not_in(select(TripParticipant.user_id).where(is_of_trip)),
        is_friend_or_fellow_member_of(trip.user_id),
        is_rider_visible_to(trip.user_id),
    )
    added_ids = (await session.scalars(select_added_ids)).all()
    session.add_all(TripParticipant(trip_id=trip.id, user_id=user_id) for user_id in added_ids)
    notify_users(
        session,
        user_ids=added_ids,
        kind=NotificationKind.TRIP_PARTICIPANT,
        target_id=trip.id,
        actor_id=trip.user_id,
        subject=trip.title,
    )


async def leave_trip(session: AsyncSession, *, trip_id: UUID, user_id: UUID) -> None:
    await session.execute(
        update(TripParticipant).filter_by(trip_id=trip_id, user_id=user_id).values(has_left=True)
    )
    await withdraw_notifications(
        session, kind=NotificationKind.TRIP_PARTICIPANT, target_id=trip_id, user_ids=[user_id]
    )
