import asyncio

from sqlalchemy import delete

from dahara.users.models import User
from tests.factories.chat import open_direct_conversation, post_message, save_messages
from tests.factories.groups import build_member
from tests.factories.users import build_block


async def list_inbox(client, **params):
    return (await client.get("/conversations", params=params)).json()["items"]


async def count_unread(client):
    return (await client.get("/conversations/unread-count")).json()["count"]


async def mark_read(client, conversation_id, sequence):
    await client.put(f"/conversations/{conversation_id}/read-marker", json={"sequence": sequence})


async def test_inbox_is_ordered_by_latest_message(rider, member, stranger, conversation_id):
    await post_message(member, conversation_id, "בקבוצה")
    await post_message(stranger, await open_direct_conversation(stranger, rider.user), "בפרטי")

    direct, group = await list_inbox(rider)

    assert (direct["peer"]["displayName"], direct["lastMessage"]["text"]) == ("יואב", "בפרטי")
    assert (group["group"]["name"], group["lastMessage"]["text"]) == ("רוכבי הכרמל", "בקבוצה")


async def test_unread_count_is_the_sum_over_conversations(rider, member, stranger, conversation_id):
    await post_message(member, conversation_id, "בקבוצה")
    await post_message(stranger, await open_direct_conversation(stranger, rider.user), "בפרטי")

    direct, group = await list_inbox(rider)

    assert (direct["unreadCount"], group["unreadCount"], await count_unread(rider)) == (1, 1, 2)


async def test_inbox_cursor_continues_the_list(rider, stranger, conversation_id):
    await post_message(stranger, await open_direct_conversation(stranger, rider.user))
    cursor = (await rider.get("/conversations?limit=1")).json()["nextCursor"]

    assert [item["id"] for item in await list_inbox(rider, cursor=cursor)] == [str(conversation_id)]


async def test_own_and_deleted_messages_are_not_unread(rider, member, conversation_id):
    await post_message(rider, conversation_id)
    sent = await post_message(member, conversation_id)
    await member.delete(f"/messages/{sent.json()['id']}")

    assert await count_unread(rider) == 0


async def test_read_marker_never_moves_back(context, rider, member, conversation_id):
    await save_messages(context, conversation_id, member.user, count=5)

    await mark_read(rider, conversation_id, 3)
    await mark_read(rider, conversation_id, 1)

    assert await count_unread(rider) == 2


async def test_read_marker_does_not_cover_future_messages(rider, member, conversation_id):
    await mark_read(rider, conversation_id, 1000)
    await post_message(member, conversation_id)

    assert await count_unread(rider) == 1


async def test_history_before_joining_is_not_unread(save, rider, stranger, group):
    await post_message(rider, group.conversation_id)
    await save(build_member(group, stranger.user))

    assert await count_unread(stranger) == 0


async def test_unread_count_stops_at_100(context, rider, member, conversation_id):
    await save_messages(context, conversation_id, member.user, count=150)

    assert await count_unread(rider) == 100


async def test_blocked_member_is_neither_previewed_nor_counted(
    save, rider, member, conversation_id
):
    await post_message(member, conversation_id)
    await save(build_block(rider.user, member.user))

    [item] = await list_inbox(rider)

    assert (item["lastMessage"], item["unreadCount"]) == (None, 0)


async def test_two_users_share_one_direct_conversation(rider, stranger):
    first_id, second_id = await asyncio.gather(
        open_direct_conversation(rider, stranger.user),
        open_direct_conversation(stranger, rider.user),
    )

    assert first_id == second_id


async def test_direct_conversation_without_messages_is_not_listed(rider, stranger):
    await open_direct_conversation(rider, stranger.user)

    assert await list_inbox(stranger) == []


async def test_direct_conversation_is_closed_to_a_third_user(rider, stranger, member):
    conversation_id = await open_direct_conversation(rider, stranger.user)

    assert (await member.get(f"/conversations/{conversation_id}/messages")).status_code == 404


async def test_direct_conversation_with_oneself_is_404(rider):
    assert (await rider.put(f"/direct-conversations/{rider.user.id}")).status_code == 404


async def test_block_stops_direct_messages_in_both_directions(save, rider, stranger):
    conversation_id = await open_direct_conversation(rider, stranger.user)
    await save(build_block(rider.user, stranger.user))

    responses = [
        await post_message(rider, conversation_id),
        await post_message(stranger, conversation_id),
        await stranger.put(f"/direct-conversations/{rider.user.id}"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_conversation_with_a_deleted_account_stays_listed(context, rider, stranger):
    conversation_id = await open_direct_conversation(rider, stranger.user)
    await post_message(stranger, conversation_id)
    async with context.open_transaction() as session:
        await session.execute(delete(User).where(User.id == stranger.user.id))

    [item] = await list_inbox(rider)

    assert (item["peer"], item["lastMessage"]["text"]) == (None, "שלום")


async def test_conversation_with_a_deleted_account_is_read_only(context, rider, stranger):
    conversation_id = await open_direct_conversation(rider, stranger.user)
    await post_message(stranger, conversation_id)
    async with context.open_transaction() as session:
        await session.execute(delete(User).where(User.id == stranger.user.id))

    assert (await post_message(rider, conversation_id)).json()["code"] == "recipient_deleted"
