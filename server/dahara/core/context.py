from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import socketio
import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import create_database_engine
from dahara.core.gateways import Gateways
from dahara.core.settings import Settings

AfterCommitCallback = Callable[["AppContext"], Awaitable[None]]

_CALLBACKS_KEY = "after_commit_callbacks"

logger = structlog.get_logger()


class AppContext:
    """The resources of one process: the API, the worker or a command."""

    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self.settings = settings
        self.gateways = gateways
        # One pool. Autocommit is its default, because changing the level costs each checkout.
        self.read_engine = create_database_engine(settings.database_url, is_autocommit=True)
        self.engine = self.read_engine.execution_options(isolation_level="READ COMMITTED")
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=(
                socketio.AsyncRedisManager(settings.redis_url) if settings.redis_url else None
            ),
            transports=["websocket"],
            # Concurrent handlers would reorder the messages of one client.
            async_handlers=False,
            # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=64 * 1024,
        )

    @asynccontextmanager
    async def open_read_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session on one connection without a transaction, which saves two round trips."""
        async with self.read_engine.connect() as connection:
            session = AsyncSession(connection)
            try:
                yield session
            finally:
                # `fetch_rows` leaves the session unused, and closing it is not free.
                if session.in_transaction():
                    await session.close()

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session, commit it, then run its after-commit callbacks."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            yield session
            await session.commit()
        for callback in session.info.get(_CALLBACKS_KEY, []):
            try:
                await callback(self)
            except Exception:
                # The write is committed, so the caller must still receive a success.
                logger.exception("after_commit_callback_failed")


def run_after_commit(session: AsyncSession, callback: AfterCommitCallback) -> None:
    session.info.setdefault(_CALLBACKS_KEY, []).append(callback)
