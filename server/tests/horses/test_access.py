import pytest

from tests.factories.horses import (
    build_care_body,
    build_care_record,
    build_contact,
    build_contact_body,
    build_horse,
    build_horse_body,
)


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "", build_horse_body()),
        ("DELETE", "", None),
        ("GET", "/care-records", None),
        ("POST", "/care-records", build_care_body()),
        ("PUT", "/care-records/{record.id}", build_care_body()),
        ("DELETE", "/care-records/{record.id}", None),
        ("POST", "/professionals", build_contact_body()),
        ("PUT", "/professionals/{contact.id}", build_contact_body()),
        ("DELETE", "/professionals/{contact.id}", None),
    ],
)
async def test_another_account_gets_404(stranger, horse, save, method, suffix, body):
    record = await save(build_care_record(horse))
    contact = await save(build_contact(horse))
    path = f"/horses/{horse.id}" + suffix.format(record=record, contact=contact)

    response = await stranger.request(method, path, json=body)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("collection", "build_item"),
    [("care-records", build_care_record), ("professionals", build_contact)],
)
async def test_item_is_not_reachable_through_another_accounts_horse(
    stranger, horse, save, collection, build_item
):
    item = await save(build_item(horse))
    other_horse = await save(build_horse(stranger.user))

    response = await stranger.delete(f"/horses/{other_horse.id}/{collection}/{item.id}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/stable", "/stable/due"])
async def test_lists_hold_nothing_of_another_account(stranger, horse, save, path):
    await save(build_care_record(horse), build_contact(horse))

    response = await stranger.get(path)

    assert [item for items in response.json().values() for item in items] == []
