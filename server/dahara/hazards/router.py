from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.hazards import answers, open_hazards, queries, service
from dahara.hazards.schemas import (
    HazardAnswerUpdate,
    HazardMap,
    HazardPosition,
    HazardReportCreate,
    HazardReportDetail,
    HazardReportSummary,
    NearbyHazards,
    RouteHazards,
)
from dahara.maps.schemas import MapBounds

router = APIRouter(tags=["hazards"])


@router.post("/hazard-reports", status_code=201)
async def create_hazard_report(
    session: Session, caller: CurrentCaller, body: HazardReportCreate
) -> HazardReportDetail:
    await service.create_report(session, user_id=caller.id, body=body)
    return await queries.get_report_detail(session, report_id=body.id, viewer=caller)


@router.get("/hazard-reports")
async def list_my_hazard_reports(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[HazardReportSummary]:
    return await queries.list_own_reports(session, user_id=caller.id, query=query)


@router.get("/hazard-reports/{report_id}")
async def get_hazard_report(
    session: Session, caller: CurrentCaller, report_id: UUID
) -> HazardReportDetail:
    return await queries.get_report_detail(session, report_id=report_id, viewer=caller)


@router.put("/hazard-reports/{report_id}/answer", status_code=204)
async def set_hazard_answer(
    session: Session, caller: CurrentCaller, report_id: UUID, update: HazardAnswerUpdate
) -> None:
    await answers.set_answer(session, report_id=report_id, user_id=caller.id, update=update)


@router.get("/hazards/map")
async def get_hazard_map(
    session: Session, caller: CurrentCaller, bounds: Annotated[MapBounds, Query()]
) -> HazardMap:
    return await open_hazards.get_hazard_map(session, viewer_id=caller.id, bounds=bounds)


@router.get("/hazards/nearby")
async def list_nearby_hazards(
    session: Session, caller: CurrentCaller, position: Annotated[HazardPosition, Query()]
) -> NearbyHazards:
    return await open_hazards.list_nearby_hazards(session, viewer_id=caller.id, position=position)


@router.get("/routes/{route_id}/hazards")
async def list_route_hazards(
    session: Session, caller: CurrentCaller, route_id: UUID
) -> RouteHazards:
    return await open_hazards.list_route_hazards(session, viewer_id=caller.id, route_id=route_id)
