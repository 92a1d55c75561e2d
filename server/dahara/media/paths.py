from pathlib import Path, PurePosixPath

from dahara.core.settings import Settings


def get_thumbnail_url(url: str) -> str:
    return f"{url}.thumb.jpg"


def get_media_path(settings: Settings, url: str) -> Path:
    return settings.media_directory / PurePosixPath(url).name


def get_staging_directory(settings: Settings) -> Path:
    """Return the directory of uploads in progress; sharing a file system makes a move atomic."""
    return settings.media_directory / "staging"
