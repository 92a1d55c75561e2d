from asyncio import to_thread
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from dahara.articles import queries, service
from dahara.articles.models import Article
from dahara.articles.rendering import render_article
from dahara.articles.schemas import (
    ArticleContent,
    ArticleCreate,
    ArticleDetail,
    ArticleListQuery,
    ArticleSource,
    ArticleSummary,
    ArticleUpdate,
    RenderedArticle,
)
from dahara.auth.dependencies import CurrentCaller, CurrentEditor
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.core.query_strings import describe_query, parse_query
from dahara.editor.publishing import delete_publication

router = APIRouter(tags=["articles"])


@router.get("/articles", openapi_extra=describe_query(ArticleListQuery))
async def list_articles(
    session: Session, _: CurrentCaller, request: Request
) -> Page[ArticleSummary]:
    return await queries.list_articles(session, query=parse_query(request, ArticleListQuery))


@router.get("/articles/{article_id}")
async def get_article(session: Session, caller: CurrentCaller, article_id: UUID) -> ArticleDetail:
    return await queries.get_article(
        session, article_id=article_id, includes_drafts=caller.is_editor
    )


@router.get("/editor/articles")
async def list_editor_articles(
    session: Session, _: CurrentEditor, query: Annotated[PageQuery, Query()]
) -> Page[ArticleSummary]:
    return await queries.list_editor_articles(session, query=query)


@router.get("/editor/articles/{article_id}")
async def get_article_source(session: Session, _: CurrentEditor, article_id: UUID) -> ArticleSource:
    return await queries.get_article_source(session, article_id=article_id)


@router.post("/editor/articles/preview")
async def preview_article(_: CurrentEditor, body: ArticleContent) -> RenderedArticle:
    return await to_thread(render_article, body)


@router.post("/editor/articles", status_code=201)
async def create_article(
    session: Session, editor: CurrentEditor, body: ArticleCreate
) -> ArticleSource:
    article = await service.create_article(session, editor_id=editor.id, body=body)
    return ArticleSource.model_validate(article)


@router.put("/editor/articles/{article_id}")
async def update_article(
    session: Session, editor: CurrentEditor, article_id: UUID, body: ArticleUpdate
) -> ArticleSource:
    article = await service.update_article(
        session, article_id=article_id, editor_id=editor.id, body=body
    )
    return ArticleSource.model_validate(article)


@router.delete("/editor/articles/{article_id}", status_code=204)
async def delete_article(session: Session, editor: CurrentEditor, article_id: UUID) -> None:
    await delete_publication(session, Article, item_id=article_id, editor_id=editor.id)
