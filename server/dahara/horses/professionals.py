"""Writes of a horse's professionals. Each function takes a horse from `lock_own_horse`."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import Business
from dahara.businesses.predicates import is_business_visible_to
from dahara.core.errors import ConflictError, NotFoundError
from dahara.core.idempotency import find_replayed_entity
from dahara.horses.models import Horse, HorseProfessional
from dahara.horses.schemas import ProfessionalCreate, ProfessionalUpdate

MAX_PROFESSIONAL_COUNT = 20


async def find_listing(
    session: AsyncSession, *, business_id: UUID | None, viewer_id: UUID
) -> Business | None:
    """A listing can be deleted or hidden while a write that names it waits in the outbox."""
    if business_id is None:
        return None
    statement = select(Business).where(
        Business.id == business_id, is_business_visible_to(viewer_id)
    )
    return await session.scalar(statement.with_for_update(read=True, key_share=True))


async def link_professional(
    session: AsyncSession, *, horse: Horse, body: ProfessionalCreate
) -> HorseProfessional:
    if replayed_link := await find_replayed_entity(
        session,
        HorseProfessional,
        entity_id=body.id,
        owner_column=HorseProfessional.horse_id,
        owner_id=horse.id,
    ):
        return replayed_link
    listing = await find_listing(session, business_id=body.business_id, viewer_id=horse.owner_id)
    statement = select(HorseProfessional).where(HorseProfessional.horse_id == horse.id)
    links = (await session.scalars(statement)).all()
    for link in links:
        if listing and link.business_id == listing.id:
            return link
    if len(links) >= MAX_PROFESSIONAL_COUNT:
        raise ConflictError(
            "too_many_professionals", f"A horse has at most {MAX_PROFESSIONAL_COUNT} professionals"
        )
    contact = listing or body
    if contact.name is None or contact.phone is None:
        raise NotFoundError("Business", body.business_id)
    link = HorseProfessional(
        id=body.id,
        horse_id=horse.id,
        business_id=listing.id if listing else None,
        role=body.role,
        name=contact.name,
        phone=contact.phone,
    )
    session.add(link)
    return link


async def _get_link(session: AsyncSession, *, horse: Horse, link_id: UUID) -> HorseProfessional:
    link = await session.get(HorseProfessional, link_id)
    if link is None or link.horse_id != horse.id:
        raise NotFoundError("HorseProfessional", link_id)
    return link


async def update_professional(
    session: AsyncSession, *, horse: Horse, link_id: UUID, update: ProfessionalUpdate
) -> HorseProfessional:
    """An edited entry is a private contact: it no longer follows a listing."""
    link = await _get_link(session, horse=horse, link_id=link_id)
    link.business_id = None
    link.name, link.phone, link.role = update.name, update.phone, update.role
    return link


async def unlink_professional(session: AsyncSession, *, horse: Horse, link_id: UUID) -> None:
    await session.delete(await _get_link(session, horse=horse, link_id=link_id))
