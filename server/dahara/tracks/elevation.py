import numpy as np

from dahara.tracks.track import FloatArray, Track

# GPS altitude oscillates by a few metres at rest; a smaller change is noise.
_NOISE_THRESHOLD_M = 5
_PROFILE_SAMPLE_COUNT = 80


def compute_ascent_m(track: Track) -> int | None:
    """Return the total climb within segments, or None if the track has no altitude."""
    if track.altitudes_m is None:
        return None
    return round(sum(_sum_climbs_m(_select_extrema(segment[:, 2])) for segment in track.segments))


def _select_extrema(altitudes_m: FloatArray) -> list[float]:
    """Drop the points inside each steady climb or descent, which cannot change the sum."""
    changes_m = np.diff(altitudes_m)
    is_kept = np.ones(len(altitudes_m), dtype=np.bool_)
    is_kept[1:-1] = changes_m[:-1] * changes_m[1:] <= 0
    extrema: list[float] = altitudes_m[is_kept].tolist()
    return extrema


def _sum_climbs_m(altitudes_m: list[float]) -> float:
    """Sum the trough-to-peak climbs, ignoring reversals below the noise threshold."""
    total_m = 0.0
    extremum_m = altitudes_m[0]
    is_climbing = False
    for altitude_m in altitudes_m:
        change_m = altitude_m - extremum_m
        if abs(change_m) >= _NOISE_THRESHOLD_M:
            is_climbing = change_m > 0
        if is_climbing == (change_m > 0):
            total_m += max(change_m, 0)
            extremum_m = altitude_m
    return total_m


def sample_elevation_profile(track: Track) -> list[float]:
    """Return altitudes at equal distances from start to end; empty without altitude."""
    if track.altitudes_m is None:
        return []
    distances_m = np.linspace(0, track.distance_m, _PROFILE_SAMPLE_COUNT)
    samples_m = np.interp(distances_m, track.cumulative_distances_m, track.altitudes_m)
    profile: list[float] = samples_m.round(1).tolist()
    return profile
