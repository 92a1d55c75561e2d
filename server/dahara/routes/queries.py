"""Reads of routes: the list and the detail."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, fetch_nearest_page, fetch_page
from dahara.core.search import matches_search
from dahara.routes.duration import estimate_duration_s
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.routes.schemas import RouteDetail, RouteFilters, RouteListQuery, RouteSummary
from dahara.tracks.models import WGS84_SRID, list_track_columns, read_track
from dahara.tracks.offloading import run_on_track
from dahara.tracks.schemas import serialize_track
from dahara.tracks.track import Track
from dahara.users.models import User

_COMMON_COLUMNS = (
    Route.id,
    Route.author_id,
    Route.title,
    Route.title_en,
    Route.region,
    Route.difficulty,
    Route.riding_type,
    Route.visibility,
    Route.distance_km,
    Route.elevation_m,
    Route.facts,
    Route.hidden_at,
    Route.created_at,
)

# The rows that `build_route_summary` reads. Add `is_route_visible_to`.
SELECT_ROUTE_SUMMARIES: Select[Any] = select(
    *_COMMON_COLUMNS,
    Route.photo_urls[1].label("cover_url"),
    Route.outline.label("geometry"),
    Route.outline_start_indexes.label("segment_start_indexes"),
)

_SELECT_ROUTE_DETAIL = select(
    *_COMMON_COLUMNS,
    *list_track_columns(Route),
    Route.description,
    Route.photo_urls,
    Route.source_url,
    Route.source_credit,
    User.display_name,
    User.avatar_url,
).outerjoin(User, User.id == Route.author_id)


def _read_common_fields(row: Row[Any]) -> dict[str, Any]:
    fields = dict(zip(row._fields, row, strict=True))
    fields["estimated_duration_s"] = estimate_duration_s(
        distance_km=row.distance_km, elevation_m=row.elevation_m, riding_type=row.riding_type
    )
    return fields


def build_route_summary(row: Row[Any]) -> RouteSummary:
    fields = _read_common_fields(row)
    distance_m = fields.get("distance_to_start_m")
    fields["distance_to_start_km"] = None if distance_m is None else round(distance_m / 1000, 2)
    return RouteSummary.model_validate(fields)


def list_route_conditions(filters: RouteFilters, *, viewer_id: UUID) -> list[ColumnElement[bool]]:
    conditions = [is_route_visible_to(viewer_id)]
    if filters.q:
        conditions.append(matches_search(Route.search_text, filters.q))
    if filters.region:
        conditions.append(Route.region == filters.region)
    if filters.difficulty:
        conditions.append(Route.difficulty == filters.difficulty)
    if filters.type:
        conditions.append(Route.riding_type == filters.type)
    if filters.min_km is not None:
        conditions.append(Route.distance_km >= filters.min_km)
    if filters.max_km is not None:
        conditions.append(Route.distance_km <= filters.max_km)
    if filters.author_id:
        conditions.append(Route.author_id == filters.author_id)
    return conditions


async def list_routes(
    session: AsyncSession, *, viewer_id: UUID, query: RouteListQuery
) -> Page[RouteSummary]:
    statement = SELECT_ROUTE_SUMMARIES.where(*list_route_conditions(query, viewer_id=viewer_id))
    if query.lat is None:
        rows, next_cursor = await fetch_page(
            session, statement, query=query, sort_keys=[Route.created_at, Route.id]
        )
    else:
        position = func.geography(func.ST_Point(query.lng, query.lat, WGS84_SRID))
        distance_m = Route.start_point.op("<->", return_type=Float)(position)
        rows, next_cursor = await fetch_nearest_page(
            session,
            statement.add_columns(distance_m.label("distance_to_start_m")),
            query=query,
            distance=distance_m,
            id_column=Route.id,
        )
    return Page[RouteSummary](items=list(map(build_route_summary, rows)), next_cursor=next_cursor)


async def _fetch_route_row(session: AsyncSession, *, route_id: UUID, viewer_id: UUID) -> Row[Any]:
    statement = _SELECT_ROUTE_DETAIL.where(Route.id == route_id, is_route_visible_to(viewer_id))
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Route", route_id)
    return row


async def get_route_track(
    session: AsyncSession, *, route_id: UUID, viewer_id: UUID
) -> tuple[str, Track]:
    """Return the title and the track of a route that `viewer_id` may see."""
    row = await _fetch_route_row(session, route_id=route_id, viewer_id=viewer_id)
    return row.title, read_track(row)


async def get_route_detail(
    session: AsyncSession, *, route_id: UUID, viewer_id: UUID
) -> RouteDetail:
    row = await _fetch_route_row(session, route_id=route_id, viewer_id=viewer_id)
    author = {"id": row.author_id, "display_name": row.display_name, "avatar_url": row.avatar_url}
    is_imported = row.source_url is not None
    return RouteDetail.model_validate(
        _read_common_fields(row)
        | await run_on_track(serialize_track, read_track(row))
        | {
            "author": author if row.author_id else None,
            "source": {"url": row.source_url, "credit": row.source_credit} if is_imported else None,
            "is_horse_access_unverified": is_imported,
        }
    )
