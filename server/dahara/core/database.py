from sqlalchemy import URL, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine


def build_driver_url(database_url: str, driver: str) -> URL:
    return make_url(database_url).set(drivername=f"postgresql+{driver}")


def create_database_engine(database_url: str, *, is_autocommit: bool = False) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url, "asyncpg"),
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        pool_size=10,
        max_overflow=0,
        # Bound parameters hold coordinates and contact details, which must stay out of logs.
        hide_parameters=True,
        # JIT compilation takes longer than the queries, whose PostGIS costs trigger it.
        connect_args={"server_settings": {"jit": "off"}},
    )


async def acquire_transaction_lock(session: AsyncSession, key: str) -> None:
    """Serialise the transactions that pass the same `key`, until commit or rollback."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
