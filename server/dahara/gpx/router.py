from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Request, Response

from dahara.auth.dependencies import StreamingCaller, TokenClaims, load_caller
from dahara.core.dependencies import Context
from dahara.core.errors import TooLargeError
from dahara.gpx.export import build_gpx
from dahara.gpx.parsing import convert_gpx_to_json
from dahara.gpx.schemas import ParsedGpx
from dahara.media.receiving import UPLOAD_OPENAPI, stream_file_field
from dahara.routes.queries import fetch_visible_route
from dahara.tracks.models import read_track
from dahara.tracks.offloading import is_small_track, run_in_process, run_on_body
from dahara.tracks.track import Track
from dahara.tracks.trimming import build_hidden_track_error
from dahara.trips.queries import get_trip_track

# No handler here holds a database connection while it waits for a worker process.
router = APIRouter(tags=["gpx"])

_MAX_FILE_BYTES = 20 * 1024**2


class GpxResponse(Response):
    media_type = "application/gpx+xml"


async def _build_download(
    title: str, track: Track, source_credit: str | None = None
) -> GpxResponse:
    if is_small_track(track):
        document = build_gpx(title, track, source_credit)
    else:
        document = await run_in_process(build_gpx, title, track, source_credit)
    disposition = f"attachment; filename*=UTF-8''{quote(title, safe='')}.gpx"
    return GpxResponse(document, headers={"Content-Disposition": disposition})


@router.post("/gpx/parse", response_model=ParsedGpx, openapi_extra=UPLOAD_OPENAPI)
async def parse_gpx_file(_: StreamingCaller, request: Request) -> Response:
    content = bytearray()
    async for chunk in stream_file_field(request):
        content += chunk
        if len(content) > _MAX_FILE_BYTES:
            raise TooLargeError("gpx_too_large", f"The file exceeds {_MAX_FILE_BYTES} bytes")
    body = await run_on_body(convert_gpx_to_json, content)
    return Response(body, media_type="application/json")


@router.get("/routes/{route_id}/gpx", response_class=GpxResponse)
async def export_route_gpx(context: Context, claims: TokenClaims, route_id: UUID) -> Response:
    async with context.open_read_session() as session:
        caller = await load_caller(session, claims)
        route = await fetch_visible_route(session, route_id=route_id, viewer_id=caller.id)
    return await _build_download(route["title"], read_track(route), route["source_credit"])


@router.get("/trips/{trip_id}/gpx", response_class=GpxResponse)
async def export_trip_gpx(context: Context, claims: TokenClaims, trip_id: UUID) -> Response:
    async with context.open_read_session() as session:
        caller = await load_caller(session, claims)
        title, track = await get_trip_track(session, trip_id=trip_id, viewer_id=caller.id)
    if track is None:
        raise build_hidden_track_error()
    return await _build_download(title, track)
