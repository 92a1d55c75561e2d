import re

import aiofiles.os
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from dahara.auth.dependencies import StreamingCaller
from dahara.core.dependencies import Context
from dahara.core.errors import NotFoundError
from dahara.media import service
from dahara.media.paths import get_media_path, get_thumbnail_url
from dahara.media.receiving import UPLOAD_OPENAPI
from dahara.media.schemas import UploadedMedia

router = APIRouter(tags=["media"])

_FILE_NAME = re.compile(r"[A-Za-z0-9_-]{1,64}\.(jpg|mp4)(\.thumb\.jpg)?")
_FILE_HEADERS = {
    # "private" keeps a shared cache from serving a file after its deletion.
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


@router.post("/media", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def upload_media(
    context: Context, caller: StreamingCaller, request: Request
) -> UploadedMedia:
    url = await service.store_upload(context, request=request, uploader_id=caller.id)
    return UploadedMedia(url=url, thumbnail_url=get_thumbnail_url(url))


@router.api_route("/media/{file_name}", methods=["GET", "HEAD"], include_in_schema=False)
async def get_media_file(context: Context, file_name: str) -> FileResponse:
    """The unguessable name is the permission, so that image views and e-mails need no token."""
    path = get_media_path(context.settings, file_name)
    if not (_FILE_NAME.fullmatch(file_name) and await aiofiles.os.path.isfile(path)):
        raise NotFoundError("Media file", file_name)
    return FileResponse(path, headers=_FILE_HEADERS)
