from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.errors import NotFoundError
from dahara.core.models import Entity

EntityT = TypeVar("EntityT", bound=Entity)
OwnerColumn = InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None]


async def lock_owned_entity(
    session: AsyncSession,
    model: type[EntityT],
    *,
    entity_id: UUID,
    owner_column: OwnerColumn,
    owner_id: UUID,
) -> EntityT:
    """Lock the row until the commit. A row of another owner is a 404, like a missing one."""
    statement = select(model).where(model.id == entity_id, owner_column == owner_id)
    entity = await session.scalar(statement.with_for_update())
    if entity is None:
        raise NotFoundError(model.__name__, entity_id)
    return entity
