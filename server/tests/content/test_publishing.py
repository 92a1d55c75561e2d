"""What articles and events share: drafts and the action log."""

import pytest
from sqlalchemy import select

from dahara.editor.models import EditorAction
from tests.factories.content import build_article_body, build_event_body
from tests.factories.queries import list_titles


@pytest.fixture(params=["article", "event"])
def noun(request):
    return request.param


@pytest.fixture
def body(noun):
    return {"article": build_article_body, "event": build_event_body}[noun](title="א")


async def test_draft_is_visible_only_to_editors(editor, rider, noun, body):
    await editor.post(f"/editor/{noun}s", json=body | {"isPublished": False})
    assert await list_titles(editor, f"/editor/{noun}s") == ["א"]
    assert await list_titles(rider, f"/{noun}s") == []
    assert (await rider.get(f"/{noun}s/{body['id']}")).status_code == 404


async def test_edit_keeps_the_publication_time(editor, noun, body):
    created = (await editor.post(f"/editor/{noun}s", json=body)).json()
    response = await editor.put(f"/editor/{noun}s/{body['id']}", json=body | {"title": "ב"})
    assert response.json() == created | {"title": "ב"}


async def test_replayed_create_stores_one_item_with_the_latest_text(editor, noun, body):
    await editor.post(f"/editor/{noun}s", json=body)
    await editor.post(f"/editor/{noun}s", json=body | {"title": "ב"})
    assert await list_titles(editor, f"/{noun}s") == ["ב"]


async def test_every_change_is_logged(editor, context, noun, body):
    path = f"/editor/{noun}s/{body['id']}"
    await editor.post(f"/editor/{noun}s", json=body | {"isPublished": False})
    for is_published in (True, True, False):
        await editor.put(path, json=body | {"isPublished": is_published})
    await editor.delete(path)
    async with context.open_read_session() as session:
        entries = await session.scalars(select(EditorAction).order_by(EditorAction.created_at))
    assert [(entry.editor_id, entry.action, entry.summary) for entry in entries] == [
        (editor.user.id, f"{verb}_{noun}", "א")
        for verb in ("create", "publish", "update", "unpublish", "delete")
    ]
