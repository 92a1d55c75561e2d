from datetime import timedelta
from uuid import uuid4

from dahara.articles.schemas import ArticleBlock, ArticleCreate
from dahara.articles.service import create_article
from dahara.core.clock import get_now
from dev.demo.article_texts import ARTICLES
from dev.demo.context import Demo


async def seed_articles(demo: Demo) -> None:
    editor = demo.users["editor"]
    for index, item in enumerate(ARTICLES):
        blocks = []
        for kind, text, *photo_names in item.blocks:
            image_url = None
            if photo_names:
                image_url = await demo.store_photo(photo_names[0], uploader=editor, draws=True)
            blocks.append(ArticleBlock(kind=kind, text=text, image_url=image_url))
        body = ArticleCreate(
            id=uuid4(),
            title=item.title,
            category=item.category,
            summary=item.summary,
            cover_url=await demo.store_photo(item.cover_name, uploader=editor, draws=True),
            blocks=blocks,
            video_link=item.video_link,
            is_lead=item.is_lead,
            is_published=not item.is_draft,
        )
        article = await create_article(demo.session, editor_id=editor.id, body=body)
        if not item.is_draft:
            article.published_at = article.updated_at = get_now() - timedelta(days=1 + 3 * index)
