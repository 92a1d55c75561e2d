"""Clusters a wide view from `MapCell`, at a cost that does not depend on the number of items."""

import math
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Float,
    Select,
    Text,
    bindparam,
    case,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.rows import RowDict, fetch_rows
from dahara.maps.layers import CELL_SIZE, MapLayer, is_in_view
from dahara.maps.models import MAX_STORED_CELL_SIZE, MapCell
from dahara.maps.schemas import MapBounds

_STORED_CELL_SIZE = bindparam("stored_cell_size", type_=Float)
_FACETS = bindparam("facets", type_=ARRAY(Text))


def _select_stored_cells(layer: MapLayer) -> Select[Any]:
    return select(
        *MapCell.__table__.c["south", "west", "item_count", "lat_sum", "lng_sum", "id_xor"]
    ).where(
        MapCell.layer == layer.id_column.table.name,
        MapCell.cell_size == _STORED_CELL_SIZE,
        MapCell.has_facets == bindparam("has_facets"),
        is_in_view(MapCell.south, MapCell.west),
        MapCell.facets.contains(_FACETS),
        MapCell.item_count > 0,
    )


def _select_corrections(layer: MapLayer) -> Select[Any]:
    """Add the items that only some users see, and subtract those that the viewer does not."""
    weight = case((layer.is_visible, 1), else_=0) - case((layer.is_public, 1), else_=0)
    facets = array([column.cast(Text) for column in layer.facet_columns.values()])
    items = (
        select(
            layer.id_column.label("id"),
            layer.lat_column.label("lat"),
            layer.lng_column.label("lng"),
            weight.label("weight"),
        )
        .where(layer.may_differ_for_viewer, facets.contains(_FACETS))
        .cte()
        # Otherwise each use of `weight` repeats the subqueries of `is_visible`.
        .prefix_with("MATERIALIZED")
        .c
    )
    south = func.floor(items.lat / _STORED_CELL_SIZE) * _STORED_CELL_SIZE
    west = func.floor(items.lng / _STORED_CELL_SIZE) * _STORED_CELL_SIZE
    return select(
        south,
        west,
        items.weight,
        items.weight * items.lat,
        items.weight * items.lng,
        func.convert_uuid_to_bits(items.id),
    ).where(items.weight != 0, is_in_view(south, west))


class CellStatement:
    def __init__(self, layer: MapLayer) -> None:
        cells = union_all(_select_stored_cells(layer), _select_corrections(layer)).subquery().c
        item_count = func.sum(cells.item_count)
        self._statement = (
            select(
                item_count.label("count"),
                func.bit_xor(cells.id_xor).label("id_xor"),
                (func.sum(cells.lat_sum) / item_count.cast(Float)).label("lat"),
                (func.sum(cells.lng_sum) / item_count.cast(Float)).label("lng"),
                func.min(cells.south).label("south"),
                func.min(cells.west).label("west"),
                func.least(func.max(cells.south) + _STORED_CELL_SIZE, 90).label("north"),
                func.least(func.max(cells.west) + _STORED_CELL_SIZE, 180).label("east"),
            )
            .group_by(func.floor(cells.south / CELL_SIZE), func.floor(cells.west / CELL_SIZE))
            .having(item_count > 0)
        )

    async def fetch_clusters(
        self,
        session: AsyncSession,
        *,
        bounds: MapBounds,
        cell_size: float,
        facets: Sequence[str],
        viewer_id: UUID,
    ) -> list[RowDict]:
        """Count the whole of each stored cell that `bounds` touches."""
        stored_cell_size = min(cell_size, MAX_STORED_CELL_SIZE)
        values = {
            "south": math.floor(bounds.south / stored_cell_size) * stored_cell_size,
            "west": math.floor(bounds.west / stored_cell_size) * stored_cell_size,
            "north": bounds.north,
            "east": bounds.east,
            "cell_size": cell_size,
            "stored_cell_size": stored_cell_size,
            "facets": facets,
            "has_facets": bool(facets),
            "viewer_id": viewer_id,
        }
        clusters = await fetch_rows(session, self._statement, values)
        for cluster in clusters:
            is_single = cluster["count"] == 1
            cluster["item_id"] = UUID(int=cluster["id_xor"].to_int()) if is_single else None
        return clusters
