from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.access_tokens import AccessClaims, decode_access_token
from dahara.auth.models import TokenFamily
from dahara.core.dependencies import Session, get_context
from dahara.core.errors import ForbiddenError, UnauthorizedError
from dahara.core.rows import find_row
from dahara.users.models import User

BEARER_SCHEME = HTTPBearer(auto_error=False)
_BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)]

_SELECT_CALLER = select(
    User.is_editor,
    User.suspended_at.is_not(None).label("is_suspended"),
    User.terms_accepted_at.is_not(None).label("has_accepted_terms"),
).where(TokenFamily.id == bindparam("family_id"), User.id == TokenFamily.user_id)


@dataclass(frozen=True)
class Caller:
    id: UUID
    is_editor: bool
    is_suspended: bool
    has_accepted_terms: bool


async def load_any_caller(session: AsyncSession, claims: AccessClaims) -> Caller:
    """Read the account on every call, so that sign-out, deletion and suspension apply at once."""
    row = await find_row(session, _SELECT_CALLER, {"family_id": claims.family_id})
    if row is None:
        raise UnauthorizedError("unauthorized", "The token was revoked")
    return Caller(id=claims.user_id, **row)


def require_unsuspended(caller: Caller) -> None:
    if caller.is_suspended:
        raise ForbiddenError("account_suspended", "The account is suspended")


async def load_caller(session: AsyncSession, claims: AccessClaims) -> Caller:
    caller = await load_any_caller(session, claims)
    require_unsuspended(caller)
    return caller


async def authenticate_token(request: Request, credentials: _BearerCredentials) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token")
    context = await get_context(request)
    return decode_access_token(context.settings, credentials.credentials)


# The claims of a signed, unexpired token, which may have been revoked.
TokenClaims = Annotated[AccessClaims, Depends(authenticate_token)]


async def authenticate_caller(
    request: Request, session: Session, credentials: _BearerCredentials
) -> Caller:
    return await load_caller(session, await authenticate_token(request, credentials))


CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]


async def authenticate_any_caller(session: Session, claims: TokenClaims) -> Caller:
    return await load_any_caller(session, claims)


# Admits a suspended account. Only for a rider's safety and data rights.
AnyCaller = Annotated[Caller, Depends(authenticate_any_caller)]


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
