from sqlalchemy import ColumnElement, ScalarSelect, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import BusinessClaim, ClaimStatus
from dahara.core.rows import find_row
from dahara.editor.cases import HAS_LIVE_TARGET
from dahara.editor.schemas import EditorCounts
from dahara.hazards.models import HazardReport, HazardStatus
from dahara.moderation.models import CaseStatus, ModerationCase

# Keeps the cost constant under a backlog. The app shows this value as "99+".
_MAX_COUNT = 100


def _count_rows(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    rows = select(true()).where(*conditions).limit(_MAX_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


_SELECT_COUNTS = select(
    _count_rows(HazardReport.status == HazardStatus.SUBMITTED).label("report_count"),
    _count_rows(ModerationCase.status == CaseStatus.PENDING, HAS_LIVE_TARGET).label("case_count"),
    _count_rows(BusinessClaim.status == ClaimStatus.PENDING).label("claim_count"),
)


async def count_waiting_items(session: AsyncSession) -> EditorCounts:
    return EditorCounts.model_validate(await find_row(session, _SELECT_COUNTS, {}))
