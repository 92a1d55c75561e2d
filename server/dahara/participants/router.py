from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page
from dahara.core.statements import VIEWER_ID
from dahara.friends.queries import define_rider_list, list_riders
from dahara.friends.schemas import Rider, RiderListQuery
from dahara.participants import service
from dahara.participants.predicates import is_friend_or_fellow_member_of

router = APIRouter(tags=["trips"])

_CANDIDATES = define_rider_list(is_friend_or_fellow_member_of(VIEWER_ID))


@router.get("/participant-candidates")
async def list_participant_candidates(
    session: Session, caller: CurrentCaller, query: Annotated[RiderListQuery, Query()]
) -> Page[Rider]:
    return await list_riders(session, _CANDIDATES, viewer_id=caller.id, query=query)


@router.post("/trips/{trip_id}/leave", status_code=204)
async def leave_trip(session: Session, caller: CurrentCaller, trip_id: UUID) -> None:
    await service.leave_trip(session, trip_id=trip_id, user_id=caller.id)
