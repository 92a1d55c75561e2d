from sqlalchemy import ColumnElement, and_, or_

from dahara.businesses.models import Business
from dahara.core.statements import ViewerId
from dahara.moderation.hiding import is_unhidden_for


def is_business_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Blocking does not apply: a listing never names its owner, and hiding it would."""
    return is_unhidden_for(Business, owner_column=Business.owner_id, viewer_id=viewer_id)


def is_business_claimable_by(user_id: ViewerId) -> ColumnElement[bool]:
    """An owner's claim on their own listing is a request for the verified mark."""
    return or_(Business.owner_id.is_(None), and_(Business.owner_id == user_id, ~Business.verified))
