import pytest

from tests.factories.horses import (
    build_care_body,
    build_care_record,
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
    ],
)
async def test_another_account_gets_404(stranger, horse, save, method, suffix, body):
    record = await save(build_care_record(horse))
    path = f"/horses/{horse.id}" + suffix.format(record=record)

    response = await stranger.request(method, path, json=body)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_record_is_not_reachable_through_another_accounts_horse(stranger, horse, save):
    record = await save(build_care_record(horse))
    other_horse = await save(build_horse(stranger.user))

    response = await stranger.delete(f"/horses/{other_horse.id}/care-records/{record.id}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/stable", "/stable/due"])
async def test_lists_hold_nothing_of_another_account(stranger, horse, save, path):
    await save(build_care_record(horse))

    response = await stranger.get(path)

    assert [item for items in response.json().values() for item in items] == []
