from dahara.routes.models import RidingType

# A horse walks at about 6 km/h; endurance riders mostly trot.
_SPEED_KMH_BY_RIDING_TYPE = {
    RidingType.FAMILY: 5,
    RidingType.NIGHT: 5,
    RidingType.TRAIL: 6.5,
    RidingType.ENDURANCE: 11,
}
_ASCENT_M_PER_ADDED_HOUR = 1200
_ROUNDING_STEP_S = 300


def estimate_duration_s(
    *, distance_km: float, elevation_m: int | None, riding_type: RidingType
) -> int:
    hours = distance_km / _SPEED_KMH_BY_RIDING_TYPE[riding_type]
    hours += (elevation_m or 0) / _ASCENT_M_PER_ADDED_HOUR
    return max(1, round(hours * 3600 / _ROUNDING_STEP_S)) * _ROUNDING_STEP_S
