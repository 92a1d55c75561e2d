from sqlalchemy import ColumnElement, DateTime, and_, bindparam, case, literal, or_, select, text
from sqlalchemy.orm import aliased

from dahara.ads.models import Ad, AdStatus
from dahara.core.clock import get_now
from dahara.core.statements import ViewerId
from dahara.friends.predicates import is_unblocked_for
from dahara.moderation.hiding import is_unhidden_for
from dahara.users.models import User

# Evaluated at each execution, so an ad expires without the worker.
_NOW = bindparam("ad_clock", callable_=get_now, type_=DateTime(timezone=True))

# A literal, because a prepared statement cannot match a partial index through a parameter.
IS_AD_ACTIVE = and_(Ad.status == text("'active'"), Ad.expires_at > _NOW)

AD_STATUS = case(
    (
        and_(Ad.status == AdStatus.ACTIVE, Ad.expires_at <= _NOW),
        literal(AdStatus.EXPIRED, Ad.status.type),
    ),
    else_=Ad.status,
)

# An alias, so that the subquery does not correlate with a join on `User`.
_Seller = aliased(User)
_SUSPENDED_SELLER_IDS = select(_Seller.id).where(_Seller.suspended_at.is_not(None))


def is_ad_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    """A sold or expired ad still opens from a chat, a link or a favourite; a removed one not."""
    return and_(
        or_(Ad.status != AdStatus.REMOVED, Ad.user_id == viewer_id),
        is_unhidden_for(Ad, owner_column=Ad.user_id, viewer_id=viewer_id),
        is_unblocked_for(Ad.user_id, viewer_id=viewer_id),
        Ad.user_id.not_in(_SUSPENDED_SELLER_IDS),
    )


def is_ad_on_board_for(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(IS_AD_ACTIVE, is_ad_visible_to(viewer_id))
