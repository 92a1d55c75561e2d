"""Reads of businesses: the lists, the map and the detail."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import and_, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import Business, BusinessClaim, ClaimStatus
from dahara.businesses.phones import is_mobile_phone
from dahara.businesses.predicates import is_business_claimable_by, is_business_visible_to
from dahara.businesses.schemas import (
    BusinessDetail,
    BusinessListQuery,
    BusinessMap,
    BusinessMapQuery,
    BusinessSummary,
)
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.positions import build_distance_m
from dahara.core.rows import RowDict, fetch_rows
from dahara.core.statements import VIEWER_ID, FilteredStatement
from dahara.maps.clusters import ClusterStatement
from dahara.maps.layers import MapLayer, is_in_view

_MAX_MAP_ITEM_COUNT = 20

_SUMMARIES_ADAPTER = TypeAdapter(list[BusinessSummary])

_IS_VISIBLE = is_business_visible_to(VIEWER_ID)
_FILTERS = {"type": Business.type == bindparam("type")}
_DISTANCE_M = build_distance_m(Business.point)

_SELECT_SUMMARIES = select(
    Business.id,
    Business.name,
    Business.type,
    Business.phone,
    Business.lat,
    Business.lng,
    Business.service_area,
    Business.verified,
    Business.hidden_at,
).where(_IS_VISIBLE)

_SELECT_DETAILS = _SELECT_SUMMARIES.add_columns(
    Business.description,
    Business.owner_id.is_not_distinct_from(VIEWER_ID).label("is_mine"),
    is_business_claimable_by(VIEWER_ID).label("is_claimable"),
    BusinessClaim.status.label("claim_status"),
).outerjoin(
    BusinessClaim,
    and_(BusinessClaim.business_id == Business.id, BusinessClaim.user_id == VIEWER_ID),
)
_SELECT_DETAIL = _SELECT_DETAILS.where(Business.id == bindparam("business_id"))

_BY_NAME = PagedStatement(
    _SELECT_SUMMARIES,
    sort_keys=[Business.name, Business.id],
    filters=_FILTERS,
    search_column=Business.search_text,
    is_descending=False,
)
_NEAREST = PagedStatement(
    _SELECT_SUMMARIES.add_columns(_DISTANCE_M.label("distance_m")),
    sort_keys=[_DISTANCE_M, Business.id],
    filters=_FILTERS,
    search_column=Business.search_text,
    is_nearest_first=True,
)

_OWNED_OR_CLAIMED_IDS = union(
    select(Business.id).where(Business.owner_id == VIEWER_ID),
    select(BusinessClaim.business_id).where(
        BusinessClaim.user_id == VIEWER_ID, BusinessClaim.status == ClaimStatus.PENDING
    ),
)
_MINE = PagedStatement(
    _SELECT_DETAILS.where(Business.id.in_(_OWNED_OR_CLAIMED_IDS)),
    sort_keys=[Business.name, Business.id],
    is_descending=False,
)

_CLUSTERS = ClusterStatement(
    MapLayer(
        id_column=Business.id,
        lat_column=Business.lat,
        lng_column=Business.lng,
        search_column=Business.search_text,
        is_visible=_IS_VISIBLE,
        filters=_FILTERS,
        facet_columns={"type": Business.type},
        is_public=Business.hidden_at.is_(None),
        may_differ_for_viewer=Business.owner_id == VIEWER_ID,
    )
)
_IN_VIEW = FilteredStatement(
    _SELECT_SUMMARIES.where(is_in_view(Business.lat, Business.lng)).order_by(Business.name),
    filters=_FILTERS,
    search_column=Business.search_text,
)


def _build_summaries(businesses: list[RowDict]) -> list[BusinessSummary]:
    for business in businesses:
        distance_m = business.get("distance_m")
        business["distance_km"] = None if distance_m is None else round(distance_m / 1000, 2)
    return _SUMMARIES_ADAPTER.validate_python(businesses)


def _build_details(rows: list[RowDict]) -> list[BusinessDetail]:
    return [
        BusinessDetail(**business, has_mobile_phone=is_mobile_phone(business["phone"]))
        for business in rows
    ]


async def list_businesses(
    session: AsyncSession, *, viewer_id: UUID, query: BusinessListQuery
) -> Page[BusinessSummary]:
    statement = _BY_NAME if query.lat is None else _NEAREST
    rows, next_cursor = await statement.fetch_page(session, query=query, viewer_id=viewer_id)
    return Page[BusinessSummary](items=_build_summaries(rows), next_cursor=next_cursor)


async def list_my_businesses(
    session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> Page[BusinessDetail]:
    rows, next_cursor = await _MINE.fetch_page(session, query=query, viewer_id=user_id)
    return Page[BusinessDetail](items=_build_details(rows), next_cursor=next_cursor)


async def get_business_map(
    session: AsyncSession, *, viewer_id: UUID, query: BusinessMapQuery
) -> BusinessMap:
    clusters = await _CLUSTERS.fetch_clusters(session, query=query, viewer_id=viewer_id)
    total_count = sum(cluster.count for cluster in clusters)
    values = vars(query) | {"viewer_id": viewer_id}
    rows = await _IN_VIEW.fetch_rows(session, values) if total_count <= _MAX_MAP_ITEM_COUNT else []
    return BusinessMap(
        total_count=total_count, clusters=clusters, businesses=_build_summaries(rows)
    )


async def get_business_detail(
    session: AsyncSession, *, business_id: UUID, viewer_id: UUID
) -> BusinessDetail:
    values = {"business_id": business_id, "viewer_id": viewer_id}
    rows = await fetch_rows(session, _SELECT_DETAIL, values)
    if not rows:
        raise NotFoundError("Business", business_id)
    return _build_details(rows)[0]
