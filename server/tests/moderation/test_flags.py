import asyncio

import pytest
from sqlalchemy import delete

from dahara.core.enums import Visibility
from dahara.users.models import User
from tests.factories.groups import build_member, save_group
from tests.factories.moderation import (
    TARGET_TYPES,
    Target,
    decide_only_case,
    flag_by_all,
    list_cases,
    post_flag,
    save_target,
)
from tests.factories.routes import build_route


async def get_ad_status(client, ad):
    return (await client.get(f"/ads/{ad.id}")).status_code


async def test_two_users_hide_nothing(ad, flaggers, stranger):
    await flag_by_all(flaggers[:2], ad)

    assert await get_ad_status(stranger, ad) == 200


async def test_one_user_flagging_three_times_hides_nothing(ad, stranger):
    responses = await asyncio.gather(*(post_flag(stranger, ad) for _ in range(3)))

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert await get_ad_status(stranger, ad) == 200


async def test_three_concurrent_flags_hide_the_item(ad, flaggers, stranger):
    await asyncio.gather(*(post_flag(flagger, ad) for flagger in flaggers))

    assert await get_ad_status(stranger, ad) == 404


async def test_replay_of_the_hiding_flag_succeeds(ad, flaggers):
    await flag_by_all(flaggers, ad)

    assert (await post_flag(flaggers[2], ad)).status_code == 204


async def test_same_users_cannot_hide_a_restored_item(ad, flaggers, editor, stranger):
    await flag_by_all(flaggers, ad)
    await decide_only_case(editor, hidden_reason=None)

    await flag_by_all(flaggers, ad)

    assert await get_ad_status(stranger, ad) == 200
    assert await list_cases(editor) == []


async def test_restore_resets_the_flag_count(ad, flaggers, editor, stranger):
    await flag_by_all(flaggers, ad)
    await decide_only_case(editor, hidden_reason=None)

    await post_flag(stranger, ad, "fraud")

    assert await get_ad_status(stranger, ad) == 200
    assert [case["reasons"] for case in await list_cases(editor)] == [["fraud"]]


async def test_three_other_users_hide_a_restored_item(ad, flaggers, editor, stranger, sign_in):
    await flag_by_all(flaggers, ad)
    await decide_only_case(editor, hidden_reason=None)

    await flag_by_all([await sign_in() for _ in range(3)], ad)

    assert await get_ad_status(stranger, ad) == 404


async def test_flag_of_a_deleted_account_does_not_count(ad, flaggers, stranger, context):
    await post_flag(flaggers[0], ad)
    async with context.open_transaction() as session:
        await session.execute(delete(User).filter_by(id=flaggers[0].user.id))

    await flag_by_all(flaggers[1:], ad)

    assert await get_ad_status(stranger, ad) == 200


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_owner_cannot_flag_own_item(save, rider, target_type):
    target = await save_target(save, target_type, owner=rider)

    assert (await post_flag(rider, target)).json()["code"] == "own_content"


async def test_second_admin_cannot_flag_the_group(save, rider, stranger):
    group = await save_group(save, rider.user)
    await save(build_member(group, stranger.user, is_admin=True))

    assert (await post_flag(stranger, Target("group", group.id))).json()["code"] == "own_content"


async def test_route_without_an_author_can_be_flagged(save, stranger):
    route = await save(build_route(None))

    assert (await post_flag(stranger, Target("route", route.id))).status_code == 204


async def test_private_route_returns_404(save, rider, stranger):
    route = await save(build_route(rider.user, visibility=Visibility.PRIVATE))

    assert (await post_flag(stranger, Target("route", route.id))).status_code == 404


async def test_message_returns_404_for_a_non_member(save, rider, stranger):
    message = await save_target(save, "message", owner=rider)

    assert (await post_flag(stranger, message)).status_code == 404


async def test_21st_flag_in_a_day_is_rate_limited(save, rider, stranger):
    ads = [await save_target(save, "ad", owner=rider) for _ in range(21)]

    responses = [await post_flag(stranger, ad) for ad in ads]

    assert [response.status_code for response in responses] == [204] * 20 + [429]


@pytest.mark.parametrize(
    ("target_type", "collection"),
    [("ad", "ads"), ("route", "routes"), ("message", "messages"), ("group", "groups")],
)
async def test_deleted_item_leaves_the_queue(
    save, rider, stranger, editor, target_type, collection
):
    target = await save_target(save, target_type, owner=rider, viewers=[stranger])
    await flag_by_all([stranger], target)

    await rider.delete(f"/{collection}/{target.id}")

    assert await list_cases(editor) == []
    assert (await editor.get("/editor/counts")).json()["caseCount"] == 0


async def test_owner_sees_the_most_common_reason(ad, flaggers, rider):
    await post_flag(flaggers[0], ad, "spam")
    await flag_by_all(flaggers[1:], ad, "fraud")

    response = await rider.get(f"/hidden-reasons/ad/{ad.id}")

    assert response.json() == {"reason": "fraud", "isReviewed": False}


async def test_owner_sees_the_editors_reason_after_review(ad, flaggers, rider, editor):
    await flag_by_all(flaggers, ad)
    await decide_only_case(editor, hidden_reason="animal_welfare")

    response = await rider.get(f"/hidden-reasons/ad/{ad.id}")

    assert response.json() == {"reason": "animal_welfare", "isReviewed": True}


async def test_hidden_reason_returns_404_for_other_user(ad, flaggers, stranger):
    await flag_by_all(flaggers, ad)

    assert (await stranger.get(f"/hidden-reasons/ad/{ad.id}")).status_code == 404
