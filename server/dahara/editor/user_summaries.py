from dahara.core.rows import RowDict
from dahara.users.columns import extract_user_summary
from dahara.users.models import User

# Editors see the name and the photo of a hidden profile too.
USER_COLUMNS = (User.id.label("user_id"), User.display_name, User.avatar_url)


def nest_users(rows: list[RowDict], *, field_name: str) -> list[RowDict]:
    """Move the `USER_COLUMNS` of each row into a nullable `UserSummary` field."""
    return [item | {field_name: extract_user_summary(item, id_name="user_id")} for item in rows]
