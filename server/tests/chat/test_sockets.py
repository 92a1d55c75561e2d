"""A test shows that an event was not delivered by receiving a later one first."""

from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import delete, update

from dahara.auth.refresh_tokens import create_token_family
from dahara.chat.schemas import UnreadMessageCount
from dahara.core.clock import get_now
from dahara.groups.models import Group, GroupMember, MemberStatus
from dahara.realtime.connections import close_user_sockets
from dahara.realtime.events import emit_after_commit
from tests.factories.chat import (
    get_messages_path,
    list_texts,
    open_direct_conversation,
    post_message,
    post_proposal,
    save_messages,
)
from tests.factories.groups import build_member
from tests.factories.tokens import build_access_token
from tests.factories.users import build_block


def build_send_payload(conversation_id, text="שלום"):
    return {"conversationId": str(conversation_id), "id": str(uuid4()), "text": text}


@pytest.fixture
def send_direct_message(editor):
    async def send_to(client):
        await post_message(editor, await open_direct_conversation(editor, client.user), "בפרטי")

    return send_to


async def test_message_is_stored_when_it_is_delivered(connect, rider, member, conversation_id):
    sender_socket, reader_socket = await connect(rider), await connect(member)

    await sender_socket.client.emit("message:send", build_send_payload(conversation_id))

    assert await reader_socket.receive_text() == "שלום"
    assert await list_texts(member, conversation_id) == ["שלום"]


async def test_burst_of_one_client_keeps_its_order(connect, rider, member, conversation_id):
    sender_socket, reader_socket = await connect(rider), await connect(member)
    texts = [str(index) for index in range(10)]

    for text in texts:
        await sender_socket.client.emit("message:send", build_send_payload(conversation_id, text))

    assert [await reader_socket.receive_text() for _ in texts] == texts


async def test_message_sent_by_socket_and_http_is_delivered_once(connect, rider, conversation_id):
    socket = await connect(rider)
    payload = build_send_payload(conversation_id)

    acknowledgement = await socket.call("message:send", payload)
    await rider.post(get_messages_path(conversation_id), json=payload)
    await post_message(rider, conversation_id, "הבאה")

    assert acknowledgement["sequence"] == 1
    assert [await socket.receive_text(), await socket.receive_text()] == ["שלום", "הבאה"]


async def test_member_joins_by_group_id(connect, member, group):
    socket = await connect(member)

    result = await socket.call("join", {"groupId": str(group.id)})

    assert result == {"conversationId": str(group.conversation_id), "lastSequence": 0}


@pytest.fixture(params=["non_member", "pending", "removed"])
async def outsider_socket(request, context, save, connect, stranger, group):
    """The socket of `stranger`, who is not a member of `group`."""
    if request.param != "non_member":
        status = MemberStatus.PENDING if request.param == "pending" else MemberStatus.MEMBER
        await save(build_member(group, stranger.user, status=status))
    socket = await connect(stranger)
    if request.param == "removed":
        await socket.call("join", {"groupId": str(group.id)})
        async with context.open_transaction() as session:
            await session.execute(delete(GroupMember).filter_by(user_id=stranger.user.id))
    return socket


async def test_outsider_cannot_join(outsider_socket, group):
    results = [
        await outsider_socket.call("join", {"groupId": str(group.id)}),
        await outsider_socket.call("join", {"conversationId": str(group.conversation_id)}),
    ]

    assert [result["error"]["code"] for result in results] == ["not_found", "not_found"]


async def test_outsider_cannot_send(outsider_socket, conversation_id):
    result = await outsider_socket.call("message:send", build_send_payload(conversation_id))

    assert result["error"]["code"] == "not_found"


async def test_outsider_gets_no_message(
    outsider_socket, rider, stranger, conversation_id, send_direct_message
):
    await outsider_socket.call("join", {"conversationId": str(conversation_id)})

    await post_message(rider, conversation_id, "בקבוצה")
    await send_direct_message(stranger)

    assert await outsider_socket.receive_text() == "בפרטי"
    assert (await stranger.get(get_messages_path(conversation_id))).status_code == 404


async def test_blocked_members_message_is_not_delivered(
    save, connect, rider, member, conversation_id, send_direct_message
):
    await save(build_block(member.user, rider.user))
    socket = await connect(member)

    await post_message(rider, conversation_id, "בקבוצה")
    await send_direct_message(member)

    assert await socket.receive_text() == "בפרטי"


async def test_hidden_group_delivers_only_to_its_admins(
    context, connect, rider, member, conversation_id, send_direct_message
):
    async with context.open_transaction() as session:
        await session.execute(update(Group).values(hidden_at=get_now()))
    admin_socket, member_socket = await connect(rider), await connect(member)

    await post_message(rider, conversation_id, "בקבוצה")
    await send_direct_message(member)

    assert await admin_socket.receive_text() == "בקבוצה"
    assert await member_socket.receive_text() == "בפרטי"


@pytest.mark.parametrize("payload", [None, "text", {"conversationId": "1"}])
async def test_malformed_payload_raises_an_error_event(connect, rider, payload):
    socket = await connect(rider)

    await socket.client.emit("message:send", payload)

    assert (await socket.receive("error"))["code"] == "invalid_input"


@pytest.mark.parametrize("token", [None, "not-a-token"])
async def test_connection_without_a_valid_token_is_refused(connect, token):
    with pytest.raises(SocketConnectionError):
        await connect(token=token)


async def test_connection_with_an_expired_token_is_refused(connect, settings, rider):
    token = build_access_token(settings, rider.user, lifetime=timedelta(seconds=-5))

    with pytest.raises(SocketConnectionError):
        await connect(token=token)


async def test_connection_of_a_suspended_account_is_refused(connect, sign_in):
    with pytest.raises(SocketConnectionError):
        await connect(await sign_in(suspended_at=get_now()))


async def test_socket_is_closed_when_its_token_expires(connect, settings, rider):
    # The wall clock is frozen, so that a slow handshake cannot outlast the token.
    with time_machine.travel(get_now(), tick=False):
        token = build_access_token(settings, rider.user, lifetime=timedelta(seconds=2))
        socket = await connect(token=token)

    assert (await socket.receive("error"))["code"] == "unauthorized"
    await socket.wait_until_closed()


async def test_sign_out_closes_the_socket(context, anonymous, connect, rider):
    async with context.open_transaction() as session:
        tokens = await create_token_family(session, context.settings, user_id=rider.user.id)
    socket = await connect(token=tokens.access_token)

    await anonymous.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    await socket.wait_until_closed()
    with pytest.raises(SocketConnectionError):
        await connect(token=tokens.access_token)


async def test_close_user_sockets_closes_only_that_users(context, connect, rider, member, group):
    phone_socket, tablet_socket = await connect(member), await connect(member)
    other_socket = await connect(rider)

    async with context.open_transaction() as session:
        await close_user_sockets(session, user_id=member.user.id)

    await phone_socket.wait_until_closed()
    await tablet_socket.wait_until_closed()
    assert (await other_socket.call("join", {"groupId": str(group.id)}))["lastSequence"] == 0


async def test_empty_recipient_list_is_not_a_broadcast(context, connect, rider):
    socket = await connect(rider)

    async with context.open_transaction() as session:
        for count, user_ids in enumerate([[], [rider.user.id]]):
            payload = UnreadMessageCount(count=count)
            emit_after_commit(session, user_ids=user_ids, event="test", payload=payload)

    assert await socket.receive("test") == {"count": 1}


async def test_deletion_is_delivered(connect, rider, member, conversation_id):
    message_id = (await post_message(rider, conversation_id)).json()["id"]
    socket = await connect(member)

    await rider.delete(f"/messages/{message_id}")

    message = await socket.receive("message:deleted")
    assert (message["id"], message["text"]) == (message_id, "")


async def test_answer_to_a_proposal_is_announced(connect, rider, member, conversation_id):
    proposal_id = (await post_proposal(rider, conversation_id)).json()["proposalId"]
    socket = await connect(rider)

    await member.put(f"/proposals/{proposal_id}/answer", json={"isGoing": True})

    assert await socket.receive("proposal:updated") == {"proposalId": proposal_id}


async def test_client_that_missed_500_messages_fetches_exactly_those(
    context, connect, rider, member, conversation_id
):
    socket = await connect(member)
    joined = await socket.call("join", {"conversationId": str(conversation_id)})
    await socket.client.disconnect()
    await save_messages(context, conversation_id, rider.user, count=500)

    texts, after = [], joined["lastSequence"]
    while page := await list_texts(member, conversation_id, after=after, limit=100):
        texts += page
        after = int(page[-1])

    assert texts == [str(number) for number in range(1, 501)]


async def test_deleting_the_account_closes_its_socket(connect, rider):
    socket = await connect(rider)

    await rider.delete("/me")

    assert await socket.wait_until_closed() == "server disconnect"
