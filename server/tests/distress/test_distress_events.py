from uuid import uuid4

import pytest

POSITION = {"lat": 32.73, "lng": 34.98, "accuracyM": 8, "locatedAt": "2027-01-01T07:59:58Z"}


async def save_event(client, event_id=None, **fields):
    body = {"dialedNumber": "101", "createdAt": "2027-01-01T08:00:00Z"} | fields
    return await client.put(f"/distress-events/{event_id or uuid4()}", json=body)


async def list_latitudes(client):
    return [item["lat"] for item in (await client.get("/distress-events")).json()["items"]]


async def test_acceptance_1_event_keeps_number_position_and_time_of_dialling(rider):
    event_id = str(uuid4())

    await save_event(rider, event_id, **POSITION)

    assert (await rider.get("/distress-events")).json()["items"] == [
        {"id": event_id, "dialedNumber": "101", "createdAt": "2027-01-01T08:00:00Z"} | POSITION
    ]


async def test_acceptance_3_event_is_saved_without_position(rider):
    await save_event(rider)

    assert await list_latitudes(rider) == [None]


async def test_later_position_updates_the_same_event(rider):
    event_id = uuid4()
    await save_event(rider, event_id)

    await save_event(rider, event_id, **POSITION)

    assert await list_latitudes(rider) == [32.73]


async def test_replay_without_position_keeps_stored_position(rider):
    event_id = uuid4()
    await save_event(rider, event_id, **POSITION)

    await save_event(rider, event_id)

    assert await list_latitudes(rider) == [32.73]


@pytest.mark.parametrize(
    "fields", [{"lat": 32.73}, {"dialedNumber": "911"}, POSITION | {"lat": 91}]
)
async def test_invalid_event_returns_422(rider, fields):
    assert (await save_event(rider, **fields)).status_code == 422


async def test_list_excludes_events_of_other_user(rider, stranger):
    await save_event(rider, **POSITION)

    assert await list_latitudes(stranger) == []


async def test_other_user_cannot_update_event(rider, stranger):
    event_id = (await save_event(rider)).json()["id"]

    response = await save_event(stranger, event_id, **POSITION)

    assert (response.status_code, await list_latitudes(rider)) == (409, [None])
