from uuid import UUID

from fastapi import APIRouter

from dahara.auth.dependencies import AnyCaller, CurrentCaller, require_unsuspended
from dahara.core.dependencies import Context, Session
from dahara.live_rides import positions, service
from dahara.live_rides.page_router import router as page_router
from dahara.live_rides.schemas import (
    CurrentLiveRide,
    LiveLinkInput,
    LiveRideState,
    LiveTrackBatch,
    LiveTrackReceipt,
    ReturnTimeInput,
)
from dahara.users.terms import require_accepted_terms

router = APIRouter(tags=["live_rides"])
router.include_router(page_router)


@router.get("/live-rides/current")
async def get_current_live_ride(
    session: Session, context: Context, caller: AnyCaller
) -> CurrentLiveRide:
    ride = await service.find_open_ride(session, user_id=caller.id)
    return CurrentLiveRide(
        ride=await service.describe_ride(session, context, ride) if ride else None
    )


@router.put("/live-rides/{ride_id}/link")
async def share_live_ride(
    session: Session, context: Context, caller: CurrentCaller, ride_id: UUID, body: LiveLinkInput
) -> LiveRideState:
    """Create the ride with the client's id if needed. An existing link is kept."""
    ride = await service.lock_or_create_ride(
        session, ride_id=ride_id, user_id=caller.id, language=body.language
    )
    service.share_ride(ride)
    return await service.describe_ride(session, context, ride)


@router.delete("/live-rides/{ride_id}/link", status_code=204)
async def revoke_live_link(session: Session, caller: AnyCaller, ride_id: UUID) -> None:
    ride = await service.lock_ride(session, ride_id=ride_id, user_id=caller.id)
    await service.revoke_link(session, ride=ride)


@router.put("/live-rides/{ride_id}/return-time")
async def set_return_time(
    session: Session, context: Context, caller: AnyCaller, ride_id: UUID, body: ReturnTimeInput
) -> LiveRideState:
    """Create the ride with the client's id if needed, and arm or extend its alert."""
    require_accepted_terms(caller)
    open_ride = await service.find_open_ride(session, user_id=caller.id)
    # A suspended rider may extend the open ride, but not start one.
    if open_ride is None or open_ride.id != ride_id:
        require_unsuspended(caller)
    ride = await service.lock_or_create_ride(
        session, ride_id=ride_id, user_id=caller.id, language=body.language
    )
    await service.set_return_time(session, context.gateways, ride=ride, return_at=body.return_at)
    return await service.describe_ride(session, context, ride)


@router.delete("/live-rides/{ride_id}/return-time")
async def clear_return_time(
    session: Session, context: Context, caller: AnyCaller, ride_id: UUID
) -> LiveRideState:
    ride = await service.lock_ride(session, ride_id=ride_id, user_id=caller.id)
    await service.clear_return_time(session, ride=ride)
    return await service.describe_ride(session, context, ride)


@router.post("/live-rides/{ride_id}/positions")
async def add_live_positions(
    session: Session, context: Context, caller: AnyCaller, ride_id: UUID, body: LiveTrackBatch
) -> LiveTrackReceipt:
    ride = await service.lock_ride(session, ride_id=ride_id, user_id=caller.id)
    state = await service.describe_ride(session, context, ride)
    next_index = await positions.store_batch(session, ride=ride, batch=body)
    return LiveTrackReceipt(ride=state, next_index=next_index)


@router.delete("/live-rides/{ride_id}", status_code=204)
async def end_live_ride(session: Session, caller: AnyCaller, ride_id: UUID) -> None:
    """A ride that has already ended is a 404."""
    ride = await service.lock_ride(session, ride_id=ride_id, user_id=caller.id)
    await service.end_ride(session, ride=ride)
