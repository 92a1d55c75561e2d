from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, and_, bindparam
from sqlalchemy.orm import InstrumentedAttribute

# The side of a cluster's grid cell, in degrees.
CELL_SIZE = bindparam("cell_size", type_=Float)


@dataclass(frozen=True, kw_only=True)
class MapLayer:
    """The items of a clustered map. The predicates are for the bound `viewer_id`."""

    id_column: InstrumentedAttribute[UUID]
    lat_column: InstrumentedAttribute[float]
    lng_column: InstrumentedAttribute[float]
    search_column: InstrumentedAttribute[str]
    is_visible: ColumnElement[bool]
    # Keyed by the fields of the map's query, like `facet_columns`.
    filters: Mapping[str, ColumnElement[bool]]
    # These two repeat what the table's trigger writes to `MapCell`.
    facet_columns: Mapping[str, InstrumentedAttribute[Any]]
    is_public: ColumnElement[bool]
    # An indexed condition that holds wherever `is_visible` differs from `is_public`.
    may_differ_for_viewer: ColumnElement[bool]


def is_in_view(
    lat_column: SQLColumnExpression[float], lng_column: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    """Match points inside the bound fields of `MapBounds`."""
    return and_(
        lat_column.between(bindparam("south"), bindparam("north")),
        lng_column.between(bindparam("west"), bindparam("east")),
    )
