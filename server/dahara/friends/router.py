from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.friends import blocks, friendships, queries
from dahara.friends.schemas import FriendRequestListQuery, Rider, RiderListQuery, RiderProfile
from dahara.trips.queries import list_trips
from dahara.trips.schemas import TripSummary
from dahara.users.schemas import UserSummary
from dahara.users.terms import require_accepted_terms

router = APIRouter(tags=["friends"])


@router.get("/riders")
async def list_riders(
    session: Session, caller: CurrentCaller, query: Annotated[RiderListQuery, Query()]
) -> Page[Rider]:
    return await queries.list_riders(session, queries.ALL_RIDERS, viewer_id=caller.id, query=query)


@router.get("/riders/{rider_id}")
async def get_rider(session: Session, caller: CurrentCaller, rider_id: UUID) -> RiderProfile:
    return await queries.get_rider_profile(session, rider_id=rider_id, viewer_id=caller.id)


@router.get("/riders/{rider_id}/trips")
async def list_rider_trips(
    session: Session, caller: CurrentCaller, rider_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[TripSummary]:
    return await list_trips(
        session, queries.RIDER_TRIPS, viewer_id=caller.id, query=query, rider_id=rider_id
    )


@router.get("/friends")
async def list_friends(
    session: Session, caller: CurrentCaller, query: Annotated[RiderListQuery, Query()]
) -> Page[Rider]:
    return await queries.list_riders(session, queries.FRIENDS, viewer_id=caller.id, query=query)


@router.get("/friends/trips")
async def list_friend_trips(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[TripSummary]:
    return await list_trips(session, queries.FRIENDS_TRIPS, viewer_id=caller.id, query=query)


@router.delete("/friends/{rider_id}", status_code=204)
async def remove_friend(session: Session, caller: CurrentCaller, rider_id: UUID) -> None:
    await friendships.remove_friend(session, user_id=caller.id, rider_id=rider_id)


@router.get("/friend-requests")
async def list_friend_requests(
    session: Session, caller: CurrentCaller, query: Annotated[FriendRequestListQuery, Query()]
) -> Page[Rider]:
    statement = queries.REQUESTS_BY_DIRECTION[query.direction]
    return await queries.list_riders(session, statement, viewer_id=caller.id, query=query)


@router.put("/friend-requests/{rider_id}", status_code=204)
async def send_friend_request(session: Session, caller: CurrentCaller, rider_id: UUID) -> None:
    require_accepted_terms(caller)
    await friendships.send_request(session, user_id=caller.id, rider_id=rider_id)


@router.delete("/friend-requests/{rider_id}", status_code=204)
async def cancel_friend_request(session: Session, caller: CurrentCaller, rider_id: UUID) -> None:
    await friendships.cancel_request(session, user_id=caller.id, rider_id=rider_id)


@router.post("/friend-requests/{rider_id}/accept", status_code=204)
async def accept_friend_request(session: Session, caller: CurrentCaller, rider_id: UUID) -> None:
    await friendships.accept_request(session, user_id=caller.id, rider_id=rider_id)


@router.post("/friend-requests/{rider_id}/decline", status_code=204)
async def decline_friend_request(session: Session, caller: CurrentCaller, rider_id: UUID) -> None:
    await friendships.decline_request(session, user_id=caller.id, rider_id=rider_id)


@router.get("/blocks")
async def list_blocked_users(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[UserSummary]:
    return await blocks.list_blocked_users(session, user_id=caller.id, query=query)


@router.put("/blocks/{rider_id}", status_code=204)
async def block_rider(session: Session, caller: CurrentCaller, rider_id: UUID) -> None:
    await blocks.block_rider(session, user_id=caller.id, rider_id=rider_id)


@router.delete("/blocks/{rider_id}", status_code=204)
async def unblock_rider(session: Session, caller: CurrentCaller, rider_id: UUID) -> None:
    await blocks.unblock_rider(session, user_id=caller.id, rider_id=rider_id)
