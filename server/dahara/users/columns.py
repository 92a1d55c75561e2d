from collections.abc import Mapping
from typing import Any

from sqlalchemy import case

from dahara.users.models import User

HIDDEN_DISPLAY_NAME = "•••"

_IS_UNHIDDEN = User.hidden_at.is_(None)

# The name and the photo of an author or a sender. A profile is hidden because of these two, so
# they are masked wherever the user's other content stays visible.
AUTHOR_COLUMNS = (
    case((_IS_UNHIDDEN, User.display_name), else_=HIDDEN_DISPLAY_NAME).label("display_name"),
    case((_IS_UNHIDDEN, User.avatar_url)).label("avatar_url"),
)


def extract_user_summary(row: Mapping[str, Any], *, id_name: str) -> dict[str, Any] | None:
    """Return the fields of `UserSummary`, or None if the column `id_name` is null."""
    if row[id_name] is None:
        return None
    return {
        "id": row[id_name],
        "display_name": row["display_name"],
        "avatar_url": row["avatar_url"],
    }
