from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from dahara.auth.signing import decode_token, encode_token
from dahara.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=30)
_AUDIENCE = "dahara:access"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    expires_at: datetime


def create_access_token(
    settings: Settings, *, user_id: UUID, lifetime: timedelta = ACCESS_TOKEN_LIFETIME
) -> str:
    return encode_token(settings, {"sub": str(user_id)}, audience=_AUDIENCE, lifetime=lifetime)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    claims = decode_token(settings, token, audience=_AUDIENCE)
    return AccessClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))
