from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from dahara.core.errors import InvalidInputError, TooLargeError

FloatArray = NDArray[np.float64]

EARTH_RADIUS_M = 6_371_008.8
MAX_POINT_COUNT = 100_000
# Six decimals of a degree are about 0.1 m.
COORDINATE_DECIMALS = 6
_MIN_ALTITUDE_M = -1000
_MAX_ALTITUDE_M = 9000


@dataclass(frozen=True, eq=False)
class Track:
    """A line of at least two points. An edge joins each point to the next one."""

    # Rows of (longitude, latitude) or (longitude, latitude, altitude in metres).
    coordinates: FloatArray
    segment_start_indexes: Sequence[int] = (0,)

    @property
    def points(self) -> FloatArray:
        return self.coordinates[:, :2]

    @property
    def altitudes_m(self) -> FloatArray | None:
        return self.coordinates[:, 2] if self.coordinates.shape[1] == 3 else None

    @property
    def segments(self) -> list[FloatArray]:
        return np.split(self.coordinates, self.segment_start_indexes[1:])

    @cached_property
    def is_gap_edge(self) -> NDArray[np.bool_]:
        """True for each edge that crosses a segment boundary."""
        is_gap = np.zeros(len(self.coordinates) - 1, dtype=np.bool_)
        is_gap[[index - 1 for index in self.segment_start_indexes[1:]]] = True
        return is_gap

    @cached_property
    def cumulative_distances_m(self) -> FloatArray:
        """The distance of each point from the start, along the line and excluding gaps."""
        lengths_m = compute_haversine_m(self.points[:-1], self.points[1:])
        return np.concatenate([[0.0], np.cumsum(np.where(self.is_gap_edge, 0.0, lengths_m))])

    @property
    def distance_m(self) -> float:
        return float(self.cumulative_distances_m[-1])

    @property
    def distance_km(self) -> float:
        return round(self.distance_m / 1000, 3)


def compute_haversine_m(origins: FloatArray, destinations: FloatArray) -> FloatArray:
    """Return the great-circle distances between (longitude, latitude) points."""
    origin_lng, origin_lat = np.radians(origins).T
    destination_lng, destination_lat = np.radians(destinations).T
    haversine = (
        np.sin((destination_lat - origin_lat) / 2) ** 2
        + np.cos(origin_lat)
        * np.cos(destination_lat)
        * np.sin((destination_lng - origin_lng) / 2) ** 2
    )
    distances_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversine, 1)))
    return distances_m


def check_point_count(point_count: int) -> None:
    if point_count > MAX_POINT_COUNT:
        raise TooLargeError(
            "track_too_large", f"The track has {point_count} points; the limit is {MAX_POINT_COUNT}"
        )
    if point_count < 2:
        raise InvalidInputError(
            "invalid_track", f"The track has {point_count} points; the minimum is 2"
        )


def build_coordinates(positions: Sequence[Sequence[float]]) -> FloatArray:
    """Validate GeoJSON positions and return them as an array with a uniform dimension.

    A missing or implausible altitude is interpolated, so that one bad fix does not reject a ride.
    """
    check_point_count(len(positions))
    coordinates = np.array([(*position, np.nan)[:3] for position in positions], dtype=np.float64)
    points, altitudes_m = coordinates[:, :2], coordinates[:, 2]

    is_valid = (np.abs(points) <= (180, 90)).all(axis=1)
    if not is_valid.all():
        index = int(np.argmin(is_valid))
        raise InvalidInputError(
            "invalid_track", f"Point {index} is outside longitude -180..180 or latitude -90..90"
        )

    points = points.round(COORDINATE_DECIMALS)
    indexes = np.flatnonzero((altitudes_m >= _MIN_ALTITUDE_M) & (altitudes_m <= _MAX_ALTITUDE_M))
    if len(indexes) < 2:
        return points
    altitudes_m = np.interp(np.arange(len(points)), indexes, altitudes_m[indexes])
    return np.column_stack([points, altitudes_m.round(1)])
