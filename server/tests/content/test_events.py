from datetime import datetime, timedelta

import pytest

from dahara.core.clock import get_now
from tests.factories.content import build_event, build_event_body
from tests.factories.queries import list_titles


def build_spanning_event(title, start, end):
    return build_event(
        title=title, starts_at=datetime.fromisoformat(start), ends_at=datetime.fromisoformat(end)
    )


async def test_list_has_running_and_future_events_earliest_first(rider, save):
    now, day = get_now(), timedelta(days=1)
    await save(
        build_event(title="future"),
        build_event(title="running", starts_at=now - 30 * day, ends_at=now + day),
        build_event(title="past", starts_at=now - day),
        build_event(title="draft", published_at=None),
    )
    assert await list_titles(rider, "/events") == ["running", "future"]


async def test_list_filters_by_type_and_region(rider, save):
    await save(
        build_event(title="match", type="show", region="arava"),
        build_event(type="show", region="north"),
        build_event(type="workshop", region="arava"),
    )
    assert await list_titles(rider, "/events", type="show", region="arava") == ["match"]


async def test_date_range_has_events_that_overlap_it_in_israel_time(rider, save):
    await save(
        build_spanning_event("ends at midnight", "2027-01-31T20:00+02", "2027-02-01T00:00+02"),
        build_spanning_event("spans months", "2027-01-30T09:00+02", "2027-02-01T01:00+02"),
        build_spanning_event("last evening", "2027-02-28T23:00+02", "2027-03-01T02:00+02"),
        build_spanning_event("next month", "2027-03-01T00:30+02", "2027-03-01T03:00+02"),
    )
    titles = await list_titles(rider, "/events", fromDate="2027-02-01", toDate="2027-02-28")
    assert titles == ["spans months", "last evening"]


async def test_repeated_interest_counts_once(rider, stranger, save):
    event = await save(build_event())
    for client in (rider, rider, stranger):
        await client.put(f"/events/{event.id}/interest", json={"isInterested": True})
    detail = (await rider.get(f"/events/{event.id}")).json()
    assert (detail["isInterested"], detail["interestedCount"]) == (True, 2)


async def test_withdrawing_interest_keeps_that_of_others(rider, stranger, save):
    event = await save(build_event())
    for client, is_interested in ((stranger, True), (rider, True), (rider, False)):
        await client.put(f"/events/{event.id}/interest", json={"isInterested": is_interested})
    detail = (await rider.get(f"/events/{event.id}")).json()
    assert (detail["isInterested"], detail["interestedCount"]) == (False, 1)


async def test_list_filters_by_the_callers_interest(rider, stranger, save):
    mine, theirs = await save(build_event(title="mine")), await save(build_event())
    await rider.put(f"/events/{mine.id}/interest", json={"isInterested": True})
    await stranger.put(f"/events/{theirs.id}/interest", json={"isInterested": True})
    assert await list_titles(rider, "/events", onlyInterested="true") == ["mine"]


async def test_interest_in_a_draft_returns_404(rider, save):
    event = await save(build_event(published_at=None))
    response = await rider.put(f"/events/{event.id}/interest", json={"isInterested": True})
    assert response.status_code == 404


@pytest.mark.parametrize(
    "ends_at", ["2099-03-01T06:00:00Z", "2099-03-01T07:00:00Z", "2099-04-02T07:00:00Z"]
)
async def test_duration_must_be_positive_and_at_most_31_days(editor, ends_at):
    response = await editor.post("/editor/events", json=build_event_body(endsAt=ends_at))
    assert response.status_code == 422
