from datetime import datetime

from dahara.core.enums import Region
from dahara.core.schemas import ApiModel
from dahara.tracks.schemas import ElevationProfile, LineString


class ParsedGpx(ApiModel):
    """A figure that the file lacks is null."""

    name: str | None
    distance_km: float
    elevation_m: int | None
    started_at: datetime | None
    ended_at: datetime | None
    region: Region
    geometry: LineString
    segment_start_indexes: list[int]
    elevation_profile: ElevationProfile
