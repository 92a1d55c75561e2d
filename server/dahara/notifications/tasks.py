from datetime import timedelta

from sqlalchemy import delete

from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.sweeps import Sweep
from dahara.notifications.models import Notification

_RETENTION_PERIOD = timedelta(days=90)


async def delete_old_notifications(context: AppContext) -> None:
    async with context.open_transaction() as session:
        await session.execute(
            delete(Notification).where(Notification.created_at < get_now() - _RETENTION_PERIOD)
        )


SWEEPS = [Sweep(delete_old_notifications, timedelta(hours=1))]
