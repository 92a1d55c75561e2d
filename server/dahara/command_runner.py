"""Runs the async body of a command-line command."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.context import AppContext
from dahara.core.database import create_database_engine
from dahara.core.gateways import Gateways
from dahara.core.settings import DatabaseSettings, Settings
from dahara.schema import load_metadata
from dahara.startup import load_settings

ResultT = TypeVar("ResultT")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` and commit. Only DATABASE_URL is needed, so no after-commit callback runs."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    load_metadata()

    async def run_operation() -> ResultT:
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())


def run_with_context(
    settings: Settings, gateways: Gateways, operation: Callable[[AppContext], Awaitable[ResultT]]
) -> ResultT:
    """Run `operation` in a new event loop, with connections that are closed afterwards."""
    context = AppContext(settings, gateways)
    load_metadata()

    async def run_operation() -> ResultT:
        try:
            return await operation(context)
        finally:
            await context.engine.dispose()

    return asyncio.run(run_operation())
