from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from dahara.core.clock import get_now
from dahara.live_rides.models import LiveTrack
from tests.factories.live_rides import LiveRideClient
from tests.factories.tokens import build_access_token


@pytest.fixture
def clock():
    """Stands still at 10:00 in Israel."""
    with time_machine.travel(datetime(2027, 1, 10, 8, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
async def rider(clock, sign_in):
    return await sign_in(display_name="נועה")


@pytest.fixture
def advance_clock(clock, settings, rider):
    def shift_and_renew_token(**duration):
        clock.move_to(get_now() + timedelta(**duration))
        token = build_access_token(settings, rider.user)
        rider.headers["Authorization"] = f"Bearer {token}"

    return shift_and_renew_token


@pytest.fixture
def ride(rider):
    return LiveRideClient(rider)


@pytest.fixture
def read_track(context):
    async def read_only_track():
        async with context.open_read_session() as session:
            return await session.scalar(select(LiveTrack))

    return read_only_track
