import errno

from dahara.core.errors import InvalidInputError, TooLargeError
from dahara.media.models import MediaKind

MAX_BYTES_BY_KIND = {MediaKind.PHOTO: 10 * 1024**2, MediaKind.VIDEO: 100 * 1024**2}
# A small file can decode to gigabytes. This admits the 50-megapixel cameras of phones.
MAX_PIXELS = 52_000_000
# For the formats that cameras do not write, whose decoders need up to 16 bytes per pixel.
MAX_NON_CAMERA_PIXELS = 25_000_000
MAX_VIDEO_DURATION_S = 60
# A camera that is told to stop at 60 s writes a few more frames.
_DURATION_TOLERANCE_S = 0.5
_STORAGE_ERRNOS = (
    errno.ENOSPC,
    errno.EDQUOT,
    errno.EROFS,
    errno.EACCES,
    errno.ENOENT,
    errno.ENOTDIR,
    errno.ESTALE,
)


class UnsupportedMediaError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("unsupported_media", message)


def check_file_size(kind: MediaKind, size_bytes: int) -> None:
    if size_bytes > MAX_BYTES_BY_KIND[kind]:
        raise TooLargeError(f"{kind}_too_large", f"file exceeds {MAX_BYTES_BY_KIND[kind]} bytes")


def is_storage_failure(error: Exception) -> bool:
    """Such an error must not blame the file: the app retries a 503, but gives up on a 422."""
    return isinstance(error, OSError) and error.errno in _STORAGE_ERRNOS


def check_pixel_count(
    kind: MediaKind, width: int, height: int, *, max_pixels: int = MAX_PIXELS
) -> None:
    if width * height > max_pixels:
        raise TooLargeError(f"{kind}_too_large", f"{width}x{height} exceeds {max_pixels} pixels")


def check_video_duration(duration_s: float) -> None:
    if duration_s > MAX_VIDEO_DURATION_S + _DURATION_TOLERANCE_S:
        raise InvalidInputError("video_too_long", f"file is longer than {MAX_VIDEO_DURATION_S} s")
