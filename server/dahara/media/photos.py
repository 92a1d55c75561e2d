"""Re-encodes a photo as an upright JPEG without metadata. Blocking: call it in a thread."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from dahara.core.errors import TooLargeError
from dahara.media.limits import (
    MAX_NON_CAMERA_PIXELS,
    MAX_PIXELS,
    UnsupportedMediaError,
    check_pixel_count,
    is_storage_failure,
)
from dahara.media.models import MediaKind

MAX_PHOTO_SIDE_PX = 2560
THUMBNAIL_SIDE_PX = 480
_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF")
# Pillow names a JPEG that has a depth or gain map MPO.
_CAMERA_FORMATS = ("JPEG", "MPO", "HEIF")

register_heif_opener()


def is_large_photo(path: Path) -> bool:
    """Read only the header. The app shrinks its photos to less than this size."""
    with _open_photo(path) as source:
        return source.width * source.height > MAX_PHOTO_SIDE_PX**2


def convert_photo(source_path: Path, output_path: Path, thumbnail_path: Path) -> None:
    image = _decode_photo(source_path)
    _save_jpeg(image, output_path, quality=85)
    save_thumbnail(image, thumbnail_path)


def save_thumbnail(image: Image.Image, path: Path) -> None:
    """Shrink `image` in place and save it."""
    image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    _save_jpeg(image, path, quality=80)


@contextmanager
def _open_photo(path: Path) -> Iterator[Image.Image]:
    """Check the size, and report a decoding error within the block as bad input."""
    try:
        with Image.open(path, formats=_FORMATS) as source:
            max_pixels = MAX_PIXELS if source.format in _CAMERA_FORMATS else MAX_NON_CAMERA_PIXELS
            check_pixel_count(MediaKind.PHOTO, *source.size, max_pixels=max_pixels)
            yield source
    except Image.DecompressionBombError as error:
        raise TooLargeError("photo_too_large", f"file exceeds {MAX_PIXELS} pixels") from error
    # Pillow and libheif report corrupt input with all of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        if is_storage_failure(error):
            raise
        raise UnsupportedMediaError(
            f"file is neither a valid photo ({', '.join(_FORMATS)}) nor an MP4 or MOV video"
        ) from error


def _decode_photo(path: Path) -> Image.Image:
    with _open_photo(path) as source:
        # Shrinking first lets the JPEG decoder skip detail, and makes the copies below small.
        source.thumbnail((MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX), reducing_gap=1.0)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
        # A new image inherits no EXIF, XMP or comment, and gives transparent pixels a background.
        image = Image.new("RGB", upright.size, "white")
        image.paste(upright, mask=upright)
        if source.mode in ("RGB", "RGBA"):
            # Without its profile, a Display P3 photo looks desaturated.
            image.info["icc_profile"] = source.info.get("icc_profile")
    return image


def _save_jpeg(image: Image.Image, path: Path, *, quality: int) -> None:
    image.save(path, "JPEG", quality=quality, icc_profile=image.info.get("icc_profile"))
