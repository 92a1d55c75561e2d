import pytest

from dahara.businesses.models import BusinessType
from dahara.core.clock import get_now
from tests.factories.businesses import build_business

ISRAEL = {"south": 29, "west": 34, "north": 34, "east": 36}


async def list_names(client, **params):
    response = await client.get("/businesses", params=params)
    return [item["name"] for item in response.json()["items"]]


async def test_acceptance_11_farrier_filter_applies_to_list_and_map(rider, save):
    farrier = await save(
        build_business(name="מפרזל"), build_business(name="מרפאה", type=BusinessType.VET, lat=31)
    )

    response = await rider.get("/businesses/map", params=ISRAEL | {"type": "farrier"})

    assert await list_names(rider, type="farrier") == ["מפרזל"]
    assert [cluster["itemId"] for cluster in response.json()["clusters"]] == [str(farrier.id)]


async def test_list_is_sorted_by_name_without_a_position(rider, save):
    await save(*(build_business(name=name) for name in ["גל", "אור", "בר"]))

    assert await list_names(rider) == ["אור", "בר", "גל"]


async def test_list_is_sorted_by_distance_from_a_position(rider, save):
    await save(build_business(name="א", lat=32.8), build_business(name="ב", lat=32.71))

    items = (await rider.get("/businesses?lat=32.7&lng=35")).json()["items"]

    assert [(item["name"], item["distanceKm"]) for item in items] == [("ב", 1.11), ("א", 11.12)]


async def test_nearest_pages_hold_each_business_at_one_address_once(rider, save):
    await save(*(build_business(name=name) for name in "אבג"))
    params = {"lat": 32, "lng": 35, "limit": 2}

    first_page = (await rider.get("/businesses", params=params)).json()
    later_names = await list_names(rider, **params, cursor=first_page["nextCursor"])

    assert sorted([item["name"] for item in first_page["items"]] + later_names) == ["א", "ב", "ג"]


async def test_search_matches_the_area_served_in_list_and_map(rider, save):
    await save(build_business(name="א", service_area="חוף הכַּרְמֶל"), build_business(name="ב"))

    business_map = (await rider.get("/businesses/map", params=ISRAEL | {"q": "כרמל"})).json()

    assert await list_names(rider, q="כרמל") == ["א"]
    assert [item["name"] for item in business_map["businesses"]] == ["א"]


async def test_map_lists_no_businesses_when_more_than_20_are_in_view(rider, save):
    await save(*(build_business() for _ in range(21)))

    business_map = (await rider.get("/businesses/map", params=ISRAEL)).json()

    assert [cluster["count"] for cluster in business_map["clusters"]] == [21]
    assert business_map["businesses"] == []


async def test_hidden_business_is_visible_only_to_its_owner(rider, stranger, save):
    business = await save(build_business(rider.user, hidden_at=get_now()))

    assert (await rider.get(f"/businesses/{business.id}")).json()["hiddenAt"] is not None
    assert (await stranger.get(f"/businesses/{business.id}")).status_code == 404
    assert await list_names(stranger) == []
    assert (await stranger.get("/businesses/map", params=ISRAEL)).json()["totalCount"] == 0


@pytest.mark.parametrize(
    ("phone", "expected"), [("+972502345678", True), ("+97249876543", False), ("*3639", False)]
)
async def test_detail_tells_whether_the_phone_is_mobile(rider, save, phone, expected):
    business = await save(build_business(phone=phone))

    assert (await rider.get(f"/businesses/{business.id}")).json()["hasMobilePhone"] is expected
