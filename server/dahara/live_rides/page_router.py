"""The public page and its assets. They need no account and are not part of the app's API."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from dahara.core.dependencies import Session
from dahara.core.errors import NotFoundError
from dahara.live_rides.models import LiveRideLanguage
from dahara.live_rides.page import render_inactive_page, render_ride_page

_ASSET_PATHS = {path.name: path for path in (Path(__file__).parent / "assets").iterdir()}
_ASSET_HEADERS = {"Cache-Control": "public, max-age=3600", "X-Content-Type-Options": "nosniff"}
_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

router = APIRouter(prefix="/live", include_in_schema=False)


@router.get("/assets/{name}")
async def get_live_page_asset(name: str) -> FileResponse:
    if name not in _ASSET_PATHS:
        raise NotFoundError("Asset", name)
    return FileResponse(_ASSET_PATHS[name], headers=_ASSET_HEADERS)


@router.get("/{token}")
async def get_live_page(
    session: Session, token: str, lang: LiveRideLanguage | None = None
) -> HTMLResponse:
    # A damaged link gets the page for an inactive one, and PostgreSQL never sees a NUL.
    html = await render_ride_page(session, token=token, language=lang) if token.isalnum() else None
    if html is None:
        return HTMLResponse(render_inactive_page(lang), 404, _PAGE_HEADERS)
    return HTMLResponse(html, headers=_PAGE_HEADERS)
