from datetime import timedelta

from sqlalchemy import select

from dahara.core.clock import get_now
from dahara.media.models import Media
from tests.factories.content import build_article, build_article_body, build_block
from tests.factories.media import build_media
from tests.factories.queries import list_titles


async def test_pages_have_the_lead_story_then_the_newest(rider, save):
    now, day = get_now(), timedelta(days=1)
    await save(
        build_article(title="older", published_at=now - day),
        build_article(title="lead", published_at=now - 9 * day, is_lead=True),
        build_article(title="newer"),
    )
    page = (await rider.get("/articles?limit=1")).json()
    assert page["items"][0]["title"] == "lead"
    assert await list_titles(rider, "/articles", cursor=page["nextCursor"]) == ["newer", "older"]


async def test_list_filters_by_category(rider, save):
    await save(build_article(title="match", category="news"), build_article())
    assert await list_titles(rider, "/articles", category="news") == ["match"]


async def test_new_lead_story_replaces_the_previous_one(editor, save):
    await save(build_article(is_lead=True))
    await editor.post("/editor/articles", json=build_article_body(isLead=True))
    items = (await editor.get("/articles")).json()["items"]
    assert [item["isLead"] for item in items] == [True, False]


async def test_editing_the_lead_story_keeps_it_the_lead(editor, save):
    article = await save(build_article(is_lead=True))
    await editor.put(f"/editor/articles/{article.id}", json=build_article_body(isLead=True))
    assert (await editor.get(f"/articles/{article.id}")).json()["isLead"] is True


async def test_draft_does_not_replace_the_lead_story(editor, save):
    article = await save(build_article(is_lead=True))
    await editor.post("/editor/articles", json=build_article_body(isLead=True, isPublished=False))
    assert (await editor.get(f"/articles/{article.id}")).json()["isLead"] is True


async def test_source_keeps_the_blocks_as_typed(editor):
    body = build_article_body(blocks=[build_block("**בוץ** < מים")])
    await editor.post("/editor/articles", json=body)
    source = (await editor.get(f"/editor/articles/{body['id']}")).json()
    assert source["blocks"] == [{"kind": "paragraph", "text": "**בוץ** < מים", "imageUrl": None}]


async def test_empty_article_cannot_be_published(editor):
    body = build_article_body(blocks=[build_block(" ")])
    assert (await editor.post("/editor/articles", json=body)).json()["code"] == "article_empty"


async def test_image_of_another_uploader_is_refused(editor, rider, save):
    media = await save(build_media(rider.user))
    body = build_article_body(blocks=[build_block("", "image", media.url)])
    assert (await editor.post("/editor/articles", json=body)).json()["code"] == "media_not_found"


async def test_deletion_removes_the_cover_and_the_images(editor, save, context):
    cover, image = await save(build_media(editor.user)), await save(build_media(editor.user))
    body = build_article_body(coverUrl=cover.url, blocks=[build_block("", "image", image.url)])
    await editor.post("/editor/articles", json=body)
    await editor.delete(f"/editor/articles/{body['id']}")
    async with context.open_read_session() as session:
        assert (await session.scalars(select(Media.url))).all() == []
