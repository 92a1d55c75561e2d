from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.ads.models import Ad
from dahara.ads.predicates import is_ad_visible_to
from dahara.chat.access import OpenConversation, list_reader_ids, require_open_conversation
from dahara.chat.messages import fetch_message
from dahara.chat.models import Conversation, Message
from dahara.chat.schemas import ChatMessage, MessageCreate
from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError, InvalidInputError
from dahara.core.idempotency import find_replayed_entity
from dahara.core.rate_limits import enforce_rate_limit
from dahara.media.attachments import set_item_media
from dahara.proposals.service import create_proposal
from dahara.realtime.events import emit_after_commit

MAX_MESSAGES_PER_MINUTE = 60

# The row lock lasts until the commit, so numbers become visible in order and a rollback frees
# its number. A database sequence guarantees neither, and `after=` would skip messages.
_ALLOCATE_SEQUENCE = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(last_sequence=Conversation.last_sequence + 1)
    .returning(Conversation.last_sequence)
    .execution_options(synchronize_session=False)
)


async def _enforce_message_limit(session: AsyncSession, *, sender_id: UUID) -> None:
    await acquire_transaction_lock(session, f"messages:{sender_id}")
    await enforce_rate_limit(
        session,
        Message,
        Message.sender_id == sender_id,
        limit=MAX_MESSAGES_PER_MINUTE,
        window=timedelta(minutes=1),
        error_code="message_rate_limited",
    )


async def _check_ad(
    session: AsyncSession, *, ad_id: UUID, conversation: OpenConversation, sender_id: UUID
) -> None:
    statement = select(Ad.id).where(
        Ad.id == ad_id,
        Ad.user_id.in_([sender_id, conversation.peer_id]),
        is_ad_visible_to(sender_id),
    )
    if conversation.group_id or not await session.scalar(statement):
        message = f"adId {ad_id} is not an ad of either user of a direct conversation"
        raise InvalidInputError("message_ad_not_found", message)


async def send_message(
    session: AsyncSession, *, conversation_id: UUID, sender_id: UUID, body: MessageCreate
) -> ChatMessage:
    """Store the message and emit it after the commit. A replay stores and emits nothing."""
    conversation = await require_open_conversation(
        session, conversation_id=conversation_id, viewer_id=sender_id
    )
    if await find_replayed_entity(
        session, Message, entity_id=body.id, owner_column=Message.sender_id, owner_id=sender_id
    ):
        return await fetch_message(session, message_id=body.id)
    if conversation.group_id is None and conversation.peer_id is None:
        raise ConflictError("recipient_deleted", "The other account no longer exists")
    await _enforce_message_limit(session, sender_id=sender_id)

    if body.ad_id:
        await _check_ad(session, ad_id=body.ad_id, conversation=conversation, sender_id=sender_id)
    if body.media_url:
        await set_item_media(session, item_id=body.id, uploader_id=sender_id, urls=[body.media_url])
    proposal_id = body.ride_proposal and await create_proposal(
        session, group_id=conversation.group_id, organizer_id=sender_id, body=body.ride_proposal
    )
    session.add(
        Message(
            id=body.id,
            conversation_id=conversation_id,
            sequence=await session.scalar(_ALLOCATE_SEQUENCE, {"conversation_id": conversation_id}),
            sender_id=sender_id,
            text=body.text,
            media_url=body.media_url,
            proposal_id=proposal_id,
            ad_id=body.ad_id,
        )
    )
    await session.flush()

    message = await fetch_message(session, message_id=body.id)
    reader_ids = await list_reader_ids(session, conversation=conversation, sender_id=sender_id)
    emit_after_commit(session, user_ids=reader_ids, event="message:new", payload=message)
    return message
