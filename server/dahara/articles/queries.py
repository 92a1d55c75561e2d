from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.articles.models import Article
from dahara.articles.schemas import ArticleDetail, ArticleListQuery, ArticleSource, ArticleSummary
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import find_row

_SELECT_SUMMARIES = select(*(getattr(Article, name) for name in ArticleSummary.model_fields))
_SELECT_PUBLISHED = _SELECT_SUMMARIES.where(Article.published_at.is_not(None))

_MAGAZINE_ARTICLES = PagedStatement(
    _SELECT_PUBLISHED,
    sort_keys=[Article.is_lead, Article.published_at, Article.id],
    filters={"category": Article.category == bindparam("category")},
)
_LATEST_ARTICLES = PagedStatement(_SELECT_PUBLISHED, sort_keys=[Article.published_at, Article.id])
_ALL_ARTICLES = PagedStatement(_SELECT_SUMMARIES, sort_keys=[Article.updated_at, Article.id])

_SELECT_DETAIL = _SELECT_SUMMARIES.add_columns(Article.summary, Article.body_html).where(
    Article.id == bindparam("article_id")
)
_SELECT_SOURCE = _SELECT_SUMMARIES.add_columns(Article.summary, Article.blocks).where(
    Article.id == bindparam("article_id")
)


async def _fetch_summaries(
    session: AsyncSession, statement: PagedStatement, query: PageQuery
) -> Page[ArticleSummary]:
    rows, next_cursor = await statement.fetch_page(session, query=query)
    return Page[ArticleSummary](items=rows, next_cursor=next_cursor)


async def list_articles(session: AsyncSession, *, query: ArticleListQuery) -> Page[ArticleSummary]:
    return await _fetch_summaries(session, _MAGAZINE_ARTICLES, query)


async def list_latest_articles(session: AsyncSession, *, limit: int) -> list[ArticleSummary]:
    return (await _fetch_summaries(session, _LATEST_ARTICLES, PageQuery(limit=limit))).items


async def list_editor_articles(session: AsyncSession, *, query: PageQuery) -> Page[ArticleSummary]:
    return await _fetch_summaries(session, _ALL_ARTICLES, query)


async def get_article(
    session: AsyncSession, *, article_id: UUID, includes_drafts: bool
) -> ArticleDetail:
    row = await find_row(session, _SELECT_DETAIL, {"article_id": article_id})
    if row is None or (row["published_at"] is None and not includes_drafts):
        raise NotFoundError("Article", article_id)
    return ArticleDetail.model_validate(row)


async def get_article_source(session: AsyncSession, *, article_id: UUID) -> ArticleSource:
    row = await find_row(session, _SELECT_SOURCE, {"article_id": article_id})
    if row is None:
        raise NotFoundError("Article", article_id)
    return ArticleSource.model_validate(row)
