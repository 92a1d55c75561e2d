"""Rotating refresh tokens. A token stays valid until its successor has been used."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.access_tokens import create_access_token
from dahara.auth.models import TokenFamily
from dahara.auth.schemas import TokenPair
from dahara.auth.signing import decode_token, encode_token
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.errors import UnauthorizedError
from dahara.core.settings import Settings
from dahara.realtime.connections import close_user_sockets

REFRESH_TOKEN_LIFETIME = timedelta(days=180)
# A request and its retry can arrive in either order, so both must get the same successor.
RETRY_WINDOW = timedelta(minutes=2)
_AUDIENCE = "dahara:refresh"


async def create_token_family(
    session: AsyncSession, settings: Settings, *, user_id: UUID
) -> TokenPair:
    family = TokenFamily(user_id=user_id)
    session.add(family)
    await session.flush()
    return _build_token_pair(settings, family)


async def rotate_refresh_token(context: AppContext, *, refresh_token: str) -> TokenPair:
    claims = decode_token(context.settings, refresh_token, audience=_AUDIENCE)
    family_id, token_id = UUID(claims["sub"]), UUID(claims["jti"])
    async with context.open_transaction() as session:
        family = await session.get(TokenFamily, family_id, with_for_update=True)
        if family is None:
            raise UnauthorizedError("unauthorized", "The refresh token was revoked")
        if token_id in (family.current_token_id, family.previous_token_id):
            _advance_family(family, token_id)
            return _build_token_pair(context.settings, family)
    # A superseded token means that two parties hold this family.
    async with context.open_transaction() as session:
        await _delete_family(session, family_id)
    raise UnauthorizedError("unauthorized", "The refresh token was reused; its family is revoked")


async def revoke_token_family(
    session: AsyncSession, settings: Settings, *, refresh_token: str
) -> None:
    claims = decode_token(settings, refresh_token, audience=_AUDIENCE)
    await _delete_family(session, UUID(claims["sub"]))


async def _delete_family(session: AsyncSession, family_id: UUID) -> None:
    """Revoke its access tokens too. The sockets of the user's other families reconnect."""
    user_id = await session.scalar(select(TokenFamily.user_id).where(TokenFamily.id == family_id))
    if user_id is not None:
        await close_user_sockets(session, user_id=user_id)
        await session.execute(delete(TokenFamily).where(TokenFamily.id == family_id))


def _advance_family(family: TokenFamily, token_id: UUID) -> None:
    now = get_now()
    is_retry = token_id == family.previous_token_id and now - family.rotated_at < RETRY_WINDOW
    if not is_retry:
        family.previous_token_id = token_id
        family.current_token_id = uuid4()
        family.rotated_at = now


def _build_token_pair(settings: Settings, family: TokenFamily) -> TokenPair:
    claims = {"sub": str(family.id), "jti": str(family.current_token_id)}
    return TokenPair(
        access_token=create_access_token(settings, user_id=family.user_id, family_id=family.id),
        refresh_token=encode_token(
            settings, claims, audience=_AUDIENCE, lifetime=REFRESH_TOKEN_LIFETIME
        ),
    )
