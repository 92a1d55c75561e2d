"""The queue of ads: every ad that its owner has not removed, newest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.ads.models import Ad, AdStatus
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement
from dahara.core.rows import fetch_rows
from dahara.editor.schemas import EditorAd, EditorAdQuery
from dahara.editor.user_summaries import USER_COLUMNS, nest_users
from dahara.moderation.models import ModerationCase
from dahara.users.models import User

_SELECT_ADS: Select[Any] = (
    select(
        Ad.id,
        Ad.title,
        Ad.description,
        Ad.price_ils,
        Ad.region,
        Ad.photo_urls,
        Ad.created_at,
        Ad.hidden_at,
        *USER_COLUMNS,
    )
    .join(User, User.id == Ad.user_id)
    .where(Ad.status != AdStatus.REMOVED)
)

_SELECT_AD = _SELECT_ADS.where(Ad.id == bindparam("ad_id"))
# Hidden ads are few, so they are found through their cases, not by a scan of the ads.
_HIDDEN_AD_IDS = select(ModerationCase.ad_id).where(ModerationCase.hidden_reason.is_not(None))

_ADS = PagedStatement(
    _SELECT_ADS,
    sort_keys=[Ad.created_at, Ad.id],
    filters={"only_hidden": Ad.id.in_(_HIDDEN_AD_IDS)},
    search_column=Ad.search_text,
)


async def list_ads(session: AsyncSession, *, query: EditorAdQuery) -> Page[EditorAd]:
    rows, next_cursor = await _ADS.fetch_page(session, query=query)
    return Page[EditorAd].model_validate(
        {"items": nest_users(rows, field_name="seller"), "next_cursor": next_cursor}
    )


async def get_ad(session: AsyncSession, *, ad_id: UUID) -> EditorAd:
    rows = await fetch_rows(session, _SELECT_AD, {"ad_id": ad_id})
    if not rows:
        raise NotFoundError("Ad", ad_id)
    return EditorAd.model_validate(nest_users(rows, field_name="seller")[0])
