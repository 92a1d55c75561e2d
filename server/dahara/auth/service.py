from sqlalchemy import select

from dahara.auth.codes import consume_code
from dahara.auth.refresh_tokens import create_token_family
from dahara.auth.schemas import CodeVerification, TokenPair
from dahara.auth.suspended_destinations import pop_suspension
from dahara.core.context import AppContext
from dahara.core.database import acquire_transaction_lock
from dahara.users.models import User


async def sign_in(context: AppContext, *, verification: CodeVerification) -> TokenPair:
    """Exchange a code for tokens. The first sign-in of a destination creates its account."""
    destination = verification.destination
    await consume_code(context, destination=destination, code=verification.code)
    column = User.email if verification.email else User.phone
    async with context.open_transaction() as session:
        await acquire_transaction_lock(session, destination)
        user = await session.scalar(select(User).where(column == destination))
        if user is None:
            user = User(email=verification.email, phone=verification.phone)
            user.suspended_at = await pop_suspension(session, context.settings, destination)
            session.add(user)
            await session.flush()
        return await create_token_family(session, context.settings, user_id=user.id)
