from typing import Any

from geoalchemy2 import Geography
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, cast, func

from dahara.core.statements import ViewerId
from dahara.friends.predicates import is_shared_with
from dahara.moderation.hiding import is_unhidden_for
from dahara.routes.models import Route

# A degree of longitude at latitude 70; nearer the equator a degree is longer.
_MIN_METRES_PER_DEGREE = 38_000


def is_route_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        is_shared_with(Route.visibility, owner_column=Route.author_id, viewer_id=viewer_id),
        is_unhidden_for(Route, owner_column=Route.author_id, viewer_id=viewer_id),
    )


def is_route_near(point: SQLColumnExpression[Any], *, distance_m: float) -> ColumnElement[bool]:
    """Match routes whose line is within `distance_m` of `point`, a geometry in SRID 4326.

    The first test uses a GiST index on either side; the second measures in metres.
    """
    geography = Geography(geometry_type=None)
    return and_(
        func.ST_DWithin(Route.geometry, point, distance_m / _MIN_METRES_PER_DEGREE),
        func.ST_DWithin(cast(Route.geometry, geography), cast(point, geography), distance_m, False),
    )
