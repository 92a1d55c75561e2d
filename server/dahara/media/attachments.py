"""Ties uploaded files to the items that show them, and deletes a file with its last item."""

from collections.abc import Collection
from contextlib import suppress
from uuid import UUID

import aiofiles.os
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, delete, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.context import AppContext, run_after_commit
from dahara.core.errors import InvalidInputError
from dahara.media.models import Media, MediaAttachment, MediaKind
from dahara.media.paths import get_media_path, get_thumbnail_url


def _is_any_of(column: InstrumentedAttribute[UUID], ids: Collection[UUID]) -> ColumnElement[bool]:
    """`in_` binds a parameter for each id, and a statement has at most 32,767."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


async def set_item_media(
    session: AsyncSession,
    *,
    item_id: UUID,
    uploader_id: UUID,
    urls: Collection[str],
    allows_video: bool = False,
) -> None:
    """Make `urls` the files of `item_id`. A newly attached file must be `uploader_id`'s."""
    detached_ids = await _detach_media(session, item_ids=[item_id])
    if urls:
        statement = select(Media.id).where(
            Media.url.in_(urls), (Media.uploader_id == uploader_id) | Media.id.in_(detached_ids)
        )
        if not allows_video:
            statement = statement.where(Media.kind == MediaKind.PHOTO)
        # The lock keeps the clean-up sweep from deleting a file while it is being attached.
        media_ids = (await session.scalars(statement.with_for_update(read=True))).all()
        if len(media_ids) != len(set(urls)):
            raise InvalidInputError(
                "media_not_found", "A media URL is not an upload of the caller of an allowed kind"
            )
        session.add_all(
            MediaAttachment(item_id=item_id, media_id=media_id) for media_id in media_ids
        )
        await session.flush()
    if detached_ids:
        await delete_unattached_media(session, condition=Media.id.in_(detached_ids))


async def delete_item_media(session: AsyncSession, *, item_ids: Collection[UUID]) -> None:
    detached_ids = await _detach_media(session, item_ids=item_ids)
    await delete_unattached_media(session, condition=_is_any_of(Media.id, detached_ids))


async def delete_unattached_media(session: AsyncSession, *, condition: ColumnElement[bool]) -> None:
    is_attached = exists().where(MediaAttachment.media_id == Media.id)
    # A locked file is being attached. Waiting would not help: DELETE would keep its old snapshot.
    unlocked_ids = select(Media.id).where(condition, ~is_attached).with_for_update(skip_locked=True)
    statement = delete(Media).where(Media.id.in_(unlocked_ids)).returning(Media.url)
    urls = (await session.scalars(statement)).all()

    async def delete_files(context: AppContext) -> None:
        for url in [*urls, *map(get_thumbnail_url, urls)]:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(get_media_path(context.settings, url))

    run_after_commit(session, delete_files)


async def _detach_media(session: AsyncSession, *, item_ids: Collection[UUID]) -> list[UUID]:
    statement = delete(MediaAttachment).where(_is_any_of(MediaAttachment.item_id, item_ids))
    return list(await session.scalars(statement.returning(MediaAttachment.media_id)))
