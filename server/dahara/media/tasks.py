from datetime import timedelta

from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.sweeps import Sweep
from dahara.media.attachments import delete_unattached_media
from dahara.media.models import Media

# Long enough for an offline phone to send the item that the upload belongs to.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)


async def delete_abandoned_uploads(context: AppContext) -> None:
    async with context.open_transaction() as session:
        is_old = Media.created_at < get_now() - UNATTACHED_UPLOAD_LIFETIME
        await delete_unattached_media(session, condition=is_old)


SWEEPS = [Sweep(delete_abandoned_uploads, timedelta(hours=6))]
