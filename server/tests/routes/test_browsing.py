import pytest

from dahara.core.clock import get_now
from dahara.core.enums import Region, Visibility
from dahara.routes.models import Difficulty, RidingType
from dev.tracks import generate_track
from tests.factories.media import build_media
from tests.factories.queries import list_titles
from tests.factories.routes import build_route
from tests.factories.tracks import build_straight_track
from tests.factories.users import build_block, build_friendship

COUNTRY = {"south": 29.4, "west": 34, "north": 33.4, "east": 36}


async def get_map(client, **params):
    return (await client.get("/routes/map", params=COUNTRY | params)).json()


@pytest.mark.parametrize(
    ("fields", "build_relation", "expected_count"),
    [
        ({"visibility": Visibility.PRIVATE}, build_friendship, 0),
        ({"visibility": Visibility.FRIENDS}, None, 0),
        ({"visibility": Visibility.FRIENDS}, build_friendship, 1),
        ({"visibility": Visibility.PUBLIC}, None, 1),
        ({"visibility": Visibility.PUBLIC}, build_block, 0),
        ({"hidden_at": get_now()}, None, 0),
    ],
)
async def test_visibility_applies_to_list_search_map_and_detail(
    rider, stranger, save, fields, build_relation, expected_count
):
    route = await save(build_route(rider.user, **fields))
    if build_relation:
        await save(build_relation(rider.user, stranger.user))

    route_map = await get_map(stranger)

    assert len(await list_titles(stranger, "/routes")) == expected_count
    assert len(await list_titles(stranger, "/routes", q="כרמל")) == expected_count
    assert len(await list_titles(stranger, "/routes", lat=32, lng=35)) == expected_count
    assert (route_map["totalCount"], len(route_map["routes"])) == (expected_count, expected_count)
    assert (await stranger.get(f"/routes/{route.id}")).is_success == bool(expected_count)


async def test_cached_statement_binds_each_viewer(rider, stranger, save):
    await save(build_route(rider.user, title="פרטי", visibility=Visibility.PRIVATE))

    assert await list_titles(rider, "/routes") == ["פרטי"]
    assert await list_titles(stranger, "/routes") == []


@pytest.mark.parametrize(
    ("params", "fields"),
    [
        ({"region": "arava"}, {"region": Region.ARAVA}),
        ({"difficulty": "hard"}, {"difficulty": Difficulty.HARD}),
        ({"type": "night"}, {"riding_type": RidingType.NIGHT}),
        ({"minKm": 5}, {"distance_km": 5}),
        ({"maxKm": 0.5}, {"distance_km": 0.5}),
        ({"maxKm": 0}, {"distance_km": 0}),
        ({"q": "נחל עמוד"}, {"description": "לאורך נַחַל עמוד"}),
        ({"q": "GOSPEL"}, {"title_en": "Gospel Trail"}),
    ],
)
async def test_filter_applies_to_the_list_and_the_map(rider, save, params, fields):
    await save(build_route(None), build_route(None, title="תואם", **fields))

    assert await list_titles(rider, "/routes", **params) == ["תואם"]
    assert (await get_map(rider, **params))["totalCount"] == 1


async def test_author_filter_lists_one_riders_routes(rider, stranger, save):
    await save(build_route(rider.user, title="שלי"), build_route(stranger.user))

    assert await list_titles(stranger, "/routes", authorId=str(rider.user.id)) == ["שלי"]


async def test_near_me_orders_by_distance_to_the_start(rider, save):
    for lat in (32.3, 32.1, 32.2):
        await save(build_route(None, track=build_straight_track(lat=lat)))

    routes = (await rider.get("/routes?lat=32&lng=35")).json()["items"]

    assert [route["distanceToStartKm"] for route in routes] == [11.12, 22.24, 33.36]


@pytest.mark.parametrize("params", [{}, {"lat": 32, "lng": 35}])
async def test_paging_returns_each_route_once_despite_ties(rider, save, params):
    created_at = get_now()
    await save(*(build_route(None, title=title, created_at=created_at) for title in "abcde"))

    titles, cursor = [], ""
    while cursor is not None:
        page = (await rider.get("/routes", params=params | {"limit": 2, "cursor": cursor})).json()
        titles += [route["title"] for route in page["items"]]
        cursor = page["nextCursor"]

    assert sorted(titles) == ["a", "b", "c", "d", "e"]


async def test_latitude_without_longitude_returns_422(rider):
    assert (await rider.get("/routes?lat=32")).status_code == 422


async def test_page_of_20_long_routes_is_under_30_kb_and_takes_two_queries(
    rider, save, executed_statements
):
    track = generate_track(seed=1, lat=32.71234, lng=35.01234, length_km=12)
    photo_urls = [build_media(rider.user).url]
    await save(*(build_route(rider.user, track=track, photo_urls=photo_urls) for _ in range(21)))
    executed_statements.clear()

    response = await rider.get("/routes")

    assert len(response.json()["items"]) == 20
    assert len(response.content) < 30_000
    assert len(executed_statements) == 2


async def test_detail_estimates_the_duration_from_distance_and_ascent(rider, save):
    route = await save(build_route(None, distance_km=13, elevation_m=600))

    assert (await rider.get(f"/routes/{route.id}")).json()["estimatedDurationS"] == 9000


async def test_map_counts_the_routes_of_a_cell_and_names_a_single_one(rider, save):
    single = await save(build_route(None, track=build_straight_track(lat=30)))
    await save(*(build_route(None) for _ in range(21)))

    route_map = await get_map(rider)

    clusters = {(item["lat"], item["count"], item["itemId"]) for item in route_map["clusters"]}
    assert clusters == {(30, 1, str(single.id)), (32.7, 21, None)}
    assert route_map["routes"] == []


async def test_map_shows_a_line_whose_start_is_out_of_view(rider, save):
    await save(build_route(None))

    route_map = await get_map(rider, south=32.704, north=32.706)

    assert (route_map["totalCount"], len(route_map["routes"])) == (0, 1)


async def test_inverted_map_bounds_return_422(rider):
    assert (await get_map(rider, south=34))["code"] == "invalid_input"
