from collections.abc import Mapping
from typing import Any

import numpy as np
import shapely
from geoalchemy2 import Geometry, WKBElement
from geoalchemy2.shape import from_shape
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    func,
)
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column

from dahara.core.positions import WGS84_SRID
from dahara.tracks.elevation import compute_ascent_m
from dahara.tracks.outline import simplify_to_outline
from dahara.tracks.schemas import serialize_line
from dahara.tracks.track import Track


class TrackColumns:
    """The stored track of a route or a trip. Lists read only the outline and the statistics."""

    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("LINESTRING", srid=WGS84_SRID, spatial_index=False, nullable=False), deferred=True
    )
    # Raw floats, apart from `geometry`, because one PostGIS column cannot mix 2D and 3D lines.
    altitudes_m: Mapped[bytes | None] = mapped_column(deferred=True)
    segment_start_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))
    distance_km: Mapped[float]
    elevation_m: Mapped[int | None]
    # See `pack_outline`.
    outline: Mapped[bytes]
    outline_start_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))


def pack_outline(outline: Track) -> bytes:
    """Store (longitude, latitude) pairs as raw doubles, which load far faster than JSON."""
    return outline.points.astype("<f8").tobytes()


def unpack_outline(packed_outline: bytes) -> dict[str, object]:
    return serialize_line(np.frombuffer(packed_outline, "<f8").reshape(-1, 2))


def build_track_columns(track: Track) -> dict[str, object]:
    """Measure `track` and return the values of `TrackColumns`. CPU-bound."""
    outline = simplify_to_outline(track)
    return {
        "geometry": from_shape(shapely.LineString(track.points), WGS84_SRID, extended=True),
        "altitudes_m": None
        if track.altitudes_m is None
        else track.altitudes_m.astype("<f4").tobytes(),
        "segment_start_indexes": list(track.segment_start_indexes),
        "distance_km": track.distance_km,
        "elevation_m": compute_ascent_m(track),
        "outline": pack_outline(outline),
        "outline_start_indexes": outline.segment_start_indexes,
    }


def list_track_columns(
    model: type[TrackColumns],
) -> list[ColumnElement[Any] | InstrumentedAttribute[Any]]:
    """Return the columns to select for `read_track`."""
    return [
        func.ST_AsBinary(model.geometry).label("track_wkb"),
        model.altitudes_m,
        model.segment_start_indexes.label("track_start_indexes"),
    ]


def read_track(row: Mapping[str, Any]) -> Track:
    coordinates = shapely.get_coordinates(shapely.from_wkb(row["track_wkb"]))
    if row["altitudes_m"] is not None:
        altitudes_m = np.frombuffer(row["altitudes_m"], "<f4").astype(np.float64).round(1)
        coordinates = np.column_stack([coordinates, altitudes_m])
    return Track(coordinates, row["track_start_indexes"])
