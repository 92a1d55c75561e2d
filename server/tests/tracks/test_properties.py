import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dahara.tracks.outline import simplify_to_outline
from dahara.tracks.track import Track, compute_haversine_m
from dahara.tracks.trimming import trim_endpoints

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=100)


@st.composite
def draw_track(draw):
    """A random walk with steps of up to about 500 m, including repeated points and pauses."""
    step = st.integers(-4000, 4000)
    steps = draw(st.lists(st.tuples(step, step), min_size=2, max_size=40))
    boundaries = draw(st.sets(st.integers(1, len(steps) - 1), max_size=10))
    return Track((35, 32) + np.cumsum(steps, axis=0) / 1e6, [0, *sorted(boundaries)])


def sample_edges(track):
    """Points along every drawn edge, not only its ends."""
    starts, ends = track.points[:-1][~track.is_gap_edge], track.points[1:][~track.is_gap_edge]
    return np.vstack([starts + (ends - starts) * fraction for fraction in np.linspace(0, 1, 21)])


def get_hidden_distance_m(track):
    return min(300, track.distance_m / 10)


@SEEDED
@given(draw_track())
def test_distance_is_the_sum_of_the_segments(track):
    lengths_m = [Track(segment).distance_m for segment in track.segments]

    assert track.distance_m == pytest.approx(sum(lengths_m))


@SEEDED
@given(draw_track())
def test_distance_is_the_same_in_both_directions(track):
    assert Track(track.points[::-1]).distance_m == pytest.approx(Track(track.points).distance_m)


@SEEDED
@given(draw_track())
def test_no_part_of_a_trimmed_line_is_near_an_endpoint(track):
    trimmed = trim_endpoints(track)
    points = sample_edges(trimmed) if trimmed else np.empty((0, 2))

    for endpoint in track.points[[0, -1]]:
        assert (compute_haversine_m(points, endpoint) >= get_hidden_distance_m(track)).all()


@SEEDED
@given(draw_track())
def test_trimming_removes_at_least_the_hidden_distance_at_each_end(track):
    trimmed = trim_endpoints(track)

    assert trimmed is None or (
        trimmed.distance_m <= track.distance_m - 2 * get_hidden_distance_m(track)
    )


@SEEDED
@given(draw_track())
def test_every_trimmed_segment_is_a_line(track):
    trimmed = trim_endpoints(track)

    assert trimmed is None or min(map(len, trimmed.segments)) >= 2


@SEEDED
@given(draw_track())
def test_outline_is_bounded_and_keeps_the_endpoints(track):
    outline = simplify_to_outline(track)

    assert len(outline.points) <= 32
    assert outline.points[[0, -1]] == pytest.approx(track.points[[0, -1]], abs=1e-5)
