import asyncio
import tracemalloc

import pytest

from dahara.media.paths import get_staging_directory
from tests.factories.media import build_media
from tests.factories.media_files import build_photo

HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_END = b"\r\n--boundary--\r\n"
JPEG_SIGNATURE = b"\xff\xd8\xff\xe0"
MP4_SIGNATURE = b"\0\0\0\x18ftypmp42"


class EndlessUpload:
    """A multipart body that counts the mebibytes that the server has read."""

    def __init__(self, signature):
        self.signature = signature
        self.read_mebibytes = 0

    async def __aiter__(self):
        yield PART_START + self.signature
        while True:
            self.read_mebibytes += 1
            yield bytes(1024**2)


async def test_anonymous_upload_is_refused_before_body_is_read(anonymous):
    body = EndlessUpload(JPEG_SIGNATURE)

    response = await anonymous.post("/media", content=body, headers=HEADERS)

    assert (response.status_code, body.read_mebibytes) == (401, 0)


async def test_declared_oversize_is_refused_before_body_is_read(rider):
    body = EndlessUpload(MP4_SIGNATURE)

    response = await rider.post(
        "/media", content=body, headers={**HEADERS, "Content-Length": "500000000"}
    )

    assert (response.status_code, body.read_mebibytes) == (413, 0)


@pytest.mark.parametrize(
    ("signature", "expected"),
    [
        (JPEG_SIGNATURE, (413, "photo_too_large", 10)),
        (MP4_SIGNATURE, (413, "video_too_large", 100)),
    ],
)
async def test_reading_stops_at_limit_of_kind(rider, signature, expected):
    body = EndlessUpload(signature)

    response = await rider.post("/media", content=body, headers=HEADERS)

    assert (response.status_code, response.json()["code"], body.read_mebibytes) == expected


async def test_100_mib_upload_allocates_under_10_mib(rider):
    tracemalloc.start()
    await rider.post("/media", content=EndlessUpload(MP4_SIGNATURE), headers=HEADERS)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 10 * 1024**2


async def test_transfer_holds_no_database_connection(rider, context):
    connection_counts = []

    async def generate_body():
        yield PART_START
        connection_counts.append(context.engine.pool.checkedout())
        yield build_photo() + BODY_END

    await rider.post("/media", content=generate_body(), headers=HEADERS)

    assert connection_counts == [0]


async def test_body_split_into_single_bytes_is_accepted(rider):
    async def generate_body():
        for byte in PART_START + build_photo((8, 8)) + BODY_END:
            yield bytes([byte])

    response = await rider.post("/media", content=generate_body(), headers=HEADERS)

    assert response.status_code == 201


async def test_other_form_fields_are_ignored(rider):
    response = await rider.post("/media", data={"note": "a"}, files={"file": build_photo()})

    assert response.status_code == 201


@pytest.mark.parametrize(
    "request_options",
    [
        pytest.param({"json": {}}, id="json"),
        pytest.param({"files": {"photo": b"a"}}, id="other-field"),
        pytest.param({"content": b"not multipart", "headers": HEADERS}, id="malformed"),
        pytest.param({"content": PART_START + build_photo(), "headers": HEADERS}, id="incomplete"),
    ],
)
async def test_body_without_complete_file_returns_422(rider, request_options):
    response = await rider.post("/media", **request_options)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_refused_upload_leaves_no_file(upload, settings):
    await upload(b"not a photo")

    assert list(get_staging_directory(settings).iterdir()) == []


async def test_full_account_is_refused_before_body_is_read(rider, save, settings, monkeypatch):
    monkeypatch.setattr(settings, "storage_quota_bytes", 1000)
    await save(build_media(rider.user))
    body = EndlessUpload(JPEG_SIGNATURE)

    response = await rider.post("/media", content=body, headers=HEADERS)

    assert (response.json()["code"], body.read_mebibytes) == ("storage_quota_exceeded", 0)


async def test_parallel_uploads_share_quota(upload, settings, monkeypatch):
    # The photo and its thumbnail take about 1,500 bytes together.
    monkeypatch.setattr(settings, "storage_quota_bytes", 2000)

    responses = await asyncio.gather(*(upload(build_photo()) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 413, 413, 413]


async def test_quota_excludes_other_accounts(upload, stranger, save, settings, monkeypatch):
    monkeypatch.setattr(settings, "storage_quota_bytes", 2000)
    await save(build_media(stranger.user), build_media(stranger.user))

    assert (await upload(build_photo())).status_code == 201


async def test_unwritable_directory_returns_503(upload, settings, monkeypatch, tmp_path):
    (tmp_path / "file").touch()
    monkeypatch.setattr(settings, "media_directory", tmp_path / "file" / "media")

    response = await upload(build_photo())

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
