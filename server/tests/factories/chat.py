from datetime import timedelta
from uuid import uuid4

from sqlalchemy import insert, update

from dahara.chat.models import Conversation, Message
from dahara.core.clock import get_now


def get_messages_path(conversation_id):
    return f"/conversations/{conversation_id}/messages"


async def post_message(client, conversation_id, text="שלום", **fields):
    body = {"id": str(uuid4()), "text": text} | fields
    return await client.post(get_messages_path(conversation_id), json=body)


async def post_proposal(client, conversation_id, *, starts_in=timedelta(days=2), route=None):
    proposal = {
        "startsAt": (get_now() + starts_in).isoformat(),
        "meetingPoint": "חניון האגם",
        "routeId": route and str(route.id),
    }
    return await post_message(client, conversation_id, "", rideProposal=proposal)


async def list_texts(client, conversation_id, **params):
    response = await client.get(get_messages_path(conversation_id), params=params)
    return [message["text"] for message in response.json()["items"]]


async def open_direct_conversation(client, peer):
    return (await client.put(f"/direct-conversations/{peer.id}")).json()["id"]


async def save_messages(context, conversation_id, sender, *, count):
    """Fill an empty conversation with messages whose texts are "1" to `count`."""
    common = {"conversation_id": conversation_id, "sender_id": sender.id}
    rows = [common | {"sequence": n, "text": str(n)} for n in range(1, count + 1)]
    async with context.open_transaction() as session:
        await session.execute(insert(Message), rows)
        await session.execute(
            update(Conversation).filter_by(id=conversation_id).values(last_sequence=count)
        )
