from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.models import SignInCode
from dahara.core.clock import get_now
from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import RateLimitError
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
        await _get_retry_delay(
            session,
            SignInCode.destination_digest == destination_digest,
            limit=settings.codes_per_destination_per_hour,
        ),
        await _get_retry_delay(
            session,
            SignInCode.address_digest == address_digest,
            limit=settings.codes_per_address_per_hour,
        ),
    )
    if retry_after > timedelta():
        raise RateLimitError(
            "rate_limited", "The hourly limit of sign-in codes is reached", retry_after=retry_after
        )


async def _get_retry_delay(
    session: AsyncSession, condition: ColumnElement[bool], *, limit: int
) -> timedelta:
    """Return the time until the `limit`-th newest matching code leaves the window."""
    statement = select(SignInCode.created_at).where(condition)
    created_at = await session.scalar(
        statement.order_by(SignInCode.created_at.desc()).offset(limit - 1).limit(1)
    )
    return created_at + RATE_LIMIT_WINDOW - get_now() if created_at else timedelta()
