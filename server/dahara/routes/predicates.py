from sqlalchemy import ColumnElement, and_

from dahara.core.statements import ViewerId
from dahara.friends.predicates import is_shared_with
from dahara.moderation.hiding import is_unhidden_for
from dahara.routes.models import Route


def is_route_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        is_shared_with(Route.visibility, owner_column=Route.author_id, viewer_id=viewer_id),
        is_unhidden_for(Route, owner_column=Route.author_id, viewer_id=viewer_id),
    )
