import math

import numpy as np
import pytest

from dahara.tracks.elevation import compute_ascent_m, sample_elevation_profile
from dahara.tracks.outline import simplify_to_outline
from dahara.tracks.regions import estimate_region
from dahara.tracks.track import Track, build_coordinates
from dev.tracks import generate_track
from tests.factories.tracks import build_straight_track


def build_climb(altitudes_m, segment_start_indexes=(0,)):
    positions = [(35, 32 + index / 10_000, value) for index, value in enumerate(altitudes_m)]
    return Track(build_coordinates(positions), segment_start_indexes)


def test_case_r10_altitude_noise_is_not_ascent():
    assert compute_ascent_m(build_climb([100, 103] * 50)) == 0


def test_case_r11_small_steps_add_up():
    assert compute_ascent_m(build_climb(range(100, 201))) == 100


def test_ascent_sums_separate_climbs_and_ignores_small_dips():
    assert compute_ascent_m(build_climb([100, 120, 118, 130, 90, 88, 108])) == 50


def test_ascent_is_not_counted_across_a_pause():
    assert compute_ascent_m(build_climb([100, 110, 500, 510], [0, 2])) == 20


def test_ascent_is_absent_without_altitude():
    assert compute_ascent_m(build_straight_track()) is None


@pytest.mark.parametrize("altitude_m", [math.nan, 65_535])
def test_missing_or_implausible_altitude_is_interpolated(altitude_m):
    assert build_climb([100, altitude_m, 120]).altitudes_m.tolist() == [100, 110, 120]


def test_elevation_profile_is_sampled_by_distance():
    track = Track(np.array([(35, 32, 0), (35, 32.001, 10), (35, 32.079, 790)]))

    assert sample_elevation_profile(track) == list(range(0, 800, 10))


def test_outline_of_a_long_track_has_at_most_32_points():
    outline = simplify_to_outline(generate_track(seed=1, lat=32, lng=35, length_km=10))

    assert 20 <= len(outline.points) <= 32


def test_outline_of_a_track_with_many_pauses_keeps_eight_segments():
    points = build_straight_track(point_count=200).coordinates

    outline = simplify_to_outline(Track(points, range(0, 200, 2)))

    assert len(outline.segment_start_indexes) == 8


@pytest.mark.parametrize(
    ("lat", "lng", "expected_region"),
    [
        (32.73, 34.98, "north"),
        (32.08, 34.78, "center"),
        (31.78, 35.1, "jerusalem"),
        (30.61, 34.8, "south"),
        (29.9, 35.06, "arava"),
    ],
)
def test_region_follows_the_position(lat, lng, expected_region):
    assert estimate_region(build_straight_track(lat=lat, lng=lng)) == expected_region
