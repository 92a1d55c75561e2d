import asyncio

import pytest

from tests.factories.groups import build_member, save_group


async def get_member_status(client, group):
    return (await client.get(f"/groups/{group.id}")).json()["memberStatus"]


async def count_admins(client, group):
    return len((await client.get(f"/groups/{group.id}")).json()["adminIds"])


@pytest.mark.parametrize(("is_private", "expected_status"), [(False, "member"), (True, "pending")])
async def test_only_a_private_group_needs_approval(
    rider, stranger, save, is_private, expected_status
):
    group = await save_group(save, rider.user, is_private=is_private)

    response = await stranger.post(f"/groups/{group.id}/join")

    assert response.json()["memberStatus"] == expected_status


async def test_repeated_join_request_notifies_the_admin_once(rider, stranger, save, list_values):
    group = await save_group(save, rider.user, is_private=True)

    await asyncio.gather(*(stranger.post(f"/groups/{group.id}/join") for _ in range(3)))

    assert await list_values(rider, "/notifications", "kind") == ["join_request"]


async def test_acceptance_10_approval_admits_and_tells_the_rider(
    rider, stranger, save, list_values, emitted_events
):
    group = await save_group(save, rider.user, pending=[stranger.user], is_private=True)

    await rider.post(f"/groups/{group.id}/members/{stranger.user.id}/approve")

    assert await get_member_status(stranger, group) == "member"
    assert await list_values(stranger, "/notifications", "kind") == ["join_approved"]
    assert ("member:approved", [f"user:{stranger.user.id}"]) in emitted_events


async def test_admin_cannot_add_a_rider_who_did_not_ask(rider, stranger, save):
    group = await save_group(save, rider.user)

    response = await rider.post(f"/groups/{group.id}/members/{stranger.user.id}/approve")

    assert response.status_code == 404


async def test_rejection_withdraws_the_request_and_its_notification(
    rider, stranger, save, list_values
):
    group = await save_group(save, rider.user, is_private=True)
    await stranger.post(f"/groups/{group.id}/join")

    await rider.post(f"/groups/{group.id}/members/{stranger.user.id}/reject")

    assert await get_member_status(stranger, group) is None
    assert await list_values(rider, "/notifications", "kind") == []


async def test_late_rejection_keeps_the_member(rider, stranger, save):
    group = await save_group(save, rider.user, members=[stranger.user])

    await rider.post(f"/groups/{group.id}/members/{stranger.user.id}/reject")

    assert await get_member_status(stranger, group) == "member"


async def test_removal_is_sent_to_the_removed_member(rider, stranger, save, emitted_events):
    group = await save_group(save, rider.user, members=[stranger.user])

    await rider.delete(f"/groups/{group.id}/members/{stranger.user.id}")

    assert await get_member_status(stranger, group) is None
    assert emitted_events == [("member:removed", [f"user:{stranger.user.id}"])]


async def test_removed_member_needs_approval_to_rejoin_a_public_group(rider, stranger, save):
    group = await save_group(save, rider.user, members=[stranger.user])
    await rider.delete(f"/groups/{group.id}/members/{stranger.user.id}")

    await stranger.post(f"/groups/{group.id}/join")

    assert await get_member_status(stranger, group) == "pending"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/members/{user_id}/approve"),
        ("POST", "/members/{user_id}/reject"),
        ("PATCH", "/members/{user_id}"),
        ("DELETE", "/members/{user_id}"),
    ],
)
async def test_ordinary_member_cannot_administer(rider, stranger, save, method, path):
    group = await save_group(save, rider.user, members=[stranger.user])
    url = f"/groups/{group.id}{path.format(user_id=stranger.user.id)}"

    assert (await stranger.request(method, url, json={"isAdmin": True})).status_code == 404


async def test_pending_rider_cannot_be_promoted(rider, stranger, save):
    group = await save_group(save, rider.user, pending=[stranger.user])

    url = f"/groups/{group.id}/members/{stranger.user.id}"

    assert (await rider.patch(url, json={"isAdmin": True})).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "leave"), ("DELETE", "members/{user_id}"), ("PATCH", "members/{user_id}")],
)
async def test_last_admin_cannot_leave_be_removed_or_be_demoted(
    rider, stranger, save, method, path
):
    group = await save_group(save, rider.user, members=[stranger.user])
    url = f"/groups/{group.id}/{path.format(user_id=rider.user.id)}"

    response = await rider.request(method, url, json={"isAdmin": False})

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_admin_can_leave_after_promoting_a_member(rider, stranger, save):
    group = await save_group(save, rider.user, members=[stranger.user])
    await rider.patch(f"/groups/{group.id}/members/{stranger.user.id}", json={"isAdmin": True})

    await rider.post(f"/groups/{group.id}/leave")

    assert await get_member_status(rider, group) is None


@pytest.fixture
async def group_with_two_admins(rider, stranger, save):
    group = await save_group(save, rider.user)
    await save(build_member(group, stranger.user, is_admin=True))
    return group


async def test_one_admin_remains_when_both_leave_at_once(rider, stranger, group_with_two_admins):
    path = f"/groups/{group_with_two_admins.id}/leave"

    responses = await asyncio.gather(rider.post(path), stranger.post(path))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await count_admins(rider, group_with_two_admins) == 1


async def test_one_admin_remains_when_each_removes_the_other_at_once(
    rider, stranger, group_with_two_admins
):
    path = f"/groups/{group_with_two_admins.id}/members"

    responses = await asyncio.gather(
        rider.delete(f"{path}/{stranger.user.id}"), stranger.delete(f"{path}/{rider.user.id}")
    )

    assert sorted(response.status_code for response in responses) == [204, 404]
    assert await count_admins(rider, group_with_two_admins) == 1
