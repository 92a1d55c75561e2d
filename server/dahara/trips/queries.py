"""Reads of trips. This module alone decides who receives the untrimmed track."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PageQuery, fetch_page
from dahara.tracks.models import list_track_columns, read_track
from dahara.tracks.offloading import run_on_track
from dahara.tracks.schemas import serialize_track
from dahara.tracks.track import Track
from dahara.tracks.trimming import trim_endpoints
from dahara.trips.models import Trip
from dahara.trips.predicates import is_trip_visible_to
from dahara.trips.schemas import TripDetail, TripSummary, TripTotals
from dahara.users.models import User

_SELECT_COMMON_COLUMNS = select(
    Trip.id,
    Trip.user_id,
    Trip.route_id,
    Trip.title,
    Trip.started_at,
    Trip.ended_at,
    Trip.duration_s,
    Trip.distance_km,
    Trip.elevation_m,
    Trip.visibility,
    Trip.region,
    Trip.hidden_at,
    User.display_name,
    User.avatar_url,
).join(User, User.id == Trip.user_id)

_SELECT_TRIP_DETAIL = _SELECT_COMMON_COLUMNS.add_columns(
    *list_track_columns(Trip), Trip.photo_urls, Trip.published_route_id
)


def _read_common_fields(row: Row[Any]) -> dict[str, Any]:
    user = {"id": row.user_id, "display_name": row.display_name, "avatar_url": row.avatar_url}
    return dict(zip(row._fields, row, strict=True), user=user)


def select_trip_summaries(viewer_id: UUID) -> Select[Any]:
    """Select the trips that `viewer_id` may see, with the outline that they may receive."""
    is_owner = Trip.user_id == viewer_id
    return _SELECT_COMMON_COLUMNS.add_columns(
        Trip.photo_urls[1].label("cover_url"),
        case((is_owner, Trip.outline), else_=Trip.trimmed_outline).label("geometry"),
        case(
            (is_owner, Trip.outline_start_indexes), else_=Trip.trimmed_outline_start_indexes
        ).label("segment_start_indexes"),
    ).where(is_trip_visible_to(viewer_id))


def build_trip_summary(row: Row[Any]) -> TripSummary:
    return TripSummary.model_validate(_read_common_fields(row))


async def list_trips(
    session: AsyncSession, *, viewer_id: UUID, condition: ColumnElement[bool], query: PageQuery
) -> Page[TripSummary]:
    """Return the visible trips that match `condition`, latest ride first."""
    rows, next_cursor = await fetch_page(
        session,
        select_trip_summaries(viewer_id).where(condition),
        query=query,
        sort_keys=[Trip.started_at, Trip.id],
    )
    return Page[TripSummary](items=list(map(build_trip_summary, rows)), next_cursor=next_cursor)


async def sum_trips(session: AsyncSession, *, condition: ColumnElement[bool]) -> TripTotals:
    statement = select(
        func.count(),
        func.sum(Trip.distance_km),
        func.sum(Trip.duration_s),
        func.sum(Trip.elevation_m),
    ).where(condition)
    trip_count, distance_km, duration_s, elevation_m = (await session.execute(statement)).one()
    return TripTotals(
        trip_count=trip_count,
        distance_km=round(distance_km or 0, 3),
        duration_s=duration_s or 0,
        elevation_m=elevation_m or 0,
    )


async def _fetch_trip_row(session: AsyncSession, *, trip_id: UUID, viewer_id: UUID) -> Row[Any]:
    statement = _SELECT_TRIP_DETAIL.where(Trip.id == trip_id, is_trip_visible_to(viewer_id))
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Trip", trip_id)
    return row


async def _read_track_for(row: Row[Any], *, viewer_id: UUID) -> Track | None:
    track = read_track(row)
    return track if row.user_id == viewer_id else await run_on_track(trim_endpoints, track)


async def get_own_trip_track(session: AsyncSession, *, trip_id: UUID, user_id: UUID) -> Track:
    row = await _fetch_trip_row(session, trip_id=trip_id, viewer_id=user_id)
    if row.user_id != user_id:
        raise NotFoundError("Trip", trip_id)
    return read_track(row)


async def get_trip_track(
    session: AsyncSession, *, trip_id: UUID, viewer_id: UUID
) -> tuple[str, Track | None]:
    """Return the title and the part of the track that `viewer_id` may see."""
    row = await _fetch_trip_row(session, trip_id=trip_id, viewer_id=viewer_id)
    return row.title, await _read_track_for(row, viewer_id=viewer_id)


async def get_trip_detail(session: AsyncSession, *, trip_id: UUID, viewer_id: UUID) -> TripDetail:
    row = await _fetch_trip_row(session, trip_id=trip_id, viewer_id=viewer_id)
    track = await _read_track_for(row, viewer_id=viewer_id)
    fields = _read_common_fields(row)
    fields |= await run_on_track(serialize_track, track) if track else serialize_track(None)
    if row.user_id != viewer_id:
        fields["published_route_id"] = None
    return TripDetail.model_validate(fields)
