"""Writes of trips."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.count_limits import enforce_count_limit
from dahara.core.idempotency import find_replayed_entity
from dahara.core.ownership import lock_owned_entity
from dahara.horses.service import find_own_horse_id
from dahara.media.attachments import delete_item_media, set_item_media
from dahara.notifications.sending import withdraw_notifications
from dahara.participants.service import set_participants
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.tracks.offloading import run_on_track
from dahara.trips.models import Trip, build_trip_columns
from dahara.trips.schemas import TripCreate, TripUpdate

MAX_TRIP_COUNT = 20_000


async def _find_visible_route_id(
    session: AsyncSession, *, route_id: UUID | None, viewer_id: UUID
) -> UUID | None:
    """A route can be deleted or made private while the ride waits in the phone's outbox."""
    if route_id is None:
        return None
    statement = select(Route.id).where(Route.id == route_id, is_route_visible_to(viewer_id))
    return await session.scalar(statement.with_for_update(read=True, key_share=True))


async def create_trip(session: AsyncSession, *, user_id: UUID, body: TripCreate) -> None:
    if await find_replayed_entity(
        session, Trip, entity_id=body.id, owner_column=Trip.user_id, owner_id=user_id
    ):
        return
    columns = await run_on_track(build_trip_columns, body.build_track())
    await enforce_count_limit(
        session, Trip.user_id, owner_id=user_id, limit=MAX_TRIP_COUNT, error_code="too_many_trips"
    )
    trip = Trip(
        id=body.id,
        user_id=user_id,
        route_id=await _find_visible_route_id(session, route_id=body.route_id, viewer_id=user_id),
        horse_id=await find_own_horse_id(session, horse_id=body.horse_id, owner_id=user_id),
        title=body.title,
        started_at=body.started_at,
        ended_at=body.ended_at,
        duration_s=body.duration_s,
        visibility=body.visibility,
        photo_urls=body.photo_urls,
        **columns,
    )
    session.add(trip)
    await set_item_media(session, item_id=body.id, uploader_id=user_id, urls=body.photo_urls)
    if body.participants:
        await set_participants(session, trip, user_ids=body.participants)


async def lock_own_trip(session: AsyncSession, *, trip_id: UUID, user_id: UUID) -> Trip:
    return await lock_owned_entity(
        session, Trip, entity_id=trip_id, owner_column=Trip.user_id, owner_id=user_id
    )


async def update_trip(
    session: AsyncSession, *, trip_id: UUID, user_id: UUID, update: TripUpdate
) -> None:
    trip = await lock_own_trip(session, trip_id=trip_id, user_id=user_id)
    if update.photo_urls is not None:
        await set_item_media(session, item_id=trip_id, uploader_id=user_id, urls=update.photo_urls)
    if "horse_id" in update.model_fields_set:
        trip.horse_id = await find_own_horse_id(session, horse_id=update.horse_id, owner_id=user_id)
    changes = update.model_dump(
        by_alias=False, exclude_none=True, exclude={"horse_id", "participants"}
    )
    for name, value in changes.items():
        setattr(trip, name, value)
    if update.participants is not None:
        await set_participants(session, trip, user_ids=update.participants)


async def delete_trip(session: AsyncSession, *, trip_id: UUID, user_id: UUID) -> None:
    await session.delete(await lock_own_trip(session, trip_id=trip_id, user_id=user_id))
    await delete_item_media(session, item_ids=[trip_id])
    await withdraw_notifications(session, target_id=trip_id)
