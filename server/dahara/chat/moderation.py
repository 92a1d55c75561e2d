from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.access import list_group_reader_ids
from dahara.chat.models import Conversation, Message
from dahara.core.schemas import ApiModel
from dahara.groups.models import Group
from dahara.realtime.events import emit_after_commit


class MessageModeratedEvent(ApiModel):
    """Carries no content: each reader synchronises the conversation."""

    conversation_id: UUID


async def announce_message_visibility(session: AsyncSession, *, message_id: UUID) -> None:
    """Tell the conversation's readers that a message was hidden or restored."""
    statement = (
        select(
            Message.conversation_id,
            Message.sender_id,
            Conversation.first_user_id,
            Conversation.second_user_id,
            Group.id.label("group_id"),
        )
        .join(Conversation, Conversation.id == Message.conversation_id)
        .outerjoin(Group, Group.conversation_id == Conversation.id)
        .where(Message.id == message_id)
    )
    row = (await session.execute(statement)).one()
    reader_ids = (
        await list_group_reader_ids(session, group_id=row.group_id, sender_id=row.sender_id)
        if row.group_id
        else [user_id for user_id in (row.first_user_id, row.second_user_id) if user_id]
    )
    payload = MessageModeratedEvent.model_validate(row)
    emit_after_commit(session, user_ids=reader_ids, event="message:moderated", payload=payload)
