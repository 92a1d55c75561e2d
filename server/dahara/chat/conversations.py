"""Conversations as one user sees them: the header, the inbox and the unread counts."""

from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Select, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.access import IS_MESSAGE_VISIBLE, OPEN_CONVERSATIONS, require_open_conversation
from dahara.chat.messages import SELECT_MESSAGES, nest_sender
from dahara.chat.models import Conversation, Message, ReadMarker
from dahara.chat.schemas import ConversationDetail, InboxItem
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import fetch_count, find_row
from dahara.core.statements import VIEWER_ID
from dahara.friends.predicates import is_unblocked_for
from dahara.groups.models import Group, GroupMember
from dahara.users.columns import AUTHOR_COLUMNS, extract_user_summary
from dahara.users.models import User

# Only this many of a conversation's newest messages are counted, which bounds the cost.
MAX_UNREAD_COUNT = 100

_OPEN = OPEN_CONVERSATIONS.c

_SELECT_DETAILS: Select[Any] = (
    select(
        _OPEN.id,
        _OPEN.group_id,
        Group.name,
        Group.region,
        Group.photo_url,
        _OPEN.peer_id,
        *AUTHOR_COLUMNS,
    )
    .outerjoin(Group, Group.id == _OPEN.group_id)
    .outerjoin(User, User.id == _OPEN.peer_id)
)
_SELECT_DETAIL = _SELECT_DETAILS.where(_OPEN.id == bindparam("conversation_id"))

_READ_SEQUENCE = (
    select(ReadMarker.sequence)
    .where(ReadMarker.conversation_id == _OPEN.id, ReadMarker.user_id == VIEWER_ID)
    .correlate(OPEN_CONVERSATIONS)
    .scalar_subquery()
)
_JOINED_AT = (
    select(GroupMember.joined_at)
    .where(GroupMember.group_id == _OPEN.group_id, GroupMember.user_id == VIEWER_ID)
    .correlate(OPEN_CONVERSATIONS)
    .scalar_subquery()
)
_UNREAD_COUNT = (
    select(func.count())
    .where(
        Message.conversation_id == _OPEN.id,
        # GREATEST ignores the null of a missing marker.
        Message.sequence > func.greatest(_READ_SEQUENCE, _OPEN.last_sequence - MAX_UNREAD_COUNT),
        Message.created_at >= func.coalesce(_JOINED_AT, Message.created_at),
        Message.sender_id.is_distinct_from(VIEWER_ID),
        Message.deleted_at.is_(None),
        IS_MESSAGE_VISIBLE,
    )
    .correlate(OPEN_CONVERSATIONS)
    .scalar_subquery()
)
_SELECT_UNREAD_TOTAL = select(func.coalesce(func.sum(_UNREAD_COUNT), 0)).select_from(
    OPEN_CONVERSATIONS
)

_LAST_MESSAGE = (
    SELECT_MESSAGES.where(Message.conversation_id == _OPEN.id, IS_MESSAGE_VISIBLE)
    .order_by(Message.sequence.desc())
    .limit(1)
    .correlate(OPEN_CONVERSATIONS)
    .lateral("last_message")
)
_LAST_MESSAGE_LABELS = {name: f"message_{name}" for name in SELECT_MESSAGES.selected_columns.keys()}  # noqa: SIM118
_INBOX = PagedStatement(
    _SELECT_DETAILS.add_columns(
        _UNREAD_COUNT.label("unread_count"),
        *(_LAST_MESSAGE.c[name].label(label) for name, label in _LAST_MESSAGE_LABELS.items()),
    )
    .outerjoin(_LAST_MESSAGE, true())
    # A direct conversation is listed only once it has a message.
    .where(or_(_OPEN.group_id.is_not(None), _OPEN.last_sequence > 0)),
    sort_keys=[
        func.coalesce(_LAST_MESSAGE.c.sent_at, _OPEN.created_at, type_=DateTime(timezone=True)),
        _OPEN.id,
    ],
)


def _nest_detail(row: dict[str, Any]) -> dict[str, Any]:
    return {
        "id": row["id"],
        "group": row | {"id": row["group_id"]} if row["group_id"] else None,
        "peer": extract_user_summary(row, id_name="peer_id"),
    }


def _nest_inbox_item(row: dict[str, Any]) -> dict[str, Any]:
    message = {name: row[label] for name, label in _LAST_MESSAGE_LABELS.items()}
    return _nest_detail(row) | {
        "last_message": nest_sender(message) if message["id"] else None,
        "unread_count": row["unread_count"],
    }


async def list_inbox(
    session: AsyncSession, *, viewer_id: UUID, query: PageQuery
) -> Page[InboxItem]:
    rows, next_cursor = await _INBOX.fetch_page(session, query=query, viewer_id=viewer_id)
    items = [_nest_inbox_item(row) for row in rows]
    return Page[InboxItem].model_validate({"items": items, "next_cursor": next_cursor})


async def count_unread_messages(session: AsyncSession, *, viewer_id: UUID) -> int:
    return await fetch_count(session, _SELECT_UNREAD_TOTAL, {"viewer_id": viewer_id})


async def get_conversation(
    session: AsyncSession, *, conversation_id: UUID, viewer_id: UUID
) -> ConversationDetail:
    values = {"conversation_id": conversation_id, "viewer_id": viewer_id}
    row = await find_row(session, _SELECT_DETAIL, values)
    if row is None:
        raise NotFoundError("Conversation", conversation_id)
    return ConversationDetail.model_validate(_nest_detail(row))


async def open_direct_conversation(
    session: AsyncSession, *, viewer_id: UUID, peer_id: UUID
) -> ConversationDetail:
    is_reachable = await session.scalar(
        select(User.id).where(
            User.id == peer_id,
            User.id != viewer_id,
            User.terms_accepted_at.is_not(None),
            User.suspended_at.is_(None),
            is_unblocked_for(User.id, viewer_id=viewer_id),
        )
    )
    if not is_reachable:
        raise NotFoundError("User", peer_id)
    first_user_id, second_user_id = sorted([viewer_id, peer_id])
    pair = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    await session.execute(insert(Conversation).values(pair).on_conflict_do_nothing())
    result = await session.execute(select(Conversation.id).filter_by(**pair))
    return await get_conversation(session, conversation_id=result.scalar_one(), viewer_id=viewer_id)


async def mark_read(
    session: AsyncSession, *, conversation_id: UUID, viewer_id: UUID, sequence: int
) -> None:
    """The marker never moves back, nor past the last message."""
    conversation = await require_open_conversation(
        session, conversation_id=conversation_id, viewer_id=viewer_id
    )
    statement = insert(ReadMarker).values(
        conversation_id=conversation_id,
        user_id=viewer_id,
        sequence=min(sequence, conversation.last_sequence),
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[ReadMarker.conversation_id, ReadMarker.user_id],
            set_={"sequence": func.greatest(ReadMarker.sequence, statement.excluded.sequence)},
        )
    )
