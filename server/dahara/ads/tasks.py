from datetime import timedelta

from sqlalchemy import update

from dahara.ads.models import Ad
from dahara.ads.predicates import IS_AD_ACTIVE
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.sweeps import Sweep
from dahara.notifications.models import NotificationKind
from dahara.notifications.sending import notify_users

EXPIRY_NOTICE_PERIOD = timedelta(days=3)


async def notify_expiring_ads(context: AppContext) -> None:
    """The flag and the notification commit together, so each lifetime gets exactly one."""
    statement = (
        update(Ad)
        .where(
            IS_AD_ACTIVE, Ad.expires_at <= get_now() + EXPIRY_NOTICE_PERIOD, ~Ad.is_expiry_notified
        )
        .values(is_expiry_notified=True)
        .returning(Ad.id, Ad.user_id, Ad.title)
    )
    async with context.open_transaction() as session:
        for ad_id, user_id, title in await session.execute(statement):
            notify_users(
                session,
                user_ids=[user_id],
                kind=NotificationKind.AD_EXPIRING,
                target_id=ad_id,
                subject=title,
            )


SWEEPS = [Sweep(notify_expiring_ads, timedelta(minutes=10))]
