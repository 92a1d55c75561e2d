import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

import aiofiles.os
from anyio import CapacityLimiter, to_process
from fastapi import Request
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.context import AppContext
from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import TooLargeError
from dahara.core.settings import Settings
from dahara.media.models import Media, MediaKind
from dahara.media.paths import get_media_path, get_staging_directory, get_thumbnail_url
from dahara.media.photos import convert_photo, is_large_photo
from dahara.media.receiving import receive_upload
from dahara.media.videos import convert_video

# Two conversions at a time bound the memory of decoded images and leave CPU for other requests.
_conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")
# A large photo decodes to hundreds of megabytes, so it converts alone, in a child process.
_LARGE_PHOTO_LIMITER = CapacityLimiter(1)


async def store_upload(context: AppContext, *, request: Request, uploader_id: UUID) -> str:
    """Store the file of `request` and return its URL. The transfer holds no database connection."""
    settings = context.settings
    async with context.open_read_session() as session:
        await _check_quota(session, settings, uploader_id=uploader_id, added_bytes=1)

    staging_directory = get_staging_directory(settings)
    await aiofiles.os.makedirs(staging_directory, exist_ok=True)
    async with aiofiles.tempfile.TemporaryDirectory(dir=staging_directory) as directory:
        source_path, output_path, thumbnail_path = (
            Path(directory, name) for name in ("source", "output", "thumbnail")
        )
        kind = await receive_upload(request, source_path)
        await _convert_media(kind, source_path, output_path, thumbnail_path)
        size_bytes = sum(
            [await aiofiles.os.path.getsize(path) for path in (output_path, thumbnail_path)]
        )
        url = generate_media_url(kind)
        async with context.open_transaction() as session:
            await acquire_transaction_lock(session, f"storage:{uploader_id}")
            await _check_quota(session, settings, uploader_id=uploader_id, added_bytes=size_bytes)
            session.add(Media(url=url, uploader_id=uploader_id, kind=kind, size_bytes=size_bytes))
        # The row comes first: the sweep deletes a row without a file, but not the reverse.
        await aiofiles.os.replace(output_path, get_media_path(settings, url))
        await aiofiles.os.replace(thumbnail_path, get_media_path(settings, get_thumbnail_url(url)))
    return url


async def _convert_media(
    kind: MediaKind, source_path: Path, output_path: Path, thumbnail_path: Path
) -> None:
    paths = source_path, output_path, thumbnail_path
    convert = convert_photo if kind == MediaKind.PHOTO else convert_video
    if kind == MediaKind.PHOTO and await asyncio.to_thread(is_large_photo, source_path):
        await to_process.run_sync(convert, *paths, limiter=_LARGE_PHOTO_LIMITER)
    else:
        loop = asyncio.get_running_loop()
        await loop.run_in_executor(_conversion_executor, convert, *paths)


def generate_media_url(kind: MediaKind) -> str:
    extension = "jpg" if kind == MediaKind.PHOTO else "mp4"
    return f"/media/{secrets.token_urlsafe(18)}.{extension}"


async def _check_quota(
    session: AsyncSession, settings: Settings, *, uploader_id: UUID, added_bytes: int
) -> None:
    used_bytes = await session.scalar(
        select(func.sum(Media.size_bytes)).where(Media.uploader_id == uploader_id)
    )
    if (used_bytes or 0) + added_bytes > settings.storage_quota_bytes:
        raise TooLargeError(
            "storage_quota_exceeded",
            f"The account's media would exceed {settings.storage_quota_bytes} bytes",
        )
