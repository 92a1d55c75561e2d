"""The app's tests read the same vectors, because the phone derives due dates offline."""

import json
from calendar import monthrange
from datetime import date
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dahara.horses.intervals import compute_default_next_due
from dahara.horses.models import CareType
from tests.factories.horses import build_care_body, build_care_record, build_horse

VECTORS = json.loads(Path(__file__).with_name("due_vectors.json").read_text())
SEEDED = settings(derandomize=True, database=None, deadline=None)
DATES = st.dates(date(1970, 1, 1), date(2100, 12, 31))


def get_vector_name(vector):
    return vector["name"]


async def list_due_dates(client):
    return [item["nextDue"] for item in (await client.get("/stable/due")).json()["items"]]


@pytest.mark.parametrize("vector", VECTORS["defaultNextDue"], ids=get_vector_name)
async def test_omitted_next_due_follows_the_default_interval(rider, horse, vector):
    body = build_care_body(type=vector["type"], date=vector["date"])

    response = await rider.post(f"/horses/{horse.id}/care-records", json=body)

    assert response.json()["nextDue"] == vector["nextDue"]


@pytest.mark.parametrize("vector", VECTORS["dueDates"], ids=get_vector_name)
async def test_due_list_follows_the_latest_record_of_each_kind(rider, horse, vector):
    for record in vector["records"]:
        await rider.post(f"/horses/{horse.id}/care-records", json=build_care_body(**record))

    assert await list_due_dates(rider) == vector["expected"]


async def test_deleting_the_latest_record_restores_the_previous_due_date(rider, horse, save):
    latest = await save(build_care_record(horse))
    await save(build_care_record(horse, date=date(2026, 10, 1), next_due=date(2026, 11, 12)))

    await rider.delete(f"/horses/{horse.id}/care-records/{latest.id}")

    assert await list_due_dates(rider) == ["2026-11-12"]


async def test_each_horse_is_due_separately(rider, horse, save):
    other_horse = await save(build_horse(rider.user, name="לונה"))
    await save(build_care_record(horse), build_care_record(other_horse))

    items = (await rider.get("/stable/due")).json()["items"]

    assert [item["horseName"] for item in items] == ["קרמל", "לונה"]


@SEEDED
@given(DATES)
def test_shoeing_is_due_after_42_days(care_date):
    assert (compute_default_next_due(CareType.SHOEING, care_date) - care_date).days == 42


@SEEDED
@given(DATES, st.sampled_from([(CareType.DEWORMING, 3), (CareType.VACCINATION, 12)]))
def test_month_interval_keeps_the_day_or_ends_the_month(care_date, interval):
    care_type, month_count = interval

    due = compute_default_next_due(care_type, care_date)

    assert (due.year - care_date.year) * 12 + due.month - care_date.month == month_count
    assert due.day == min(care_date.day, monthrange(due.year, due.month)[1])
