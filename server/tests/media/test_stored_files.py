import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from dahara.core.clock import get_now
from dahara.media.attachments import delete_item_media, set_item_media
from dahara.media.paths import get_staging_directory
from dahara.media.tasks import delete_abandoned_uploads, delete_interrupted_uploads
from tests.factories.media_files import build_photo, build_video


@pytest.fixture
async def photo(upload):
    return (await upload(build_photo())).json()


async def test_file_is_served_as_immutable_without_sniffing(anonymous, photo):
    headers = (await anonymous.get(photo["url"])).headers

    assert headers["Content-Type"] == "image/jpeg"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_range_request_returns_part_of_video(anonymous, upload):
    url = (await upload(build_video())).json()["url"]

    response = await anonymous.get(url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


@pytest.mark.parametrize("name", ["missing.jpg", "staging", "%2E%2E", "a%00.jpg", "a" * 300])
async def test_unknown_file_returns_404(anonymous, photo, name):
    assert (await anonymous.get(f"/media/{name}")).status_code == 404


@pytest.mark.parametrize(("age_days", "expected_statuses"), [(6, [200, 200]), (8, [404, 404])])
async def test_sweep_deletes_unattached_upload_after_seven_days(
    anonymous, context, photo, age_days, expected_statuses
):
    with time_machine.travel(get_now() + timedelta(days=age_days)):
        await delete_abandoned_uploads(context)

    assert [(await anonymous.get(url)).status_code for url in photo.values()] == expected_statuses


async def test_sweep_keeps_attached_upload(rider, context, photo):
    await rider.patch("/me", json={"avatarUrl": photo["url"]})

    with time_machine.travel(get_now() + timedelta(days=8)):
        await delete_abandoned_uploads(context)

    assert (await rider.get(photo["url"])).status_code == 200


@pytest.mark.parametrize(("age_hours", "is_kept"), [(1, True), (25, False)])
async def test_sweep_deletes_interrupted_upload_after_one_day(
    context, monkeypatch, tmp_path, age_hours, is_kept
):
    monkeypatch.setattr(context.settings, "media_directory", tmp_path)
    directory = get_staging_directory(context.settings) / "upload"
    directory.mkdir(parents=True)

    with time_machine.travel(get_now() + timedelta(hours=age_hours)):
        await delete_interrupted_uploads(context)

    assert directory.exists() is is_kept


async def test_sweep_keeps_upload_that_is_being_attached(rider, context, photo):
    async with context.open_transaction() as session:
        await set_item_media(
            session, item_id=uuid4(), uploader_id=rider.user.id, urls=[photo["url"]]
        )
        with time_machine.travel(get_now() + timedelta(days=8)):
            sweep = asyncio.create_task(delete_abandoned_uploads(context))
            # The timeout ends the wait only if the sweep blocks on the lock.
            await asyncio.wait([sweep], timeout=2)
    await sweep

    assert (await rider.get(photo["url"])).status_code == 200


async def test_media_of_40000_items_is_deleted_at_once(rider, context, photo):
    await rider.patch("/me", json={"avatarUrl": photo["url"]})
    item_ids = [rider.user.id, *(uuid4() for _ in range(40_000))]

    async with context.open_transaction() as session:
        await delete_item_media(session, item_ids=item_ids)

    assert (await rider.get(photo["url"])).status_code == 404
