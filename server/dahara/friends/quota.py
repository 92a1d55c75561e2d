from datetime import timedelta
from uuid import UUID

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_israel_date, get_israel_day_start, get_now
from dahara.core.errors import RateLimitError
from dahara.friends.models import FriendRequestQuota

_MAX_REQUESTS_PER_DAY = 50


async def consume_request_quota(session: AsyncSession, *, user_id: UUID) -> None:
    """Count one request, or raise. The upsert's row lock serialises concurrent requests."""
    today = get_israel_date()
    next_count = case(
        (FriendRequestQuota.israel_date == today, FriendRequestQuota.request_count + 1), else_=1
    )
    result = await session.execute(
        insert(FriendRequestQuota)
        .values(user_id=user_id, israel_date=today, request_count=1)
        .on_conflict_do_update(
            index_elements=[FriendRequestQuota.user_id],
            set_={"israel_date": today, "request_count": next_count},
        )
        .returning(FriendRequestQuota.request_count)
    )
    if result.scalar_one() > _MAX_REQUESTS_PER_DAY:
        midnight = get_israel_day_start(today + timedelta(days=1))
        raise RateLimitError(
            "friend_request_limit",
            f"The limit of {_MAX_REQUESTS_PER_DAY} friend requests a day is reached",
            retry_after=midnight - get_now(),
        )
