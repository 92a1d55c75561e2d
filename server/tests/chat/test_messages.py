import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete, select, update

from dahara.chat.deletion import delete_conversation
from dahara.chat.models import Message
from dahara.core.clock import get_now
from dahara.groups.models import MemberStatus
from dahara.media.models import Media
from dahara.users.models import User
from tests.factories.chat import get_messages_path, list_texts, post_message, save_messages
from tests.factories.groups import build_member
from tests.factories.media import build_media
from tests.factories.queries import count_rows
from tests.factories.users import build_block


async def test_member_reads_a_message_with_its_sender(rider, member, conversation_id):
    await post_message(rider, conversation_id, "  יוצאים בשש <b>  ")

    [message] = (await member.get(get_messages_path(conversation_id))).json()["items"]

    assert (message["text"], message["sequence"]) == ("יוצאים בשש <b>", 1)
    assert message["sender"] == {"id": str(rider.user.id), "displayName": "נועה", "avatarUrl": None}


async def test_concurrent_replays_store_one_message(rider, conversation_id):
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_message(rider, conversation_id, id=message_id) for _ in range(3))
    )

    assert [response.json()["sequence"] for response in responses] == [1, 1, 1]
    assert await list_texts(rider, conversation_id) == ["שלום"]


async def test_id_of_another_senders_message_is_a_conflict(rider, member, conversation_id):
    sent = await post_message(rider, conversation_id)

    response = await post_message(member, conversation_id, id=sent.json()["id"])

    assert response.json()["code"] == "id_conflict"


async def test_concurrent_sends_are_numbered_without_gaps(rider, member, conversation_id):
    responses = await asyncio.gather(
        *(post_message(sender, conversation_id) for sender in [rider, member] * 10)
    )

    assert sorted(response.json()["sequence"] for response in responses) == list(range(1, 21))


async def test_history_is_paged_newest_first(context, rider, conversation_id):
    await save_messages(context, conversation_id, rider.user, count=5)

    assert await list_texts(rider, conversation_id, limit=2) == ["5", "4"]
    assert await list_texts(rider, conversation_id, limit=2, before=4) == ["3", "2"]


async def test_after_lists_later_messages_oldest_first(context, rider, conversation_id):
    await save_messages(context, conversation_id, rider.user, count=5)

    assert await list_texts(rider, conversation_id, after=2) == ["3", "4", "5"]
    assert await list_texts(rider, conversation_id, after=0, limit=2) == ["1", "2"]


@pytest.mark.parametrize("text", ["", "   ", "א" * 2001, "a\x00b"], ids=len)
async def test_invalid_text_is_refused(rider, conversation_id, text):
    assert (await post_message(rider, conversation_id, text)).status_code == 422


@pytest.mark.parametrize("is_pending", [False, True])
async def test_non_member_and_pending_member_get_404(save, stranger, group, is_pending):
    if is_pending:
        await save(build_member(group, stranger.user, status=MemberStatus.PENDING))
    path = f"/conversations/{group.conversation_id}"

    responses = [
        await stranger.get(path),
        await stranger.get(f"{path}/messages"),
        await stranger.put(f"{path}/read-marker", json={"sequence": 0}),
        await post_message(stranger, group.conversation_id),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]


async def test_expired_token_gets_401(rider, conversation_id):
    with time_machine.travel(get_now() + timedelta(minutes=31)):
        assert (await rider.get(get_messages_path(conversation_id))).status_code == 401


async def test_block_hides_group_messages_in_both_directions(save, rider, member, conversation_id):
    await post_message(rider, conversation_id, "של נועה")
    await post_message(member, conversation_id, "של תמר")
    await save(build_block(rider.user, member.user))

    assert await list_texts(rider, conversation_id) == ["של נועה"]
    assert await list_texts(member, conversation_id) == ["של תמר"]


async def test_hidden_message_is_left_to_its_sender(context, rider, member, conversation_id):
    await post_message(rider, conversation_id)
    async with context.open_transaction() as session:
        await session.execute(update(Message).values(hidden_at=get_now()))

    assert await list_texts(rider, conversation_id) == ["שלום"]
    assert await list_texts(member, conversation_id) == []


async def test_message_outlives_its_sender(context, rider, member, conversation_id):
    await post_message(member, conversation_id)
    async with context.open_transaction() as session:
        await session.execute(delete(User).where(User.id == member.user.id))

    [message] = (await rider.get(get_messages_path(conversation_id))).json()["items"]

    assert (message["text"], message["sender"]) == ("שלום", None)


async def test_deletion_erases_the_content(save, rider, member, conversation_id):
    photo = await save(build_media(rider.user))
    sent = await post_message(rider, conversation_id, mediaUrl=photo.url)

    await rider.delete(f"/messages/{sent.json()['id']}")

    [message] = (await member.get(get_messages_path(conversation_id))).json()["items"]
    assert (message["sequence"], message["text"], message["mediaUrl"]) == (1, "", None)
    assert message["deletedAt"] is not None


async def test_deletion_deletes_the_photo(context, save, rider, conversation_id):
    photo = await save(build_media(rider.user))
    sent = await post_message(rider, conversation_id, mediaUrl=photo.url)

    await rider.delete(f"/messages/{sent.json()['id']}")

    assert await count_rows(context, Media) == 0


async def test_only_the_sender_deletes_a_message(rider, member, conversation_id):
    sent = await post_message(member, conversation_id)

    assert (await rider.delete(f"/messages/{sent.json()['id']}")).status_code == 404


async def test_photo_of_another_uploader_is_refused(save, rider, member, conversation_id):
    photo = await save(build_media(member.user))

    response = await post_message(rider, conversation_id, mediaUrl=photo.url)

    assert response.json()["code"] == "media_not_found"


async def test_deleting_a_conversation_deletes_its_photos(context, save, rider, conversation_id):
    photo = await save(build_media(rider.user))
    await post_message(rider, conversation_id, mediaUrl=photo.url)

    async with context.open_transaction() as session:
        await delete_conversation(session, conversation_id=conversation_id)
        assert await session.scalar(select(Media.id)) is None


async def test_61st_message_in_a_minute_must_wait(context, rider, conversation_id, clock):
    await save_messages(context, conversation_id, rider.user, count=59)

    statuses = [(await post_message(rider, conversation_id)).status_code for _ in range(2)]
    clock.shift(timedelta(seconds=61))
    statuses.append((await post_message(rider, conversation_id)).status_code)

    assert statuses == [201, 429, 201]
