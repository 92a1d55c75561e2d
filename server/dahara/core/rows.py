"""Runs a select that was built once, and returns its rows as dicts.

SQLAlchemy compiles the statement and lends the connection; asyncpg executes it. That takes half
the CPU time of `session.execute`, and Pydantic validates a dict faster than a `Row`. In return:

- Values keep the driver's types, so an enum column is a `str`.
- A list is bound with `== any_(...)`, not `in_(...)`.
- The statement must take no lock, because it may run before the session's transaction begins.
"""

from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from sqlalchemy import Dialect, Select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.sql.compiler import SQLCompiler

from dahara.core.database import STATEMENT_CACHE_SIZE

RowDict = dict[str, Any]
Values = Mapping[str, Any]


@lru_cache(STATEMENT_CACHE_SIZE)
def _compile_statement(statement: Select[Any], dialect: Dialect) -> SQLCompiler:
    return statement.compile(dialect=dialect)


async def _get_connection(session: AsyncSession) -> AsyncConnection:
    # A read session is bound to its connection, and has nothing to flush.
    if isinstance(session.bind, AsyncConnection):
        return session.bind
    await session.flush()
    return await session.connection()


async def fetch_rows(
    session: AsyncSession, statement: Select[Any], values: Values
) -> list[RowDict]:
    """Bind `values` by name. The select sees the session's unflushed changes."""
    connection = await _get_connection(session)
    compiled = _compile_statement(statement, connection.dialect)
    parameters = compiled.construct_params(values)
    arguments = [parameters[name] for name in compiled.positiontup or ()]
    driver_connection: Any = (await connection.get_raw_connection()).driver_connection
    return list(map(dict, await driver_connection.fetch(compiled.string, *arguments)))


async def find_row(session: AsyncSession, statement: Select[Any], values: Values) -> RowDict | None:
    rows = await fetch_rows(session, statement, values)
    return rows[0] if rows else None


async def fetch_count(session: AsyncSession, statement: Select[Any], values: Values) -> int:
    """Run a select of one row with one number."""
    [row] = await fetch_rows(session, statement, values)
    [count] = row.values()
    return int(count)
