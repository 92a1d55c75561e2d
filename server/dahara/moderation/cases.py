"""Changes of an item's moderation state. Each holds the item's row lock."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.moderation import announce_message_visibility
from dahara.core.clock import get_now
from dahara.core.errors import NotFoundError
from dahara.core.rows import find_row
from dahara.moderation.models import (
    CaseStatus,
    ContentFlag,
    FlagReason,
    FlagTargetType,
    ModerationCase,
)
from dahara.moderation.schemas import HiddenReason
from dahara.moderation.targets import FLAG_TARGETS

_SELECT_HIDDEN_REASON_BY_TYPE = {
    target_type: select(
        ModerationCase.hidden_reason.label("reason"),
        (ModerationCase.status == CaseStatus.HIDDEN).label("is_reviewed"),
    )
    .join(target.model, target.model.id == target.case_column)
    .where(
        target.case_column == bindparam("target_id"),
        target.is_owned,
        ModerationCase.hidden_reason.is_not(None),
    )
    for target_type, target in FLAG_TARGETS.items()
}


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
    values = {"target_id": target_id, "viewer_id": owner_id}
    row = await find_row(session, _SELECT_HIDDEN_REASON_BY_TYPE[target_type], values)
    if row is None:
        raise NotFoundError(f"Hidden {target_type}", target_id)
    return HiddenReason.model_validate(row)
