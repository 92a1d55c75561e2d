from sqlalchemy import ColumnElement, and_, or_

from dahara.core.statements import ViewerId
from dahara.friends.predicates import is_shared_with
from dahara.moderation.hiding import is_unhidden_for
from dahara.participants.predicates import is_trip_joined_by
from dahara.trips.models import Trip


def is_trip_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        or_(
            is_shared_with(Trip.visibility, owner_column=Trip.user_id, viewer_id=viewer_id),
            is_trip_joined_by(viewer_id),
        ),
        is_unhidden_for(Trip, owner_column=Trip.user_id, viewer_id=viewer_id),
    )
