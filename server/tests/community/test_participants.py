from uuid import uuid4

import pytest

from tests.factories.groups import save_group
from tests.factories.trips import build_trip_body
from tests.factories.users import build_block, build_friendship, build_user


@pytest.fixture
async def friend(sign_in, rider, save):
    client = await sign_in(display_name="תמר")
    await save(build_friendship(rider.user, client.user))
    return client


async def create_trip(owner, *participant_ids, **fields):
    body = build_trip_body(participants=[str(user_id) for user_id in participant_ids], **fields)
    return (await owner.post("/trips", json=body)).raise_for_status().json()


async def set_participants(owner, trip, *participant_ids):
    body = {"participants": [str(user_id) for user_id in participant_ids]}
    return (await owner.patch(f"/trips/{trip['id']}", json=body)).json()["participants"]


async def test_candidates_are_friends_and_fellow_members(
    rider, friend, stranger, editor, save, list_values
):
    await save(build_user(display_name="זר"))
    await save_group(save, stranger.user, members=[rider.user, friend.user], pending=[editor.user])

    assert await list_values(rider, "/participant-candidates") == ["יואב", "תמר"]


async def test_private_trip_is_trimmed_in_the_participants_trips(rider, friend):
    trip = await create_trip(rider, friend.user.id)

    [listed_trip] = (await friend.get("/trips")).json()["items"]
    detail = (await friend.get(f"/trips/{trip['id']}")).json()

    assert listed_trip["geometry"]["coordinates"][0] == [35.0, 32.7009]
    assert detail["geometry"]["coordinates"][0] == pytest.approx([35.0, 32.7009], abs=1e-5)


async def test_ineligible_participants_are_skipped_and_the_ride_is_saved(rider, friend, stranger):
    ids = [stranger.user.id, uuid4(), rider.user.id, friend.user.id, friend.user.id]

    trip = await create_trip(rider, *ids)

    assert trip["participants"] == [str(friend.user.id)]


async def test_participant_is_notified_once(rider, friend, list_values):
    trip = await create_trip(rider, friend.user.id)

    await set_participants(rider, trip, friend.user.id)

    assert await list_values(friend, "/notifications", "kind") == ["trip_participant"]


async def test_other_viewers_do_not_see_the_participants(rider, friend, stranger):
    trip = await create_trip(rider, friend.user.id, visibility="public")

    assert (await stranger.get(f"/trips/{trip['id']}")).json()["participants"] == []
    assert (await friend.get(f"/trips/{trip['id']}")).json()["participants"] == [
        str(friend.user.id)
    ]


async def test_participant_cannot_edit_the_trip(rider, friend):
    trip = await create_trip(rider, friend.user.id)

    assert (await friend.patch(f"/trips/{trip['id']}", json={"title": "x"})).status_code == 404


async def test_editing_the_title_keeps_the_participants(rider, friend):
    trip = await create_trip(rider, friend.user.id)

    response = await rider.patch(f"/trips/{trip['id']}", json={"title": "x"})

    assert response.json()["participants"] == [str(friend.user.id)]


async def test_removed_participant_loses_the_private_trip(rider, friend):
    trip = await create_trip(rider, friend.user.id)

    await set_participants(rider, trip)

    assert (await friend.get(f"/trips/{trip['id']}")).status_code == 404


async def test_participant_who_left_cannot_be_named_again(rider, friend, list_values):
    trip = await create_trip(rider, friend.user.id)
    await friend.post(f"/trips/{trip['id']}/leave")
    await set_participants(rider, trip)

    assert await set_participants(rider, trip, friend.user.id) == []
    assert await list_values(friend, "/trips", "id") == []


async def test_block_hides_the_trip_from_its_participant(rider, friend, save, list_values):
    await create_trip(rider, friend.user.id)

    await save(build_block(rider.user, friend.user))

    assert await list_values(friend, "/trips", "id") == []


async def test_deleting_the_trip_withdraws_its_notifications(rider, friend, list_values):
    trip = await create_trip(rider, friend.user.id)

    await rider.delete(f"/trips/{trip['id']}")

    assert await list_values(friend, "/notifications", "id") == []
