import pytest

from tests.factories.moderation import save_target


@pytest.fixture
async def flaggers(sign_in):
    return [await sign_in() for _ in range(3)]


@pytest.fixture
async def ad(save, rider):
    return await save_target(save, "ad", owner=rider)
