"""Decides who receives an overdue alert and when. `delivery.py` sends the messages."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.errors import ConflictError
from dahara.core.gateways import Gateways
from dahara.core.rate_limits import enforce_rate_limit
from dahara.distress.models import EmergencyContact
from dahara.live_rides.links import create_token
from dahara.live_rides.models import LiveRide, OverdueMessage, OverdueMessageStatus

# src/companion/returnTime.ts has the same value.
GRACE_PERIOD = timedelta(minutes=15)
RATE_LIMIT_WINDOW = timedelta(days=1)

_MAX_ALERTS_PER_RIDER = 3
# Across all riders. High enough for a stable owner who is the contact of a whole group.
_MAX_ALERTS_PER_RECIPIENT = 12
# A search can take days, and needs the last position throughout.
_ALERTED_RIDE_LIFETIME = timedelta(days=7)


_RECENT_ALERT_COUNT = (
    select(func.count())
    .where(
        or_(
            OverdueMessage.phone == EmergencyContact.phone,
            OverdueMessage.email == EmergencyContact.email,
        ),
        OverdueMessage.created_at > bindparam("window_start"),
    )
    .scalar_subquery()
)
_CONTACTS_BY_PHONE, _CONTACTS_BY_EMAIL = (
    select(EmergencyContact)
    .where(
        EmergencyContact.user_id == bindparam("user_id"),
        destination.is_not(None),
        _RECENT_ALERT_COUNT < _MAX_ALERTS_PER_RECIPIENT,
    )
    .distinct(destination)
    .order_by(destination, EmergencyContact.email)
    for destination in (EmergencyContact.phone, EmergencyContact.email)
)


async def list_reachable_contacts(
    session: AsyncSession, gateways: Gateways, *, user_id: UUID
) -> list[EmergencyContact]:
    """Return one contact per destination that has a gateway and is under its rate limit."""
    statement = _CONTACTS_BY_PHONE if gateways.sms else _CONTACTS_BY_EMAIL
    values = {"user_id": user_id, "window_start": get_now() - RATE_LIMIT_WINDOW}
    return list(await session.scalars(statement, values))


async def require_deliverable_alert(
    session: AsyncSession, gateways: Gateways, *, user_id: UUID
) -> None:
    await enforce_rate_limit(
        session,
        OverdueMessage,
        (OverdueMessage.user_id == user_id) & (OverdueMessage.contact_index == 0),
        limit=_MAX_ALERTS_PER_RIDER,
        window=RATE_LIMIT_WINDOW,
        error_code="too_many_overdue_alerts",
    )
    if not await list_reachable_contacts(session, gateways, user_id=user_id):
        raise ConflictError(
            "no_reachable_contact", f"user {user_id} has no contact that a gateway can reach"
        )


async def raise_alert(session: AsyncSession, gateways: Gateways, *, ride: LiveRide) -> None:
    """Queue one message per contact. The caller holds the lock of `ride`."""
    ride.alert_token = create_token()
    ride.expires_at = get_now() + _ALERTED_RIDE_LIFETIME
    contacts = await list_reachable_contacts(session, gateways, user_id=ride.user_id)
    session.add_all(
        OverdueMessage(
            ride_id=ride.id,
            user_id=ride.user_id,
            contact_index=index,
            phone=contact.phone,
            email=contact.email,
            status=OverdueMessageStatus.ALERT_PENDING,
            next_attempt_at=get_now(),
        )
        for index, contact in enumerate(contacts)
    )


async def resolve_alert(session: AsyncSession, *, ride: LiveRide) -> None:
    """Drop the unsent alerts of `ride`, and queue an all-clear for each sent one.

    It is one statement, so that it waits for a message in delivery and then sees its new status.
    """
    status = OverdueMessageStatus
    was_sent = OverdueMessage.status == status.ALERT_SENT
    await session.execute(
        update(OverdueMessage)
        .where(
            OverdueMessage.ride_id == ride.id,
            OverdueMessage.status.in_([status.ALERT_PENDING, status.ALERT_SENT]),
        )
        .values(
            status=case((was_sent, status.ALL_CLEAR_PENDING.value), else_=status.CLOSED.value),
            next_attempt_at=case((was_sent, get_now())),
            failure_count=0,
        )
    )
