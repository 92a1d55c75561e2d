import numpy as np

from dahara.tracks.track import Track, compute_haversine_m
from dahara.tracks.trimming import trim_endpoints
from tests.factories.tracks import build_circling_track, build_straight_track

START = np.array([35.0, 32.7])


def measure_from_start_m(track):
    return compute_haversine_m(track.points, START).astype(int).tolist()


def test_long_track_loses_300_m_at_each_end():
    track = build_straight_track(5000, point_count=2)

    assert measure_from_start_m(trim_endpoints(track)) == [300, 4699]


def test_short_track_loses_a_tenth_at_each_end():
    track = build_straight_track(1000, point_count=2)

    assert measure_from_start_m(trim_endpoints(track)) == [100, 899]


def test_laps_near_the_start_are_hidden():
    track = build_circling_track(lap_count=5, exit_length_m=4000)

    assert min(measure_from_start_m(trim_endpoints(track))) == 300


def test_passing_the_start_in_mid_ride_splits_the_line():
    track = Track(np.array([(35, 32.7), (35, 32.72), (35, 32.68)]))

    trimmed = trim_endpoints(track)

    assert trimmed.segment_start_indexes == [0, 3]
    assert measure_from_start_m(trimmed) == [300, 2223, 300, 300, 1923]


def test_ride_that_never_leaves_the_arena_is_entirely_hidden():
    assert trim_endpoints(build_circling_track(lap_count=20)) is None


def test_pause_stays_a_gap():
    track = Track(np.array([(35, 32.0), (35, 32.02), (35, 32.05), (35, 32.07)]), [0, 2])

    trimmed = trim_endpoints(track)

    assert trimmed.segment_start_indexes == [0, 2]
    assert round(trimmed.distance_km, 2) == 3.85
