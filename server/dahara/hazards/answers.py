"""Riders' "still there" and "cleared" answers, and when they close a report."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.errors import NotFoundError
from dahara.hazards.models import HazardAnswer, HazardAnswerKind, HazardReport
from dahara.hazards.predicates import is_report_visible_to
from dahara.hazards.schemas import HazardActor, HazardAnswerUpdate
from dahara.hazards.transitions import resolve_report

# A single answer may refer to the wrong location.
CLEARED_ANSWERS_TO_RESOLVE = 2


async def _count_answers(session: AsyncSession, report: HazardReport) -> list[UUID]:
    """Update the counts, and return the users who answered "cleared" after it was last seen."""
    answers = (await session.scalars(select(HazardAnswer).filter_by(report_id=report.id))).all()
    confirmations = [item for item in answers if item.answer == HazardAnswerKind.STILL_THERE]
    report.confirmation_count = len(confirmations)
    report.confirmed_at = max((item.answered_at for item in confirmations), default=None)
    last_seen_at = max(report.observed_at, report.confirmed_at or report.observed_at)
    clearing_user_ids = [
        item.user_id
        for item in answers
        if item.answer == HazardAnswerKind.CLEARED and item.answered_at >= last_seen_at
    ]
    report.cleared_count = len(clearing_user_ids)
    return clearing_user_ids


async def _apply_answers(session: AsyncSession, report: HazardReport) -> None:
    clearing_user_ids = await _count_answers(session, report)
    if report.user_id in clearing_user_ids:
        resolve_report(session, report=report, actor=HazardActor.REPORTER)
    elif report.cleared_count >= CLEARED_ANSWERS_TO_RESOLVE:
        resolve_report(session, report=report, actor=HazardActor.RIDERS)


async def set_answer(
    session: AsyncSession, *, report_id: UUID, user_id: UUID, update: HazardAnswerUpdate
) -> None:
    """Ignore an answer to a closed report, since a queued answer can arrive days late."""
    report = await session.scalar(
        select(HazardReport)
        .where(HazardReport.id == report_id, is_report_visible_to(user_id))
        .with_for_update()
    )
    if report is None:
        raise NotFoundError("Hazard report", report_id)
    if report.closed_at is not None:
        return
    answered_at = update.answered_at or get_now()
    previous = await session.get(HazardAnswer, (report_id, user_id))
    if previous is not None and previous.answered_at > answered_at:
        return
    await session.merge(
        HazardAnswer(
            report_id=report_id, user_id=user_id, answer=update.answer, answered_at=answered_at
        )
    )
    await _apply_answers(session, report)


async def withdraw_answers(session: AsyncSession, *, user_id: UUID) -> None:
    """Remove the user's answers from the counts of open reports. It closes no report."""
    statement = (
        select(HazardReport)
        .join(HazardAnswer)
        .where(HazardAnswer.user_id == user_id, HazardReport.closed_at.is_(None))
        .order_by(HazardReport.id)
        .with_for_update(of=HazardReport)
    )
    reports = (await session.scalars(statement)).all()
    await session.execute(delete(HazardAnswer).filter_by(user_id=user_id))
    for report in reports:
        await _count_answers(session, report)
