"""Writes of ads and favourites."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.ads.models import Ad, AdBoard, AdFavorite, AdStatus, compute_expiry
from dahara.ads.predicates import is_ad_visible_to
from dahara.ads.schemas import AdCreate, AdHorseFields, AdUpdate
from dahara.core.count_limits import enforce_count_limit
from dahara.core.errors import InvalidInputError, NotFoundError
from dahara.core.idempotency import find_replayed_entity
from dahara.core.ownership import lock_owned_entity
from dahara.media.attachments import delete_item_media, set_item_media
from dahara.notifications.sending import withdraw_notifications

# Sold and expired ads count too.
MAX_AD_COUNT = 1000


async def lock_own_ad(session: AsyncSession, *, ad_id: UUID, user_id: UUID) -> Ad:
    return await lock_owned_entity(
        session, Ad, entity_id=ad_id, owner_column=Ad.user_id, owner_id=user_id
    )


async def update_ad(session: AsyncSession, *, ad: Ad, update: AdUpdate) -> None:
    if update.board == AdBoard.HORSES and not update.photo_urls:
        message = "An ad on the horses board needs at least 1 photo"
        raise InvalidInputError("horse_photo_required", message, fields={"photoUrls": message})
    fields = dict(update) | {"photo_urls": list(dict.fromkeys(update.photo_urls))}
    if update.board != AdBoard.HORSES:
        fields |= dict(AdHorseFields())
    for name, value in fields.items():
        setattr(ad, name, value)
    await set_item_media(session, item_id=ad.id, uploader_id=ad.user_id, urls=ad.photo_urls)


async def create_ad(session: AsyncSession, *, user_id: UUID, body: AdCreate) -> None:
    if await find_replayed_entity(
        session, Ad, entity_id=body.id, owner_column=Ad.user_id, owner_id=user_id
    ):
        return
    await enforce_count_limit(
        session, Ad.user_id, owner_id=user_id, limit=MAX_AD_COUNT, error_code="too_many_ads"
    )
    ad = Ad(user_id=user_id)
    await update_ad(session, ad=ad, update=body)
    session.add(ad)


def set_ad_status(*, ad: Ad, status: AdStatus) -> None:
    ad.status = status
    if status == AdStatus.ACTIVE:
        ad.expires_at = compute_expiry()
        ad.is_expiry_notified = False


async def delete_ad(session: AsyncSession, *, ad: Ad) -> None:
    await session.delete(ad)
    await delete_item_media(session, item_ids=[ad.id])
    await withdraw_notifications(session, target_id=ad.id)


async def set_ad_favorite(
    session: AsyncSession, *, ad_id: UUID, user_id: UUID, is_favorite: bool
) -> None:
    if not is_favorite:
        await session.execute(delete(AdFavorite).filter_by(ad_id=ad_id, user_id=user_id))
        return
    statement = select(Ad.id).where(Ad.id == ad_id, is_ad_visible_to(user_id))
    if not await session.scalar(statement.with_for_update(read=True, key_share=True)):
        raise NotFoundError("Ad", ad_id)
    await session.execute(
        insert(AdFavorite).values(ad_id=ad_id, user_id=user_id).on_conflict_do_nothing()
    )
