"""Everything that uses SECRET_KEY: signed tokens and keyed digests."""

import hmac
from datetime import timedelta
from typing import Any

from jose import JWTError, jwt

from dahara.core.clock import get_now
from dahara.core.errors import UnauthorizedError
from dahara.core.settings import Settings

_ALGORITHM = "HS256"


def encode_token(
    settings: Settings, claims: dict[str, str], *, audience: str, lifetime: timedelta
) -> str:
    payload = {**claims, "aud": audience, "exp": get_now() + lifetime}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), _ALGORITHM)


def decode_token(settings: Settings, token: str, *, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[_ALGORITHM],
            audience=audience,
            # python-jose accepts a token without these claims unless they are required.
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError("unauthorized", "The token is invalid or expired") from error


def compute_digest(settings: Settings, value: str) -> str:
    """Return an HMAC, so that a copy of the database cannot be searched for short values."""
    key = f"digest:{settings.secret_key.get_secret_value()}"
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()
