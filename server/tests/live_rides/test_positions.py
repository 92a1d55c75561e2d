from uuid import uuid4

import pytest

from dahara.live_rides import positions
from tests.factories.live_rides import LiveRideClient


@pytest.fixture(autouse=True)
async def share_ride(ride):
    await ride.share()


async def test_replayed_batch_is_stored_once(ride, read_track):
    await ride.send_positions([32.1, 32.2])
    response = await ride.send_positions([32.1, 32.2])

    assert response.json()["nextIndex"] == 2
    assert (await read_track()).lats == [32.1, 32.2]


async def test_overlapping_batch_adds_only_new_points(ride, read_track):
    await ride.send_positions([32.1, 32.2])
    await ride.send_positions([32.2, 32.3], start_index=1)

    assert (await read_track()).lats == [32.1, 32.2, 32.3]


async def test_batch_after_gap_moves_position_and_asks_for_missing_points(ride, read_track):
    await ride.send_positions([32.1])
    response = await ride.send_positions([32.6], start_index=5)

    track = await read_track()
    assert (response.json()["nextIndex"], track.lats, track.lat) == (1, [32.1], 32.6)


async def test_late_batch_does_not_move_position_back(ride, read_track):
    await ride.send_positions([32.2])
    await ride.send_positions([32.1], age_minutes=1)

    assert (await read_track()).lat == 32.2


async def test_position_from_future_is_dated_now(ride, read_track):
    await ride.send_positions(age_minutes=-60)

    assert (await read_track()).located_at.isoformat() == "2027-01-10T08:00:00+00:00"


async def test_other_recording_replaces_track(ride, read_track):
    await ride.send_positions([32.1, 32.2])
    await ride.send_positions([31.5], recordingId=str(uuid4()))

    assert (await read_track()).lats == [31.5]


async def test_full_track_acknowledges_points_and_moves_position(ride, read_track, monkeypatch):
    monkeypatch.setattr(positions, "_MAX_POINT_COUNT", 2)

    response = await ride.send_positions([32.1, 32.2, 32.3])

    track = await read_track()
    assert (response.json()["nextIndex"], track.lats, track.lat) == (3, [32.1, 32.2], 32.3)


async def test_batch_of_1001_points_is_refused(ride):
    assert (await ride.send_positions([32.1] * 1001)).status_code == 422


async def test_positions_after_revocation_are_not_stored(ride, read_track):
    await ride.revoke()
    await ride.send_positions()

    assert await read_track() is None


@pytest.mark.parametrize("action", ["send_positions", "revoke", "disarm", "end"])
async def test_other_user_gets_404(ride, stranger, action):
    response = await getattr(LiveRideClient(stranger, ride.id), action)()

    assert response.status_code == 404


async def test_other_user_cannot_read_link(ride, stranger):
    assert (await LiveRideClient(stranger, ride.id).share()).json()["code"] == "id_conflict"
