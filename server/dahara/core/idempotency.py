from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError
from dahara.core.models import Entity

EntityT = TypeVar("EntityT", bound=Entity)


async def find_replayed_entity(
    session: AsyncSession,
    model: type[EntityT],
    *,
    entity_id: UUID,
    owner_column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
    owner_id: UUID,
) -> EntityT | None:
    """Return the row that an earlier attempt of the same create stored, if any.

    The lock makes a concurrent retry wait for the first attempt instead of failing on the key.
    """
    await acquire_transaction_lock(session, str(entity_id))
    entity = await session.get(model, entity_id)
    if entity is not None and getattr(entity, owner_column.key) != owner_id:
        raise ConflictError("id_conflict", f"id {entity_id} belongs to another owner")
    return entity
