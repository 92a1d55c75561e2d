"""Reads of trips. This module alone decides who receives the untrimmed track."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, bindparam, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import RowDict, fetch_rows
from dahara.core.statements import VIEWER_ID, is_among
from dahara.participants.predicates import select_joined_trip_ids, select_shown_participant_ids
from dahara.tracks.models import list_track_columns, read_track, unpack_outline
from dahara.tracks.offloading import run_on_track
from dahara.tracks.schemas import serialize_track
from dahara.tracks.track import Track
from dahara.tracks.trimming import trim_endpoints
from dahara.trips.models import Trip
from dahara.trips.predicates import is_trip_visible_to
from dahara.trips.schemas import TripDetail, TripSummary, TripTotals
from dahara.users.columns import AUTHOR_COLUMNS, extract_user_summary
from dahara.users.models import User

_SUMMARIES_ADAPTER = TypeAdapter(list[TripSummary])

_IS_OWNER = Trip.user_id == VIEWER_ID

_SELECT_COMMON_COLUMNS = (
    select(
        Trip.id,
        Trip.user_id,
        Trip.route_id,
        case((_IS_OWNER, Trip.horse_id)).label("horse_id"),
        Trip.title,
        Trip.started_at,
        Trip.ended_at,
        Trip.duration_s,
        Trip.distance_km,
        Trip.elevation_m,
        Trip.visibility,
        Trip.region,
        Trip.hidden_at,
        *AUTHOR_COLUMNS,
    )
    .join(User, User.id == Trip.user_id)
    .where(is_trip_visible_to(VIEWER_ID))
)

# The trips that the bound `viewer_id` may see, each with the outline that they may receive.
SELECT_TRIP_SUMMARIES: Select[Any] = _SELECT_COMMON_COLUMNS.add_columns(
    Trip.photo_urls[1].label("cover_url"),
    case((_IS_OWNER, Trip.outline), else_=Trip.trimmed_outline).label("outline"),
    case((_IS_OWNER, Trip.outline_start_indexes), else_=Trip.trimmed_outline_start_indexes).label(
        "segment_start_indexes"
    ),
)

_SELECT_TRIP_DETAIL = _SELECT_COMMON_COLUMNS.add_columns(
    *list_track_columns(Trip),
    Trip.photo_urls,
    case((_IS_OWNER, Trip.published_route_id)).label("published_route_id"),
    func.array(select_shown_participant_ids(VIEWER_ID).scalar_subquery()).label("participants"),
).where(Trip.id == bindparam("trip_id"))

_SELECT_TOTALS = select(
    func.count().label("trip_count"),
    *(
        func.coalesce(func.sum(column), 0).label(column.key)
        for column in (Trip.distance_km, Trip.duration_s, Trip.elevation_m)
    ),
).where(_IS_OWNER)


def define_trip_list(
    condition: ColumnElement[bool], **filters: ColumnElement[bool]
) -> PagedStatement:
    """Declare a list of the visible trips that match `condition`, latest ride first."""
    return PagedStatement(
        SELECT_TRIP_SUMMARIES.where(condition),
        sort_keys=[Trip.started_at, Trip.id],
        filters=filters,
    )


_IS_PARTICIPANT = is_among(Trip.id, select_joined_trip_ids(VIEWER_ID))
MY_TRIPS = define_trip_list(
    or_(_IS_OWNER, _IS_PARTICIPANT), horse_id=Trip.horse_id == bindparam("horse_id")
)


def _add_users(trips: list[dict[str, Any]]) -> list[dict[str, Any]]:
    for trip in trips:
        trip["user"] = extract_user_summary(trip, id_name="user_id")
    return trips


def build_trip_summaries(rows: list[RowDict]) -> list[TripSummary]:
    trips = _add_users(rows)
    for trip in trips:
        trip["geometry"] = unpack_outline(trip["outline"]) if trip["outline"] else None
    return _SUMMARIES_ADAPTER.validate_python(trips)


async def list_trips(
    session: AsyncSession,
    statement: PagedStatement,
    *,
    viewer_id: UUID,
    query: PageQuery,
    **values: object,
) -> Page[TripSummary]:
    rows, next_cursor = await statement.fetch_page(
        session, query=query, viewer_id=viewer_id, **values
    )
    return Page[TripSummary](items=build_trip_summaries(rows), next_cursor=next_cursor)


async def sum_own_trips(session: AsyncSession, *, user_id: UUID) -> TripTotals:
    [totals] = await fetch_rows(session, _SELECT_TOTALS, {"viewer_id": user_id})
    return TripTotals.model_validate(totals | {"distance_km": round(totals["distance_km"], 3)})


async def _fetch_trip(session: AsyncSession, *, trip_id: UUID, viewer_id: UUID) -> dict[str, Any]:
    values = {"trip_id": trip_id, "viewer_id": viewer_id}
    rows = await fetch_rows(session, _SELECT_TRIP_DETAIL, values)
    if not rows:
        raise NotFoundError("Trip", trip_id)
    return _add_users(rows)[0]


async def _read_track_for(trip: dict[str, Any], *, viewer_id: UUID) -> Track | None:
    track = read_track(trip)
    return track if trip["user_id"] == viewer_id else await run_on_track(trim_endpoints, track)


async def get_own_trip_track(session: AsyncSession, *, trip_id: UUID, user_id: UUID) -> Track:
    trip = await _fetch_trip(session, trip_id=trip_id, viewer_id=user_id)
    if trip["user_id"] != user_id:
        raise NotFoundError("Trip", trip_id)
    return read_track(trip)


async def get_trip_track(
    session: AsyncSession, *, trip_id: UUID, viewer_id: UUID
) -> tuple[str, Track | None]:
    """Return the title and the part of the track that `viewer_id` may see."""
    trip = await _fetch_trip(session, trip_id=trip_id, viewer_id=viewer_id)
    return trip["title"], await _read_track_for(trip, viewer_id=viewer_id)


async def get_trip_detail(session: AsyncSession, *, trip_id: UUID, viewer_id: UUID) -> TripDetail:
    trip = await _fetch_trip(session, trip_id=trip_id, viewer_id=viewer_id)
    track = await _read_track_for(trip, viewer_id=viewer_id)
    track_fields = await run_on_track(serialize_track, track) if track else serialize_track(None)
    return TripDetail.model_validate(trip | track_fields)
