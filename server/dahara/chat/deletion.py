from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.models import Conversation


async def delete_conversation(session: AsyncSession, *, conversation_id: UUID) -> None:
    """Delete a conversation with its group, its messages and their media."""
    await session.execute(delete(Conversation).where(Conversation.id == conversation_id))
