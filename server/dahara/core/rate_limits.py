from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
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
