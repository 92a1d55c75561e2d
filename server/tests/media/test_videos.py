import struct
from io import BytesIO

import av
import pytest

from tests.factories.media_files import LOCATION, build_video


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
async def test_video_loses_location(upload_and_download, container_format):
    content = await upload_and_download(build_video(container_format=container_format))

    assert LOCATION.encode() not in content
    assert "location" not in av.open(BytesIO(content)).metadata


async def test_video_keeps_frames_and_sound(upload_and_download):
    container = av.open(BytesIO(await upload_and_download(build_video(3))))

    assert [stream.type for stream in container.streams] == ["video", "audio"]
    assert len(list(container.decode(video=0))) == 3


async def test_portrait_video_keeps_rotation(upload_and_download):
    container = av.open(BytesIO(await upload_and_download(build_video(rotation=-90))))

    assert next(container.decode(video=0)).rotation == -90


async def test_thumbnail_of_portrait_video_is_upright(upload_and_open):
    image = await upload_and_open(build_video(rotation=-90), "thumbnailUrl")

    assert image.size == (64, 128)
    assert image.getpixel((32, 10)) == pytest.approx((255, 0, 0), abs=20)


async def test_hevc_video_has_tag_that_ios_plays(upload_and_download):
    container = av.open(BytesIO(await upload_and_download(build_video(codec="libx265"))))

    assert container.streams.video[0].codec_context.codec_tag == "hvc1"


async def test_index_precedes_video_data(upload_and_download):
    content = await upload_and_download(build_video())

    assert content.index(b"moov") < content.index(b"mdat")


async def test_video_of_60_s_is_accepted(upload):
    assert (await upload(build_video(60))).status_code == 201


async def test_video_of_61_s_is_refused(upload):
    response = await upload(build_video(61))

    assert (response.status_code, response.json()["code"]) == (422, "video_too_long")


async def test_long_video_with_short_duration_in_headers_is_refused(upload):
    content = bytearray(build_video(70))
    for box_name in (b"mvhd", b"mdhd"):
        struct.pack_into(">I", content, content.index(box_name) + 20, 1000)

    assert (await upload(bytes(content))).json()["code"] == "video_too_long"


async def test_video_may_exceed_photo_limit(upload):
    padding = struct.pack(">I4s", 11 * 1024**2, b"free").ljust(11 * 1024**2, b"\0")

    assert (await upload(build_video() + padding)).status_code == 201


@pytest.mark.parametrize("kept_bytes", [12, 100, 1000])
async def test_truncated_video_returns_422(upload, kept_bytes):
    response = await upload(build_video()[:kept_bytes])

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media")


async def test_unplayable_codec_returns_422(upload):
    response = await upload(build_video(codec="mpeg2video", container_format="mov"))

    assert response.json()["code"] == "unsupported_media"
