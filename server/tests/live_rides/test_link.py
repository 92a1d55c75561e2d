import re

import pytest

from dahara.live_rides.drawing import draw_track
from dahara.live_rides.models import LiveTrack
from dahara.live_rides.page_texts import PAGE_TEXTS
from dahara.live_rides.tasks import delete_expired_live_rides
from tests.factories.live_rides import LiveRideClient


@pytest.fixture
async def url(ride):
    share_url = await ride.get_share_url()
    await ride.send_positions([32.1, 32.12345])
    return share_url


def test_link_has_128_bit_token(url):
    assert re.fullmatch(r"https://dahara\.test/live/[0-9a-f]{32}", url)


async def test_sharing_again_keeps_link(ride, url):
    assert await ride.get_share_url() == url


async def test_page_shows_position_and_maps_link_without_account(anonymous, url):
    html = (await anonymous.get(url)).text

    assert "32.12345, 35.00000" in html
    assert "https://www.google.com/maps/search/?api=1&amp;query=32.12345,35.00000" in html


async def test_page_shows_age_of_old_position(anonymous, url, advance_clock):
    advance_clock(minutes=7)

    html = (await anonymous.get(url)).text

    assert "7 min ago" in html
    assert "No recent update" in html


async def test_page_waits_for_first_position(anonymous, ride):
    assert "Waiting for a position" in (await anonymous.get(await ride.get_share_url())).text


async def test_lang_parameter_overrides_riders_language(anonymous, url):
    assert '<html lang="he" dir="rtl">' in (await anonymous.get(f"{url}?lang=he")).text


def test_languages_have_same_texts():
    assert PAGE_TEXTS["he"].keys() == PAGE_TEXTS["en"].keys()


async def test_page_escapes_name(anonymous, sign_in):
    ride = LiveRideClient(await sign_in(display_name="<b>נועה</b>"))

    assert "&lt;b&gt;נועה&lt;/b&gt;" in (await anonymous.get(await ride.get_share_url())).text


async def test_page_forbids_third_parties_referrers_indexing_and_caching(anonymous, url):
    headers = (await anonymous.get(url)).headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none'; script-src 'self';")
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/live/abc", "/live/a%00b", "/live/assets/page.py"])
async def test_unknown_token_or_asset_is_404(anonymous, path):
    assert (await anonymous.get(path)).status_code == 404


async def test_page_of_ended_ride_has_no_position(anonymous, ride, url):
    await ride.end()

    html = (await anonymous.get(url)).text
    assert "The ride has ended" in html
    assert "32.12" not in html


async def test_revoking_deactivates_link(anonymous, ride, url):
    await ride.revoke()

    assert (await anonymous.get(url)).status_code == 404


@pytest.mark.parametrize("action", ["end", "revoke"])
async def test_ending_or_revoking_deletes_positions(ride, url, read_track, action):
    await getattr(ride, action)()

    assert await read_track() is None


async def test_sharing_after_revocation_leaves_old_link_inactive(anonymous, ride, url):
    await ride.revoke()
    await ride.share()

    assert (await anonymous.get(url)).status_code == 404


async def test_ended_ride_cannot_be_shared_again(ride, url):
    await ride.end()

    assert (await ride.share()).json()["code"] == "live_ride_ended"


async def test_new_ride_ends_previous_one(anonymous, rider, url):
    await LiveRideClient(rider).share()

    assert "The ride has ended" in (await anonymous.get(url)).text


async def test_current_ride_is_open_one(rider, url):
    assert (await rider.get("/live-rides/current")).json()["ride"]["shareUrl"] == url


async def test_link_expires_after_24_hours(anonymous, url, advance_clock):
    advance_clock(hours=24)

    assert (await anonymous.get(url)).status_code == 404


async def test_sweep_deletes_positions_of_forgotten_ride(context, url, advance_clock, read_track):
    advance_clock(hours=24)

    await delete_expired_live_rides(context)

    assert await read_track() is None


async def test_31st_ride_of_day_is_refused(rider):
    for _ in range(30):
        await LiveRideClient(rider).share()

    assert (await LiveRideClient(rider).share()).status_code == 429


@pytest.fixture
def drawing():
    lats = [32.0, 32.001, 32.009, 32.01]
    track = LiveTrack(lats=lats, lngs=[35] * 4, segment_start_indexes=[0, 2], lat=32.01, lng=35)
    return draw_track(track)


def test_drawing_has_north_up_and_no_line_across_pause(drawing):
    assert drawing.path == "M180.0,256.0 180.0,234.8M180.0,65.2 180.0,44.0"


def test_drawing_has_a_true_scale(drawing):
    assert (drawing.scale_m, drawing.scale_width) == (500, 95.3)
