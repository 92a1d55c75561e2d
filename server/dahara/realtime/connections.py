from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.access_tokens import AccessClaims
from dahara.auth.dependencies import load_caller
from dahara.core.clock import get_now
from dahara.core.context import AppContext, run_after_commit
from dahara.core.database import acquire_transaction_lock
from dahara.realtime.models import SocketConnection


async def _lock_user_sockets(session: AsyncSession, user_id: UUID) -> None:
    """Keep a connection from being registered between `close_user_sockets` and its commit."""
    await acquire_transaction_lock(session, f"sockets:{user_id}")


async def register_connection(
    session: AsyncSession, *, socket_id: str, claims: AccessClaims
) -> None:
    """Raise if the token is revoked or the account is suspended."""
    await _lock_user_sockets(session, claims.user_id)
    await load_caller(session, claims)
    # A killed process leaves its rows behind.
    await session.execute(
        delete(SocketConnection).where(
            SocketConnection.user_id == claims.user_id, SocketConnection.expires_at < get_now()
        )
    )
    session.add(
        SocketConnection(socket_id=socket_id, user_id=claims.user_id, expires_at=claims.expires_at)
    )


async def unregister_connection(session: AsyncSession, *, socket_id: str) -> None:
    await session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))


async def close_user_sockets(session: AsyncSession, *, user_id: UUID) -> None:
    """Close the user's sockets in every process after the commit.

    Call it before locking the user's row or a token family, so that locks have one order, and
    before deleting the user, whose deletion cascades to the socket ids.
    """
    await _lock_user_sockets(session, user_id)
    statement = delete(SocketConnection).where(SocketConnection.user_id == user_id)
    socket_ids = (await session.scalars(statement.returning(SocketConnection.socket_id))).all()

    async def disconnect_sockets(context: AppContext) -> None:
        for socket_id in socket_ids:
            await context.socket_server.disconnect(socket_id)

    run_after_commit(session, disconnect_sockets)
