from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from dahara.auth.dependencies import CurrentCaller, CurrentEditor
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.core.query_strings import describe_query, parse_query
from dahara.editor.publishing import delete_publication
from dahara.events import queries, service
from dahara.events.models import Event
from dahara.events.schemas import (
    EventCreate,
    EventDetail,
    EventInterestUpdate,
    EventListQuery,
    EventSummary,
    EventUpdate,
)

router = APIRouter(tags=["events"])


@router.get("/events", openapi_extra=describe_query(EventListQuery))
async def list_events(
    session: Session, caller: CurrentCaller, request: Request
) -> Page[EventSummary]:
    query = parse_query(request, EventListQuery)
    return await queries.list_events(session, viewer_id=caller.id, query=query)


@router.get("/events/{event_id}")
async def get_event(session: Session, caller: CurrentCaller, event_id: UUID) -> EventDetail:
    return await queries.get_event(
        session, event_id=event_id, viewer_id=caller.id, includes_drafts=caller.is_editor
    )


@router.put("/events/{event_id}/interest", status_code=204)
async def set_event_interest(
    session: Session, caller: CurrentCaller, event_id: UUID, body: EventInterestUpdate
) -> None:
    await service.set_event_interest(
        session, event_id=event_id, user_id=caller.id, is_interested=body.is_interested
    )


@router.get("/editor/events")
async def list_editor_events(
    session: Session, editor: CurrentEditor, query: Annotated[PageQuery, Query()]
) -> Page[EventSummary]:
    return await queries.list_editor_events(session, editor_id=editor.id, query=query)


@router.post("/editor/events", status_code=201)
async def create_event(session: Session, editor: CurrentEditor, body: EventCreate) -> EventDetail:
    await service.create_event(session, editor_id=editor.id, body=body)
    return await get_event(session, editor, body.id)


@router.put("/editor/events/{event_id}")
async def update_event(
    session: Session, editor: CurrentEditor, event_id: UUID, body: EventUpdate
) -> EventDetail:
    await service.update_event(session, event_id=event_id, editor_id=editor.id, body=body)
    return await get_event(session, editor, event_id)


@router.delete("/editor/events/{event_id}", status_code=204)
async def delete_event(session: Session, editor: CurrentEditor, event_id: UUID) -> None:
    await delete_publication(session, Event, item_id=event_id, editor_id=editor.id)
