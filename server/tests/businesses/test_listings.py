import pytest

from tests.factories.businesses import build_business, build_business_body


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("*3639", "*3639"),
        ("\u200f3639*", "*3639"),
        ("1-700-123-456", "+9721700123456"),
        ("04-987 6543", "+97249876543"),
    ],
)
async def test_case_t5_business_phone_is_accepted(rider, typed, expected):
    response = await rider.post("/businesses", json=build_business_body(phone=typed))

    assert response.json()["phone"] == expected


@pytest.mark.parametrize("typed", ["*36", "050-12", "call me"])
async def test_incomplete_phone_is_refused(rider, typed):
    response = await rider.post("/businesses", json=build_business_body(phone=typed))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["phone"])


async def test_client_cannot_set_verified(rider):
    body = build_business_body(verified=True)

    created = await rider.post("/businesses", json=body)
    updated = await rider.put(f"/businesses/{body['id']}", json=body)

    assert (created.json()["verified"], updated.json()["verified"]) == (False, False)


async def test_replayed_create_stores_one_listing(rider):
    body = build_business_body()

    await rider.post("/businesses", json=body)
    await rider.post("/businesses", json=body)

    assert [item["id"] for item in (await rider.get("/me/businesses")).json()["items"]] == [
        body["id"]
    ]


@pytest.mark.parametrize(
    ("change", "expected"),
    [({"serviceArea": "הגליל"}, True), ({"name": "שם אחר"}, False), ({"phone": "*3639"}, False)],
)
async def test_verified_mark_lasts_until_name_or_phone_changes(rider, save, change, expected):
    business = await save(build_business(rider.user, verified=True))

    response = await rider.put(f"/businesses/{business.id}", json=build_business_body(**change))

    assert response.json()["verified"] is expected


async def test_other_user_cannot_edit_or_delete_a_listing(rider, stranger, save):
    path = f"/businesses/{(await save(build_business(rider.user))).id}"

    assert (await stranger.put(path, json=build_business_body())).status_code == 404
    assert (await stranger.delete(path)).status_code == 404


async def test_owner_deletes_a_listing(rider, save):
    path = f"/businesses/{(await save(build_business(rider.user))).id}"

    await rider.delete(path)

    assert (await rider.get(path)).status_code == 404
