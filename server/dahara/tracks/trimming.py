"""Hides where a ride starts and ends, which is usually the horse's stable."""

import numpy as np
from numpy.typing import NDArray

from dahara.core.errors import InvalidInputError
from dahara.tracks.track import (
    COORDINATE_DECIMALS,
    EARTH_RADIUS_M,
    FloatArray,
    Track,
)

_MAX_HIDDEN_DISTANCE_M = 300
_MAX_HIDDEN_FRACTION = 0.1
# Covers the error of the planar projection and of rounding the cut points.
_MARGIN_M = 0.5
_METRES_PER_DEGREE = np.radians(EARTH_RADIUS_M)

# Metres east and north of an origin, as real and imaginary parts.
_PlanePoints = NDArray[np.complex128]


def trim_endpoints(track: Track) -> Track | None:
    """Return the part of `track` that other users may see, or None if there is none.

    The hidden distance applies both along the line and as a radius around each endpoint, so
    circling near the stable, or passing it in mid-ride, reveals nothing.
    """
    hidden_m = min(_MAX_HIDDEN_DISTANCE_M, track.distance_m * _MAX_HIDDEN_FRACTION) + _MARGIN_M
    visible_range_m = (hidden_m, track.distance_m - hidden_m)
    projections = [_project_to_metres(track.points, track.points[index]) for index in (0, -1)]

    # An offset is a fractional point index. After splitting the edges at every cut, each edge
    # is entirely hidden or entirely visible, so its midpoint decides.
    indexes = np.arange(len(track.points), dtype=np.float64)
    cuts = [np.interp(visible_range_m, track.cumulative_distances_m, indexes)]
    cuts += [_find_circle_crossings(points_m, radius_m=hidden_m) for points_m in projections]
    offsets = np.unique(np.concatenate([indexes, *cuts]))
    midpoints = (offsets[:-1] + offsets[1:]) / 2

    distances_m = np.interp(midpoints, indexes, track.cumulative_distances_m)
    is_visible = (distances_m > visible_range_m[0]) & (distances_m < visible_range_m[1])
    is_visible &= ~track.is_gap_edge[offsets[:-1].astype(np.intp)]
    for points_m in projections:
        is_visible &= np.abs(np.interp(midpoints, indexes, points_m)) > hidden_m
    if not is_visible.any():
        return None

    starts_edge, ends_edge = np.append(is_visible, False), np.insert(is_visible, 0, False)
    is_kept = starts_edge | ends_edge
    coordinates = _interpolate_rows(track.coordinates, offsets[is_kept]).round(COORDINATE_DECIMALS)
    coordinates[:, 2:] = coordinates[:, 2:].round(1)
    return Track(coordinates, np.flatnonzero(~ends_edge[is_kept]).tolist())


def build_hidden_track_error() -> InvalidInputError:
    return InvalidInputError(
        "route_hidden_by_trimming", "The whole track is near an endpoint, so trimming hides it"
    )


def _project_to_metres(points: FloatArray, origin: FloatArray) -> _PlanePoints:
    lngs, lats = points.T
    east = (lngs - origin[0]) * np.cos(np.radians(origin[1]))
    points_m: _PlanePoints = (east + 1j * (lats - origin[1])) * _METRES_PER_DEGREE
    return points_m


def _find_circle_crossings(points_m: _PlanePoints, *, radius_m: float) -> FloatArray:
    """Return the offsets where the line crosses the circle of `radius_m` around 0."""
    starts, directions = points_m[:-1], np.diff(points_m)
    # Solve |start + fraction * direction| = radius_m for each edge.
    a = np.abs(directions) ** 2
    half_b = (starts * directions.conj()).real
    discriminants = half_b**2 - a * (np.abs(starts) ** 2 - radius_m**2)
    edges = np.flatnonzero(discriminants > 0)
    roots = np.sqrt(discriminants[edges])
    fractions = (np.stack([-roots, roots]) - half_b[edges]) / a[edges]
    crossings: FloatArray = (edges + fractions)[(fractions > 0) & (fractions < 1)]
    return crossings


def _interpolate_rows(rows: FloatArray, offsets: FloatArray) -> FloatArray:
    indexes = np.arange(len(rows))
    return np.column_stack([np.interp(offsets, indexes, column) for column in rows.T])
