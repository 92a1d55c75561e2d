from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.idempotency import find_replayed_entity
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.statements import VIEWER_ID
from dahara.distress.models import DistressEvent
from dahara.distress.schemas import DistressEventInput, DistressEventItem

_OWN_EVENTS = PagedStatement(
    select(
        DistressEvent.id,
        DistressEvent.dialed_number,
        DistressEvent.created_at,
        DistressEvent.lat,
        DistressEvent.lng,
        DistressEvent.accuracy_m,
        DistressEvent.located_at,
    ).where(DistressEvent.user_id == VIEWER_ID),
    sort_keys=[DistressEvent.created_at, DistressEvent.id],
)


async def list_events(
    session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> Page[DistressEventItem]:
    rows, next_cursor = await _OWN_EVENTS.fetch_page(session, query=query, viewer_id=user_id)
    return Page[DistressEventItem](items=rows, next_cursor=next_cursor)


async def save_event(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, body: DistressEventInput
) -> DistressEvent:
    """The phone saves an event when it dials, and again if a fix arrives only afterwards."""
    event = await find_replayed_entity(
        session,
        DistressEvent,
        entity_id=event_id,
        owner_column=DistressEvent.user_id,
        owner_id=user_id,
    )
    if event is None:
        event = DistressEvent(id=event_id, user_id=user_id, **body.model_dump(by_alias=False))
        session.add(event)
    elif body.lat is not None:
        event.lat = body.lat
        event.lng = body.lng
        event.accuracy_m = body.accuracy_m
        event.located_at = body.located_at
    return event
