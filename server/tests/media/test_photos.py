import pytest
from PIL import Image, ImageCms

from dahara.media.photos import convert_photo
from tests.factories.media_files import (
    LOCATION,
    build_geotagged_portrait_photo,
    build_image,
    build_photo,
    encode_image,
)


@pytest.mark.parametrize("field", ["url", "thumbnailUrl"])
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
class TestCaseT7:
    async def test_portrait_photo_is_upright(self, upload_and_open, image_format, field):
        image = await upload_and_open(build_geotagged_portrait_photo(image_format), field)

        assert image.size == (64, 128)
        assert image.getpixel((32, 10)) == pytest.approx((255, 0, 0), abs=20)

    async def test_photo_loses_location(self, upload_and_open, image_format, field):
        image = await upload_and_open(build_geotagged_portrait_photo(image_format), field)

        assert dict(image.getexif()) == {}
        assert LOCATION.encode() not in image.fp.getvalue()


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "HEIF", "AVIF"])
async def test_photo_is_stored_as_jpeg(upload_and_open, image_format):
    image = await upload_and_open(encode_image(build_image((64, 48)), image_format))

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize(
    ("field", "expected_size"), [("url", (2560, 1920)), ("thumbnailUrl", (480, 360))]
)
async def test_large_photo_is_scaled_down(upload_and_open, field, expected_size):
    assert (await upload_and_open(build_photo((4000, 3000)), field)).size == expected_size


async def test_transparent_pixels_become_white(upload_and_open):
    image = await upload_and_open(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_color_profile_is_kept(upload_and_open):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = await upload_and_open(encode_image(build_image((8, 8)), icc_profile=profile))

    assert image.info["icc_profile"] == profile


async def test_photo_of_exactly_10_mib_is_accepted(upload):
    assert (await upload(build_photo().ljust(10 * 1024**2, b"\0"))).status_code == 201


@pytest.mark.parametrize("side_px", [5100, 8000, 14000])
async def test_small_file_with_too_many_pixels_is_refused(upload, side_px):
    response = await upload(encode_image(Image.new("1", (side_px, side_px)), "PNG"))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(build_photo((640, 480))[:2000], id="truncated-jpeg"),
        pytest.param(encode_image(build_image((64, 48)), "HEIF")[:-30], id="truncated-heic"),
        pytest.param(encode_image(build_image((8, 8)), "TIFF"), id="tiff"),
    ],
)
async def test_invalid_photo_returns_422(upload, content):
    response = await upload(content)

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media")


async def test_photo_of_a_50_megapixel_camera_is_accepted(upload_and_open):
    image = await upload_and_open(encode_image(Image.new("L", (8160, 6120))))

    assert image.size == (2560, 1920)


async def test_large_truncated_photo_returns_422(upload):
    response = await upload(build_photo((4000, 3000))[:2000])

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media")


def test_unreadable_storage_is_not_reported_as_an_invalid_photo(tmp_path):
    with pytest.raises(FileNotFoundError):
        convert_photo(tmp_path / "source", tmp_path / "output", tmp_path / "thumbnail")
