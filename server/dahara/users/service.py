from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.errors import InvalidInputError
from dahara.core.rows import find_row
from dahara.core.statements import VIEWER_ID
from dahara.media.attachments import set_item_media
from dahara.users.models import User
from dahara.users.schemas import Me, MeUpdate

_SELECT_ME = select(*User.__table__.c[*Me.model_fields]).where(User.id == VIEWER_ID)


async def get_me(session: AsyncSession, *, user_id: UUID) -> Me:
    return Me.model_validate(await find_row(session, _SELECT_ME, {"viewer_id": user_id}))


async def update_profile(session: AsyncSession, *, user_id: UUID, update: MeUpdate) -> User:
    # Without the lock, a request and its retry would both insert the avatar's attachment.
    user = await session.get_one(User, user_id, with_for_update={"key_share": True})
    changes = update.model_dump(
        by_alias=False, exclude_none=True, exclude={"avatar_url", "accepts_terms"}
    )
    for name, value in changes.items():
        setattr(user, name, value)
    if "avatar_url" in update.model_fields_set:
        urls = [update.avatar_url] if update.avatar_url else []
        await set_item_media(session, item_id=user.id, uploader_id=user.id, urls=urls)
        user.avatar_url = update.avatar_url
    if update.accepts_terms and user.terms_accepted_at is None:
        if not (user.display_name and user.region and user.level):
            raise InvalidInputError(
                "profile_incomplete", "acceptsTerms requires displayName, region and level"
            )
        user.terms_accepted_at = get_now()
    return user
