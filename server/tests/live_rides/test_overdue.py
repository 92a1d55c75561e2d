import asyncio

import pytest

from dahara.core.gateways import Gateways
from dahara.live_rides.tasks import delete_expired_live_rides, send_overdue_messages
from dev.gateways import RecordingGateway
from tests.factories.live_rides import LiveRideClient, build_contact

ALL_CLEAR = "Dahara: all clear. The overdue rider has ended the ride or checked in."


@pytest.fixture(autouse=True)
async def contact(rider, save):
    return await save(build_contact(rider.user))


@pytest.fixture
def sweep_after(context, advance_clock):
    async def advance_and_sweep(**duration):
        advance_clock(**duration)
        await send_overdue_messages(context)

    return advance_and_sweep


@pytest.fixture
async def alert_url(ride, gateway, sweep_after):
    await ride.arm(60)
    await ride.send_positions([32.12345])
    await sweep_after(minutes=75)
    return gateway.messages.pop().text.splitlines()[-1]


async def test_nothing_is_sent_before_15_minutes_past(ride, gateway, sweep_after):
    await ride.arm(60)

    await sweep_after(minutes=74, seconds=59)

    assert gateway.messages == []


async def test_each_contact_gets_one_message(ride, rider, save, gateway, sweep_after):
    await save(build_contact(rider.user, phone="+12025550102"), build_contact(rider.user))
    await ride.arm(60)

    await sweep_after(minutes=75)
    await sweep_after(minutes=30)

    assert sorted(message.to for message in gateway.messages) == ["+12025550101", "+12025550102"]


async def test_text_is_fixed(ride, gateway, sweep_after):
    await ride.arm(60)

    await sweep_after(minutes=75)

    assert gateway.messages[0].text[:-32] == (
        "Dahara: a horse rider who listed you as an emergency contact was due back at 11:00 and "
        "has not checked in. Try calling them. Their name and last position:\n"
        "https://dahara.test/live/"
    )


async def test_alert_link_works_without_sharing(anonymous, alert_url):
    html = (await anonymous.get(alert_url)).text

    assert "32.12345" in html
    assert "The return time has passed (11:00)" in html


async def test_alert_link_survives_revocation_of_shared_link(anonymous, ride, alert_url):
    await ride.share()
    await ride.revoke()

    assert "32.12345" in (await anonymous.get(alert_url)).text


async def test_alert_link_outlives_ordinary_expiry(anonymous, context, alert_url, advance_clock):
    advance_clock(days=6)
    await delete_expired_live_rides(context)

    assert "32.12345" in (await anonymous.get(alert_url)).text


@pytest.mark.parametrize("action", ["end", "disarm", "arm"])
async def test_action_in_time_prevents_alert(ride, gateway, sweep_after, action):
    await ride.arm(60)
    await sweep_after(minutes=74)

    await getattr(ride, action)()
    await sweep_after(minutes=30)

    assert gateway.messages == []


@pytest.mark.parametrize("action", ["end", "disarm", "arm"])
async def test_action_after_alert_sends_one_all_clear(
    ride, gateway, alert_url, sweep_after, action
):
    await getattr(ride, action)()

    await sweep_after(seconds=10)
    await sweep_after(seconds=10)

    assert [message.text for message in gateway.messages] == [ALL_CLEAR]


@pytest.mark.parametrize("action", ["end", "disarm", "arm"])
async def test_action_after_alert_hides_position(anonymous, ride, alert_url, action):
    await getattr(ride, action)()

    assert "32.12345" not in (await anonymous.get(alert_url)).text


async def test_failed_message_is_retried(ride, gateway, sweep_after):
    await ride.arm(60)
    gateway.is_available = False
    await sweep_after(minutes=75)

    gateway.is_available = True
    await sweep_after(seconds=10)

    assert len(gateway.messages) == 1


async def test_ending_drops_undelivered_alert_without_all_clear(ride, gateway, sweep_after):
    await ride.arm(60)
    gateway.is_available = False
    await sweep_after(minutes=75)

    await ride.end()
    gateway.is_available = True
    await sweep_after(minutes=5)

    assert gateway.messages == []


@pytest.mark.parametrize("sms", [None, RecordingGateway(is_available=False)])
async def test_email_is_used_without_working_sms(
    context, ride, rider, save, gateway, sweep_after, sms
):
    context.gateways = Gateways(email=gateway, sms=sms)
    await save(build_contact(rider.user, email="mom@example.com"))
    await ride.arm(60)

    await sweep_after(minutes=75)

    assert [message.to for message in gateway.messages] == ["mom@example.com"]


async def test_two_workers_send_one_message(context, ride, gateway, advance_clock):
    await ride.arm(60)
    advance_clock(minutes=75)

    await asyncio.gather(send_overdue_messages(context), send_overdue_messages(context))

    assert len(gateway.messages) == 1


async def test_arming_needs_contact(stranger):
    assert (await LiveRideClient(stranger).arm()).json()["code"] == "no_reachable_contact"


async def test_arming_without_sms_gateway_needs_email_address(context, ride, gateway):
    context.gateways = Gateways(email=gateway, sms=None)

    assert (await ride.arm()).json()["code"] == "no_reachable_contact"


async def test_state_reports_deletion_of_last_contact(ride, rider, contact):
    await ride.arm()

    await rider.delete(f"/emergency-contacts/{contact.id}")

    assert (await ride.send_positions()).json()["ride"]["reachableContactCount"] == 0


@pytest.mark.parametrize("minutes", [-1, 24 * 60 + 1])
async def test_return_time_outside_next_day_is_refused(ride, minutes):
    assert (await ride.arm(minutes)).json()["code"] == "invalid_return_time"


async def test_fourth_alert_of_day_cannot_be_armed(ride, sweep_after):
    for _ in range(3):
        await ride.arm(1)
        await sweep_after(minutes=16)

    assert (await ride.arm()).json()["code"] == "too_many_overdue_alerts"


async def test_recipient_gets_at_most_12_alerts_a_day(sign_in, save, gateway, sweep_after):
    for _ in range(13):
        client = await sign_in()
        await save(build_contact(client.user))
        await LiveRideClient(client).arm(1)

    await sweep_after(minutes=16)

    assert len(gateway.messages) == 12
