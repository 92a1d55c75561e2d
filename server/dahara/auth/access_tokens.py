from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr

from dahara.auth.signing import decode_token, encode_token
from dahara.core.clock import get_now
from dahara.core.errors import UnauthorizedError
from dahara.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=30)
_AUDIENCE = "dahara:access"
_MAX_CACHED_TOKEN_COUNT = 10_000


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    # The token is valid only while this `TokenFamily` exists.
    family_id: UUID
    expires_at: datetime


_verified_claims: dict[tuple[SecretStr, str], AccessClaims] = {}


def create_access_token(
    settings: Settings,
    *,
    user_id: UUID,
    family_id: UUID,
    lifetime: timedelta = ACCESS_TOKEN_LIFETIME,
) -> str:
    claims = {"sub": str(user_id), "sid": str(family_id)}
    return encode_token(settings, claims, audience=_AUDIENCE, lifetime=lifetime)


def _verify_access_token(settings: Settings, token: str) -> AccessClaims:
    payload = decode_token(settings, token, audience=_AUDIENCE)
    # An earlier release issued tokens without `sid`. The app answers a 401 with a refresh.
    if "sid" not in payload:
        raise UnauthorizedError("unauthorized", "The token has no sid claim")
    return AccessClaims(
        user_id=UUID(payload["sub"]),
        family_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    """Verify the signature on a token's first use, and its expiry on every use."""
    cache_key = (settings.secret_key, token)
    claims = _verified_claims.get(cache_key)
    if claims is None or claims.expires_at <= get_now():
        claims = _verify_access_token(settings, token)
        if len(_verified_claims) >= _MAX_CACHED_TOKEN_COUNT:
            _verified_claims.clear()
        _verified_claims[cache_key] = claims
    return claims
