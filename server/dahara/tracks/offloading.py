"""Keeps the work on large tracks from stalling the event loop."""

import json
from collections.abc import Callable, Coroutine
from typing import Any, TypeVar

from anyio import CapacityLimiter, to_process, to_thread
from fastapi import Request, Response
from fastapi.routing import APIRoute

from dahara.auth.dependencies import BEARER_SCHEME, authenticate_token
from dahara.tracks.schemas import parse_coordinates
from dahara.tracks.track import Track

ResultT = TypeVar("ResultT")

# Below these sizes the work takes about a millisecond, no more than a hand-off would.
_MAX_INLINE_POINT_COUNT = 2000
_MAX_INLINE_BODY_BYTES = 64 * 1024
# Bounds the memory of concurrent imports.
_PROCESS_LIMITER = CapacityLimiter(2)


def is_small_track(track: Track) -> bool:
    return len(track.coordinates) <= _MAX_INLINE_POINT_COUNT


async def run_on_track(function: Callable[[Track], ResultT], track: Track) -> ResultT:
    """Run NumPy and GEOS work, which releases the GIL, in a thread if `track` is large."""
    if is_small_track(track):
        return function(track)
    return await to_thread.run_sync(function, track)


async def run_in_process(function: Callable[..., ResultT], *arguments: object) -> ResultT:
    """Run work that holds the GIL, and so would stall requests even from a thread."""
    return await to_process.run_sync(function, *arguments, limiter=_PROCESS_LIMITER)


async def run_on_body(function: Callable[[bytearray], ResultT], body: bytearray) -> ResultT:
    """Parse a small `body` in a thread, because starting a worker process takes seconds."""
    if len(body) <= _MAX_INLINE_BODY_BYTES:
        return await to_thread.run_sync(function, body)
    return await run_in_process(function, body)


def _parse_track_body(body: bytes) -> Any:
    payload = json.loads(body)
    match payload:
        case {"geometry": {"coordinates": positions} as geometry}:
            geometry["coordinates"] = parse_coordinates(positions)
    return payload


class _TrackRequest(Request):
    async def json(self) -> Any:
        body = await self.body()
        if len(body) <= _MAX_INLINE_BODY_BYTES:
            return await super().json()
        # FastAPI parses a body before it authenticates, and the worker processes are few.
        await authenticate_token(self, await BEARER_SCHEME(self))
        return await run_in_process(_parse_track_body, body)


class TrackRoute(APIRoute):
    """Parses a large JSON body, and its `geometry.coordinates`, in a worker process."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_track_request(request: Request) -> Response:
            return await handle_request(_TrackRequest(request.scope, request.receive))

        return handle_track_request
