"""The queue of hazard reports."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.authorities.service import get_authority
from dahara.core.pagination import Page, PagedStatement
from dahara.editor.action_log import record_editor_action
from dahara.editor.schemas import ReportQueueQuery, ReportStatusUpdate
from dahara.hazards import transitions
from dahara.hazards.models import HazardReport, HazardStatus
from dahara.hazards.queries import SELECT_REPORT_SUMMARIES, build_report_summaries
from dahara.hazards.schemas import HazardActor, HazardReportSummary

_QUEUES = {
    status: PagedStatement(
        SELECT_REPORT_SUMMARIES.where(HazardReport.status == status),
        sort_keys=[HazardReport.created_at, HazardReport.id],
        is_descending=status in (HazardStatus.RESOLVED, HazardStatus.REJECTED),
    )
    for status in HazardStatus
}


async def list_reports(
    session: AsyncSession, *, query: ReportQueueQuery
) -> Page[HazardReportSummary]:
    rows, next_cursor = await _QUEUES[query.status].fetch_page(session, query=query)
    return Page[HazardReportSummary](items=build_report_summaries(rows), next_cursor=next_cursor)


def _record_action(
    session: AsyncSession, *, report: HazardReport, editor_id: UUID, action: str
) -> None:
    record_editor_action(
        session,
        editor_id=editor_id,
        action=action,
        target_id=report.id,
        summary=report.authority_name_he,
    )


async def assign_authority(
    session: AsyncSession, *, report_id: UUID, editor_id: UUID, code: str
) -> None:
    authority = await get_authority(session, code=code)
    report = await transitions.lock_report(session, report_id=report_id)
    previous_code = report.authority_code
    transitions.assign_authority(session, report=report, authority=authority)
    if previous_code != code:
        _record_action(session, report=report, editor_id=editor_id, action="assign_report")


async def set_status(
    session: AsyncSession, *, report_id: UUID, editor_id: UUID, update: ReportStatusUpdate
) -> None:
    report = await transitions.lock_report(session, report_id=report_id)
    previous_status = report.status
    actor, note = HazardActor.EDITOR, update.note
    match update.status:
        case "forwarded":
            transitions.mark_forwarded(session, report=report, actor=actor, note=note)
            action = "forward_report"
        case "resolved":
            transitions.resolve_report(session, report=report, actor=actor, note=note)
            action = "resolve_report"
        case "rejected":
            transitions.reject_report(session, report=report, note=note)
            action = "reject_report"
    if report.status != previous_status:
        _record_action(session, report=report, editor_id=editor_id, action=action)
