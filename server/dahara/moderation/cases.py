"""Changes of an item's moderation state. Each holds the item's row lock."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.moderation import announce_message_visibility
from dahara.core.clock import get_now
from dahara.core.errors import NotFoundError
from dahara.moderation.models import (
    CaseStatus,
    ContentFlag,
    FlagReason,
    FlagTargetType,
    ModerationCase,
)
from dahara.moderation.schemas import HiddenReason
from dahara.moderation.targets import FLAG_TARGETS


async def lock_case(
    session: AsyncSession, *, target_type: FlagTargetType, target_id: UUID
) -> ModerationCase:
    """Lock the item and return its case, which is created if it has none."""
    target = FLAG_TARGETS[target_type]
    # FOR NO KEY UPDATE, so that two users who flag each other's profiles do not deadlock.
    select_item = select(target.model.id).filter_by(id=target_id).with_for_update(key_share=True)
    if await session.scalar(select_item) is None:
        raise NotFoundError(target_type, target_id)
    case = await session.scalar(select(ModerationCase).where(target.case_column == target_id))
    if case is None:
        case = ModerationCase(
            target_type=target_type,
            status=CaseStatus.RESTORED,
            **{target.case_column.key: target_id},
        )
        session.add(case)
        await session.flush()
    return case


def set_case_status(case: ModerationCase, status: CaseStatus) -> None:
    if case.status != status:
        case.status = status
        case.status_changed_at = get_now()


async def set_hidden_reason(
    session: AsyncSession, *, case: ModerationCase, reason: FlagReason | None
) -> None:
    """Hide the item for `reason`, or show it if `reason` is None."""
    target = FLAG_TARGETS[case.target_type]
    case.hidden_reason = reason
    hidden_at = func.coalesce(target.model.hidden_at, get_now()) if reason else None
    await session.execute(
        update(target.model)
        .filter_by(id=getattr(case, target.case_column.key))
        .values(hidden_at=hidden_at)
    )
    if case.message_id:
        await announce_message_visibility(session, message_id=case.message_id)


async def decide_case(
    session: AsyncSession, *, case: ModerationCase, hidden_reason: FlagReason | None
) -> bool:
    """Apply an editor's decision and return whether it changed anything."""
    status = CaseStatus.HIDDEN if hidden_reason else CaseStatus.RESTORED
    if (case.status, case.hidden_reason) == (status, hidden_reason):
        return False
    set_case_status(case, status)
    await set_hidden_reason(session, case=case, reason=hidden_reason)
    if status == CaseStatus.RESTORED:
        await session.execute(
            update(ContentFlag).filter_by(case_id=case.id).values(is_dismissed=True)
        )
    return True


async def get_hidden_reason(
    session: AsyncSession, *, target_type: FlagTargetType, target_id: UUID, owner_id: UUID
) -> HiddenReason:
    target = FLAG_TARGETS[target_type]
    statement = (
        select(ModerationCase.hidden_reason, ModerationCase.status)
        .join(target.model, target.model.id == target.case_column)
        .where(target.case_column == target_id, target.is_owned)
    )
    row = (await session.execute(statement, {"viewer_id": owner_id})).first()
    if row is None or row.hidden_reason is None:
        raise NotFoundError(f"Hidden {target_type}", target_id)
    return HiddenReason(reason=row.hidden_reason, is_reviewed=row.status == CaseStatus.HIDDEN)
