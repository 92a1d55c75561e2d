"""Writes of a listing by its owner."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import Business
from dahara.businesses.schemas import BusinessCreate, BusinessUpdate
from dahara.core.count_limits import enforce_count_limit
from dahara.core.idempotency import find_replayed_entity
from dahara.core.ownership import lock_owned_entity
from dahara.notifications.sending import withdraw_notifications

MAX_BUSINESS_COUNT = 50


async def create_business(session: AsyncSession, *, owner_id: UUID, body: BusinessCreate) -> None:
    if await find_replayed_entity(
        session, Business, entity_id=body.id, owner_column=Business.owner_id, owner_id=owner_id
    ):
        return
    await enforce_count_limit(
        session,
        Business.owner_id,
        owner_id=owner_id,
        limit=MAX_BUSINESS_COUNT,
        error_code="too_many_businesses",
    )
    session.add(Business(owner_id=owner_id, **dict(body)))


async def lock_own_business(
    session: AsyncSession, *, business_id: UUID, owner_id: UUID
) -> Business:
    return await lock_owned_entity(
        session, Business, entity_id=business_id, owner_column=Business.owner_id, owner_id=owner_id
    )


def update_business(*, business: Business, update: BusinessUpdate) -> None:
    # `verified` applies only to the name and the phone that an editor checked.
    if (update.name, update.phone) != (business.name, business.phone):
        business.verified = False
    for name, value in update:
        setattr(business, name, value)


async def delete_business(session: AsyncSession, *, business: Business) -> None:
    await session.delete(business)
    await withdraw_notifications(session, target_id=business.id)
