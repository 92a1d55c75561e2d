from itertools import pairwise
from typing import Annotated, Any, Literal

import numpy as np
from pydantic import (
    Field,
    PlainValidator,
    TypeAdapter,
    ValidationError,
    WithJsonSchema,
)

from dahara.core.errors import InvalidInputError
from dahara.core.schemas import ApiModel
from dahara.media.schemas import MediaUrl
from dahara.tracks.elevation import compute_ascent_m, sample_elevation_profile
from dahara.tracks.track import (
    MAX_POINT_COUNT,
    FloatArray,
    Track,
    build_coordinates,
    check_point_count,
)

MAX_SEGMENT_COUNT = 10_000

PhotoUrls = Annotated[list[MediaUrl], Field(max_length=10)]

_Position = Annotated[list[Annotated[float, Field(strict=True)]], Field(min_length=2, max_length=3)]
_POSITIONS_ADAPTER: TypeAdapter[list[list[float]]] = TypeAdapter(
    Annotated[list[_Position], Field(min_length=2, max_length=MAX_POINT_COUNT, fail_fast=True)]
)


def parse_coordinates(value: object) -> FloatArray:
    if isinstance(value, np.ndarray):
        # A worker process has already parsed it; see `TrackRoute`.
        return value
    if isinstance(value, list):
        check_point_count(len(value))
    try:
        return build_coordinates(_POSITIONS_ADAPTER.validate_python(value))
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(map(str, ("coordinates", *detail["loc"])))
        raise InvalidInputError("invalid_track", f"{location}: {detail['msg']}") from error


class LineStringInput(ApiModel):
    """GeoJSON positions: [longitude, latitude] or [longitude, latitude, altitude in metres]."""

    type: Literal["LineString"]
    coordinates: Annotated[
        FloatArray,
        PlainValidator(parse_coordinates),
        WithJsonSchema(_POSITIONS_ADAPTER.json_schema()),
    ]


_PointIndex = Annotated[int, Field(ge=0, lt=MAX_POINT_COUNT)]
SegmentStartIndexes = Annotated[
    list[_PointIndex], Field(min_length=1, max_length=MAX_SEGMENT_COUNT)
]


def build_track(geometry: LineStringInput, segment_start_indexes: list[int]) -> Track:
    boundaries = [*segment_start_indexes, len(geometry.coordinates)]
    if boundaries[0] != 0 or any(start >= end for start, end in pairwise(boundaries)):
        raise InvalidInputError(
            "invalid_track",
            f"segmentStartIndexes must start at 0, increase and stay below {boundaries[-1]}",
        )
    return Track(geometry.coordinates, segment_start_indexes)


class TrackInput(ApiModel):
    geometry: LineStringInput
    segment_start_indexes: SegmentStartIndexes = Field(default=[0])

    def build_track(self) -> Track:
        return build_track(self.geometry, self.segment_start_indexes)


class LineString(ApiModel):
    """GeoJSON positions: [longitude, latitude] or [longitude, latitude, altitude in metres]."""

    type: Literal["LineString"]
    # It comes from a validated array, and checking it again would copy every position.
    coordinates: Annotated[Any, WithJsonSchema(TypeAdapter(list[list[float]]).json_schema())]


def serialize_line(coordinates: FloatArray) -> dict[str, object]:
    return {"type": "LineString", "coordinates": coordinates.tolist()}


def serialize_track(track: Track | None) -> dict[str, object]:
    """Return the track fields of a detail response. None is a track that trimming removed."""
    if track is None:
        return {"geometry": None, "segment_start_indexes": [0], "elevation_profile": []}
    return {
        "geometry": serialize_line(track.coordinates),
        "segment_start_indexes": track.segment_start_indexes,
        "elevation_profile": sample_elevation_profile(track),
    }


def serialize_measured_track(track: Track | None) -> dict[str, object]:
    """Return the track fields and statistics of a track that is not stored."""
    return serialize_track(track) | {
        "distance_km": track.distance_km if track else 0,
        "elevation_m": compute_ascent_m(track) if track else None,
    }


ElevationProfile = Annotated[
    list[float],
    Field(description="Altitudes in metres at equal distances along the line; may be empty."),
]
