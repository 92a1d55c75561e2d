from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.core.idempotency import find_replayed_entity
from dahara.editor.publishing import load_publication, save_publication
from dahara.events.models import Event, EventInterest
from dahara.events.schemas import EventCreate, EventUpdate
from dahara.media.attachments import set_item_media


async def _save_event(
    session: AsyncSession, *, event: Event, editor_id: UUID, body: EventUpdate
) -> None:
    urls = [body.image_url] if body.image_url else []
    await set_item_media(session, item_id=event.id, uploader_id=editor_id, urls=urls)
    for name, value in body.model_dump(by_alias=False, exclude={"id", "is_published"}).items():
        setattr(event, name, value)
    await save_publication(
        session, publication=event, editor_id=editor_id, is_published=body.is_published
    )


async def create_event(session: AsyncSession, *, editor_id: UUID, body: EventCreate) -> None:
    """A replay applies `body`, which the editor may have changed after a lost response."""
    event = await find_replayed_entity(
        session, Event, entity_id=body.id, owner_column=Event.author_id, owner_id=editor_id
    ) or Event(id=body.id, author_id=editor_id)
    await _save_event(session, event=event, editor_id=editor_id, body=body)


async def update_event(
    session: AsyncSession, *, event_id: UUID, editor_id: UUID, body: EventUpdate
) -> None:
    event = await load_publication(session, Event, item_id=event_id, for_update=True)
    await _save_event(session, event=event, editor_id=editor_id, body=body)


async def set_event_interest(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, is_interested: bool
) -> None:
    # The lock keeps the event from being deleted before the insert.
    published_event = select(Event.id).where(Event.id == event_id, Event.published_at.is_not(None))
    if not await session.scalar(published_event.with_for_update(read=True, key_share=True)):
        raise NotFoundError("Event", event_id)
    interest = {"event_id": event_id, "user_id": user_id}
    if is_interested:
        await session.execute(insert(EventInterest).values(interest).on_conflict_do_nothing())
    else:
        await session.execute(delete(EventInterest).filter_by(**interest))
