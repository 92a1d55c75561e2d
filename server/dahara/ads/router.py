from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from dahara.ads import queries, service
from dahara.ads.schemas import (
    AdCreate,
    AdDetail,
    AdFavoriteUpdate,
    AdListQuery,
    AdStatusUpdate,
    AdSummary,
    AdUpdate,
    MyAdPage,
)
from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.core.query_strings import describe_query, parse_query

router = APIRouter(tags=["ads"])


@router.get("/ads", openapi_extra=describe_query(AdListQuery))
async def list_ads(session: Session, caller: CurrentCaller, request: Request) -> Page[AdSummary]:
    query = parse_query(request, AdListQuery)
    return await queries.list_ads(session, viewer_id=caller.id, query=query)


@router.get("/me/ads")
async def list_my_ads(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> MyAdPage:
    return await queries.list_my_ads(session, user_id=caller.id, query=query)


@router.get("/me/favorite-ads")
async def list_favorite_ads(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[AdSummary]:
    return await queries.list_favorite_ads(session, user_id=caller.id, query=query)


@router.get("/ads/{ad_id}")
async def get_ad(session: Session, caller: CurrentCaller, ad_id: UUID) -> AdDetail:
    return await queries.get_ad_detail(session, ad_id=ad_id, viewer_id=caller.id)


@router.post("/ads", status_code=201)
async def create_ad(session: Session, caller: CurrentCaller, body: AdCreate) -> AdDetail:
    await service.create_ad(session, user_id=caller.id, body=body)
    return await queries.get_ad_detail(session, ad_id=body.id, viewer_id=caller.id)


@router.put("/ads/{ad_id}")
async def update_ad(
    session: Session, caller: CurrentCaller, ad_id: UUID, update: AdUpdate
) -> AdDetail:
    ad = await service.lock_own_ad(session, ad_id=ad_id, user_id=caller.id)
    await service.update_ad(session, ad=ad, update=update)
    return await queries.get_ad_detail(session, ad_id=ad_id, viewer_id=caller.id)


@router.put("/ads/{ad_id}/status")
async def set_ad_status(
    session: Session, caller: CurrentCaller, ad_id: UUID, update: AdStatusUpdate
) -> AdDetail:
    ad = await service.lock_own_ad(session, ad_id=ad_id, user_id=caller.id)
    service.set_ad_status(ad=ad, status=update.status)
    return await queries.get_ad_detail(session, ad_id=ad_id, viewer_id=caller.id)


@router.delete("/ads/{ad_id}", status_code=204)
async def delete_ad(session: Session, caller: CurrentCaller, ad_id: UUID) -> None:
    ad = await service.lock_own_ad(session, ad_id=ad_id, user_id=caller.id)
    await service.delete_ad(session, ad=ad)


@router.put("/ads/{ad_id}/favorite", status_code=204)
async def set_ad_favorite(
    session: Session, caller: CurrentCaller, ad_id: UUID, update: AdFavoriteUpdate
) -> None:
    await service.set_ad_favorite(
        session, ad_id=ad_id, user_id=caller.id, is_favorite=update.is_favorite
    )
