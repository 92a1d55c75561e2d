import pytest

from dahara.live_rides.tasks import send_overdue_messages
from tests.factories.live_rides import LiveRideClient, build_contact


@pytest.fixture(autouse=True)
async def suspend_during_ride(save, rider, ride, editor):
    await save(build_contact(rider.user))
    await ride.arm(minutes=60)
    await editor.put(f"/editor/accounts/{rider.user.id}/suspension", json={"isSuspended": True})


async def test_ended_ride_raises_no_alert(context, ride, advance_clock, gateway):
    await ride.end()
    advance_clock(minutes=90)

    await send_overdue_messages(context)

    assert gateway.messages == []


async def test_extended_ride_raises_no_alert_at_the_old_time(context, ride, advance_clock, gateway):
    await ride.arm(minutes=120)
    advance_clock(minutes=90)

    await send_overdue_messages(context)

    assert gateway.messages == []


async def test_overdue_ride_raises_its_alert(context, advance_clock, gateway):
    advance_clock(minutes=90)

    await send_overdue_messages(context)

    assert [message.to for message in gateway.messages] == ["+12025550101"]


async def test_positions_are_stored(ride, read_track):
    await ride.send_positions([32.5, 32.6])

    assert (await read_track()).lats == [32.5, 32.6]


async def test_new_ride_is_refused(rider):
    assert (await LiveRideClient(rider).arm()).json()["code"] == "account_suspended"
