"""Finds where a track passes a point."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from dahara.tracks.track import EARTH_RADIUS_M, Track

# Passes that are about equally close, as on an out-and-back route, count as a tie.
_TIE_DISTANCE_M = 20


@dataclass(frozen=True)
class TrackPass:
    distance_along_m: float
    distance_from_track_m: float


def find_closest_pass(track: Track, *, lat: float, lng: float) -> TrackPass:
    """Return the closest pass, or the earliest of a tie. Gaps are not part of the track."""
    # Metres east and north of the point; accurate near it, which is where it matters.
    points = np.radians(track.points - (lng, lat)) * EARTH_RADIUS_M
    x, y = points[:, 0] * np.cos(np.radians(lat)), points[:, 1]
    edge_x, edge_y = np.diff(x), np.diff(y)
    squared_lengths = np.maximum(edge_x**2 + edge_y**2, np.finfo(float).eps)
    fractions = np.clip(-(x[:-1] * edge_x + y[:-1] * edge_y) / squared_lengths, 0, 1)
    distances_m = np.hypot(x[:-1] + fractions * edge_x, y[:-1] + fractions * edge_y)
    distances_m[track.is_gap_edge] = np.inf

    closest_m = distances_m.min()
    tied_indexes = np.flatnonzero(distances_m <= closest_m + _TIE_DISTANCE_M)
    # A pass is a run of consecutive edges.
    first_pass = tied_indexes[tied_indexes - tied_indexes[0] == np.arange(len(tied_indexes))]
    index = first_pass[np.argmin(distances_m[first_pass].round(1))]
    start_m, end_m = track.cumulative_distances_m[index : index + 2]
    return TrackPass(float(start_m + fractions[index] * (end_m - start_m)), float(closest_m))


def find_closest_passes(positions: Sequence[tuple[float, float]], track: Track) -> list[TrackPass]:
    """`positions` holds (latitude, longitude) pairs. CPU-bound."""
    return [find_closest_pass(track, lat=lat, lng=lng) for lat, lng in positions]
