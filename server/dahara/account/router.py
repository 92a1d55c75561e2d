from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from dahara.account.deletion import delete_account
from dahara.account.export import stream_export
from dahara.auth.dependencies import AnyCaller, TokenClaims
from dahara.core.dependencies import Context, Session

router = APIRouter(tags=["account"])


@router.get("/me/export")
async def export_my_data(context: Context, caller: AnyCaller) -> StreamingResponse:
    return StreamingResponse(
        stream_export(context, user_id=caller.id),
        media_type="application/json",
        headers={
            "Content-Disposition": 'attachment; filename="dahara.json"',
            "Cache-Control": "no-store",
        },
    )


@router.delete("/me", status_code=204)
async def delete_me(session: Session, context: Context, claims: TokenClaims) -> None:
    """A replay succeeds, so that an app that lost the first response still clears the phone."""
    await delete_account(session, context.settings, claims=claims)
