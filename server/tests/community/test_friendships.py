import asyncio
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from dahara.core.clock import get_israel_date
from dahara.friends.models import FriendRequestQuota, Friendship
from tests.factories.users import build_block, build_friendship, build_user


async def get_state(viewer, other):
    return (await viewer.get(f"/riders/{other.user.id}")).json()["friendshipState"]


async def send_request(client, user):
    return await client.put(f"/friend-requests/{user.id}")


def build_quota(user, request_count, israel_date=None):
    return FriendRequestQuota(
        user_id=user.id, israel_date=israel_date or get_israel_date(), request_count=request_count
    )


async def test_request_is_listed_on_both_sides(rider, stranger, list_values):
    await send_request(rider, stranger.user)

    assert await list_values(rider, "/friend-requests", direction="outgoing") == ["יואב"]
    assert await list_values(stranger, "/friend-requests", direction="incoming") == ["נועה"]
    assert await list_values(rider, "/friends") == []


async def test_repeated_request_notifies_once(rider, stranger, list_values):
    await send_request(rider, stranger.user)
    await send_request(rider, stranger.user)

    assert await list_values(stranger, "/notifications", "kind") == ["friend_request"]


async def test_accepting_makes_friends(rider, stranger, list_values):
    await send_request(rider, stranger.user)

    await stranger.post(f"/friend-requests/{rider.user.id}/accept")

    assert await list_values(rider, "/friends") == ["יואב"]
    assert await list_values(stranger, "/friends") == ["נועה"]


async def test_accepting_notifies_the_requester(rider, stranger, list_values):
    await send_request(rider, stranger.user)

    await stranger.post(f"/friend-requests/{rider.user.id}/accept")

    assert await list_values(rider, "/notifications", "kind") == ["friend_accepted"]


async def test_requester_cannot_accept_own_request(rider, stranger):
    await send_request(rider, stranger.user)

    response = await rider.post(f"/friend-requests/{stranger.user.id}/accept")

    assert response.status_code == 404
    assert await get_state(stranger, rider) == "incoming"


async def test_declined_request_still_looks_sent_to_its_requester(rider, stranger):
    await send_request(rider, stranger.user)

    await stranger.post(f"/friend-requests/{rider.user.id}/decline")

    assert await get_state(stranger, rider) == "none"
    assert await get_state(rider, stranger) == "outgoing"


async def test_cancelling_withdraws_the_request(rider, stranger):
    await send_request(rider, stranger.user)

    await rider.delete(f"/friend-requests/{stranger.user.id}")

    assert await get_state(stranger, rider) == "none"


async def test_cancelling_withdraws_the_notification(rider, stranger, list_values):
    await send_request(rider, stranger.user)

    await rider.delete(f"/friend-requests/{stranger.user.id}")

    assert await list_values(stranger, "/notifications", "kind") == []


async def test_late_cancellation_keeps_the_friendship(rider, stranger, save):
    await save(build_friendship(rider.user, stranger.user))

    await rider.delete(f"/friend-requests/{stranger.user.id}")

    assert await get_state(rider, stranger) == "friends"


async def test_addressee_can_unfriend(rider, stranger, save):
    await save(build_friendship(rider.user, stranger.user))

    await stranger.delete(f"/friends/{rider.user.id}")

    assert await get_state(rider, stranger) == "none"


async def test_concurrent_crossing_requests_become_one_friendship(rider, stranger, context):
    await asyncio.gather(send_request(rider, stranger.user), send_request(stranger, rider.user))

    async with context.open_read_session() as session:
        assert (await session.scalars(select(Friendship.status))).all() == ["accepted"]


@pytest.mark.parametrize("collection", ["friend-requests", "blocks"])
async def test_own_id_is_rejected(rider, collection):
    assert (await rider.put(f"/{collection}/{rider.user.id}")).status_code == 422


@pytest.mark.parametrize("collection", ["friend-requests", "blocks"])
async def test_unknown_rider_is_not_found(rider, collection):
    assert (await rider.put(f"/{collection}/{uuid4()}")).status_code == 404


async def test_60_concurrent_requests_send_exactly_50(rider, save, clock):
    users = [build_user() for _ in range(60)]
    await save(*users)

    responses = await asyncio.gather(*(send_request(rider, user) for user in users))

    assert sorted(response.status_code for response in responses) == [204] * 50 + [429] * 10


async def test_cancelling_does_not_refund_the_quota(rider, stranger, save, clock):
    await save(build_quota(rider.user, 49))
    await send_request(rider, stranger.user)
    await rider.delete(f"/friend-requests/{stranger.user.id}")

    response = await send_request(rider, stranger.user)

    assert response.json()["code"] == "friend_request_limit"


@pytest.mark.parametrize(("hour", "expected_status"), [(21, 429), (22, 204)])
async def test_quota_resets_at_midnight_in_israel(sign_in, stranger, save, hour, expected_status):
    with time_machine.travel(datetime(2027, 1, 5, hour, 30, tzinfo=UTC)):
        rider = await sign_in()
        await save(build_quota(rider.user, 50, date(2027, 1, 5)))

        assert (await send_request(rider, stranger.user)).status_code == expected_status


async def test_blocking_ends_the_friendship_permanently(rider, stranger, save):
    await save(build_friendship(rider.user, stranger.user))

    await rider.put(f"/blocks/{stranger.user.id}")
    await rider.delete(f"/blocks/{stranger.user.id}")

    assert await get_state(rider, stranger) == "none"


async def test_block_stops_requests_in_both_directions(rider, stranger, save):
    await save(build_block(rider.user, stranger.user))

    assert (await send_request(rider, stranger.user)).status_code == 404
    assert (await send_request(stranger, rider.user)).status_code == 404


async def test_block_is_listed_only_for_the_blocker(rider, stranger, list_values):
    await rider.put(f"/blocks/{stranger.user.id}")
    await rider.put(f"/blocks/{stranger.user.id}")

    assert await list_values(rider, "/blocks") == ["יואב"]
    assert await list_values(stranger, "/blocks") == []


async def test_blocked_rider_cannot_lift_the_block(rider, stranger, save, list_values):
    await save(build_block(rider.user, stranger.user))

    await stranger.delete(f"/blocks/{rider.user.id}")

    assert await list_values(rider, "/blocks") == ["יואב"]
