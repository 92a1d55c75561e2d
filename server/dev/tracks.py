"""Generates natural-looking tracks for demo data and benchmarks."""

import numpy as np

from dahara.tracks.track import EARTH_RADIUS_M, FloatArray, Track, build_coordinates

_HARMONIC_COUNT = 60


def _generate_noise(generator: np.random.Generator, angles: FloatArray, decay: float) -> FloatArray:
    """Return periodic noise within -1..1. A larger `decay` gives a smoother curve."""
    frequencies = np.arange(1, _HARMONIC_COUNT + 1)
    phases = generator.uniform(0, 2 * np.pi, _HARMONIC_COUNT)
    amplitudes = generator.uniform(0.3, 1, _HARMONIC_COUNT) / frequencies**decay
    noise: FloatArray = np.sin(np.outer(angles, frequencies) + phases) @ amplitudes
    return noise / float(np.abs(noise).max())


def generate_track(
    *,
    seed: int,
    lat: float,
    lng: float,
    length_km: float,
    point_count: int = 1000,
    altitude_m: float = 300,
    relief_m: float = 60,
    is_loop: bool = True,
) -> Track:
    """Return a winding line from (lat, lng), within `relief_m` above or below `altitude_m`."""
    generator = np.random.default_rng(seed)
    angles = np.linspace(0, 2 * np.pi, point_count)
    headings = generator.uniform(0, 2 * np.pi) + 1.5 * _generate_noise(generator, angles, 0.55)
    headings += angles if is_loop else angles / 5
    offsets = np.cumsum(np.column_stack([np.cos(headings), np.sin(headings)]), axis=0)
    offsets -= offsets[0]
    if is_loop:
        offsets -= np.outer(np.linspace(0, 1, point_count), offsets[-1])
    offsets_m = offsets * length_km * 1000 / np.hypot(*np.diff(offsets, axis=0).T).sum()
    points = (lng, lat) + np.degrees(offsets_m / EARTH_RADIUS_M) / (np.cos(np.radians(lat)), 1)
    altitudes_m = altitude_m + relief_m * _generate_noise(generator, angles, 1.5)
    return Track(build_coordinates(np.column_stack([points, altitudes_m]).tolist()))
