from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories.horses import build_horse


@pytest.fixture(autouse=True)
def fix_date():
    """The server refuses a care record that is dated in the future."""
    with time_machine.travel(datetime(2027, 1, 10, 8, tzinfo=UTC)):
        yield


@pytest.fixture
async def horse(rider, save):
    return await save(build_horse(rider.user))
