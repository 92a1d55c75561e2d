from functools import cache
from uuid import UUID

from sqlalchemy import CompoundSelect, Table, Uuid, bindparam, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError
from dahara.core.models import Base
from dahara.core.ownership import EntityT, OwnerColumn

# The tables without media URLs whose rows a notification can target.
_OTHER_TARGET_TABLE_NAMES = {"businesses", "ride_proposals"}


def _is_referred_to_by_id_alone(table: Table) -> bool:
    has_media = "id" in table.c and any(c.name.endswith(("_url", "_urls")) for c in table.c)
    return has_media or table.name in _OTHER_TARGET_TABLE_NAMES


@cache
def _build_shared_id_lookup(table_name: str) -> CompoundSelect[tuple[UUID]] | None:
    """Select `entity_id` from every table that is referred to by id alone, if `table_name` is one.

    Of two such rows with one id, deleting either would delete the other's files and notifications.
    """
    tables = {
        name: table
        for name, table in Base.metadata.tables.items()
        if _is_referred_to_by_id_alone(table)
    }
    if table_name not in tables:
        return None
    entity_id = bindparam("entity_id", type_=Uuid)
    return union_all(*(select(t.c.id).where(t.c.id == entity_id) for t in tables.values()))


async def find_replayed_entity(
    session: AsyncSession,
    model: type[EntityT],
    *,
    entity_id: UUID,
    owner_column: OwnerColumn,
    owner_id: UUID,
) -> EntityT | None:
    """Return the row that an earlier attempt of the same create stored, if any.

    The lock makes a concurrent retry wait for the first attempt instead of failing on the key.
    """
    await acquire_transaction_lock(session, str(entity_id))
    entity = await session.get(model, entity_id)
    if entity is not None and getattr(entity, owner_column.key) != owner_id:
        raise ConflictError("id_conflict", f"id {entity_id} belongs to another owner")
    lookup = _build_shared_id_lookup(model.__tablename__) if entity is None else None
    if lookup is not None and await session.scalar(lookup, {"entity_id": entity_id}):
        raise ConflictError("id_conflict", f"id {entity_id} belongs to an item of another kind")
    return entity
