from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.access_tokens import decode_access_token
from dahara.core.dependencies import Session, get_context
from dahara.core.errors import ForbiddenError, UnauthorizedError
from dahara.users.models import User

BEARER_SCHEME = HTTPBearer(auto_error=False)
_BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)]

# Every request runs it, so it is built once, on table columns, which skip the ORM's row loading.
_USERS = User.__table__.c
_SELECT_CALLER = select(_USERS.is_editor, _USERS.suspended_at).where(
    _USERS.id == bindparam("user_id")
)


@dataclass(frozen=True)
class Caller:
    id: UUID
    is_editor: bool


async def load_caller(session: AsyncSession, *, user_id: UUID) -> Caller:
    """Read the account on every call, so that deletion and suspension apply at once."""
    connection = await session.connection()
    row = (await connection.execute(_SELECT_CALLER, {"user_id": user_id})).first()
    if row is None:
        raise UnauthorizedError("unauthorized", "The account no longer exists")
    if row.suspended_at is not None:
        raise ForbiddenError("account_suspended", "The account is suspended")
    return Caller(id=user_id, is_editor=row.is_editor)


async def authenticate_token(request: Request, credentials: _BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token")
    context = await get_context(request)
    return decode_access_token(context.settings, credentials.credentials).user_id


# The subject of a valid token, whose account may be suspended or deleted.
TokenUserId = Annotated[UUID, Depends(authenticate_token)]


async def authenticate_caller(
    request: Request, session: Session, credentials: _BearerCredentials
) -> Caller:
    return await load_caller(session, user_id=await authenticate_token(request, credentials))


CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]


async def authenticate_streaming_caller(
    request: Request, credentials: _BearerCredentials
) -> Caller:
    context = await get_context(request)
    async with context.open_read_session() as session:
        return await authenticate_caller(request, session, credentials)


# For a handler that reads a slow body: the database connection is released before it runs.
StreamingCaller = Annotated[Caller, Depends(authenticate_streaming_caller)]


async def authorize_editor(caller: CurrentCaller) -> Caller:
    if not caller.is_editor:
        raise ForbiddenError("editor_required", "The operation requires the editor role")
    return caller


CurrentEditor = Annotated[Caller, Depends(authorize_editor)]
