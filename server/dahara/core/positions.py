"""What the lists that sort by distance and the clustered maps share."""

import math
from collections.abc import Mapping
from typing import Any, Self
from uuid import UUID

from geoalchemy2 import WKBElement
from pydantic import model_validator
from sqlalchemy import ColumnElement, Float, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.schemas import ApiModel, Latitude, Longitude
from dahara.core.statements import FilteredStatement

WGS84_SRID = 4326
# The geometries of the bound `lat` and `lng`, and of the bound fields of `MapBounds`.
BOUND_POINT = func.ST_Point(
    bindparam("lng", type_=Float), bindparam("lat", type_=Float), WGS84_SRID
)
VIEW_ENVELOPE = func.ST_MakeEnvelope(
    *(bindparam(name, type_=Float) for name in ("west", "south", "east", "north")), WGS84_SRID
)

_MAX_CELLS_PER_SIDE = 10
_MIN_SPAN_DEGREES = 0.001


class PositionQuery(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class MapBounds(ApiModel):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude


class MapQuery(MapBounds):
    @model_validator(mode="after")
    def check_bounds(self) -> Self:
        if self.south > self.north or self.west > self.east:
            raise ValueError("south must not exceed north, and west must not exceed east")
        return self


class MapCluster(ApiModel):
    """The items in one grid cell. `itemId` is set when `count` is 1."""

    lat: float
    lng: float
    count: int
    item_id: UUID | None
    bounds: MapBounds


def build_distance_m(point_column: InstrumentedAttribute[WKBElement]) -> ColumnElement[float]:
    """Return the indexable distance from a geography to the bound `lat` and `lng`."""
    return point_column.op("<->", return_type=Float)(func.geography(BOUND_POINT))


def is_in_view(
    lat_column: InstrumentedAttribute[float], lng_column: InstrumentedAttribute[float]
) -> ColumnElement[bool]:
    """Match points inside the bound fields of `MapBounds`."""
    return and_(
        lat_column.between(bindparam("south"), bindparam("north")),
        lng_column.between(bindparam("west"), bindparam("east")),
    )


def _compute_cell_size(bounds: MapBounds) -> float:
    """Return a power of two in degrees, so that clusters are stable while the map pans."""
    span = max(bounds.north - bounds.south, bounds.east - bounds.west, _MIN_SPAN_DEGREES)
    return math.pow(2, math.ceil(math.log2(span / _MAX_CELLS_PER_SIDE)))


def _build_cluster(cell: dict[str, Any]) -> MapCluster:
    return MapCluster(
        lat=round(cell["lat"], 5),
        lng=round(cell["lng"], 5),
        count=cell["item_count"],
        item_id=cell["first_item_id"] if cell["item_count"] == 1 else None,
        bounds=MapBounds.model_validate(cell),
    )


class ClusterStatement:
    """Aggregates points on a grid, so that the response size does not depend on the data."""

    def __init__(
        self,
        *,
        id_column: InstrumentedAttribute[UUID],
        lat_column: InstrumentedAttribute[float],
        lng_column: InstrumentedAttribute[float],
        is_visible: ColumnElement[bool],
        filters: Mapping[str, ColumnElement[bool]],
        search_column: InstrumentedAttribute[str],
    ) -> None:
        cell_size = bindparam("cell_size", type_=Float)
        statement = (
            select(
                func.count().label("item_count"),
                func.array_agg(id_column)[1].label("first_item_id"),
                func.avg(lat_column).label("lat"),
                func.avg(lng_column).label("lng"),
                func.min(lat_column).label("south"),
                func.min(lng_column).label("west"),
                func.max(lat_column).label("north"),
                func.max(lng_column).label("east"),
            )
            .where(is_in_view(lat_column, lng_column), is_visible)
            .group_by(func.floor(lat_column / cell_size), func.floor(lng_column / cell_size))
        )
        self._statement = FilteredStatement(statement, filters=filters, search_column=search_column)

    async def fetch_clusters(
        self, session: AsyncSession, *, query: MapQuery, viewer_id: UUID
    ) -> list[MapCluster]:
        values = vars(query) | {"viewer_id": viewer_id, "cell_size": _compute_cell_size(query)}
        rows = await self._statement.fetch_rows(session, values)
        return list(map(_build_cluster, rows))
