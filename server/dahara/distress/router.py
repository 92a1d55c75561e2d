from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import AnyCaller, CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.distress import contacts, events
from dahara.distress.schemas import (
    DistressEventInput,
    DistressEventItem,
    EmergencyContactInput,
    EmergencyContactItem,
)

router = APIRouter(tags=["distress"])


@router.get("/emergency-contacts")
async def list_emergency_contacts(
    session: Session, caller: AnyCaller
) -> Page[EmergencyContactItem]:
    """Always one page, oldest first."""
    items = await contacts.list_contacts(session, user_id=caller.id)
    return Page[EmergencyContactItem](items=items, next_cursor=None)


@router.put("/emergency-contacts/{contact_id}")
async def save_emergency_contact(
    session: Session, caller: CurrentCaller, contact_id: UUID, body: EmergencyContactInput
) -> EmergencyContactItem:
    """Create or replace the contact with the client's id."""
    contact = await contacts.save_contact(
        session, contact_id=contact_id, user_id=caller.id, body=body
    )
    return EmergencyContactItem.model_validate(contact)


@router.delete("/emergency-contacts/{contact_id}", status_code=204)
async def delete_emergency_contact(
    session: Session, caller: CurrentCaller, contact_id: UUID
) -> None:
    await contacts.delete_contact(session, contact_id=contact_id, user_id=caller.id)


@router.get("/distress-events")
async def list_distress_events(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[DistressEventItem]:
    return await events.list_events(session, user_id=caller.id, query=query)


@router.put("/distress-events/{event_id}")
async def save_distress_event(
    session: Session, caller: AnyCaller, event_id: UUID, body: DistressEventInput
) -> DistressEventItem:
    """Create the event with the client's id, or update its position."""
    event = await events.save_event(session, event_id=event_id, user_id=caller.id, body=body)
    return DistressEventItem.model_validate(event)
