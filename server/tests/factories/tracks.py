import numpy as np

from dahara.tracks.track import Track

METRES_PER_DEGREE = 111_195.08


def build_straight_track(length_m=1000, *, lat=32.7, lng=35.0, point_count=11):
    """A line that runs north from (lat, lng)."""
    lats = np.linspace(lat, lat + length_m / METRES_PER_DEGREE, point_count).round(6)
    return Track(np.column_stack([np.full(point_count, lng), lats]))


def build_circling_track(*, lap_count, exit_length_m=0):
    """Laps of 100 m north and back from (32.7, 35.0), then a straight line north."""
    lap = build_straight_track(100, point_count=2).coordinates
    exit_line = build_straight_track(exit_length_m).coordinates
    return Track(np.vstack([*[lap] * lap_count, exit_line]))


def build_track_body(track):
    return {
        "geometry": {"type": "LineString", "coordinates": track.coordinates.tolist()},
        "segmentStartIndexes": list(track.segment_start_indexes),
    }
