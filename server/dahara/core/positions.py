"""Positions and map views as bound values, and sorting by distance."""

from typing import Self

from geoalchemy2 import WKBElement
from pydantic import model_validator
from sqlalchemy import ColumnElement, Float, bindparam, func
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.schemas import ApiModel, Latitude, Longitude

WGS84_SRID = 4326
# The geometries of the bound `lat` and `lng`, and of the bound fields of `MapBounds`.
BOUND_POINT = func.ST_Point(
    bindparam("lng", type_=Float), bindparam("lat", type_=Float), WGS84_SRID
)
VIEW_ENVELOPE = func.ST_MakeEnvelope(
    *(bindparam(name, type_=Float) for name in ("west", "south", "east", "north")), WGS84_SRID
)


class PositionQuery(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


def build_distance_m(point_column: InstrumentedAttribute[WKBElement]) -> ColumnElement[float]:
    """Return the indexable distance from a geography to the bound `lat` and `lng`."""
    return point_column.op("<->", return_type=Float)(func.geography(BOUND_POINT))
