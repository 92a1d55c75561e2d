from uuid import uuid4

from dahara.media.models import Media, MediaKind


def build_media(uploader, kind=MediaKind.PHOTO):
    extension = "jpg" if kind == MediaKind.PHOTO else "mp4"
    url = f"/media/{uuid4().hex}.{extension}"
    return Media(url=url, uploader_id=uploader.id, kind=kind, size_bytes=1000)
