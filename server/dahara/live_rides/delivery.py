from datetime import datetime, timedelta

import structlog
from sqlalchemy import select

from dahara.core.context import AppContext
from dahara.core.gateways import DeliveryError, Gateways
from dahara.core.settings import Settings
from dahara.core.sweeps import compute_next_attempt
from dahara.live_rides.links import build_page_url
from dahara.live_rides.messages import ALL_CLEARS, Message, build_alert
from dahara.live_rides.models import LiveRide, OverdueMessage, OverdueMessageStatus

# The last delay repeats until the message is accepted or its ride expires.
_RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 60, 120, 300)]

logger = structlog.get_logger()


def _build_message(settings: Settings, ride: LiveRide, *, is_alert: bool) -> Message:
    if not is_alert:
        return ALL_CLEARS[ride.language]
    if ride.return_at is None or ride.alert_token is None:
        raise ValueError(f"LiveRide {ride.id} has a pending alert but no return_at or alert_token")
    url = build_page_url(settings, ride.alert_token)
    return build_alert(ride.language, return_at=ride.return_at, url=url)


async def _send_message(gateways: Gateways, recipient: OverdueMessage, message: Message) -> None:
    """Send by SMS, which is noticed sooner, or else by e-mail."""
    if gateways.sms:
        try:
            return await gateways.sms.send_sms(to=recipient.phone, text=message.text)
        except DeliveryError:
            if recipient.email is None:
                raise
    if recipient.email is None:
        raise DeliveryError("SMS_GATEWAY_URL is unset and the contact has no e-mail address")
    return await gateways.email.send_email(
        to=recipient.email, subject=message.subject, text=message.text
    )


async def deliver_next_message(context: AppContext, *, due_at: datetime) -> bool:
    """Return whether a message was due. Its row stays locked, so no other worker sends it too."""
    statement = (
        select(OverdueMessage, LiveRide)
        .join(LiveRide)
        .where(OverdueMessage.next_attempt_at <= due_at)
        # New messages go first, so that failing ones cannot delay them.
        .order_by(OverdueMessage.failure_count, OverdueMessage.created_at)
        .limit(1)
        .with_for_update(of=OverdueMessage, skip_locked=True)
    )
    async with context.open_transaction() as session:
        row = (await session.execute(statement)).first()
        if row is None:
            return False
        recipient, ride = row
        is_alert = recipient.status == OverdueMessageStatus.ALERT_PENDING
        message = _build_message(context.settings, ride, is_alert=is_alert)
        try:
            await _send_message(context.gateways, recipient, message)
        except DeliveryError as error:
            recipient.failure_count += 1
            recipient.next_attempt_at = compute_next_attempt(
                _RETRY_DELAYS, failure_count=recipient.failure_count
            )
            logger.warning("overdue_delivery_failed", ride_id=str(ride.id), cause=str(error))
        else:
            recipient.next_attempt_at = None
            recipient.status = (
                OverdueMessageStatus.ALERT_SENT if is_alert else OverdueMessageStatus.CLOSED
            )
    return True
