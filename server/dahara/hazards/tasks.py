from datetime import datetime, timedelta

import structlog
from sqlalchemy import select

from dahara.authorities.models import AuthorityAddress
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.gateways import DeliveryError
from dahara.core.sweeps import Sweep, compute_next_attempt
from dahara.hazards.models import HazardReport, HazardStatus
from dahara.hazards.report_email import build_email_subject, build_email_text
from dahara.hazards.schemas import HazardActor
from dahara.hazards.transitions import mark_forwarded

# The last delay repeats until the e-mail is accepted.
_RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (15, 30, 60, 120, 300, 600, 900)]

logger = structlog.get_logger()


async def _forward_next_report(context: AppContext, *, due_at: datetime) -> bool:
    """Return whether a report was due. Its row stays locked, so no other worker sends it too."""
    statement = (
        select(HazardReport, AuthorityAddress.email)
        .join(AuthorityAddress, AuthorityAddress.code == HazardReport.authority_code)
        .where(
            HazardReport.status == HazardStatus.SUBMITTED,
            HazardReport.hidden_at.is_(None),
            HazardReport.next_forward_at <= due_at,
        )
        .order_by(HazardReport.created_at)
        .limit(1)
        .with_for_update(of=HazardReport, skip_locked=True)
    )
    async with context.open_transaction() as session:
        row = (await session.execute(statement)).first()
        if row is None:
            return False
        report, address = row
        try:
            await context.gateways.email.send_email(
                to=address,
                subject=build_email_subject(report),
                text=build_email_text(report, public_url=context.settings.public_url),
            )
        except DeliveryError as error:
            report.forward_failure_count += 1
            report.next_forward_at = compute_next_attempt(
                _RETRY_DELAYS, failure_count=report.forward_failure_count
            )
            logger.warning("hazard_forward_failed", report_id=str(report.id), cause=str(error))
        else:
            mark_forwarded(session, report=report, actor=HazardActor.SYSTEM)
    return True


async def forward_due_reports(context: AppContext) -> None:
    # Fixed at the start, so that one run tries each report at most once.
    due_at = get_now()
    while await _forward_next_report(context, due_at=due_at):
        pass


SWEEPS = [Sweep(forward_due_reports, timedelta(seconds=10))]
