from datetime import timedelta

from sqlalchemy import delete, select

from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.sweeps import Sweep
from dahara.live_rides.alerts import GRACE_PERIOD, raise_alert
from dahara.live_rides.delivery import deliver_next_message
from dahara.live_rides.models import LiveRide


async def _raise_due_alerts(context: AppContext) -> None:
    statement = (
        select(LiveRide)
        .where(LiveRide.return_at <= get_now() - GRACE_PERIOD, LiveRide.alert_token.is_(None))
        .with_for_update(skip_locked=True)
    )
    async with context.open_transaction() as session:
        for ride in (await session.scalars(statement)).all():
            await raise_alert(session, context.gateways, ride=ride)


async def send_overdue_messages(context: AppContext) -> None:
    await _raise_due_alerts(context)
    # Fixed at the start, so that one run tries each message at most once.
    due_at = get_now()
    while await deliver_next_message(context, due_at=due_at):
        pass


async def delete_expired_live_rides(context: AppContext) -> None:
    """Expiry sends no all-clear, because nothing shows that the rider is safe."""
    async with context.open_transaction() as session:
        await session.execute(delete(LiveRide).where(LiveRide.expires_at <= get_now()))


SWEEPS = [
    Sweep(send_overdue_messages, timedelta(seconds=10)),
    Sweep(delete_expired_live_rides, timedelta(minutes=10)),
]
