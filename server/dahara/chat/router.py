from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.chat import conversations, deletion, messages, sending
from dahara.chat.schemas import (
    ChatMessage,
    ConversationDetail,
    InboxItem,
    MessageCreate,
    MessageListQuery,
    MessagePage,
    ReadMarkerInput,
    UnreadMessageCount,
)
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.users.terms import require_accepted_terms

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[InboxItem]:
    """The inbox, by latest message."""
    return await conversations.list_inbox(session, viewer_id=caller.id, query=query)


@router.get("/conversations/unread-count")
async def count_unread_messages(session: Session, caller: CurrentCaller) -> UnreadMessageCount:
    count = await conversations.count_unread_messages(session, viewer_id=caller.id)
    return UnreadMessageCount(count=count)


@router.put("/direct-conversations/{user_id}")
async def open_direct_conversation(
    session: Session, caller: CurrentCaller, user_id: UUID
) -> ConversationDetail:
    """Return the caller's one conversation with the user, creating it on the first call."""
    require_accepted_terms(caller)
    return await conversations.open_direct_conversation(
        session, viewer_id=caller.id, peer_id=user_id
    )


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    session: Session, caller: CurrentCaller, conversation_id: UUID
) -> ConversationDetail:
    return await conversations.get_conversation(
        session, conversation_id=conversation_id, viewer_id=caller.id
    )


@router.put("/conversations/{conversation_id}/read-marker", status_code=204)
async def mark_conversation_read(
    session: Session, caller: CurrentCaller, conversation_id: UUID, body: ReadMarkerInput
) -> None:
    await conversations.mark_read(
        session, conversation_id=conversation_id, viewer_id=caller.id, sequence=body.sequence
    )


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    session: Session,
    caller: CurrentCaller,
    conversation_id: UUID,
    query: Annotated[MessageListQuery, Query()],
) -> MessagePage:
    return await messages.list_messages(
        session, conversation_id=conversation_id, viewer_id=caller.id, query=query
    )


@router.post("/conversations/{conversation_id}/messages", status_code=201)
async def send_message(
    session: Session, caller: CurrentCaller, conversation_id: UUID, body: MessageCreate
) -> ChatMessage:
    return await sending.send_message(
        session, conversation_id=conversation_id, sender_id=caller.id, body=body
    )


@router.delete("/messages/{message_id}")
async def delete_message(session: Session, caller: CurrentCaller, message_id: UUID) -> ChatMessage:
    return await deletion.delete_message(session, message_id=message_id, sender_id=caller.id)
