from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError, NotFoundError
from dahara.core.rate_limits import enforce_rate_limit
from dahara.moderation.cases import lock_case, set_case_status, set_hidden_reason
from dahara.moderation.models import CaseStatus, ContentFlag, ModerationCase
from dahara.moderation.schemas import ContentFlagCreate
from dahara.moderation.targets import FLAG_TARGETS

HIDING_FLAG_COUNT = 3
MAX_DAILY_FLAG_COUNT = 20


async def _has_flagged(session: AsyncSession, *, user_id: UUID, body: ContentFlagCreate) -> bool:
    case_column = FLAG_TARGETS[body.target_type].case_column
    statement = (
        select(ContentFlag.id)
        .join(ModerationCase)
        .where(case_column == body.target_id, ContentFlag.user_id == user_id)
    )
    return await session.scalar(statement) is not None


async def _check_target(session: AsyncSession, *, user_id: UUID, body: ContentFlagCreate) -> None:
    target = FLAG_TARGETS[body.target_type]
    statement = select(target.is_owned).where(target.model.id == body.target_id, target.is_visible)
    is_owned = await session.scalar(statement, {"viewer_id": user_id})
    if is_owned is None:
        raise NotFoundError(body.target_type, body.target_id)
    if is_owned:
        raise ConflictError("own_content", f"{body.target_type} {body.target_id} is the caller's")


async def _enforce_flag_limit(session: AsyncSession, *, user_id: UUID) -> None:
    await enforce_rate_limit(
        session,
        ContentFlag,
        ContentFlag.user_id == user_id,
        limit=MAX_DAILY_FLAG_COUNT,
        window=timedelta(days=1),
        error_code="too_many_flags",
    )


async def flag_content(session: AsyncSession, *, user_id: UUID, body: ContentFlagCreate) -> None:
    await acquire_transaction_lock(session, f"content_flags:{user_id}")
    # Checked first, because the flag that is being replayed may have hidden the item.
    if await _has_flagged(session, user_id=user_id, body=body):
        return
    await _check_target(session, user_id=user_id, body=body)
    await _enforce_flag_limit(session, user_id=user_id)

    case = await lock_case(session, target_type=body.target_type, target_id=body.target_id)
    session.add(ContentFlag(case_id=case.id, user_id=user_id, reason=body.reason))
    if case.hidden_reason:
        return
    set_case_status(case, CaseStatus.PENDING)
    # A deleted account's flag does not count: its holder could sign up and flag again.
    reasons = Counter(
        await session.scalars(
            select(ContentFlag.reason)
            .filter_by(case_id=case.id, is_dismissed=False)
            .where(ContentFlag.user_id.is_not(None))
            .order_by(ContentFlag.created_at)
        )
    )
    if reasons.total() >= HIDING_FLAG_COUNT:
        [(most_common_reason, _)] = reasons.most_common(1)
        await set_hidden_reason(session, case=case, reason=most_common_reason)
