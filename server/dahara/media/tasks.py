import asyncio
import shutil
from datetime import timedelta
from pathlib import Path

from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.sweeps import Sweep
from dahara.media.attachments import delete_unattached_media
from dahara.media.models import Media
from dahara.media.paths import get_staging_directory

# Long enough for an offline phone to send the item that the upload belongs to.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)
STAGING_LIFETIME = timedelta(days=1)


async def delete_abandoned_uploads(context: AppContext) -> None:
    async with context.open_transaction() as session:
        is_old = Media.created_at < get_now() - UNATTACHED_UPLOAD_LIFETIME
        await delete_unattached_media(session, condition=is_old)


async def delete_interrupted_uploads(context: AppContext) -> None:
    """Delete the staging files of API processes that were killed during an upload."""
    await asyncio.to_thread(_delete_stale_directories, get_staging_directory(context.settings))


def _delete_stale_directories(staging_directory: Path) -> None:
    cutoff = (get_now() - STAGING_LIFETIME).timestamp()
    for directory in staging_directory.glob("*"):
        if directory.stat().st_mtime < cutoff:
            shutil.rmtree(directory)


SWEEPS = [
    Sweep(delete_abandoned_uploads, timedelta(hours=6)),
    Sweep(delete_interrupted_uploads, timedelta(hours=6)),
]
