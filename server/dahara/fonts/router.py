"""The app's typeface, for the article web view and the live page, which send no token."""

from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse

_FontName = Literal["Heebo-Medium", "Heebo-ExtraBold", "Heebo-Black"]
_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

router = APIRouter(include_in_schema=False)


@router.get("/fonts/{font_name}.ttf")
async def get_font(font_name: _FontName) -> FileResponse:
    return FileResponse(Path(__file__).with_name(f"{font_name}.ttf"), headers=_HEADERS)
