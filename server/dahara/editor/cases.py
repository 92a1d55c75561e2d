"""The queue of flagged items."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, func, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.models import Message
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement
from dahara.core.rows import fetch_rows
from dahara.editor.action_log import record_editor_action
from dahara.editor.schemas import CaseQueueQuery, ModerationCaseItem
from dahara.editor.user_summaries import USER_COLUMNS, nest_users
from dahara.moderation.cases import decide_case, lock_case
from dahara.moderation.models import (
    CaseStatus,
    ContentFlag,
    FlagReason,
    FlagTargetType,
    ModerationCase,
)
from dahara.moderation.targets import FLAG_TARGETS
from dahara.users.models import User

# A deleted message keeps its row, so its case does not cascade.
HAS_LIVE_TARGET = ~exists().where(
    Message.id == ModerationCase.message_id, Message.deleted_at.is_not(None)
)

_PREVIEW = union_all(
    *(
        select(
            target.model.id.label("target_id"),
            target.author_column.label("author_id"),
            target.title.label("title"),
            target.text.label("text"),
            target.media_urls.label("media_urls"),
        )
        .where(target.case_column.is_not(None), target.model.id == target.case_column)
        .correlate(ModerationCase)
        for target in FLAG_TARGETS.values()
    )
).lateral("preview")

_REASONS = select(ContentFlag.reason).where(
    ContentFlag.case_id == ModerationCase.id, ~ContentFlag.is_dismissed
)

_SELECT_CASES: Select[Any] = (
    select(
        *ModerationCase.__table__.c["id", "target_type", "status", "status_changed_at"],
        ModerationCase.hidden_reason,
        func.array(_REASONS.scalar_subquery()).label("reasons"),
        *_PREVIEW.c,
        *USER_COLUMNS,
    )
    .select_from(ModerationCase)
    .join(_PREVIEW, true())
    .outerjoin(User, User.id == _PREVIEW.c.author_id)
    .where(HAS_LIVE_TARGET)
)

_SELECT_CASE = _SELECT_CASES.where(ModerationCase.id == bindparam("case_id"))

_QUEUES = {
    status: PagedStatement(
        _SELECT_CASES.where(ModerationCase.status == status),
        sort_keys=[ModerationCase.status_changed_at, ModerationCase.id],
        is_descending=status != CaseStatus.PENDING,
    )
    for status in CaseStatus
}


async def list_cases(session: AsyncSession, *, query: CaseQueueQuery) -> Page[ModerationCaseItem]:
    rows, next_cursor = await _QUEUES[query.status].fetch_page(session, query=query)
    return Page[ModerationCaseItem].model_validate(
        {"items": nest_users(rows, field_name="author"), "next_cursor": next_cursor}
    )


async def get_case(session: AsyncSession, *, case_id: UUID) -> ModerationCaseItem:
    rows = await fetch_rows(session, _SELECT_CASE, {"case_id": case_id})
    if not rows:
        raise NotFoundError("Moderation case", case_id)
    return ModerationCaseItem.model_validate(nest_users(rows, field_name="author")[0])


async def set_visibility(
    session: AsyncSession,
    *,
    target_type: FlagTargetType,
    target_id: UUID,
    hidden_reason: FlagReason | None,
    editor_id: UUID,
) -> None:
    case = await lock_case(session, target_type=target_type, target_id=target_id)
    if not await decide_case(session, case=case, hidden_reason=hidden_reason):
        return
    item = await get_case(session, case_id=case.id)
    is_profile = target_type == FlagTargetType.PROFILE
    record_editor_action(
        session,
        editor_id=editor_id,
        action=f"{'hide' if hidden_reason else 'restore'}_{target_type}",
        target_id=None if is_profile else target_id,
        summary="" if is_profile else item.title,
        account_id=item.author.id if item.author else None,
    )
