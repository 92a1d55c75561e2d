import re

from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment

from dahara.tracks.track import Track

# XML 1.0 cannot represent these characters, even escaped.
_NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_gpx(title: str, track: Track, source_credit: str | None = None) -> str:
    """Return a GPX 1.1 document. CPU-bound: the API runs it in a worker process."""
    gpx_track = GPXTrack(name=_NON_XML_CHARACTERS.sub("", title))
    gpx_track.source = source_credit
    gpx_track.segments = [
        GPXTrackSegment(
            [GPXTrackPoint(lat, lng, *altitude) for lng, lat, *altitude in segment.tolist()]
        )
        for segment in track.segments
    ]
    gpx = GPX()
    gpx.creator = "Dahara"
    gpx.tracks.append(gpx_track)
    return gpx.to_xml(version="1.1", prettyprint=False)
