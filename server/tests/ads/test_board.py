import pytest

from dahara.ads.models import AdBoard, AdStatus
from dahara.core.clock import get_now
from dahara.core.enums import Region
from tests.factories.ads import build_ad
from tests.factories.queries import list_titles
from tests.factories.users import build_block


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("", ["סוסה", "קסדה", "אוכף"]),
        ("board=horses", ["סוסה"]),
        ("region=south", ["קסדה"]),
        ("category=saddle", ["אוכף"]),
        ("minPrice=3200", ["סוסה", "אוכף"]),
        ("maxPrice=0", ["קסדה"]),
        ("q=ערבי", ["סוסה"]),
    ],
)
async def test_board_filters_newest_first(rider, save, query, expected):
    await save(
        build_ad(rider.user, title="אוכף"),
        build_ad(rider.user, title="קסדה", category="apparel", price_ils=0, region=Region.SOUTH),
        build_ad(rider.user, title="סוסה", board=AdBoard.HORSES, category="trail", breed="ערבי"),
    )

    assert await list_titles(rider, f"/ads?{query}") == expected


async def test_cursor_continues_the_board(rider, save):
    await save(*(build_ad(rider.user, title=title) for title in "אבג"))

    cursor = (await rider.get("/ads?limit=2")).json()["nextCursor"]

    assert await list_titles(rider, f"/ads?cursor={cursor}") == ["א"]


async def test_detail_names_the_seller_without_contact_details(rider, stranger, save):
    ad = await save(build_ad(rider.user))

    seller = (await stranger.get(f"/ads/{ad.id}")).json()["seller"]

    assert seller == {"id": str(rider.user.id), "displayName": "נועה", "avatarUrl": None}


@pytest.mark.parametrize("fields", [{"status": AdStatus.REMOVED}, {"hidden_at": get_now()}])
async def test_removed_or_hidden_ad_opens_only_for_its_owner(rider, stranger, save, fields):
    ad = await save(build_ad(rider.user, **fields))

    assert (await rider.get(f"/ads/{ad.id}")).status_code == 200
    assert (await stranger.get(f"/ads/{ad.id}")).status_code == 404
    assert await list_titles(stranger, "/ads") == []


async def test_blocking_hides_the_ads_of_the_blocked_user(rider, stranger, save):
    ad = await save(build_ad(stranger.user), build_block(rider.user, stranger.user))

    assert await list_titles(rider, "/ads") == []
    assert (await rider.get(f"/ads/{ad.id}")).status_code == 404


async def test_repeated_favorite_is_listed_once(rider, stranger, save):
    ad = await save(build_ad(stranger.user, title="אוכף"))

    for _ in range(2):
        await rider.put(f"/ads/{ad.id}/favorite", json={"isFavorite": True})

    assert await list_titles(rider, "/me/favorite-ads") == ["אוכף"]


async def test_favorite_applies_only_to_its_user(rider, stranger, save):
    ad = await save(build_ad(stranger.user))

    await rider.put(f"/ads/{ad.id}/favorite", json={"isFavorite": True})

    assert (await rider.get(f"/ads/{ad.id}")).json()["isFavorite"] is True
    assert await list_titles(stranger, "/me/favorite-ads") == []


async def test_favorite_can_be_cleared(rider, stranger, save):
    ad = await save(build_ad(stranger.user))
    await rider.put(f"/ads/{ad.id}/favorite", json={"isFavorite": True})

    await rider.put(f"/ads/{ad.id}/favorite", json={"isFavorite": False})

    assert await list_titles(rider, "/me/favorite-ads") == []
