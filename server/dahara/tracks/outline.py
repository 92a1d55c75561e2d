import numpy as np
import shapely

from dahara.tracks.track import Track, compute_haversine_m

# Keeps a page of 20 outlines near 13 KB.
_MAX_POINT_COUNT = 32
_MAX_GAP_COUNT = 7
_COORDINATE_DECIMALS = 5
_INITIAL_TOLERANCE_FRACTION = 1 / 500
_TOLERANCE_GROWTH_FACTOR = 1.2


def simplify_to_outline(track: Track) -> Track:
    """Return the small two-dimensional line that a list item carries."""
    # shapely rejects a line of one point, so each segment repeats its last point.
    lines: list[shapely.geometry.base.BaseGeometry] = [
        shapely.LineString(np.vstack([segment, segment[-1]]))
        for segment in np.split(track.points, _find_widest_gaps(track))
    ]
    extent = float(np.ptp(track.points, axis=0).max())
    tolerance = max(extent * _INITIAL_TOLERANCE_FRACTION, 10**-_COORDINATE_DECIMALS)
    while True:
        lines = [line.simplify(tolerance, preserve_topology=False) for line in lines]
        point_counts = shapely.get_num_coordinates(lines)
        if point_counts.sum() <= _MAX_POINT_COUNT:
            break
        tolerance *= _TOLERANCE_GROWTH_FACTOR
    start_indexes = [0, *np.cumsum(point_counts[:-1]).tolist()]
    return Track(shapely.get_coordinates(lines).round(_COORDINATE_DECIMALS), start_indexes)


def _find_widest_gaps(track: Track) -> list[int]:
    """Return the segment boundaries to keep; each one costs two points of the outline."""
    indexes = np.array(track.segment_start_indexes[1:], dtype=np.intp)
    widths_m = compute_haversine_m(track.points[indexes - 1], track.points[indexes])
    return sorted(indexes[np.argsort(widths_m)[-_MAX_GAP_COUNT:]].tolist())
