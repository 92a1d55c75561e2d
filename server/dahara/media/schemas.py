from typing import Annotated

from pydantic import StringConstraints

from dahara.core.schemas import ApiModel

MediaUrl = Annotated[
    str, StringConstraints(max_length=100, pattern=r"^/media/[A-Za-z0-9_-]+\.(jpg|mp4)$")
]


class UploadedMedia(ApiModel):
    url: str
    thumbnail_url: str
