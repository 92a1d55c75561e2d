"""Re-encodes a photo as an upright JPEG without metadata. Blocking: call it in a thread."""

from pathlib import Path

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from dahara.core.errors import TooLargeError
from dahara.media.limits import MAX_PIXELS, UnsupportedMediaError, check_pixel_count
from dahara.media.models import MediaKind

MAX_PHOTO_SIDE_PX = 2560
THUMBNAIL_SIDE_PX = 480
_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF")

register_heif_opener()


def convert_photo(source_path: Path, output_path: Path, thumbnail_path: Path) -> None:
    try:
        image = _decode_photo(source_path)
    except Image.DecompressionBombError as error:
        raise TooLargeError("photo_too_large", f"file exceeds {MAX_PIXELS} pixels") from error
    # Pillow and libheif report corrupt input with all of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnsupportedMediaError(
            f"file is neither a valid photo ({', '.join(_FORMATS)}) nor an MP4 or MOV video"
        ) from error
    _save_jpeg(image, output_path, quality=85)
    save_thumbnail(image, thumbnail_path)


def save_thumbnail(image: Image.Image, path: Path) -> None:
    """Shrink `image` in place and save it."""
    image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    _save_jpeg(image, path, quality=80)


def _decode_photo(path: Path) -> Image.Image:
    with Image.open(path, formats=_FORMATS) as source:
        check_pixel_count(MediaKind.PHOTO, *source.size)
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
