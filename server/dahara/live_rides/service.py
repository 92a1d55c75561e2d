from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError, InvalidInputError, NotFoundError
from dahara.core.gateways import Gateways
from dahara.core.idempotency import find_replayed_entity
from dahara.core.rate_limits import enforce_rate_limit
from dahara.live_rides import alerts
from dahara.live_rides.links import build_page_url, create_token
from dahara.live_rides.models import LiveRide, LiveRideLanguage, LiveTrack
from dahara.live_rides.schemas import LiveRideState

_RIDE_LIFETIME = timedelta(hours=24)
# Longer than the rate limits' window, which counts the ride and its messages.
_ENDED_RIDE_LIFETIME = timedelta(days=2)
_MAX_RETURN_DELAY = timedelta(hours=24)
_MAX_RIDES_PER_DAY = 30

_OPEN_RIDE = select(LiveRide).where(
    LiveRide.user_id == bindparam("user_id"),
    LiveRide.ended_at.is_(None),
    LiveRide.expires_at > bindparam("now"),
)
_LOCKED_OPEN_RIDE = _OPEN_RIDE.with_for_update().execution_options(populate_existing=True)


async def find_open_ride(
    session: AsyncSession, *, user_id: UUID, for_update: bool = False
) -> LiveRide | None:
    """A rider has at most one."""
    statement = _LOCKED_OPEN_RIDE if for_update else _OPEN_RIDE
    ride: LiveRide | None = await session.scalar(statement, {"user_id": user_id, "now": get_now()})
    return ride


async def lock_ride(session: AsyncSession, *, ride_id: UUID, user_id: UUID) -> LiveRide:
    ride = await find_open_ride(session, user_id=user_id, for_update=True)
    if ride is None or ride.id != ride_id:
        raise NotFoundError("LiveRide", ride_id)
    return ride


async def lock_or_create_ride(
    session: AsyncSession, *, ride_id: UUID, user_id: UUID, language: LiveRideLanguage
) -> LiveRide:
    """Creating a ride ends the rider's previous one."""
    await acquire_transaction_lock(session, f"live_rides:{user_id}")
    open_ride = await find_open_ride(session, user_id=user_id, for_update=True)
    if open_ride and open_ride.id == ride_id:
        open_ride.language = language
        return open_ride
    if await find_replayed_entity(
        session, LiveRide, entity_id=ride_id, owner_column=LiveRide.user_id, owner_id=user_id
    ):
        raise ConflictError("live_ride_ended", f"LiveRide {ride_id} has ended")
    await _enforce_creation_limit(session, user_id=user_id)
    if open_ride:
        await end_ride(session, ride=open_ride)
    ride = LiveRide(
        id=ride_id, user_id=user_id, language=language, expires_at=get_now() + _RIDE_LIFETIME
    )
    session.add(ride)
    return ride


async def _enforce_creation_limit(session: AsyncSession, *, user_id: UUID) -> None:
    await enforce_rate_limit(
        session,
        LiveRide,
        LiveRide.user_id == user_id,
        limit=_MAX_RIDES_PER_DAY,
        window=alerts.RATE_LIMIT_WINDOW,
        error_code="rate_limited",
    )


async def _delete_unneeded_track(session: AsyncSession, ride: LiveRide) -> None:
    if not ride.needs_positions:
        await session.execute(delete(LiveTrack).where(LiveTrack.ride_id == ride.id))


def share_ride(ride: LiveRide) -> None:
    if ride.share_token is None:
        ride.share_token = create_token()
        ride.expires_at = max(ride.expires_at, get_now() + _RIDE_LIFETIME)


async def revoke_link(session: AsyncSession, *, ride: LiveRide) -> None:
    ride.share_token = None
    await _delete_unneeded_track(session, ride)


async def set_return_time(
    session: AsyncSession, gateways: Gateways, *, ride: LiveRide, return_at: datetime
) -> None:
    """Arm or extend the alert. A new time after a raised alert sends the all-clear."""
    if return_at == ride.return_at:
        return
    if not get_now() < return_at <= get_now() + _MAX_RETURN_DELAY:
        raise InvalidInputError(
            "invalid_return_time", f"returnAt {return_at} is not within the next 24 hours"
        )
    await alerts.require_deliverable_alert(session, gateways, user_id=ride.user_id)
    await alerts.resolve_alert(session, ride=ride)
    ride.alert_token = None
    ride.return_at = return_at
    ride.expires_at = return_at + _RIDE_LIFETIME


async def clear_return_time(session: AsyncSession, *, ride: LiveRide) -> None:
    await alerts.resolve_alert(session, ride=ride)
    ride.alert_token = None
    ride.return_at = None
    ride.expires_at = get_now() + _RIDE_LIFETIME
    await _delete_unneeded_track(session, ride)


async def end_ride(session: AsyncSession, *, ride: LiveRide) -> None:
    """The tokens stay, so that their page can say that the ride has ended."""
    await alerts.resolve_alert(session, ride=ride)
    ride.return_at = None
    ride.ended_at = get_now()
    ride.expires_at = get_now() + _ENDED_RIDE_LIFETIME
    await _delete_unneeded_track(session, ride)


async def describe_ride(
    session: AsyncSession, context: AppContext, ride: LiveRide
) -> LiveRideState:
    contacts = (
        await alerts.list_reachable_contacts(session, context.gateways, user_id=ride.user_id)
        if ride.return_at
        else []
    )
    return LiveRideState(
        id=ride.id,
        share_url=ride.share_token and build_page_url(context.settings, ride.share_token),
        return_at=ride.return_at,
        alert_url=ride.alert_token and build_page_url(context.settings, ride.alert_token),
        reachable_contact_count=len(contacts),
        expires_at=ride.expires_at,
    )
