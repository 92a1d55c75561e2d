"""Reads of ads: the boards, My Ads, favourites and the detail."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.ads.models import Ad, AdFavorite
from dahara.ads.predicates import AD_STATUS, IS_AD_ACTIVE, is_ad_on_board_for, is_ad_visible_to
from dahara.ads.schemas import AdDetail, AdListQuery, AdSummary, MyAdPage
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import fetch_count, find_row
from dahara.core.statements import VIEWER_ID
from dahara.users.columns import AUTHOR_COLUMNS, extract_user_summary
from dahara.users.models import User

_COMMON_COLUMNS = (
    Ad.id,
    Ad.user_id,
    Ad.board,
    Ad.category,
    Ad.title,
    Ad.price_ils,
    Ad.region,
    Ad.age_years,
    Ad.sex,
    AD_STATUS.label("status"),
    Ad.hidden_at,
    Ad.created_at,
    Ad.expires_at,
)

# The fields of `AdSummary`, for every ad; add a predicate.
SELECT_AD_SUMMARIES = select(*_COMMON_COLUMNS, Ad.photo_urls[1].label("cover_url"))

_BOARD = PagedStatement(
    SELECT_AD_SUMMARIES.where(is_ad_on_board_for(VIEWER_ID)),
    # The lifetime is constant, so this is the order of publication, and no expired ad is scanned.
    sort_keys=[Ad.expires_at, Ad.id],
    filters={
        "board": Ad.board == bindparam("board"),
        "region": Ad.region == bindparam("region"),
        "category": Ad.category == bindparam("category"),
        "min_price": Ad.price_ils >= bindparam("min_price"),
        "max_price": Ad.price_ils <= bindparam("max_price"),
    },
    search_column=Ad.search_text,
)

_MINE = PagedStatement(
    SELECT_AD_SUMMARIES.where(Ad.user_id == VIEWER_ID),
    sort_keys=[Ad.created_at, Ad.id],
)
_COUNT_ACTIVE = select(func.count()).where(Ad.user_id == VIEWER_ID, IS_AD_ACTIVE)

_FAVORITES = PagedStatement(
    SELECT_AD_SUMMARIES.join(AdFavorite).where(
        AdFavorite.user_id == VIEWER_ID, is_ad_visible_to(VIEWER_ID)
    ),
    sort_keys=[AdFavorite.created_at, AdFavorite.ad_id],
)

_SELECT_DETAIL = (
    select(
        *_COMMON_COLUMNS,
        Ad.description,
        Ad.photo_urls,
        Ad.breed,
        Ad.height_cm,
        Ad.rider_level,
        exists()
        .where(AdFavorite.ad_id == Ad.id, AdFavorite.user_id == VIEWER_ID)
        .label("is_favorite"),
        *AUTHOR_COLUMNS,
    )
    .join(User, User.id == Ad.user_id)
    .where(Ad.id == bindparam("ad_id"), is_ad_visible_to(VIEWER_ID))
)


async def _fetch_ad_page(
    session: AsyncSession, statement: PagedStatement, *, viewer_id: UUID, query: PageQuery
) -> Page[AdSummary]:
    rows, next_cursor = await statement.fetch_page(session, query=query, viewer_id=viewer_id)
    return Page[AdSummary].model_validate({"items": rows, "next_cursor": next_cursor})


async def list_ads(
    session: AsyncSession, *, viewer_id: UUID, query: AdListQuery
) -> Page[AdSummary]:
    return await _fetch_ad_page(session, _BOARD, viewer_id=viewer_id, query=query)


async def list_favorite_ads(
    session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> Page[AdSummary]:
    return await _fetch_ad_page(session, _FAVORITES, viewer_id=user_id, query=query)


async def list_my_ads(session: AsyncSession, *, user_id: UUID, query: PageQuery) -> MyAdPage:
    page = await _fetch_ad_page(session, _MINE, viewer_id=user_id, query=query)
    active_count = await fetch_count(session, _COUNT_ACTIVE, {"viewer_id": user_id})
    return MyAdPage(items=page.items, next_cursor=page.next_cursor, active_count=active_count)


async def get_ad_detail(session: AsyncSession, *, ad_id: UUID, viewer_id: UUID) -> AdDetail:
    ad = await find_row(session, _SELECT_DETAIL, {"ad_id": ad_id, "viewer_id": viewer_id})
    if ad is None:
        raise NotFoundError("Ad", ad_id)
    return AdDetail.model_validate(ad | {"seller": extract_user_summary(ad, id_name="user_id")})
