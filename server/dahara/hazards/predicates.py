"""Blocking does not apply: every rider needs a warning, and its absence names the reporter."""

from sqlalchemy import ColumnElement, and_, exists, or_

from dahara.authorities.models import AuthorityAddress
from dahara.core.statements import ViewerId
from dahara.hazards.models import HazardReport, HazardStatus
from dahara.moderation.hiding import is_unhidden_for

HAS_AUTHORITY_ADDRESS = exists().where(AuthorityAddress.code == HazardReport.authority_code)


def _is_unhidden_for(viewer_id: ViewerId) -> ColumnElement[bool]:
    return is_unhidden_for(HazardReport, owner_column=HazardReport.user_id, viewer_id=viewer_id)


def is_hazard_open_for(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(HazardReport.closed_at.is_(None), _is_unhidden_for(viewer_id))


def is_report_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    is_rejected = HazardReport.status == HazardStatus.REJECTED
    return and_(or_(~is_rejected, HazardReport.user_id == viewer_id), _is_unhidden_for(viewer_id))
