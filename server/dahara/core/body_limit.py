from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dahara.core.error_handlers import build_error_response
from dahara.core.errors import TooLargeError

DEFAULT_BODY_LIMIT_BYTES = 256 * 1024


class BodyLimitMiddleware:
    """Refuse an oversized body by its Content-Length, or while reading it if it is chunked."""

    def __init__(self, app: ASGIApp, limit_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.limit_bytes_by_path = limit_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        limit_bytes = self.limit_bytes_by_path.get(scope["path"], DEFAULT_BODY_LIMIT_BYTES)
        error = TooLargeError("body_too_large", f"The request body exceeds {limit_bytes} bytes")
        if int(Headers(scope=scope).get("content-length", 0)) > limit_bytes:
            await build_error_response(error)(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_bytes:
                raise error
            return message

        await self.app(scope, receive_within_limit, send)
