from asyncio import to_thread
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.articles.models import Article
from dahara.articles.rendering import render_article
from dahara.articles.schemas import ArticleCreate, ArticleUpdate
from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import InvalidInputError
from dahara.core.idempotency import find_replayed_entity
from dahara.editor.publishing import load_publication, save_publication
from dahara.media.attachments import set_item_media

# Held by every save, so that two concurrent saves cannot leave two lead stories.
_SAVE_LOCK = "articles"


async def _save_article(
    session: AsyncSession, *, article: Article, editor_id: UUID, body: ArticleUpdate
) -> None:
    rendered = await to_thread(render_article, body)
    if body.is_published and not (rendered.body_html or rendered.video_id):
        raise InvalidInputError("article_empty", "A published article needs blocks or videoLink")

    urls = [body.cover_url, *(block.image_url for block in body.blocks)]
    await set_item_media(
        session, item_id=article.id, uploader_id=editor_id, urls=[url for url in urls if url]
    )
    if body.is_lead and body.is_published:
        is_previous_lead = Article.is_lead & Article.published_at.is_not(None)
        await session.execute(update(Article).where(is_previous_lead).values(is_lead=False))

    fields = body.model_dump(by_alias=False, exclude={"id", "is_published", "video_link"})
    for name, value in (fields | vars(rendered)).items():
        setattr(article, name, value)
    await save_publication(
        session, publication=article, editor_id=editor_id, is_published=body.is_published
    )


async def create_article(session: AsyncSession, *, editor_id: UUID, body: ArticleCreate) -> Article:
    """A replay applies `body`, which the editor may have changed after a lost response."""
    await acquire_transaction_lock(session, _SAVE_LOCK)
    article = await find_replayed_entity(
        session, Article, entity_id=body.id, owner_column=Article.author_id, owner_id=editor_id
    ) or Article(id=body.id, author_id=editor_id)
    await _save_article(session, article=article, editor_id=editor_id, body=body)
    return article


async def update_article(
    session: AsyncSession, *, article_id: UUID, editor_id: UUID, body: ArticleUpdate
) -> Article:
    await acquire_transaction_lock(session, _SAVE_LOCK)
    article = await load_publication(session, Article, item_id=article_id, for_update=True)
    await _save_article(session, article=article, editor_id=editor_id, body=body)
    return article
