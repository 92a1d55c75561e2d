"""Projects a live track onto the page's SVG canvas, north up."""

import math
from dataclasses import dataclass

import numpy as np
import shapely

from dahara.live_rides.models import LiveTrack

_CANVAS_SIZE = np.array([360, 300])
# Leaves room for the position's halo, the scale and the north arrow.
_MARGIN = 44
_MIN_SPAN_M = 300
_METRES_PER_DEGREE = 111_195
_TOLERANCE = 0.5
_MAX_SCALE_WIDTH = 110


@dataclass(frozen=True)
class Drawing:
    """Lengths and points are in canvas units."""

    path: str
    start: list[float] | None
    position: list[float]
    scale_m: int
    scale_width: float


def _choose_scale_m(max_length_m: float) -> int:
    magnitude: int = 10 ** math.floor(math.log10(max_length_m))
    return next(step * magnitude for step in (5, 2, 1) if step * magnitude <= max_length_m)


def draw_track(track: LiveTrack) -> Drawing:
    # The last position is the last row. It is not joined to the line, which may lag behind it.
    degrees = np.array([[*track.lngs, track.lng], [*track.lats, track.lat]]).T
    metres = degrees * [math.cos(math.radians(track.lat)), -1] * _METRES_PER_DEGREE
    minimum, maximum = metres.min(axis=0), metres.max(axis=0)
    spans_m = np.maximum(maximum - minimum, _MIN_SPAN_M)
    units_per_metre = float(((_CANVAS_SIZE - 2 * _MARGIN) / spans_m).min())
    points = (metres - (minimum + maximum) / 2) * units_per_metre + _CANVAS_SIZE / 2

    lines = [
        shapely.LineString(segment).simplify(_TOLERANCE, preserve_topology=False)
        for segment in np.split(points[:-1], track.segment_start_indexes)
        if len(segment) > 1
    ]
    path = "".join(
        "M" + " ".join(f"{x:.1f},{y:.1f}" for x, y in shapely.get_coordinates(line).tolist())
        for line in lines
    )
    scale_m = _choose_scale_m(_MAX_SCALE_WIDTH / units_per_metre)
    return Drawing(
        path=path,
        start=points[0].round(1).tolist() if track.lats else None,
        position=points[-1].round(1).tolist(),
        scale_m=scale_m,
        scale_width=round(scale_m * units_per_metre, 1),
    )
