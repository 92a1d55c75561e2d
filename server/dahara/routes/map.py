"""Aggregates route starts on a grid, so that the response size does not depend on the data."""

import math
from typing import Any
from uuid import UUID

from sqlalchemy import Float, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.statements import VIEWER_ID, FilteredStatement, convert_to_dicts
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.routes.queries import ROUTE_FILTERS, SELECT_ROUTE_SUMMARIES, build_route_summaries
from dahara.routes.schemas import RouteBounds, RouteCluster, RouteMap, RouteMapQuery
from dahara.tracks.models import WGS84_SRID

_MAX_CELLS_PER_SIDE = 10
_MIN_SPAN_DEGREES = 0.001
_MAX_LINE_COUNT = 20

_CELL_SIZE = bindparam("cell_size", type_=Float)
_STARTS_IN_VIEW = and_(
    Route.start_lat.between(bindparam("south"), bindparam("north")),
    Route.start_lng.between(bindparam("west"), bindparam("east")),
)
_VIEW_ENVELOPE = func.ST_MakeEnvelope(
    *(bindparam(name, type_=Float) for name in ("west", "south", "east", "north")), WGS84_SRID
)

_CELLS = FilteredStatement(
    select(
        func.count().label("route_count"),
        func.array_agg(Route.id)[1].label("first_route_id"),
        func.avg(Route.start_lat).label("lat"),
        func.avg(Route.start_lng).label("lng"),
        func.min(Route.start_lat).label("south"),
        func.min(Route.start_lng).label("west"),
        func.max(Route.start_lat).label("north"),
        func.max(Route.start_lng).label("east"),
    )
    .where(_STARTS_IN_VIEW, is_route_visible_to(VIEWER_ID))
    .group_by(func.floor(Route.start_lat / _CELL_SIZE), func.floor(Route.start_lng / _CELL_SIZE)),
    filters=ROUTE_FILTERS,
    search_column=Route.search_text,
    skips_orm=True,
)

# Matches the whole line, so that a route stays on the map when its start is out of view.
_LINES = FilteredStatement(
    SELECT_ROUTE_SUMMARIES.where(Route.geometry.intersects(_VIEW_ENVELOPE))
    .order_by(_STARTS_IN_VIEW.desc(), Route.id)
    .limit(_MAX_LINE_COUNT),
    filters=ROUTE_FILTERS,
    search_column=Route.search_text,
    skips_orm=True,
)


def _compute_cell_size(bounds: RouteBounds) -> float:
    """Return a power of two in degrees, so that clusters stay put while the map pans."""
    span = max(bounds.north - bounds.south, bounds.east - bounds.west, _MIN_SPAN_DEGREES)
    return math.pow(2, math.ceil(math.log2(span / _MAX_CELLS_PER_SIDE)))


def _build_cluster(cell: dict[str, Any]) -> RouteCluster:
    return RouteCluster(
        lat=round(cell["lat"], 5),
        lng=round(cell["lng"], 5),
        count=cell["route_count"],
        route_id=cell["first_route_id"] if cell["route_count"] == 1 else None,
        bounds=RouteBounds.model_validate(cell),
    )


async def get_route_map(
    session: AsyncSession, *, viewer_id: UUID, query: RouteMapQuery
) -> RouteMap:
    values = vars(query) | {"viewer_id": viewer_id, "cell_size": _compute_cell_size(query)}
    cells = convert_to_dicts(await _CELLS.fetch_rows(session, values))
    total_count = sum(cell["route_count"] for cell in cells)
    rows = await _LINES.fetch_rows(session, values) if total_count <= _MAX_LINE_COUNT else []
    return RouteMap(
        total_count=total_count,
        clusters=list(map(_build_cluster, cells)),
        routes=build_route_summaries(rows),
    )
