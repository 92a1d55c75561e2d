from pathlib import Path, PurePosixPath

from dahara.core.settings import Settings


def get_thumbnail_url(url: str) -> str:
    return f"{url}.thumb.jpg"


def get_media_path(settings: Settings, url: str) -> Path:
    return settings.media_directory / PurePosixPath(url).name
