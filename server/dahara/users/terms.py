from dahara.auth.dependencies import Caller
from dahara.core.errors import ForbiddenError


def require_accepted_terms(caller: Caller) -> None:
    """For an operation addressed to a person.

    Until it accepts the terms an account has no profile, so the recipient could not block it.
    """
    if not caller.has_accepted_terms:
        raise ForbiddenError(
            "terms_required",
            "First send PATCH /me with displayName, region, level and acceptsTerms: true",
        )
