from sqlalchemy import select

from dahara.media.models import Media
from tests.factories.content import build_article_body
from tests.factories.horses import build_horse_body
from tests.factories.media import build_media


async def test_id_of_an_item_of_another_kind_cannot_take_its_photos(editor, rider, save, context):
    cover = await save(build_media(editor.user))
    article = build_article_body(coverUrl=cover.url)
    await editor.post("/editor/articles", json=article)
    response = await rider.post("/horses", json=build_horse_body(id=article["id"]))
    async with context.open_read_session() as session:
        assert (await session.scalars(select(Media.url))).all() == [cover.url]
    assert response.json()["code"] == "id_conflict"
