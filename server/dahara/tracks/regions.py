import numpy as np

from dahara.core.enums import Region
from dahara.tracks.track import Track


def estimate_region(track: Track) -> Region:
    """Classify the track's median point by coarse boundaries, which have no official source."""
    lng, lat = np.median(track.points, axis=0)
    if lat >= 32.47:
        return Region.NORTH
    if 31.6 <= lat < 31.95 and lng >= 34.96:
        return Region.JERUSALEM
    if lat >= 31.75:
        return Region.CENTER
    # The valley's western edge runs north-north-east from the Eilat mountains to the Dead Sea.
    if lat < 31.1 and lng >= 34.75 + (lat - 29.5) * 0.28:
        return Region.ARAVA
    return Region.SOUTH
