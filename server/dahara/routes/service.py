"""Writes of routes: publishing, editing and deleting."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.count_limits import enforce_count_limit
from dahara.core.errors import InvalidInputError
from dahara.core.idempotency import find_replayed_entity
from dahara.core.ownership import lock_owned_entity
from dahara.media.attachments import delete_item_media, set_item_media
from dahara.routes.models import Route, build_route_columns
from dahara.routes.schemas import RouteCreate, RoutePreview, RouteUpdate
from dahara.tracks.offloading import run_on_track
from dahara.tracks.schemas import build_track, serialize_measured_track
from dahara.tracks.track import Track
from dahara.tracks.trimming import build_hidden_track_error, trim_endpoints
from dahara.trips.queries import get_own_trip_track
from dahara.trips.service import lock_own_trip

MIN_ROUTE_DISTANCE_KM = 0.2
MAX_ROUTE_COUNT = 2000

_TRACK_SOURCE_FIELDS = {"trip_id", "geometry", "segment_start_indexes", "trims_endpoints"}


async def _build_public_track(track: Track, *, trims_endpoints: bool) -> Track | None:
    return await run_on_track(trim_endpoints, track) if trims_endpoints else track


async def preview_route(track: Track, *, trims_endpoints: bool) -> RoutePreview:
    public_track = await _build_public_track(track, trims_endpoints=trims_endpoints)
    if public_track is None:
        return RoutePreview.model_validate(serialize_measured_track(None))
    return RoutePreview.model_validate(await run_on_track(serialize_measured_track, public_track))


def check_route_distance(track: Track) -> None:
    if track.distance_km < MIN_ROUTE_DISTANCE_KM:
        raise InvalidInputError(
            "route_too_short",
            f"The track is {track.distance_km} km; a route needs {MIN_ROUTE_DISTANCE_KM} km",
        )


async def create_route(session: AsyncSession, *, author_id: UUID, body: RouteCreate) -> None:
    if await find_replayed_entity(
        session, Route, entity_id=body.id, owner_column=Route.author_id, owner_id=author_id
    ):
        return

    trip = None
    if body.trip_id is not None:
        trip = await lock_own_trip(session, trip_id=body.trip_id, user_id=author_id)
        track = await get_own_trip_track(session, trip_id=trip.id, user_id=author_id)
    else:
        assert body.geometry is not None, "RouteCreate requires tripId or geometry"
        track = build_track(body.geometry, body.segment_start_indexes)
    check_route_distance(track)
    public_track = await _build_public_track(track, trims_endpoints=body.trims_endpoints)
    if public_track is None:
        raise build_hidden_track_error()

    fields = body.model_dump(by_alias=False, exclude=_TRACK_SOURCE_FIELDS)
    columns = await run_on_track(build_route_columns, public_track)
    await enforce_count_limit(
        session,
        Route.author_id,
        owner_id=author_id,
        limit=MAX_ROUTE_COUNT,
        error_code="too_many_routes",
    )
    session.add(Route(author_id=author_id, **fields, **columns))
    await session.flush()
    await set_item_media(session, item_id=body.id, uploader_id=author_id, urls=body.photo_urls)
    if trip:
        trip.published_route_id = body.id


async def _lock_own_route(session: AsyncSession, *, route_id: UUID, author_id: UUID) -> Route:
    return await lock_owned_entity(
        session, Route, entity_id=route_id, owner_column=Route.author_id, owner_id=author_id
    )


async def update_route(
    session: AsyncSession, *, route_id: UUID, author_id: UUID, update: RouteUpdate
) -> None:
    route = await _lock_own_route(session, route_id=route_id, author_id=author_id)
    if update.photo_urls is not None:
        await set_item_media(
            session, item_id=route_id, uploader_id=author_id, urls=update.photo_urls
        )
    for name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(route, name, value)


async def delete_route(session: AsyncSession, *, route_id: UUID, author_id: UUID) -> None:
    await session.delete(await _lock_own_route(session, route_id=route_id, author_id=author_id))
    await delete_item_media(session, item_ids=[route_id])
