"""The open hazards that every rider sees: in a map view, near a point and along a route."""

from functools import partial
from uuid import UUID

import shapely
from sqlalchemy import JSON, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.core.positions import BOUND_POINT, VIEW_ENVELOPE
from dahara.core.rows import fetch_rows, find_row
from dahara.core.statements import VIEWER_ID
from dahara.hazards.models import HazardReport
from dahara.hazards.predicates import is_hazard_open_for
from dahara.hazards.projection import find_closest_passes
from dahara.hazards.queries import MARKER_COLUMNS, PUBLIC_COLUMNS
from dahara.hazards.schemas import HazardMap, HazardPosition, NearbyHazards, RouteHazards
from dahara.maps.layers import is_in_view
from dahara.maps.schemas import MapBounds
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.tracks.offloading import run_on_track
from dahara.tracks.track import Track

MAX_MARKER_COUNT = 100
NEARBY_DISTANCE_M = 150
ROUTE_DISTANCE_M = 100
_MAX_NEARBY_COUNT = 5
_MAX_NARROW_SPAN_DEGREES = 0.5
# A degree of longitude at latitude 60. The index selects candidates in degrees.
_MIN_METRES_PER_DEGREE = 55_000

_IS_OPEN = is_hazard_open_for(VIEWER_ID)

_SELECT_NEWEST_MARKERS = (
    select(*MARKER_COLUMNS)
    .where(_IS_OPEN)
    .order_by(HazardReport.created_at.desc())
    .limit(MAX_MARKER_COUNT + 1)
)
_SELECT_NARROW_VIEW = _SELECT_NEWEST_MARKERS.where(HazardReport.point.intersects(VIEW_ENVELOPE))
# Avoids the spatial index, which would sort most of the country instead of stopping at the limit.
_SELECT_WIDE_VIEW = _SELECT_NEWEST_MARKERS.where(is_in_view(HazardReport.lat, HazardReport.lng))

_DISTANCE_M = func.ST_Distance(
    func.geography(HazardReport.point), func.geography(BOUND_POINT), False
)
_SELECT_NEARBY = (
    select(*PUBLIC_COLUMNS, func.round(_DISTANCE_M).label("distance_m"))
    .where(
        func.ST_DWithin(
            HazardReport.point, BOUND_POINT, NEARBY_DISTANCE_M / _MIN_METRES_PER_DEGREE
        ),
        _DISTANCE_M <= NEARBY_DISTANCE_M,
        _IS_OPEN,
    )
    .order_by("distance_m")
    .limit(_MAX_NEARBY_COUNT)
)

_IS_ROUTE_CANDIDATE = func.ST_DWithin(
    HazardReport.point, Route.geometry, ROUTE_DISTANCE_M / _MIN_METRES_PER_DEGREE
)
_CANDIDATES = (
    select(*PUBLIC_COLUMNS).where(_IS_ROUTE_CANDIDATE, _IS_OPEN).correlate(Route).subquery()
)
# One row, so that the track is read once; `hazards` is null without candidates.
_SELECT_ROUTE_WITH_CANDIDATES = select(
    func.ST_AsBinary(Route.geometry).label("wkb"),
    Route.segment_start_indexes,
    select(func.json_agg(_CANDIDATES.table_valued(), type_=JSON))
    .scalar_subquery()
    .label("hazards"),
).where(Route.id == bindparam("route_id"), is_route_visible_to(VIEWER_ID))


async def get_hazard_map(session: AsyncSession, *, viewer_id: UUID, bounds: MapBounds) -> HazardMap:
    is_wide = bounds.north - bounds.south > _MAX_NARROW_SPAN_DEGREES
    statement = _SELECT_WIDE_VIEW if is_wide else _SELECT_NARROW_VIEW
    rows = await fetch_rows(session, statement, vars(bounds) | {"viewer_id": viewer_id})
    items = rows[:MAX_MARKER_COUNT]
    return HazardMap.model_validate({"items": items, "is_truncated": len(rows) > len(items)})


async def list_nearby_hazards(
    session: AsyncSession, *, viewer_id: UUID, position: HazardPosition
) -> NearbyHazards:
    rows = await fetch_rows(session, _SELECT_NEARBY, vars(position) | {"viewer_id": viewer_id})
    return NearbyHazards.model_validate({"items": rows})


async def list_route_hazards(
    session: AsyncSession, *, viewer_id: UUID, route_id: UUID
) -> RouteHazards:
    values = {"route_id": route_id, "viewer_id": viewer_id}
    route = await find_row(session, _SELECT_ROUTE_WITH_CANDIDATES, values)
    if route is None:
        raise NotFoundError("Route", route_id)
    if route["hazards"] is None:
        return RouteHazards(items=[])

    find_passes = partial(
        find_closest_passes, [(item["lat"], item["lng"]) for item in route["hazards"]]
    )
    points = shapely.get_coordinates(shapely.from_wkb(route["wkb"]))
    passes = await run_on_track(find_passes, Track(points, route["segment_start_indexes"]))
    items = [
        hazard
        | {
            "distance_along_km": round(track_pass.distance_along_m / 1000, 2),
            "distance_from_route_m": round(track_pass.distance_from_track_m),
        }
        for hazard, track_pass in zip(route["hazards"], passes, strict=True)
        if track_pass.distance_from_track_m <= ROUTE_DISTANCE_M
    ]
    items.sort(key=lambda item: item["distance_along_km"])
    return RouteHazards.model_validate({"items": items})
