from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from dahara.auth.dependencies import CurrentCaller
from dahara.businesses import claims, queries, service
from dahara.businesses.schemas import (
    BusinessClaimInput,
    BusinessCreate,
    BusinessDetail,
    BusinessListQuery,
    BusinessMap,
    BusinessMapQuery,
    BusinessSummary,
    BusinessUpdate,
)
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.core.query_strings import describe_query, parse_query

router = APIRouter(tags=["businesses"])


@router.get("/businesses", openapi_extra=describe_query(BusinessListQuery))
async def list_businesses(
    session: Session, caller: CurrentCaller, request: Request
) -> Page[BusinessSummary]:
    query = parse_query(request, BusinessListQuery)
    return await queries.list_businesses(session, viewer_id=caller.id, query=query)


@router.get("/businesses/map", openapi_extra=describe_query(BusinessMapQuery))
async def get_business_map(
    session: Session, caller: CurrentCaller, request: Request
) -> BusinessMap:
    query = parse_query(request, BusinessMapQuery)
    return await queries.get_business_map(session, viewer_id=caller.id, query=query)


@router.get("/me/businesses")
async def list_my_businesses(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[BusinessDetail]:
    """The listings that the caller owns or has a pending claim on."""
    return await queries.list_my_businesses(session, user_id=caller.id, query=query)


@router.get("/businesses/{business_id}")
async def get_business(
    session: Session, caller: CurrentCaller, business_id: UUID
) -> BusinessDetail:
    return await queries.get_business_detail(session, business_id=business_id, viewer_id=caller.id)


@router.post("/businesses", status_code=201)
async def create_business(
    session: Session, caller: CurrentCaller, body: BusinessCreate
) -> BusinessDetail:
    await service.create_business(session, owner_id=caller.id, body=body)
    return await queries.get_business_detail(session, business_id=body.id, viewer_id=caller.id)


@router.put("/businesses/{business_id}")
async def update_business(
    session: Session, caller: CurrentCaller, business_id: UUID, update: BusinessUpdate
) -> BusinessDetail:
    business = await service.lock_own_business(session, business_id=business_id, owner_id=caller.id)
    service.update_business(business=business, update=update)
    return await queries.get_business_detail(session, business_id=business_id, viewer_id=caller.id)


@router.delete("/businesses/{business_id}", status_code=204)
async def delete_business(session: Session, caller: CurrentCaller, business_id: UUID) -> None:
    business = await service.lock_own_business(session, business_id=business_id, owner_id=caller.id)
    await service.delete_business(session, business=business)


@router.put("/businesses/{business_id}/claim")
async def claim_business(
    session: Session, caller: CurrentCaller, business_id: UUID, body: BusinessClaimInput
) -> BusinessDetail:
    await claims.submit_claim(session, business_id=business_id, user_id=caller.id, note=body.note)
    return await queries.get_business_detail(session, business_id=business_id, viewer_id=caller.id)


@router.delete("/businesses/{business_id}/claim", status_code=204)
async def withdraw_business_claim(
    session: Session, caller: CurrentCaller, business_id: UUID
) -> None:
    await claims.withdraw_claim(session, business_id=business_id, user_id=caller.id)
