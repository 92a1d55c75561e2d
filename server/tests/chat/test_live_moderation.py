from tests.factories.chat import post_message
from tests.factories.moderation import Target, decide_only_case, post_flag


async def test_readers_learn_that_a_message_was_hidden(
    conversation_id, rider, member, editor, connect
):
    message = (await post_message(rider, conversation_id)).json()
    await post_flag(member, Target("message", message["id"]))
    socket = await connect(member)

    await decide_only_case(editor, hidden_reason="offensive")

    assert await socket.receive("message:moderated") == {"conversationId": str(conversation_id)}


async def test_suspension_closes_the_accounts_sockets(rider, editor, connect):
    socket = await connect(rider)

    await editor.put(f"/editor/accounts/{rider.user.id}/suspension", json={"isSuspended": True})

    assert await socket.wait_until_closed() == "server disconnect"
