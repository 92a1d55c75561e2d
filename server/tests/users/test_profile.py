import asyncio

import pytest

from dahara.core.clock import get_now
from dahara.media.paths import get_media_path
from tests.factories.media import build_media


async def test_me_returns_401_without_token(anonymous):
    response = await anonymous.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_me_returns_403_for_suspended_account(sign_in):
    suspended = await sign_in(suspended_at=get_now())

    response = await suspended.get("/me")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_update_stores_trimmed_display_name(rider):
    await rider.patch("/me", json={"displayName": "  דנה "})

    assert (await rider.get("/me")).json()["displayName"] == "דנה"


async def test_update_cannot_set_is_editor(rider):
    await rider.patch("/me", json={"isEditor": True})

    assert (await rider.get("/me")).json()["isEditor"] is False


@pytest.mark.parametrize("escaped_name", [r"a\u0000b", r"a\ud800b", " "])
async def test_update_rejects_unstorable_display_name(rider, escaped_name):
    response = await rider.patch(
        "/me",
        content=f'{{"displayName": "{escaped_name}"}}',
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, list(response.json()["fields"])) == (422, ["displayName"])


async def test_accepting_terms_requires_complete_profile(sign_in):
    newcomer = await sign_in(display_name="", terms_accepted_at=None)

    response = await newcomer.patch("/me", json={"acceptsTerms": True})

    assert response.json()["code"] == "profile_incomplete"


async def test_avatar_must_be_upload_of_caller(rider, stranger, save):
    media = await save(build_media(stranger.user))

    response = await rider.patch("/me", json={"avatarUrl": media.url})

    assert response.json()["code"] == "media_not_found"


async def test_removing_avatar_deletes_file(rider, save, settings):
    media = await save(build_media(rider.user))
    path = get_media_path(settings, media.url)
    path.write_bytes(b"jpeg")
    await rider.patch("/me", json={"avatarUrl": media.url})

    await rider.patch("/me", json={"avatarUrl": None})

    assert not path.exists()


async def test_concurrent_replays_of_an_avatar_change_all_succeed(rider, save):
    body = {"avatarUrl": (await save(build_media(rider.user))).url}

    responses = await asyncio.gather(*(rider.patch("/me", json=body) for _ in range(3)))

    assert [response.status_code for response in responses] == [200, 200, 200]
