import pytest

from tests.factories.horses import build_horse


@pytest.fixture
async def horse(rider, save):
    return await save(build_horse(rider.user))
