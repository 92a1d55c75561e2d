"""Each type of item, through every read that can show it."""

import pytest

from tests.factories.moderation import TARGET_TYPES, decide_only_case, flag_by_all, save_target
from tests.factories.users import build_friendship

_VIEWPORT = "south=32.69&west=34.99&north=32.71&east=35.01"

READ_PATHS = {
    "ad": ["/ads/{id}", "/ads", "/ads?q=אוכף", "/search?q=אוכף"],
    "route": [
        "/routes/{id}",
        "/routes",
        "/routes?q=כרמל",
        "/search?q=כרמל",
        f"/routes/map?{_VIEWPORT}",
    ],
    "trip": ["/trips/{id}", "/friends/trips", "/riders/{owner_id}/trips"],
    "message": ["/conversations/{conversation_id}/messages", "/conversations"],
    "group": [
        "/groups/{id}",
        "/groups?scope=mine",
        "/groups?scope=mine&q=כרמל",
        "/conversations",
        "/conversations/{conversation_id}",
    ],
    "business": [
        "/businesses/{id}",
        "/businesses",
        "/businesses?q=פרזול",
        "/search?q=פרזול",
        f"/businesses/map?{_VIEWPORT}",
    ],
    "hazard": [
        "/hazard-reports/{id}",
        f"/hazards/map?{_VIEWPORT}",
        "/hazards/nearby?lat=32.7&lng=35",
    ],
    "profile": ["/riders/{id}", "/riders", "/riders?q=נועה", "/search?q=נועה", "/friends"],
}


@pytest.fixture(params=TARGET_TYPES)
async def target(request, save, rider, stranger, flaggers):
    await save(build_friendship(rider.user, stranger.user))
    return await save_target(save, request.param, owner=rider, viewers=[stranger, *flaggers])


async def list_paths_showing(target, *, viewer, owner):
    paths = []
    for path in READ_PATHS[target.type]:
        response = await viewer.get(path.format(**vars(target), owner_id=owner.user.id))
        if response.is_success and str(target.id) in response.text:
            paths.append(path)
    return paths


async def test_hidden_item_disappears_for_other_users(target, flaggers, stranger, rider):
    await flag_by_all(flaggers, target)

    assert await list_paths_showing(target, viewer=stranger, owner=rider) == []


async def test_restored_item_appears_everywhere(target, flaggers, stranger, rider, editor):
    await flag_by_all(flaggers, target)

    await decide_only_case(editor, hidden_reason=None)

    assert await list_paths_showing(target, viewer=stranger, owner=rider) == READ_PATHS[target.type]


async def test_owner_sees_that_the_item_is_hidden(target, flaggers, rider):
    await flag_by_all(flaggers, target, "offensive")

    path = "/me" if target.type == "profile" else READ_PATHS[target.type][0]
    body = (await rider.get(path.format(**vars(target)))).json()

    item = body["items"][0] if target.type == "message" else body
    assert item["hiddenAt"] is not None


async def test_owner_sees_why_the_item_is_hidden(target, flaggers, rider):
    await flag_by_all(flaggers, target, "offensive")

    response = await rider.get(f"/hidden-reasons/{target.type}/{target.id}")

    assert response.json() == {"reason": "offensive", "isReviewed": False}


@pytest.mark.parametrize("target_type", ["ad", "route", "trip", "message"])
async def test_hidden_profiles_name_is_masked_on_its_content(
    save, rider, stranger, flaggers, target_type
):
    item = await save_target(save, target_type, owner=rider, viewers=[stranger])
    await flag_by_all(flaggers, await save_target(save, "profile", owner=rider))

    response = await stranger.get(READ_PATHS[target_type][0].format(**vars(item)))

    assert '"displayName":"•••"' in response.text
