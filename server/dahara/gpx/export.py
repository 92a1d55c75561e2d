"""Writes GPX 1.1 from templates; gpxpy's serialiser takes ten times as long."""

import re
from xml.sax.saxutils import escape

from dahara.tracks.track import FloatArray, Track

# XML 1.0 cannot represent these characters, even escaped.
_NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

_DOCUMENT_START = (
    '<?xml version="1.0" encoding="UTF-8"?>\n'
    '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Dahara">'
)
# Keyed by the number of values in a position.
_POINT_TEMPLATES = {
    2: '<trkpt lat="%.6f" lon="%.6f"/>',
    3: '<trkpt lat="%.6f" lon="%.6f"><ele>%.1f</ele></trkpt>',
}


def _format_text_element(tag: str, text: str | None) -> str:
    return f"<{tag}>{escape(_NON_XML_CHARACTERS.sub('', text))}</{tag}>" if text else ""


def _format_segment(segment: FloatArray) -> str:
    point_count, dimension_count = segment.shape
    # GeoJSON puts the longitude first, and GPX by convention the latitude.
    values = segment[:, [1, 0, 2][:dimension_count]].ravel().tolist()
    points = (_POINT_TEMPLATES[dimension_count] * point_count) % tuple(values)
    return f"<trkseg>{points}</trkseg>"


def build_gpx(title: str, track: Track, source_credit: str | None = None) -> str:
    """Return a GPX document. It holds the GIL, so a large track needs a worker process."""
    header = _format_text_element("name", title) + _format_text_element("src", source_credit)
    segments = "".join(map(_format_segment, track.segments))
    return f"{_DOCUMENT_START}<trk>{header}{segments}</trk></gpx>"
