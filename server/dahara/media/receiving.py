"""Streams a multipart upload to disk. FastAPI's `UploadFile` would spool it before any check."""

from collections.abc import AsyncIterator
from pathlib import Path

import aiofiles
from fastapi import Request
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from dahara.core.errors import InvalidInputError
from dahara.media.limits import check_file_size
from dahara.media.models import MediaKind

_SIGNATURE_BYTES = 12
# These still-image formats share the container of MP4.
_IMAGE_BRANDS = (b"heic", b"heix", b"heim", b"heis", b"hevc", b"mif1", b"msf1", b"avif", b"avis")
# A handler reads the body itself, so FastAPI cannot derive its description.
UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


async def receive_upload(request: Request, path: Path) -> MediaKind:
    """Write the field `file` to `path`, stopping as soon as it exceeds the limit of its kind."""
    signature = b""
    size_bytes = 0
    async with aiofiles.open(path, "wb") as file:
        async for chunk in stream_file_field(request):
            signature += chunk[: _SIGNATURE_BYTES - len(signature)]
            size_bytes += len(chunk)
            check_file_size(_detect_kind(signature), size_bytes)
            await file.write(chunk)
    return _detect_kind(signature)


def _detect_kind(signature: bytes) -> MediaKind:
    is_video = signature[4:8] == b"ftyp" and signature[8:12] not in _IMAGE_BRANDS
    return MediaKind.VIDEO if is_video else MediaKind.PHOTO


class _FileFieldCollector:
    """The parser's callbacks. They buffer the data of the first part named `file`."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []
        self.is_complete = False
        self._is_in_file = False
        self._header_value = b""

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def finish_header(self) -> None:
        value, options = parse_options_header(self._header_value)
        self._header_value = b""
        if value == b"form-data" and options.get(b"name") == b"file":
            self._is_in_file = not self.is_complete

    def append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._is_in_file:
            self.chunks.append(data[start:end])

    def finish_part(self) -> None:
        self.is_complete |= self._is_in_file
        self._is_in_file = False


async def stream_file_field(request: Request) -> AsyncIterator[bytes]:
    error = InvalidInputError("invalid_input", "The body must be multipart with a complete `file`")
    _, options = parse_options_header(request.headers.get("content-type"))
    if b"boundary" not in options:
        raise error
    collector = _FileFieldCollector()
    try:
        parser = MultipartParser(
            options[b"boundary"],
            {
                "on_header_value": collector.append_header_value,
                "on_header_end": collector.finish_header,
                "on_part_data": collector.append_part_data,
                "on_part_end": collector.finish_part,
            },
        )
        async for body_chunk in request.stream():
            parser.write(body_chunk)
            yield b"".join(collector.chunks)
            collector.chunks.clear()
    except (FormParserError, ClientDisconnect) as cause:
        raise error from cause
    if not collector.is_complete:
        raise error
