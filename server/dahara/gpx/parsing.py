"""Turns the bytes of a GPX file into a track. CPU-bound: the API runs it in a worker process."""

import math
from datetime import UTC, datetime
from itertools import accumulate
from xml.etree.ElementTree import ParseError, tostring

import gpxpy
import numpy as np
from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring
from gpxpy.gpx import GPX, GPXException, GPXRoutePoint, GPXTrackPoint

from dahara.core.errors import InvalidInputError, TooLargeError
from dahara.gpx.schemas import ParsedGpx
from dahara.tracks.regions import estimate_region
from dahara.tracks.schemas import MAX_SEGMENT_COUNT, serialize_measured_track
from dahara.tracks.track import Track, build_coordinates, check_point_count

_MAX_NAME_LENGTH = 100
# gpxpy rejects a whole file for one malformed value, so it receives only the elements in use.
_USED_TAGS = {"metadata", "name", "trk", "trkseg", "trkpt", "rte", "rtept", "ele", "time"}

_Points = list[GPXTrackPoint] | list[GPXRoutePoint]


def _load_gpx(content: bytes | bytearray) -> GPX:
    # gpxpy alone would ignore the declared encoding and expand entities.
    try:
        root = fromstring(bytes(content))
    except DefusedXmlException as error:
        raise InvalidInputError("gpx_has_entities", "The DOCTYPE declares entities") from error
    except (ParseError, LookupError, ValueError) as error:
        raise InvalidInputError("gpx_not_xml", f"The file is not valid XML: {error}") from error

    for element in root.iter():
        element.tag = element.tag.rpartition("}")[2]
    if root.tag != "gpx":
        code = "gpx_is_kml" if root.tag == "kml" else "gpx_invalid"
        raise InvalidInputError(code, f"The root element is <{root.tag[:40]}>, not <gpx>")
    has_waypoints = root.find("wpt") is not None
    for element in root.iter():
        element[:] = [child for child in element if child.tag in _USED_TAGS]
        element.text = (element.text or "").strip() or None

    point_count = len(root.findall("trk/trkseg/trkpt") or root.findall("rte/rtept"))
    if point_count == 0 and has_waypoints:
        raise InvalidInputError("gpx_only_waypoints", "The file has only waypoints, and no track")
    if point_count < 2:
        raise InvalidInputError("gpx_no_track", "The file has no track or route of two points")
    check_point_count(point_count)
    try:
        return gpxpy.parse(tostring(root, encoding="unicode"))
    except (GPXException, RecursionError) as error:
        raise InvalidInputError("gpx_invalid", f"Invalid GPX: {str(error)[:200]}") from error


def _list_segments(gpx: GPX) -> tuple[list[_Points], list[str | None]]:
    """Return the segments and the names of the tracks or, if there are none, of the routes."""
    segments: list[_Points] = [
        segment.points for track in gpx.tracks for segment in track.segments if segment.points
    ]
    if segments:
        return segments, [track.name for track in gpx.tracks]
    segments = [route.points for route in gpx.routes if route.points]
    return segments, [route.name for route in gpx.routes]


def _convert_to_utc(time: datetime) -> datetime:
    """GPX defines a time without an offset as UTC."""
    return time.replace(tzinfo=time.tzinfo or UTC).astimezone(UTC)


def parse_gpx(content: bytes | bytearray) -> ParsedGpx:
    gpx = _load_gpx(content)
    segments, names = _list_segments(gpx)
    if len(segments) > MAX_SEGMENT_COUNT:
        raise TooLargeError(
            "track_too_large",
            f"The track has {len(segments)} segments; the limit is {MAX_SEGMENT_COUNT}",
        )
    points = [point for segment in segments for point in segment]
    positions = [
        (point.longitude, point.latitude, math.nan if point.elevation is None else point.elevation)
        for point in points
    ]
    track = Track(build_coordinates(positions), [0, *accumulate(map(len, segments[:-1]))])
    # Measured before the positions are rounded, which would distort a track of a few metres.
    distance_m = Track(np.array(positions), track.segment_start_indexes).distance_m
    # Devices without a clock write year 1, which cannot be converted between time zones.
    times = [point.time for point in points if point.time and 1970 < point.time.year < 2200]
    name = next(filter(None, [*names, gpx.name]), None)
    return ParsedGpx.model_validate(
        serialize_measured_track(track)
        | {
            "distance_km": round(distance_m / 1000, 5),
            "name": name and name[:_MAX_NAME_LENGTH],
            "started_at": _convert_to_utc(times[0]) if times else None,
            "ended_at": _convert_to_utc(times[-1]) if times else None,
            "region": estimate_region(track),
        }
    )


def convert_gpx_to_json(content: bytes | bytearray) -> str:
    """Serialise in the worker too: unpickling 100,000 positions would stall the API."""
    return parse_gpx(content).model_dump_json()
