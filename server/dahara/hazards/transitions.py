"""Every change of a report's status. Each takes a row that `lock_report` returned."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.authorities.schemas import Authority
from dahara.core.clock import get_now
from dahara.core.errors import ConflictError, NotFoundError
from dahara.hazards.models import HazardReport, HazardStatus
from dahara.hazards.schemas import HazardActor, HazardStatusChange
from dahara.notifications.models import NotificationKind
from dahara.notifications.sending import notify_users


async def lock_report(session: AsyncSession, *, report_id: UUID) -> HazardReport:
    report = await session.get(HazardReport, report_id, with_for_update=True)
    if report is None:
        raise NotFoundError("Hazard report", report_id)
    return report


def _check_is_open(report: HazardReport) -> None:
    if report.closed_at is not None:
        raise ConflictError("report_closed", f"Report {report.id} is already {report.status}")


def _set_status(
    session: AsyncSession,
    report: HazardReport,
    status: HazardStatus,
    *,
    actor: HazardActor,
    note: str = "",
) -> None:
    change = HazardStatusChange(
        status=status,
        changed_at=get_now(),
        actor=actor,
        note=note,
        authority_name_he=report.authority_name_he,
        authority_name_en=report.authority_name_en,
    )
    report.status = status
    report.history = [*report.history, change.model_dump(mode="json")]
    if status in (HazardStatus.RESOLVED, HazardStatus.REJECTED):
        report.closed_at = change.changed_at
    if report.user_id is not None and actor != HazardActor.REPORTER:
        notify_users(
            session,
            user_ids=[report.user_id],
            kind=NotificationKind.REPORT_STATUS,
            target_id=report.id,
            subject=status,
        )


def submit_report(
    session: AsyncSession, *, report: HazardReport, authority: Authority, actor: HazardActor
) -> None:
    """Address `report` to `authority`. The sweep e-mails it once the authority has an address."""
    report.authority_kind = authority.kind
    report.authority_code = authority.code
    report.authority_name_he = authority.name_he
    report.authority_name_en = authority.name_en
    report.forward_failure_count = 0
    report.next_forward_at = get_now()
    _set_status(session, report, HazardStatus.SUBMITTED, actor=actor)


def assign_authority(session: AsyncSession, *, report: HazardReport, authority: Authority) -> None:
    """Apply an editor's correction. A forwarded report is submitted again."""
    _check_is_open(report)
    if report.authority_code != authority.code:
        submit_report(session, report=report, authority=authority, actor=HazardActor.EDITOR)


def mark_forwarded(
    session: AsyncSession, *, report: HazardReport, actor: HazardActor, note: str = ""
) -> None:
    """Record a delivery: the sweep's e-mail, or an editor's call or message."""
    _check_is_open(report)
    if report.authority_code is None:
        raise ConflictError("authority_required", f"Report {report.id} has no authority")
    if report.status != HazardStatus.FORWARDED:
        _set_status(session, report, HazardStatus.FORWARDED, actor=actor, note=note)


def resolve_report(
    session: AsyncSession, *, report: HazardReport, actor: HazardActor, note: str = ""
) -> None:
    if report.status != HazardStatus.RESOLVED:
        _check_is_open(report)
        _set_status(session, report, HazardStatus.RESOLVED, actor=actor, note=note)


def reject_report(session: AsyncSession, *, report: HazardReport, note: str = "") -> None:
    if report.status != HazardStatus.REJECTED:
        _check_is_open(report)
        _set_status(session, report, HazardStatus.REJECTED, actor=HazardActor.EDITOR, note=note)
