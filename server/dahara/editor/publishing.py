"""The life cycle that articles and events share: draft, published, deleted."""

from datetime import datetime
from typing import ClassVar, TypeVar
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.clock import get_now
from dahara.core.errors import NotFoundError
from dahara.core.models import Entity
from dahara.editor.action_log import record_editor_action
from dahara.media.attachments import delete_item_media


class Publication(Entity):
    __abstract__ = True

    # The noun of this model's entries in the action log.
    log_noun: ClassVar[str]

    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    # Null for a draft, which only editors see.
    published_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)


PublicationT = TypeVar("PublicationT", bound=Publication)


async def load_publication(
    session: AsyncSession, model: type[PublicationT], *, item_id: UUID, for_update: bool = False
) -> PublicationT:
    publication = await session.get(model, item_id, with_for_update=for_update)
    if publication is None:
        raise NotFoundError(model.__name__, item_id)
    return publication


def _record_action(
    session: AsyncSession, *, publication: Publication, editor_id: UUID, verb: str
) -> None:
    record_editor_action(
        session,
        editor_id=editor_id,
        action=f"{verb}_{publication.log_noun}",
        target_id=publication.id,
        summary=publication.title,
    )


async def save_publication(
    session: AsyncSession, *, publication: Publication, editor_id: UUID, is_published: bool
) -> None:
    """Store `publication` and log the change. An edit keeps the original `published_at`."""
    publication.updated_at = get_now()
    if is_published == (publication.published_at is not None):
        verb = "update" if publication in session else "create"
    else:
        verb = "publish" if is_published else "unpublish"
        publication.published_at = publication.updated_at if is_published else None
    session.add(publication)
    _record_action(session, publication=publication, editor_id=editor_id, verb=verb)
    await session.flush()


async def delete_publication(
    session: AsyncSession, model: type[Publication], *, item_id: UUID, editor_id: UUID
) -> None:
    publication = await load_publication(session, model, item_id=item_id, for_update=True)
    _record_action(session, publication=publication, editor_id=editor_id, verb="delete")
    await session.delete(publication)
    await delete_item_media(session, item_ids=[item_id])
