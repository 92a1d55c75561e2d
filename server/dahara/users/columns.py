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
