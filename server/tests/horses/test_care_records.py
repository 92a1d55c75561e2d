from datetime import UTC, date, datetime

import pytest
import time_machine

from dahara.horses import care
from tests.factories.horses import build_care_body, build_care_record, build_horse


async def post_record(client, horse, **fields):
    return await client.post(f"/horses/{horse.id}/care-records", json=build_care_body(**fields))


async def test_case_c7_record_at_00_30_in_israel_keeps_the_israeli_date(sign_in, save):
    with time_machine.travel(datetime(2027, 1, 9, 22, 30, tzinfo=UTC)):
        rider = await sign_in()
        response = await post_record(rider, await save(build_horse(rider.user)), date="2027-01-10")

    assert (response.json()["date"], response.json()["nextDue"]) == ("2027-01-10", "2027-02-21")


async def test_replayed_create_stores_one_record(rider, horse):
    body = build_care_body()

    responses = [await post_record(rider, horse, **body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len((await rider.get("/stable")).json()["careRecords"]) == 1


async def test_vaccine_is_ignored_for_another_type(rider, horse):
    response = await post_record(rider, horse, type="shoeing", vaccine="rabies")

    assert response.json()["vaccine"] is None


async def test_update_changes_the_due_date(rider, horse, save):
    record = await save(build_care_record(horse))

    await rider.put(
        f"/horses/{horse.id}/care-records/{record.id}", json=build_care_body(nextDue="2027-01-21")
    )

    assert (await rider.get("/stable/due")).json()["items"][0]["nextDue"] == "2027-01-21"


@pytest.mark.parametrize(
    "fields",
    [
        {"date": "9999-12-31"},
        {"date": "0001-01-01"},
        {"date": "2026-02-30"},
        {"date": "2026-11-26", "nextDue": "2026-11-26"},
        {"notes": "א" * 1001},
    ],
)
async def test_invalid_record_is_refused(rider, horse, fields):
    assert (await post_record(rider, horse, **fields)).status_code == 422


async def test_record_over_the_limit_is_refused(rider, horse, save, monkeypatch):
    monkeypatch.setattr(care, "MAX_RECORD_COUNT", 1)
    await save(build_care_record(horse))

    assert (await post_record(rider, horse)).json()["code"] == "too_many_care_records"


async def test_log_is_paged_latest_first(rider, horse, save):
    await save(*(build_care_record(horse, date=date(2026, 5, day)) for day in (2, 3, 1)))
    path = f"/horses/{horse.id}/care-records"

    first = (await rider.get(path, params={"limit": 2})).json()
    second = (await rider.get(path, params={"cursor": first["nextCursor"]})).json()

    dates = [record["date"] for record in first["items"] + second["items"]]
    assert dates == ["2026-05-03", "2026-05-02", "2026-05-01"]
