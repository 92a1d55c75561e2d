from datetime import timedelta

from sqlalchemy import delete

from dahara.auth.models import SignInCode, SuspendedDestination, TokenFamily
from dahara.auth.rate_limits import RATE_LIMIT_WINDOW
from dahara.auth.refresh_tokens import REFRESH_TOKEN_LIFETIME
from dahara.auth.suspended_destinations import SUSPENSION_RETENTION
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.sweeps import Sweep


async def delete_expired_credentials(context: AppContext) -> None:
    now = get_now()
    async with context.open_transaction() as session:
        # An expired code still counts towards the rate limits until it leaves their window.
        await session.execute(
            delete(SignInCode).where(SignInCode.created_at < now - RATE_LIMIT_WINDOW)
        )
        await session.execute(
            delete(TokenFamily).where(TokenFamily.rotated_at < now - REFRESH_TOKEN_LIFETIME)
        )
        await session.execute(
            delete(SuspendedDestination).where(
                SuspendedDestination.deleted_at < now - SUSPENSION_RETENTION
            )
        )


SWEEPS = [Sweep(delete_expired_credentials, timedelta(hours=1))]
