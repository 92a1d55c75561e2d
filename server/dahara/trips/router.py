from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page
from dahara.routes.schemas import RoutePreview, RoutePreviewQuery
from dahara.routes.service import preview_route
from dahara.tracks.offloading import TrackRoute
from dahara.trips import queries, service
from dahara.trips.schemas import (
    TripCreate,
    TripDetail,
    TripListQuery,
    TripSummary,
    TripTotals,
    TripUpdate,
)

router = APIRouter(tags=["trips"], route_class=TrackRoute)


@router.get("/trips")
async def list_trips(
    session: Session, caller: CurrentCaller, query: Annotated[TripListQuery, Query()]
) -> Page[TripSummary]:
    return await queries.list_trips(session, queries.MY_TRIPS, viewer_id=caller.id, query=query)


@router.get("/trips/totals")
async def get_trip_totals(session: Session, caller: CurrentCaller) -> TripTotals:
    return await queries.sum_own_trips(session, user_id=caller.id)


@router.get("/trips/{trip_id}")
async def get_trip(session: Session, caller: CurrentCaller, trip_id: UUID) -> TripDetail:
    return await queries.get_trip_detail(session, trip_id=trip_id, viewer_id=caller.id)


@router.get("/trips/{trip_id}/route-preview")
async def preview_trip_route(
    session: Session,
    caller: CurrentCaller,
    trip_id: UUID,
    query: Annotated[RoutePreviewQuery, Query()],
) -> RoutePreview:
    track = await queries.get_own_trip_track(session, trip_id=trip_id, user_id=caller.id)
    return await preview_route(track, trims_endpoints=query.trims_endpoints)


@router.post("/trips", status_code=201)
async def create_trip(session: Session, caller: CurrentCaller, body: TripCreate) -> TripDetail:
    await service.create_trip(session, user_id=caller.id, body=body)
    return await queries.get_trip_detail(session, trip_id=body.id, viewer_id=caller.id)


@router.patch("/trips/{trip_id}")
async def update_trip(
    session: Session, caller: CurrentCaller, trip_id: UUID, update: TripUpdate
) -> TripDetail:
    await service.update_trip(session, trip_id=trip_id, user_id=caller.id, update=update)
    return await queries.get_trip_detail(session, trip_id=trip_id, viewer_id=caller.id)


@router.delete("/trips/{trip_id}", status_code=204)
async def delete_trip(session: Session, caller: CurrentCaller, trip_id: UUID) -> None:
    await service.delete_trip(session, trip_id=trip_id, user_id=caller.id)
