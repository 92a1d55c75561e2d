from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_israel_day_start, get_now
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.statements import VIEWER_ID, FilteredStatement
from dahara.events.models import MAX_EVENT_DURATION, Event, EventInterest
from dahara.events.schemas import EventDetail, EventListQuery, EventSummary

_IS_PUBLISHED = Event.published_at.is_not(None)
_IS_OF_EVENT = EventInterest.event_id == Event.id
_IS_INTERESTED = exists().where(_IS_OF_EVENT, EventInterest.user_id == VIEWER_ID)

_SELECT_SUMMARIES = select(
    Event.id,
    Event.title,
    Event.type,
    Event.starts_at,
    Event.ends_at,
    Event.region,
    Event.venue,
    Event.image_url,
    Event.published_at,
    _IS_INTERESTED.label("is_interested"),
)

_PUBLISHED_EVENTS = PagedStatement(
    _SELECT_SUMMARIES.where(
        _IS_PUBLISHED,
        Event.ends_at > bindparam("range_start"),
        Event.starts_at >= bindparam("earliest_start"),
    ),
    sort_keys=[Event.starts_at, Event.id],
    filters={
        "type": Event.type == bindparam("type"),
        "region": Event.region == bindparam("region"),
        "range_end": Event.starts_at < bindparam("range_end"),
        "only_interested": _IS_INTERESTED,
    },
    is_descending=False,
)

_ALL_EVENTS = PagedStatement(_SELECT_SUMMARIES, sort_keys=[Event.updated_at, Event.id])

_EVENT_DETAIL = FilteredStatement(
    _SELECT_SUMMARIES.add_columns(
        Event.lat,
        Event.lng,
        Event.description,
        select(func.count()).where(_IS_OF_EVENT).scalar_subquery().label("interested_count"),
    ).where(Event.id == bindparam("event_id")),
    filters={"is_reader": _IS_PUBLISHED},
)


async def list_events(
    session: AsyncSession, *, viewer_id: UUID, query: EventListQuery
) -> Page[EventSummary]:
    range_start = get_israel_day_start(query.from_date) if query.from_date else get_now()
    rows, next_cursor = await _PUBLISHED_EVENTS.fetch_page(
        session,
        query=query,
        viewer_id=viewer_id,
        range_start=range_start,
        earliest_start=range_start - MAX_EVENT_DURATION,
        range_end=get_israel_day_start(query.to_date + timedelta(days=1))
        if query.to_date
        else None,
    )
    return Page[EventSummary](items=rows, next_cursor=next_cursor)


async def list_editor_events(
    session: AsyncSession, *, editor_id: UUID, query: PageQuery
) -> Page[EventSummary]:
    rows, next_cursor = await _ALL_EVENTS.fetch_page(session, query=query, viewer_id=editor_id)
    return Page[EventSummary](items=rows, next_cursor=next_cursor)


async def get_event(
    session: AsyncSession, *, event_id: UUID, viewer_id: UUID, includes_drafts: bool
) -> EventDetail:
    values = {"event_id": event_id, "viewer_id": viewer_id, "is_reader": not includes_drafts}
    rows = await _EVENT_DETAIL.fetch_rows(session, values)
    if not rows:
        raise NotFoundError("Event", event_id)
    return EventDetail.model_validate(rows[0])
