"""Aggregates a layer's points on a grid, so that the response size does not depend on the data."""

import math
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.rows import RowDict, Values
from dahara.core.statements import FilteredStatement
from dahara.maps.cells import CellStatement
from dahara.maps.layers import CELL_SIZE, MapLayer, is_in_view
from dahara.maps.models import MIN_STORED_CELL_SIZE
from dahara.maps.schemas import MapBounds, MapCluster, MapQuery

# Up to this many items are read one by one, which gives exact counts and bounds at the edges.
MAX_SCANNED_ITEM_COUNT = 300

_MAX_CELLS_PER_SIDE = 10
_MIN_SPAN_DEGREES = 0.001

_CLUSTERS_ADAPTER = TypeAdapter(list[MapCluster])


def _compute_cell_size(bounds: MapBounds) -> float:
    """Return a power of two in degrees, so that clusters are stable while the map pans."""
    span = max(bounds.north - bounds.south, bounds.east - bounds.west, _MIN_SPAN_DEGREES)
    return math.pow(2, math.ceil(math.log2(span / _MAX_CELLS_PER_SIDE)))


def _build_clusters(rows: list[RowDict]) -> list[MapCluster]:
    return _CLUSTERS_ADAPTER.validate_python(
        [
            row | {"lat": round(row["lat"], 5), "lng": round(row["lng"], 5), "bounds": row}
            for row in rows
        ]
    )


class ClusterStatement:
    def __init__(self, layer: MapLayer) -> None:
        lat, lng = layer.lat_column, layer.lng_column
        statement = (
            select(
                func.count().label("count"),
                case((func.count() == 1, func.array_agg(layer.id_column)[1])).label("item_id"),
                func.avg(lat).label("lat"),
                func.avg(lng).label("lng"),
                func.min(lat).label("south"),
                func.min(lng).label("west"),
                func.max(lat).label("north"),
                func.max(lng).label("east"),
            )
            .where(is_in_view(lat, lng), layer.is_visible)
            .group_by(func.floor(lat / CELL_SIZE), func.floor(lng / CELL_SIZE))
        )
        self._items = FilteredStatement(
            statement, filters=layer.filters, search_column=layer.search_column
        )
        self._cells = CellStatement(layer)
        self._facet_names = list(layer.facet_columns)
        self._other_filter_names = {"q", *layer.filters} - set(layer.facet_columns)

    def _has_only_facet_filters(self, values: Values) -> bool:
        return all(values[name] is None for name in self._other_filter_names)

    async def fetch_clusters(
        self, session: AsyncSession, *, query: MapQuery, viewer_id: UUID
    ) -> list[MapCluster]:
        cell_size = _compute_cell_size(query)
        values: Values = vars(query) | {"viewer_id": viewer_id, "cell_size": cell_size}
        if cell_size >= MIN_STORED_CELL_SIZE and self._has_only_facet_filters(values):
            facets = [values[name] for name in self._facet_names if values[name]]
            rows = await self._cells.fetch_clusters(
                session, bounds=query, cell_size=cell_size, facets=facets, viewer_id=viewer_id
            )
            if sum(row["count"] for row in rows) > MAX_SCANNED_ITEM_COUNT:
                return _build_clusters(rows)
        return _build_clusters(await self._items.fetch_rows(session, values))
