"""The only definitions of who may read a conversation and each of its messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, null, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.models import Conversation, Message
from dahara.core.errors import NotFoundError
from dahara.core.rows import find_row
from dahara.core.statements import VIEWER_ID
from dahara.friends.predicates import is_unblocked_for, select_blocked_ids
from dahara.groups.models import Group
from dahara.groups.predicates import is_group_open_to, select_admin_ids, select_member_ids
from dahara.moderation.hiding import is_unhidden_for

# The conversations that the bound `viewer_id` may read.
OPEN_CONVERSATIONS = union_all(
    select(
        Conversation.id,
        Conversation.created_at,
        Conversation.last_sequence,
        Group.id.label("group_id"),
        null().cast(Uuid).label("peer_id"),
    )
    .join(Group, Group.conversation_id == Conversation.id)
    .where(is_group_open_to(VIEWER_ID)),
    *(
        select(
            Conversation.id,
            Conversation.created_at,
            Conversation.last_sequence,
            null().cast(Uuid),
            peer_column,
        ).where(viewer_column == VIEWER_ID, is_unblocked_for(peer_column, viewer_id=VIEWER_ID))
        for viewer_column, peer_column in [
            (Conversation.first_user_id, Conversation.second_user_id),
            (Conversation.second_user_id, Conversation.first_user_id),
        ]
    ),
).subquery("open_conversations")

# Within an open conversation, for the bound `viewer_id`.
IS_MESSAGE_VISIBLE = and_(
    is_unblocked_for(Message.sender_id, viewer_id=VIEWER_ID),
    is_unhidden_for(Message, owner_column=Message.sender_id, viewer_id=VIEWER_ID),
)

_SELECT_OPEN_CONVERSATION = select(
    *OPEN_CONVERSATIONS.c["id", "last_sequence", "group_id", "peer_id"]
).where(OPEN_CONVERSATIONS.c.id == bindparam("conversation_id"))

_GROUP_ID = bindparam("group_id", type_=Uuid)
_MEMBERS = select_member_ids(_GROUP_ID).subquery()
_IS_GROUP_UNHIDDEN = select(Group.hidden_at.is_(None)).where(Group.id == _GROUP_ID)
_SELECT_GROUP_READER_IDS = select(_MEMBERS.c.user_id).where(
    or_(_IS_GROUP_UNHIDDEN.scalar_subquery(), _MEMBERS.c.user_id.in_(select_admin_ids(_GROUP_ID))),
    _MEMBERS.c.user_id.not_in(select_blocked_ids(bindparam("sender_id", type_=Uuid))),
)


@dataclass(frozen=True)
class OpenConversation:
    id: UUID
    last_sequence: int
    group_id: UUID | None
    peer_id: UUID | None


async def require_open_conversation(
    session: AsyncSession, *, conversation_id: UUID, viewer_id: UUID
) -> OpenConversation:
    values = {"conversation_id": conversation_id, "viewer_id": viewer_id}
    row = await find_row(session, _SELECT_OPEN_CONVERSATION, values)
    if row is None:
        raise NotFoundError("Conversation", conversation_id)
    return OpenConversation(**row)


async def list_group_reader_ids(
    session: AsyncSession, *, group_id: UUID, sender_id: UUID | None
) -> Sequence[UUID]:
    """Return the users who may read a message of `sender_id` in the group at this moment."""
    values = {"group_id": group_id, "sender_id": sender_id}
    return (await session.scalars(_SELECT_GROUP_READER_IDS, values)).all()


async def list_reader_ids(
    session: AsyncSession, *, conversation: OpenConversation, sender_id: UUID
) -> Sequence[UUID]:
    """`conversation` must be open to `sender_id`, who is among the readers."""
    if conversation.group_id:
        return await list_group_reader_ids(
            session, group_id=conversation.group_id, sender_id=sender_id
        )
    return [sender_id, conversation.peer_id] if conversation.peer_id else [sender_id]
