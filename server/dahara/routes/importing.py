"""Imports third-party trails from GeoJSON as public routes without an author."""

from pathlib import Path
from typing import Annotated, Any
from uuid import NAMESPACE_URL, uuid5

from pydantic import BaseModel, HttpUrl, ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.enums import Region, Visibility
from dahara.core.errors import ApiError
from dahara.core.imports import (
    ImportFileError,
    ImportResult,
    describe_validation_error,
    read_import_text,
)
from dahara.core.schemas import NO_NUL, Title, limit_text
from dahara.routes.models import Difficulty, RidingType, Route, build_route_columns
from dahara.routes.service import check_route_distance
from dahara.tracks.elevation import compute_ascent_m
from dahara.tracks.regions import estimate_region
from dahara.tracks.schemas import LineStringInput
from dahara.tracks.track import Track

DEFAULT_CREDIT = "© OpenStreetMap contributors (ODbL)"

# The source has no ratings. Effort is the distance plus 1 km for each 100 m of ascent.
_MAX_EASY_EFFORT_KM = 8
_MAX_MEDIUM_EFFORT_KM = 18
_MIN_ENDURANCE_DISTANCE_KM = 20


class _TrailProperties(BaseModel):
    id: Annotated[str, limit_text(200, min_length=1), NO_NUL]
    name_he: Title
    name_en: Title | None = None
    region: Region | None = None
    source: HttpUrl


class _Trail(BaseModel):
    properties: _TrailProperties
    geometry: LineStringInput


class _TrailCollection(BaseModel):
    """Features are validated one at a time, so that a bad one does not reject the file."""

    features: list[Any]


def _estimate_difficulty(track: Track) -> Difficulty:
    effort_km = track.distance_km + (compute_ascent_m(track) or 0) / 100
    if effort_km <= _MAX_EASY_EFFORT_KM:
        return Difficulty.EASY
    return Difficulty.MEDIUM if effort_km <= _MAX_MEDIUM_EFFORT_KM else Difficulty.HARD


async def _upsert_trail(session: AsyncSession, *, trail: _Trail, credit: str) -> None:
    track = Track(trail.geometry.coordinates)
    check_route_distance(track)
    is_long = track.distance_km >= _MIN_ENDURANCE_DISTANCE_KM
    values = build_route_columns(track) | {
        "title": trail.properties.name_he,
        "title_en": trail.properties.name_en,
        "region": trail.properties.region or estimate_region(track),
        "difficulty": _estimate_difficulty(track),
        "riding_type": RidingType.ENDURANCE if is_long else RidingType.TRAIL,
        "source_url": str(trail.properties.source),
        "source_credit": credit,
    }
    route_id = uuid5(NAMESPACE_URL, f"dahara:trail:{trail.properties.id}")
    await session.execute(
        insert(Route)
        .values(id=route_id, visibility=Visibility.PUBLIC, **values)
        .on_conflict_do_update(index_elements=[Route.id], set_=values)
    )


def _read_features(path: Path) -> list[Any]:
    try:
        return _TrailCollection.model_validate_json(read_import_text(path)).features
    except ValidationError as error:
        cause = describe_validation_error(error)
        raise ImportFileError(f"{path.name} is not a GeoJSON FeatureCollection: {cause}") from error


async def import_trails(
    session: AsyncSession, *, path: Path, credit: str = DEFAULT_CREDIT
) -> ImportResult:
    """Insert or update each trail by its `id` property. A hidden route stays hidden."""
    features = _read_features(path)
    rejections = []
    for number, feature in enumerate(features, start=1):
        try:
            await _upsert_trail(session, trail=_Trail.model_validate(feature), credit=credit)
        except ValidationError as error:
            rejections.append(f"Feature {number}: {describe_validation_error(error)}")
        except ApiError as error:
            rejections.append(f"Feature {number}: {error.message}")
    return ImportResult(len(features) - len(rejections), rejections)
