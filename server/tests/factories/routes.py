from uuid import uuid4

from dahara.core.enums import Region, Visibility
from dahara.routes.models import Difficulty, RidingType, Route, build_route_columns
from tests.factories.tracks import build_straight_track


def build_route(author, *, track=None, **fields):
    """A public route; by default 1 km north from (32.7, 35.0). `author` may be None."""
    defaults = {
        "id": uuid4(),
        "author_id": author.id if author else None,
        "title": "רכס הכרמל",
        "region": Region.NORTH,
        "difficulty": Difficulty.MEDIUM,
        "riding_type": RidingType.TRAIL,
        "visibility": Visibility.PUBLIC,
    }
    return Route(**defaults | build_route_columns(track or build_straight_track()) | fields)


def build_route_body(**fields):
    """The body of POST /routes, less its `tripId` or `geometry`."""
    defaults = {
        "id": str(uuid4()),
        "title": "רכס הכרמל",
        "region": "north",
        "difficulty": "medium",
        "ridingType": "trail",
        "visibility": "public",
    }
    return defaults | fields
