from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.errors import RateLimitError
from dahara.core.models import Entity


async def get_retry_delay(
    session: AsyncSession,
    model: type[Entity],
    condition: ColumnElement[bool],
    *,
    limit: int,
    window: timedelta,
) -> timedelta:
    """Return the time until the `limit`-th newest matching row leaves `window`.

    A positive result means that the limit is reached.
    """
    statement = select(model.created_at).where(condition)
    created_at = await session.scalar(
        statement.order_by(model.created_at.desc()).offset(limit - 1).limit(1)
    )
    return created_at + window - get_now() if created_at else timedelta()


async def enforce_rate_limit(
    session: AsyncSession,
    model: type[Entity],
    condition: ColumnElement[bool],
    *,
    limit: int,
    window: timedelta,
    error_code: str,
) -> None:
    """Raise if `limit` rows that match `condition` were created within `window`.

    The caller holds a lock that serialises the inserts of those rows.
    """
    retry_after = await get_retry_delay(session, model, condition, limit=limit, window=window)
    if retry_after > timedelta():
        message = f"The limit of {limit} {model.__tablename__} in {window} is reached"
        raise RateLimitError(error_code, message, retry_after=retry_after)
