"""Writes of a listing by its owner."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import Business
from dahara.businesses.schemas import BusinessCreate, BusinessUpdate
from dahara.core.errors import NotFoundError
from dahara.core.idempotency import find_replayed_entity


async def create_business(session: AsyncSession, *, owner_id: UUID, body: BusinessCreate) -> None:
    if await find_replayed_entity(
        session, Business, entity_id=body.id, owner_column=Business.owner_id, owner_id=owner_id
    ):
        return
    session.add(Business(owner_id=owner_id, **dict(body)))


async def lock_own_business(
    session: AsyncSession, *, business_id: UUID, owner_id: UUID
) -> Business:
    statement = select(Business).where(Business.id == business_id, Business.owner_id == owner_id)
    business = await session.scalar(statement.with_for_update())
    if business is None:
        raise NotFoundError("Business", business_id)
    return business


def update_business(*, business: Business, update: BusinessUpdate) -> None:
    # The mark vouches for the name and the phone that an editor checked.
    if (update.name, update.phone) != (business.name, business.phone):
        business.verified = False
    for name, value in update:
        setattr(business, name, value)
