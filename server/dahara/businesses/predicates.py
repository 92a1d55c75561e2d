from sqlalchemy import ColumnElement

from dahara.businesses.models import Business
from dahara.core.statements import ViewerId
from dahara.moderation.hiding import is_unhidden_for


def is_business_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Blocking does not apply: a listing never names its owner, and hiding it would."""
    return is_unhidden_for(Business, owner_column=Business.owner_id, viewer_id=viewer_id)
