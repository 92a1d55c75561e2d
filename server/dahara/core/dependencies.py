from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.context import AppContext


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    is_read = request.method == "GET"
    async with context.open_read_session() if is_read else context.open_transaction() as session:
        yield session


Context = Annotated[AppContext, Depends(get_context)]
# scope="function" commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
