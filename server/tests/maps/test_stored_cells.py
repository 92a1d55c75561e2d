"""A wide view of many items is counted from `map_cells`, and must show what a scan would."""

import asyncio

import pytest

from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.maps.clusters import MAX_SCANNED_ITEM_COUNT
from dahara.routes.models import Difficulty, Route, build_route_columns
from tests.factories.businesses import build_business, build_business_body
from tests.factories.routes import build_route
from tests.factories.tracks import build_straight_track
from tests.factories.users import build_block, build_friendship

COUNTRY = {"south": 29.4, "west": 34, "north": 33.4, "east": 36}
# Far from the other items, so that an item there is a cluster of its own.
ARAVA = {"start_lat": 30.1, "start_lng": 35.1}
DENSE_COUNT = MAX_SCANNED_ITEM_COUNT + 1


@pytest.fixture
async def dense_routes(context):
    """Enough public routes at (32.7, 35.0) for the stored cells to be used."""
    template = build_route(None)
    fields = {
        name: getattr(template, name)
        for name in ("title", "region", "difficulty", "riding_type", "visibility")
    }
    columns = build_route_columns(build_straight_track())
    async with context.open_transaction() as session:
        session.add_all(Route(**fields, **columns) for _ in range(DENSE_COUNT))


@pytest.fixture
async def dense_businesses(context):
    async with context.open_transaction() as session:
        session.add_all(build_business() for _ in range(DENSE_COUNT))


async def fetch_clusters(client, path="/routes/map", **filters):
    response = await client.get(path, params=COUNTRY | filters)
    return sorted(response.json()["clusters"], key=lambda cluster: cluster["lat"])


async def fetch_counts(client, path="/routes/map", **filters):
    return [cluster["count"] for cluster in await fetch_clusters(client, path, **filters)]


async def test_dense_cluster_has_mean_position_and_bounds_of_its_cell(rider, dense_routes):
    assert await fetch_clusters(rider) == [
        {
            "lat": 32.7,
            "lng": 35.0,
            "count": 301,
            "itemId": None,
            "bounds": {"south": 32.5, "west": 35.0, "north": 33.0, "east": 35.5},
        }
    ]


async def test_route_left_alone_in_cell_has_its_id_and_position(rider, save, dense_routes):
    remaining = await save(build_route(None, **ARAVA))
    deleted = await save(build_route(rider.user, start_lat=30.3, start_lng=35.3))

    await rider.delete(f"/routes/{deleted.id}")

    cluster = (await fetch_clusters(rider))[0]
    assert (cluster["itemId"], cluster["lat"], cluster["lng"]) == (str(remaining.id), 30.1, 35.1)


@pytest.mark.parametrize(
    "fields",
    [
        {"visibility": Visibility.PRIVATE},
        {"visibility": Visibility.FRIENDS},
        {"hidden_at": get_now()},
    ],
    ids=["private", "friends", "hidden"],
)
async def test_unshared_route_is_counted_for_its_author_only(
    rider, stranger, save, dense_routes, fields
):
    await save(build_route(rider.user, **ARAVA, **fields))

    assert (await fetch_counts(rider), await fetch_counts(stranger)) == ([1, 301], [301])


async def test_friends_route_is_counted_for_friend(rider, stranger, save, dense_routes):
    await save(
        build_friendship(rider.user, stranger.user),
        build_route(stranger.user, visibility=Visibility.FRIENDS, **ARAVA),
    )

    assert await fetch_counts(rider) == [1, 301]


async def test_own_public_route_is_counted_once(rider, save, dense_routes):
    await save(build_route(rider.user, **ARAVA))

    assert await fetch_counts(rider) == [1, 301]


async def test_route_of_blocked_author_is_subtracted(rider, stranger, save, dense_routes):
    visible = await save(build_route(None, **ARAVA))
    await save(build_block(stranger.user, rider.user), build_route(stranger.user, **ARAVA))

    assert (await fetch_clusters(rider))[0]["itemId"] == str(visible.id)


async def test_route_made_private_leaves_map_at_once(rider, stranger, save, dense_routes):
    route = await save(build_route(rider.user, **ARAVA))

    await rider.patch(f"/routes/{route.id}", json={"visibility": "private"})

    assert await fetch_counts(stranger) == [301]


@pytest.mark.parametrize("visibility", [Visibility.PUBLIC, Visibility.PRIVATE])
async def test_difficulty_filter_excludes_other_route(rider, save, dense_routes, visibility):
    await save(build_route(rider.user, difficulty=Difficulty.HARD, visibility=visibility, **ARAVA))

    assert await fetch_counts(rider, difficulty="medium") == [301]


async def test_length_filter_applies_to_dense_view(rider, save, dense_routes):
    await save(build_route(None, distance_km=20, **ARAVA))

    assert await fetch_counts(rider, minKm=10) == [1]


async def test_concurrent_opposite_edits_keep_counts(rider, stranger, save, dense_routes):
    first = await save(build_route(rider.user, difficulty=Difficulty.HARD))
    second = await save(build_route(stranger.user, difficulty=Difficulty.MEDIUM))

    responses = await asyncio.gather(
        rider.patch(f"/routes/{first.id}", json={"difficulty": "medium"}),
        stranger.patch(f"/routes/{second.id}", json={"difficulty": "hard"}),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert await fetch_counts(rider, difficulty="medium") == [302]


async def test_moved_business_is_counted_in_its_new_cell(rider, save, dense_businesses):
    business = await save(build_business(rider.user))

    await rider.put(f"/businesses/{business.id}", json=build_business_body(lat=30.1, lng=35.1))

    assert await fetch_counts(rider, "/businesses/map") == [1, 301]


async def test_hidden_business_is_counted_for_its_owner_only(
    rider, stranger, save, dense_businesses
):
    await save(build_business(rider.user, lat=30.1, hidden_at=get_now()))

    assert await fetch_counts(rider, "/businesses/map") == [1, 301]
    assert await fetch_counts(stranger, "/businesses/map") == [301]


@pytest.mark.parametrize(
    "filters",
    [
        {"region": "north", "type": "trail"},
        {"region": "north", "difficulty": "medium", "type": "trail"},
    ],
)
async def test_combined_filters_are_counted_from_stored_cells(rider, dense_routes, filters):
    [cluster] = await fetch_clusters(rider, **filters)

    assert (cluster["count"], cluster["bounds"]["south"]) == (301, 32.5)
