"""Aggregates route starts on a grid, so that the response size does not depend on the data."""

import math
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.routes.models import Route
from dahara.routes.queries import SELECT_ROUTE_SUMMARIES, build_route_summary, list_route_conditions
from dahara.routes.schemas import RouteBounds, RouteCluster, RouteMap, RouteMapQuery
from dahara.tracks.models import WGS84_SRID

_MAX_CELLS_PER_SIDE = 10
_MIN_SPAN_DEGREES = 0.001
_MAX_LINE_COUNT = 20


def _compute_cell_size(bounds: RouteBounds) -> float:
    """Return a power of two in degrees, so that clusters stay put while the map pans."""
    span = max(bounds.north - bounds.south, bounds.east - bounds.west, _MIN_SPAN_DEGREES)
    return math.pow(2, math.ceil(math.log2(span / _MAX_CELLS_PER_SIDE)))


def _starts_within(bounds: RouteBounds) -> ColumnElement[bool]:
    return and_(
        Route.start_lat.between(bounds.south, bounds.north),
        Route.start_lng.between(bounds.west, bounds.east),
    )


def _build_cluster(row: Row[Any]) -> RouteCluster:
    return RouteCluster(
        lat=round(row.lat, 5),
        lng=round(row.lng, 5),
        count=row.route_count,
        route_id=row.route_ids[0] if row.route_count == 1 else None,
        bounds=RouteBounds(south=row.south, west=row.west, north=row.north, east=row.east),
    )


async def get_route_map(
    session: AsyncSession, *, viewer_id: UUID, query: RouteMapQuery
) -> RouteMap:
    conditions = list_route_conditions(query, viewer_id=viewer_id)
    cell_size = _compute_cell_size(query)
    cells = await session.execute(
        select(
            func.count().label("route_count"),
            func.array_agg(Route.id)[1:1].label("route_ids"),
            func.avg(Route.start_lat).label("lat"),
            func.avg(Route.start_lng).label("lng"),
            func.min(Route.start_lat).label("south"),
            func.min(Route.start_lng).label("west"),
            func.max(Route.start_lat).label("north"),
            func.max(Route.start_lng).label("east"),
        )
        .where(_starts_within(query), *conditions)
        .group_by(func.floor(Route.start_lat / cell_size), func.floor(Route.start_lng / cell_size))
    )
    clusters = list(map(_build_cluster, cells))
    total_count = sum(cluster.count for cluster in clusters)
    if total_count > _MAX_LINE_COUNT:
        return RouteMap(total_count=total_count, clusters=clusters, routes=[])

    # A route stays on the map when the user zooms in on its middle, away from its start.
    envelope = func.ST_MakeEnvelope(query.west, query.south, query.east, query.north, WGS84_SRID)
    rows = await session.execute(
        SELECT_ROUTE_SUMMARIES.where(Route.geometry.intersects(envelope), *conditions)
        .order_by(_starts_within(query).desc(), Route.id)
        .limit(_MAX_LINE_COUNT)
    )
    routes = list(map(build_route_summary, rows))
    return RouteMap(total_count=total_count, clusters=clusters, routes=routes)
