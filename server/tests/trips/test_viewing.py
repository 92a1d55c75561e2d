from datetime import UTC, datetime

import pytest

from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.core.pagination import PageQuery
from dahara.trips.models import Trip
from dahara.trips.queries import define_trip_list, list_trips
from tests.factories.tracks import build_circling_track, build_straight_track
from tests.factories.trips import build_trip
from tests.factories.users import build_block, build_friendship


async def test_my_trips_are_paged_latest_ride_first(rider, stranger, save):
    await save(build_trip(stranger.user, visibility=Visibility.PUBLIC))
    for day in (2, 3, 1):
        started_at = datetime(2027, 1, day, tzinfo=UTC)
        await save(build_trip(rider.user, title=str(day), started_at=started_at))

    first = (await rider.get("/trips?limit=2")).json()
    second = (await rider.get("/trips", params={"cursor": first["nextCursor"]})).json()

    assert [trip["title"] for trip in first["items"] + second["items"]] == ["3", "2", "1"]


async def test_totals_sum_only_my_trips(rider, stranger, save):
    await save(
        build_trip(rider.user, elevation_m=40), build_trip(rider.user), build_trip(stranger.user)
    )

    totals = (await rider.get("/trips/totals")).json()

    assert totals == {"tripCount": 2, "distanceKm": 2, "durationS": 1200, "elevationM": 40}


@pytest.mark.parametrize(
    ("visibility", "build_relation", "expected_status"),
    [
        (Visibility.PRIVATE, build_friendship, 404),
        (Visibility.FRIENDS, None, 404),
        (Visibility.FRIENDS, build_friendship, 200),
        (Visibility.PUBLIC, None, 200),
        (Visibility.PUBLIC, build_block, 404),
    ],
)
async def test_detail_follows_visibility(
    rider, stranger, save, visibility, build_relation, expected_status
):
    trip = await save(build_trip(rider.user, visibility=visibility))
    if build_relation:
        await save(build_relation(rider.user, stranger.user))

    assert (await stranger.get(f"/trips/{trip.id}")).status_code == expected_status


async def test_hidden_trip_is_visible_to_its_owner_only(rider, stranger, save):
    trip = await save(build_trip(rider.user, visibility=Visibility.PUBLIC, hidden_at=get_now()))

    assert (await rider.get(f"/trips/{trip.id}")).status_code == 200
    assert (await stranger.get(f"/trips/{trip.id}")).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("GET", "/route-preview")]
)
async def test_other_viewer_cannot_act_on_a_public_trip(rider, stranger, save, method, suffix):
    trip = await save(build_trip(rider.user, visibility=Visibility.PUBLIC))

    response = await stranger.request(method, f"/trips/{trip.id}{suffix}", json={})

    assert response.status_code == 404


@pytest.fixture
async def public_trip(rider, save):
    track = build_straight_track(5000, point_count=2)
    return await save(build_trip(rider.user, track=track, visibility=Visibility.PUBLIC))


async def test_owner_receives_the_whole_track(rider, public_trip):
    trip = (await rider.get(f"/trips/{public_trip.id}")).json()

    assert trip["geometry"]["coordinates"] == [[35, 32.7], [35, 32.744966]]


async def test_other_viewer_receives_a_trimmed_detail(stranger, public_trip):
    trip = (await stranger.get(f"/trips/{public_trip.id}")).json()

    assert trip["geometry"]["coordinates"] == [[35, 32.702702], [35, 32.742264]]


async def test_other_viewer_receives_a_trimmed_list_item(context, stranger, public_trip):
    statement = define_trip_list(Trip.id == public_trip.id)

    async with context.open_read_session() as session:
        page = await list_trips(session, statement, viewer_id=stranger.user.id, query=PageQuery())

    assert page.items[0].geometry.coordinates == [[35, 32.7027], [35, 32.74226]]


async def test_other_viewer_receives_no_line_of_an_arena_ride(rider, stranger, save):
    track = build_circling_track(lap_count=20)
    trip = await save(build_trip(rider.user, track=track, visibility=Visibility.PUBLIC))

    assert (await stranger.get(f"/trips/{trip.id}")).json()["geometry"] is None
