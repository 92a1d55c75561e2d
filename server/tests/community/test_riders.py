from datetime import UTC, datetime

import pytest

from dahara.core.clock import get_now
from dahara.core.enums import Region, Visibility
from tests.factories.routes import build_route
from tests.factories.trips import build_trip
from tests.factories.users import build_block, build_friendship, build_user


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("כרמל", ["כַּרְמֶל"]), ("ג'ק", ["ג׳ק"]), ("%", ["100% סוסים"])],
)
async def test_case_t6_rider_search(rider, save, list_values, query, expected_names):
    await save(*(build_user(display_name=name) for name in ("כַּרְמֶל", "ג׳ק", "100% סוסים")))

    assert await list_values(rider, "/riders", q=query) == expected_names


async def test_search_filters_by_region(rider, stranger, save, list_values):
    await save(build_user(display_name="שירה", region=Region.ARAVA))

    assert await list_values(rider, "/riders", region="arava") == ["שירה"]


async def test_search_is_paged_newest_first_without_the_caller(rider, save, list_values):
    await save(*(build_user(display_name=name) for name in ("גל", "בר", "אור")))

    first_page = (await rider.get("/riders?limit=2")).json()

    assert [item["displayName"] for item in first_page["items"]] == ["אור", "בר"]
    assert await list_values(rider, "/riders", cursor=first_page["nextCursor"]) == ["גל"]


@pytest.mark.parametrize(
    "fields", [{"terms_accepted_at": None}, {"hidden_at": get_now()}, {"suspended_at": get_now()}]
)
async def test_incomplete_hidden_or_suspended_rider_is_not_found(rider, save, list_values, fields):
    user = await save(build_user(**fields))
    await save(build_trip(user, visibility=Visibility.PUBLIC))

    assert await list_values(rider, "/riders") == []
    assert await list_values(rider, f"/riders/{user.id}/trips", "title") == []
    assert (await rider.get(f"/riders/{user.id}")).status_code == 404


async def test_block_hides_each_rider_from_the_other(rider, stranger, save, list_values):
    await save(build_block(rider.user, stranger.user))

    assert await list_values(rider, "/riders") == []
    assert await list_values(stranger, "/riders") == []
    assert (await stranger.get(f"/riders/{rider.user.id}")).status_code == 404


async def test_profile_has_no_contact_details(rider, stranger):
    profile = (await rider.get(f"/riders/{stranger.user.id}")).json()

    assert profile["displayName"] == "יואב"
    assert profile.keys() & {"email", "phone"} == set()


@pytest.mark.parametrize(("is_friend", "expected_count"), [(False, 1), (True, 2)])
async def test_profile_counts_only_what_the_viewer_may_see(
    rider, stranger, save, is_friend, expected_count
):
    for visibility in Visibility:
        await save(build_trip(stranger.user, visibility=visibility))
        await save(build_route(stranger.user, visibility=visibility))
    if is_friend:
        await save(build_friendship(rider.user, stranger.user))

    profile = (await rider.get(f"/riders/{stranger.user.id}")).json()

    assert (profile["tripCount"], profile["routeCount"]) == (expected_count, expected_count)
    assert round(profile["distanceKm"]) == expected_count


async def test_profile_trips_are_trimmed(rider, stranger, save):
    await save(build_trip(stranger.user, visibility=Visibility.PUBLIC))

    [trip] = (await rider.get(f"/riders/{stranger.user.id}/trips")).json()["items"]

    assert trip["geometry"]["coordinates"][0] == [35.0, 32.7009]


async def test_feed_has_only_the_shared_rides_of_friends(rider, stranger, save, list_values):
    friend = await save(build_user())
    await save(build_friendship(friend, rider.user))
    await save(build_trip(stranger.user, visibility=Visibility.PUBLIC))
    for day, visibility in enumerate(Visibility, start=1):
        started_at = datetime(2027, 1, day, tzinfo=UTC)
        await save(build_trip(friend, visibility=visibility, started_at=started_at))

    assert await list_values(rider, "/friends/trips", "visibility") == ["public", "friends"]
