"""Carries a suspension over a deletion, so that signing up again does not lift it."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.models import SuspendedDestination
from dahara.auth.signing import compute_digest
from dahara.core.settings import Settings
from dahara.users.models import User

SUSPENSION_RETENTION = timedelta(days=365)


def retain_suspension(session: AsyncSession, settings: Settings, user: User) -> None:
    session.add_all(
        SuspendedDestination(
            destination_digest=compute_digest(settings, destination), suspended_at=user.suspended_at
        )
        for destination in (user.email, user.phone)
        if destination
    )


async def pop_suspension(
    session: AsyncSession, settings: Settings, destination: str
) -> datetime | None:
    """Delete the suspension that is retained for `destination`, and return its start."""
    statement = delete(SuspendedDestination).where(
        SuspendedDestination.destination_digest == compute_digest(settings, destination)
    )
    return await session.scalar(statement.returning(SuspendedDestination.suspended_at))
