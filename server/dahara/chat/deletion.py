from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.access import list_reader_ids, require_open_conversation
from dahara.chat.messages import fetch_message
from dahara.chat.models import Conversation, Message
from dahara.chat.schemas import ChatMessage
from dahara.core.clock import get_now
from dahara.core.errors import NotFoundError
from dahara.media.attachments import delete_item_media
from dahara.proposals.service import delete_proposal
from dahara.realtime.events import emit_after_commit


async def delete_conversation(session: AsyncSession, *, conversation_id: UUID) -> None:
    """Delete a conversation with its group, its messages and their media."""
    message_ids = await session.scalars(
        select(Message.id).where(
            Message.conversation_id == conversation_id, Message.media_url.is_not(None)
        )
    )
    await delete_item_media(session, item_ids=message_ids.all())
    await session.execute(delete(Conversation).where(Conversation.id == conversation_id))


async def delete_message(
    session: AsyncSession, *, message_id: UUID, sender_id: UUID
) -> ChatMessage:
    """Erase the content of one's own message and return what remains of it."""
    message = await session.get(Message, message_id, with_for_update=True)
    if message is None or message.sender_id != sender_id:
        raise NotFoundError("Message", message_id)
    conversation = await require_open_conversation(
        session, conversation_id=message.conversation_id, viewer_id=sender_id
    )
    if message.proposal_id:
        await delete_proposal(session, proposal_id=message.proposal_id)
    if message.media_url:
        await delete_item_media(session, item_ids=[message_id])
    message.text = ""
    message.media_url = None
    message.ad_id = None
    message.deleted_at = message.deleted_at or get_now()
    await session.flush()

    deleted = await fetch_message(session, message_id=message_id)
    reader_ids = await list_reader_ids(session, conversation=conversation, sender_id=sender_id)
    emit_after_commit(session, user_ids=reader_ids, event="message:deleted", payload=deleted)
    return deleted
