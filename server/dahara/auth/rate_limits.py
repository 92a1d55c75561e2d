from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.models import SignInCode
from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import RateLimitError
from dahara.core.rate_limits import get_retry_delay
from dahara.core.settings import Settings

RATE_LIMIT_WINDOW = timedelta(hours=1)


def get_client_network(client_address: str) -> str:
    """Return an IPv4 address as it is, and the /64 of an IPv6 one, which one client controls."""
    if ":" not in client_address:
        return client_address
    address = IPv6Address(client_address)
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def enforce_code_rate_limits(
    session: AsyncSession, settings: Settings, *, destination_digest: str, address_digest: str
) -> None:
    """Raise unless one more code may be stored; the locks last until the transaction ends."""
    await acquire_transaction_lock(session, address_digest)
    await acquire_transaction_lock(session, destination_digest)
    retry_after = max(
        await get_retry_delay(
            session,
            SignInCode,
            SignInCode.destination_digest == destination_digest,
            limit=settings.codes_per_destination_per_hour,
            window=RATE_LIMIT_WINDOW,
        ),
        await get_retry_delay(
            session,
            SignInCode,
            SignInCode.address_digest == address_digest,
            limit=settings.codes_per_address_per_hour,
            window=RATE_LIMIT_WINDOW,
        ),
    )
    if retry_after > timedelta():
        raise RateLimitError(
            "rate_limited", "The hourly limit of sign-in codes is reached", retry_after=retry_after
        )
