"""Reads of messages."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.access import IS_MESSAGE_VISIBLE, require_open_conversation
from dahara.chat.models import Message
from dahara.chat.schemas import ChatMessage, MessageListQuery, MessagePage
from dahara.core.pagination import PagedStatement
from dahara.core.rows import fetch_rows
from dahara.users.columns import AUTHOR_COLUMNS, extract_user_summary
from dahara.users.models import User

SELECT_MESSAGES: Select[Any] = select(
    Message.id,
    Message.conversation_id,
    Message.sequence,
    Message.sender_id,
    Message.text,
    Message.media_url,
    Message.proposal_id,
    Message.ad_id,
    Message.created_at.label("sent_at"),
    Message.deleted_at,
    Message.hidden_at,
    *AUTHOR_COLUMNS,
).outerjoin(User, User.id == Message.sender_id)

_SELECT_MESSAGE = SELECT_MESSAGES.where(Message.id == bindparam("message_id"))


def _build_paged_statement(*, is_descending: bool) -> PagedStatement:
    return PagedStatement(
        SELECT_MESSAGES.where(
            Message.conversation_id == bindparam("conversation_id"), IS_MESSAGE_VISIBLE
        ),
        sort_keys=[Message.sequence],
        filters={
            "after": Message.sequence > bindparam("after"),
            "before": Message.sequence < bindparam("before"),
        },
        is_descending=is_descending,
    )


_NEWEST_FIRST = _build_paged_statement(is_descending=True)
_OLDEST_FIRST = _build_paged_statement(is_descending=False)


def nest_sender(message: dict[str, Any]) -> dict[str, Any]:
    """Turn a row of `SELECT_MESSAGES` into the fields of `ChatMessage`."""
    return message | {"sender": extract_user_summary(message, id_name="sender_id")}


async def fetch_message(session: AsyncSession, *, message_id: UUID) -> ChatMessage:
    """The caller has checked access."""
    [row] = await fetch_rows(session, _SELECT_MESSAGE, {"message_id": message_id})
    return ChatMessage.model_validate(nest_sender(row))


async def list_messages(
    session: AsyncSession, *, conversation_id: UUID, viewer_id: UUID, query: MessageListQuery
) -> MessagePage:
    conversation = await require_open_conversation(
        session, conversation_id=conversation_id, viewer_id=viewer_id
    )
    statement = _NEWEST_FIRST if query.after is None else _OLDEST_FIRST
    rows, next_cursor = await statement.fetch_page(
        session, query=query, conversation_id=conversation_id, viewer_id=viewer_id
    )
    return MessagePage.model_validate(
        {
            "items": [nest_sender(message) for message in rows],
            "next_cursor": next_cursor,
            "last_sequence": conversation.last_sequence,
        }
    )
