from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import func, select

from dahara.media.paths import get_media_path
from dahara.users.models import User
from dev.demo.context import Demo
from dev.demo.seeding import seed_demo_once


@pytest.fixture(autouse=True)
def data_directory(monkeypatch, tmp_path):
    monkeypatch.setenv("DATA_DIR", str(tmp_path))
    return tmp_path


@pytest.fixture
def attach_photo(context, rider):
    async def attach_named_photo(**options):
        async with context.open_transaction() as session:
            demo = Demo(session, context.settings)
            return await demo.attach_photo("bay", item_id=uuid4(), uploader=rider.user, **options)

    return attach_named_photo


async def test_demo_is_seeded_once_without_data_directory(context):
    await seed_demo_once(context)
    await seed_demo_once(context)

    async with context.open_read_session() as session:
        assert await session.scalar(select(func.count()).where(User.is_editor)) == 1


async def test_photo_comes_from_data_directory(attach_photo, data_directory, settings):
    (data_directory / "photos").mkdir()
    Image.new("RGB", (30, 20)).save(data_directory / "photos" / "bay.jpg")

    url = await attach_photo(draws=True)

    assert Image.open(get_media_path(settings, url)).size == (30, 20)


async def test_missing_photo_is_none(attach_photo):
    assert await attach_photo() is None


async def test_missing_photo_is_drawn_on_request(attach_photo, settings):
    url = await attach_photo(draws=True)

    assert Image.open(get_media_path(settings, url)).size == (1200, 900)
