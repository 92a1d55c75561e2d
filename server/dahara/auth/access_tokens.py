from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt

from dahara.core.clock import get_now
from dahara.core.errors import UnauthorizedError
from dahara.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=30)
_ALGORITHM = "HS256"
_AUDIENCE = "dahara:access"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    expires_at: datetime


def create_access_token(
    settings: Settings, *, user_id: UUID, lifetime: timedelta = ACCESS_TOKEN_LIFETIME
) -> str:
    claims = {"sub": str(user_id), "aud": _AUDIENCE, "exp": get_now() + lifetime}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), _ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[_ALGORITHM],
            audience=_AUDIENCE,
            # python-jose accepts a token without these claims unless they are required.
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError("unauthorized", "The access token is invalid or expired") from error
    return AccessClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))
