from fastapi import Depends
from sqlalchemy import bindparam, select

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.errors import ForbiddenError
from dahara.users.models import User

_SELECT_ACCEPTANCE = select(User.terms_accepted_at).where(User.id == bindparam("user_id"))


async def _require_accepted_terms(session: Session, caller: CurrentCaller) -> None:
    if await session.scalar(_SELECT_ACCEPTANCE, {"user_id": caller.id}) is None:
        raise ForbiddenError(
            "terms_required",
            "First send PATCH /me with displayName, region, level and acceptsTerms: true",
        )


# For an operation addressed to a person. Until it accepts the terms an account has no profile,
# so the recipient could not open it to block it.
ACCEPTED_TERMS = Depends(_require_accepted_terms)
