from uuid import UUID

from fastapi import APIRouter, Request

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page
from dahara.core.query_strings import describe_query, parse_query
from dahara.routes import map as route_map
from dahara.routes import queries, service
from dahara.routes.schemas import (
    RouteCreate,
    RouteDetail,
    RouteListQuery,
    RouteMap,
    RouteMapQuery,
    RoutePreview,
    RoutePreviewInput,
    RouteSummary,
    RouteUpdate,
)
from dahara.tracks.offloading import TrackRoute

router = APIRouter(tags=["routes"], route_class=TrackRoute)


@router.get("/routes", openapi_extra=describe_query(RouteListQuery))
async def list_routes(
    session: Session, caller: CurrentCaller, request: Request
) -> Page[RouteSummary]:
    query = parse_query(request, RouteListQuery)
    return await queries.list_routes(session, viewer_id=caller.id, query=query)


@router.get("/routes/map", openapi_extra=describe_query(RouteMapQuery))
async def get_route_map(session: Session, caller: CurrentCaller, request: Request) -> RouteMap:
    query = parse_query(request, RouteMapQuery)
    return await route_map.get_route_map(session, viewer_id=caller.id, query=query)


@router.get("/routes/{route_id}")
async def get_route(session: Session, caller: CurrentCaller, route_id: UUID) -> RouteDetail:
    return await queries.get_route_detail(session, route_id=route_id, viewer_id=caller.id)


@router.post("/routes/preview")
async def preview_geometry_route(_: CurrentCaller, body: RoutePreviewInput) -> RoutePreview:
    return await service.preview_route(body.build_track(), trims_endpoints=body.trims_endpoints)


@router.post("/routes", status_code=201)
async def create_route(session: Session, caller: CurrentCaller, body: RouteCreate) -> RouteDetail:
    await service.create_route(session, author_id=caller.id, body=body)
    return await queries.get_route_detail(session, route_id=body.id, viewer_id=caller.id)


@router.patch("/routes/{route_id}")
async def update_route(
    session: Session, caller: CurrentCaller, route_id: UUID, update: RouteUpdate
) -> RouteDetail:
    await service.update_route(session, route_id=route_id, author_id=caller.id, update=update)
    return await queries.get_route_detail(session, route_id=route_id, viewer_id=caller.id)


@router.delete("/routes/{route_id}", status_code=204)
async def delete_route(session: Session, caller: CurrentCaller, route_id: UUID) -> None:
    await service.delete_route(session, route_id=route_id, author_id=caller.id)
