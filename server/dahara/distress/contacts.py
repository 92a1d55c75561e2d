from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError, NotFoundError
from dahara.core.idempotency import find_replayed_entity
from dahara.core.rows import fetch_rows
from dahara.distress.models import EmergencyContact
from dahara.distress.schemas import EmergencyContactInput, EmergencyContactItem

# src/config/emergency.ts has the same limit, for contacts that are added offline.
MAX_CONTACT_COUNT = 5

_OWN_CONTACTS = (
    select(
        EmergencyContact.id, EmergencyContact.name, EmergencyContact.phone, EmergencyContact.email
    )
    .where(EmergencyContact.user_id == bindparam("user_id"))
    .order_by(EmergencyContact.created_at, EmergencyContact.id)
)


async def list_contacts(session: AsyncSession, *, user_id: UUID) -> list[EmergencyContactItem]:
    rows = await fetch_rows(session, _OWN_CONTACTS, {"user_id": user_id})
    return [EmergencyContactItem.model_validate(row) for row in rows]


async def _require_capacity(session: AsyncSession, *, user_id: UUID) -> None:
    await acquire_transaction_lock(session, f"emergency_contacts:{user_id}")
    if len(await list_contacts(session, user_id=user_id)) >= MAX_CONTACT_COUNT:
        raise ConflictError(
            "too_many_emergency_contacts",
            f"user {user_id} already has {MAX_CONTACT_COUNT} emergency contacts",
        )


async def save_contact(
    session: AsyncSession, *, contact_id: UUID, user_id: UUID, body: EmergencyContactInput
) -> EmergencyContact:
    contact = await find_replayed_entity(
        session,
        EmergencyContact,
        entity_id=contact_id,
        owner_column=EmergencyContact.user_id,
        owner_id=user_id,
    )
    if contact is None:
        await _require_capacity(session, user_id=user_id)
        contact = EmergencyContact(id=contact_id, user_id=user_id)
        session.add(contact)
    contact.name = body.name
    contact.phone = body.phone
    contact.email = body.email
    return contact


async def delete_contact(session: AsyncSession, *, contact_id: UUID, user_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(EmergencyContact)
        .where(EmergencyContact.id == contact_id, EmergencyContact.user_id == user_id)
        .returning(EmergencyContact.id)
    )
    if deleted_id is None:
        raise NotFoundError("EmergencyContact", contact_id)
