import pytest

from tests.factories.ads import build_ad, build_ad_body
from tests.factories.media import build_media


async def list_items(client, path):
    return (await client.get(path)).json()["items"]


async def test_acceptance_7_horse_ad_without_a_photo_is_refused(rider):
    response = await rider.post("/ads", json=build_ad_body(board="horses"))

    assert (response.status_code, response.json()["code"]) == (422, "horse_photo_required")
    assert await list_items(rider, "/me/ads") == []


async def test_edit_cannot_remove_the_last_photo_of_a_horse(rider, save):
    body = build_ad_body(board="horses", photoUrls=[(await save(build_media(rider.user))).url])
    await rider.post("/ads", json=body)

    response = await rider.put(f"/ads/{body['id']}", json=body | {"photoUrls": []})

    assert response.json()["code"] == "horse_photo_required"


async def test_acceptance_8_sold_ad_leaves_the_board_and_is_sold_in_my_ads(rider, save):
    ad = await save(build_ad(rider.user))

    await rider.put(f"/ads/{ad.id}/status", json={"status": "sold"})

    my_ads = (await rider.get("/me/ads")).json()
    assert await list_items(rider, "/ads") == []
    assert ([item["status"] for item in my_ads["items"]], my_ads["activeCount"]) == (["sold"], 0)


@pytest.mark.parametrize(
    ("price", "expected_status"),
    [(0, 201), (1_000_000, 201), (-1, 422), (1_000_001, 422), (12.5, 422), (True, 422)],
)
async def test_case_t4_price_is_an_integer_up_to_a_million(rider, price, expected_status):
    response = await rider.post("/ads", json=build_ad_body(priceIls=price))

    assert response.status_code == expected_status


async def test_ninth_photo_is_refused(rider):
    urls = [f"/media/{index}.jpg" for index in range(9)]

    response = await rider.post("/ads", json=build_ad_body(photoUrls=urls))

    assert list(response.json()["fields"]) == ["photoUrls"]


async def test_photo_of_another_user_is_refused(rider, stranger, save):
    photo = await save(build_media(stranger.user))

    response = await rider.post("/ads", json=build_ad_body(photoUrls=[photo.url]))

    assert response.json()["code"] == "media_not_found"


async def test_reordering_photos_changes_the_cover(rider, save):
    first, second = build_media(rider.user), build_media(rider.user)
    await save(first, second)
    body = build_ad_body(photoUrls=[first.url, second.url])
    await rider.post("/ads", json=body)

    await rider.put(f"/ads/{body['id']}", json=body | {"photoUrls": [second.url, first.url]})

    assert [item["coverUrl"] for item in await list_items(rider, "/ads")] == [second.url]


@pytest.mark.parametrize(("board", "expected"), [("horses", (7, 152)), ("equipment", (None, None))])
async def test_horse_details_are_kept_only_on_the_horses_board(rider, save, board, expected):
    photo = await save(build_media(rider.user))
    body = build_ad_body(board=board, photoUrls=[photo.url], ageYears=7, heightCm=152)

    ad = (await rider.post("/ads", json=body)).json()

    assert (ad["ageYears"], ad["heightCm"]) == expected


async def test_replayed_create_stores_one_ad(rider):
    body = build_ad_body()

    await rider.post("/ads", json=body)
    await rider.post("/ads", json=body)

    assert len(await list_items(rider, "/me/ads")) == 1


async def test_other_user_cannot_change_an_ad(rider, stranger, save):
    path = f"/ads/{(await save(build_ad(rider.user))).id}"

    assert (await stranger.put(path, json=build_ad_body())).status_code == 404
    assert (await stranger.put(f"{path}/status", json={"status": "sold"})).status_code == 404
    assert (await stranger.delete(path)).status_code == 404


async def test_deleting_an_ad_deletes_its_photos(rider, save):
    photo_urls = [(await save(build_media(rider.user))).url]
    ad = (await rider.post("/ads", json=build_ad_body(photoUrls=photo_urls))).json()

    await rider.delete(f"/ads/{ad['id']}")

    response = await rider.post("/ads", json=build_ad_body(photoUrls=photo_urls))
    assert response.json()["code"] == "media_not_found"
