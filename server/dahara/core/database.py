from typing import Any

from sqlalchemy import URL, event, func, make_url, select
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

# Above the number of statements in use, counting each combination of a list's filters.
STATEMENT_CACHE_SIZE = 1000


def build_driver_url(database_url: str, driver: str) -> URL:
    return make_url(database_url).set(drivername=f"postgresql+{driver}")


def _reject_closed_connection(dbapi_connection: Any, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, at no round trip."""
    if dbapi_connection.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")


def create_database_engine(database_url: str, *, is_autocommit: bool = False) -> AsyncEngine:
    url = make_url(database_url).set(drivername="postgresql")
    engine = create_async_engine(
        "postgresql+asyncpg://",
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        pool_size=10,
        max_overflow=0,
        # Bound parameters hold coordinates and contact details, which must stay out of logs.
        hide_parameters=True,
        connect_args={
            # asyncpg accepts libpq's options, such as `sslmode`, only inside an address.
            "dsn": url.render_as_string(hide_password=False),
            "statement_cache_size": STATEMENT_CACHE_SIZE,
            # JIT compilation takes longer than the queries, whose PostGIS costs trigger it.
            "server_settings": {"jit": "off"},
        },
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


async def acquire_transaction_lock(session: AsyncSession, key: str) -> None:
    """Serialise the transactions that pass the same `key`, until commit or rollback."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
