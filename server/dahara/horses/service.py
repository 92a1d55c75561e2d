"""Writes of horses."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.count_limits import enforce_count_limit
from dahara.core.idempotency import find_replayed_entity
from dahara.core.ownership import lock_owned_entity
from dahara.horses.models import Horse
from dahara.horses.schemas import HorseCreate, HorseUpdate
from dahara.media.attachments import delete_item_media, set_item_media

# The whole stable is one response, so each of its lists has a limit.
MAX_HORSE_COUNT = 100


async def lock_own_horse(session: AsyncSession, *, horse_id: UUID, owner_id: UUID) -> Horse:
    """Serialise the writes of one horse, its records and its professionals."""
    return await lock_owned_entity(
        session, Horse, entity_id=horse_id, owner_column=Horse.owner_id, owner_id=owner_id
    )


async def find_own_horse_id(
    session: AsyncSession, *, horse_id: UUID | None, owner_id: UUID
) -> UUID | None:
    """A horse can be deleted while a ride that names it waits in the phone's outbox."""
    if horse_id is None:
        return None
    statement = select(Horse.id).where(Horse.id == horse_id, Horse.owner_id == owner_id)
    return await session.scalar(statement.with_for_update(read=True, key_share=True))


async def _attach_photo(session: AsyncSession, horse: Horse) -> None:
    await session.flush()
    urls = [horse.photo_url] if horse.photo_url else []
    await set_item_media(session, item_id=horse.id, uploader_id=horse.owner_id, urls=urls)


async def create_horse(session: AsyncSession, *, owner_id: UUID, body: HorseCreate) -> None:
    if await find_replayed_entity(
        session, Horse, entity_id=body.id, owner_column=Horse.owner_id, owner_id=owner_id
    ):
        return
    await enforce_count_limit(
        session,
        Horse.owner_id,
        owner_id=owner_id,
        limit=MAX_HORSE_COUNT,
        error_code="too_many_horses",
    )
    horse = Horse(owner_id=owner_id, **dict(body))
    session.add(horse)
    await _attach_photo(session, horse)


async def update_horse(session: AsyncSession, *, horse: Horse, update: HorseUpdate) -> None:
    for name, value in update:
        setattr(horse, name, value)
    await _attach_photo(session, horse)


async def delete_horse(session: AsyncSession, *, horse: Horse) -> None:
    """The records and professionals go with the horse; its rides stay, with no horse."""
    await session.delete(horse)
    await delete_item_media(session, item_ids=[horse.id])
