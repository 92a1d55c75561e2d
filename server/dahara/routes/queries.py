"""Reads of routes: the list and the detail."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement
from dahara.core.positions import build_distance_m
from dahara.core.rows import RowDict, find_row
from dahara.core.statements import VIEWER_ID
from dahara.routes.duration import estimate_duration_s
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.routes.schemas import RouteDetail, RouteListQuery, RouteSummary
from dahara.tracks.models import list_track_columns, read_track, unpack_outline
from dahara.tracks.offloading import run_on_track
from dahara.tracks.schemas import serialize_track
from dahara.users.columns import AUTHOR_COLUMNS, extract_user_summary
from dahara.users.models import User

_SUMMARIES_ADAPTER = TypeAdapter(list[RouteSummary])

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

_IS_VISIBLE = is_route_visible_to(VIEWER_ID)

# The routes that the bound `viewer_id` may see, as `build_route_summaries` reads them.
SELECT_ROUTE_SUMMARIES: Select[Any] = select(
    *_COMMON_COLUMNS,
    Route.photo_urls[1].label("cover_url"),
    Route.outline,
    Route.outline_start_indexes.label("segment_start_indexes"),
).where(_IS_VISIBLE)

# Keyed by the fields of `RouteFilters`.
ROUTE_FILTERS = {
    "region": Route.region == bindparam("region"),
    "difficulty": Route.difficulty == bindparam("difficulty"),
    "type": Route.riding_type == bindparam("type"),
    "min_km": Route.distance_km >= bindparam("min_km"),
    "max_km": Route.distance_km <= bindparam("max_km"),
    "author_id": Route.author_id == bindparam("author_id"),
}

_NEWEST_ROUTES = PagedStatement(
    SELECT_ROUTE_SUMMARIES,
    sort_keys=[Route.created_at, Route.id],
    filters=ROUTE_FILTERS,
    search_column=Route.search_text,
)

_DISTANCE_TO_START_M = build_distance_m(Route.start_point)
_NEAREST_ROUTES = PagedStatement(
    SELECT_ROUTE_SUMMARIES.add_columns(_DISTANCE_TO_START_M.label("distance_to_start_m")),
    sort_keys=[_DISTANCE_TO_START_M, Route.id],
    filters=ROUTE_FILTERS,
    search_column=Route.search_text,
    is_nearest_first=True,
)

_SELECT_ROUTE_DETAIL = (
    select(
        *_COMMON_COLUMNS,
        *list_track_columns(Route),
        Route.description,
        Route.photo_urls,
        Route.source_url,
        Route.source_credit,
        *AUTHOR_COLUMNS,
    )
    .outerjoin(User, User.id == Route.author_id)
    .where(Route.id == bindparam("route_id"), _IS_VISIBLE)
)


def _add_estimated_duration(route: dict[str, Any]) -> None:
    route["estimated_duration_s"] = estimate_duration_s(
        distance_km=route["distance_km"],
        elevation_m=route["elevation_m"],
        riding_type=route["riding_type"],
    )


def build_route_summaries(routes: list[RowDict]) -> list[RouteSummary]:
    for route in routes:
        _add_estimated_duration(route)
        route["geometry"] = unpack_outline(route["outline"])
        distance_m = route.get("distance_to_start_m")
        route["distance_to_start_km"] = None if distance_m is None else round(distance_m / 1000, 2)
    return _SUMMARIES_ADAPTER.validate_python(routes)


async def list_routes(
    session: AsyncSession, *, viewer_id: UUID, query: RouteListQuery
) -> Page[RouteSummary]:
    statement = _NEWEST_ROUTES if query.lat is None else _NEAREST_ROUTES
    rows, next_cursor = await statement.fetch_page(session, query=query, viewer_id=viewer_id)
    return Page[RouteSummary](items=build_route_summaries(rows), next_cursor=next_cursor)


async def fetch_visible_route(
    session: AsyncSession, *, route_id: UUID, viewer_id: UUID
) -> dict[str, Any]:
    values = {"route_id": route_id, "viewer_id": viewer_id}
    route = await find_row(session, _SELECT_ROUTE_DETAIL, values)
    if route is None:
        raise NotFoundError("Route", route_id)
    return route


async def get_route_detail(
    session: AsyncSession, *, route_id: UUID, viewer_id: UUID
) -> RouteDetail:
    route = await fetch_visible_route(session, route_id=route_id, viewer_id=viewer_id)
    _add_estimated_duration(route)
    source = {"url": route["source_url"], "credit": route["source_credit"]}
    is_imported = route["source_url"] is not None
    return RouteDetail.model_validate(
        route
        | await run_on_track(serialize_track, read_track(route))
        | {
            "author": extract_user_summary(route, id_name="author_id"),
            "source": source if is_imported else None,
            "is_horse_access_unverified": is_imported,
        }
    )
