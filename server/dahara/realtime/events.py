from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.context import AppContext, run_after_commit
from dahara.core.schemas import ApiModel


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(
    session: AsyncSession, *, user_ids: Iterable[UUID], event: str, payload: ApiModel
) -> None:
    """Send `event` to every socket of `user_ids`.

    Rooms are per user because removal from a shared room fails silently across processes.
    """
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty room list as a broadcast to every client.
    if not rooms:
        return

    async def emit_event(context: AppContext) -> None:
        await context.socket_server.emit(event, payload.model_dump(mode="json"), to=rooms)

    run_after_commit(session, emit_event)
