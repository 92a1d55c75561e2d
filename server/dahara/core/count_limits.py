from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError
from dahara.core.ownership import OwnerColumn


async def enforce_count_limit(
    session: AsyncSession,
    owner_column: OwnerColumn,
    *conditions: ColumnElement[bool],
    owner_id: UUID,
    limit: int,
    error_code: str,
) -> None:
    """Raise if `owner_id` already has `limit` rows that match `conditions`.

    Call it after the replay check and before the insert. Its lock makes the owner's other inserts
    wait for the commit. The error is a 409, because the app would retry a 429 without end.
    """
    await acquire_transaction_lock(session, f"{error_code}:{owner_id}")
    statement = select(func.count()).where(owner_column == owner_id, *conditions)
    if (await session.execute(statement)).scalar_one() >= limit:
        raise ConflictError(error_code, f"Owner {owner_id} has reached the limit of {limit}")
