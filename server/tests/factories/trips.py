from datetime import UTC, datetime
from uuid import uuid4

from dahara.core.enums import Visibility
from dahara.trips.models import Trip, build_trip_columns
from tests.factories.tracks import build_straight_track, build_track_body


def build_trip(user, *, track=None, **fields):
    """A private trip; by default 1 km north from (32.7, 35.0)."""
    defaults = {
        "id": uuid4(),
        "user_id": user.id,
        "title": "רכיבת בוקר",
        "started_at": datetime(2027, 1, 2, 6, 0, tzinfo=UTC),
        "ended_at": datetime(2027, 1, 2, 6, 10, tzinfo=UTC),
        "duration_s": 600,
        "visibility": Visibility.PRIVATE,
    }
    return Trip(**defaults | build_trip_columns(track or build_straight_track()) | fields)


def build_trip_body(track=None, **fields):
    defaults = {
        "id": str(uuid4()),
        "title": "רכיבת בוקר",
        "startedAt": "2027-01-02T06:00:00Z",
        "endedAt": "2027-01-02T06:10:00Z",
        "durationS": 600,
    }
    return defaults | build_track_body(track or build_straight_track()) | fields
