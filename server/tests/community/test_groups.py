from datetime import UTC, datetime

import pytest

from dahara.chat.models import Conversation
from dahara.core.clock import get_now
from dahara.core.enums import Region
from dahara.groups.service import transfer_admin_roles
from dahara.media.models import Media
from tests.factories.groups import build_group_body, build_member, save_group
from tests.factories.media import build_media
from tests.factories.queries import count_rows
from tests.factories.users import build_block, build_user


async def test_creator_is_the_only_member_and_admin(rider):
    group = (await rider.post("/groups", json=build_group_body())).json()

    assert (group["memberStatus"], group["isAdmin"], group["memberCount"]) == ("member", True, 1)
    assert group["adminIds"] == [str(rider.user.id)]


async def test_replayed_creation_makes_one_group(rider, context):
    body = build_group_body()

    responses = [await rider.post("/groups", json=body) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert await count_rows(context, Conversation) == 1


@pytest.mark.parametrize("fields", [{"name": " "}, {"description": "א" * 501}, {"region": "x"}])
async def test_invalid_group_is_rejected(rider, fields):
    assert (await rider.post("/groups", json=build_group_body(**fields))).status_code == 422


async def test_scopes_separate_my_groups_from_the_others(rider, stranger, save, list_values):
    await save_group(save, stranger.user, name="member", members=[rider.user])
    await save_group(save, stranger.user, name="pending", pending=[rider.user], is_private=True)
    await save_group(save, stranger.user, name="other", is_private=True)

    assert await list_values(rider, "/groups", "name", scope="mine") == ["pending", "member"]
    assert await list_values(rider, "/groups", "name", scope="discover") == ["other"]


async def test_case_t6_group_search_in_a_region(rider, save, list_values):
    await save_group(save, rider.user, name="רוכבי כַּרְמֶל")
    await save_group(save, rider.user, name="כרמל בדרום", region=Region.SOUTH)
    await save_group(save, rider.user, name="גלבוע")

    names = await list_values(rider, "/groups", "name", q="כרמל", region="north")

    assert names == ["רוכבי כַּרְמֶל"]


async def test_only_admins_see_the_pending_count(rider, stranger, editor, save, list_values):
    await save_group(save, rider.user, members=[stranger.user], pending=[editor.user])

    assert await list_values(rider, "/groups", "pendingCount") == [1]
    assert await list_values(stranger, "/groups", "pendingCount") == [0]


async def test_hidden_group_is_left_to_its_admins(rider, stranger, editor, save):
    group = await save_group(save, rider.user, members=[stranger.user], hidden_at=get_now())

    assert (await rider.get(f"/groups/{group.id}")).status_code == 200
    assert (await stranger.get(f"/groups/{group.id}")).status_code == 404
    assert (await editor.post(f"/groups/{group.id}/join")).status_code == 404


@pytest.mark.parametrize("is_pending", [False, True])
async def test_private_group_hides_its_members_from_outsiders(rider, stranger, save, is_pending):
    pending = [stranger.user] if is_pending else []
    group = await save_group(save, rider.user, pending=pending, is_private=True)

    assert (await stranger.get(f"/groups/{group.id}/members")).status_code == 404
    assert (await stranger.get(f"/groups/{group.id}")).json()["adminIds"] == []


async def test_public_group_shows_its_members(rider, stranger, editor, save, list_values):
    group = await save_group(save, rider.user, pending=[editor.user])

    assert await list_values(stranger, f"/groups/{group.id}/members") == ["נועה"]


async def test_public_group_hides_its_requests(rider, stranger, editor, save):
    group = await save_group(save, rider.user, pending=[editor.user])

    assert (await stranger.get(f"/groups/{group.id}/members?status=pending")).status_code == 404


async def test_blocked_member_is_listed_only_for_an_admin(rider, stranger, save, list_values):
    group = await save_group(save, rider.user, members=[stranger.user])
    await save(build_block(stranger.user, rider.user))

    assert await list_values(rider, f"/groups/{group.id}/members") == ["נועה", "יואב"]
    assert await list_values(stranger, f"/groups/{group.id}/members") == ["יואב"]


async def test_edit_keeps_the_omitted_fields(rider, save):
    photo = await save(build_media(rider.user))
    body = build_group_body(photoUrl=photo.url)
    await rider.post("/groups", json=body)

    group = (await rider.patch(f"/groups/{body['id']}", json={"isPrivate": False})).json()

    assert (group["name"], group["photoUrl"]) == ("רוכבי הכרמל", photo.url)
    assert group["isPrivate"] is False


async def test_deletion_removes_the_group_with_its_conversation(rider, save, context):
    photo = await save(build_media(rider.user))
    body = build_group_body(photoUrl=photo.url)
    await rider.post("/groups", json=body)

    await rider.delete(f"/groups/{body['id']}")

    assert (await rider.get(f"/groups/{body['id']}")).status_code == 404
    assert await count_rows(context, Conversation) == 0


async def test_deletion_removes_the_photo(rider, save, context):
    photo = await save(build_media(rider.user))
    body = build_group_body(photoUrl=photo.url)
    await rider.post("/groups", json=body)

    await rider.delete(f"/groups/{body['id']}")

    assert await count_rows(context, Media) == 0


async def commit_role_transfer(context, user):
    async with context.open_transaction() as session:
        await transfer_admin_roles(session, user_id=user.id)


async def test_group_passes_to_its_longest_standing_member(rider, stranger, editor, save, context):
    group = await save_group(save, rider.user, members=[editor.user])
    await save(build_member(group, stranger.user, joined_at=datetime(2026, 1, 1, tzinfo=UTC)))

    await commit_role_transfer(context, rider.user)

    assert (await stranger.get(f"/groups/{group.id}")).json()["isAdmin"] is True
    assert (await editor.get(f"/groups/{group.id}")).json()["isAdmin"] is False


async def test_group_with_another_admin_promotes_nobody(rider, stranger, editor, save, context):
    group = await save_group(save, rider.user, members=[stranger.user])
    await save(build_member(group, editor.user, is_admin=True))

    await commit_role_transfer(context, rider.user)

    assert (await stranger.get(f"/groups/{group.id}")).json()["isAdmin"] is False


async def test_group_without_another_member_is_deleted(rider, save, context):
    await save_group(save, rider.user, pending=[await save(build_user())])

    await commit_role_transfer(context, rider.user)

    assert await count_rows(context, Conversation) == 0
