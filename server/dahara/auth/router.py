from fastapi import APIRouter, Request

from dahara.auth import codes, refresh_tokens, service
from dahara.auth.schemas import (
    CodeRequest,
    CodeVerification,
    RefreshRequest,
    SentCode,
    SignInMethods,
    TokenPair,
)
from dahara.core.dependencies import Context, Session

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/methods")
async def get_sign_in_methods(context: Context) -> SignInMethods:
    return SignInMethods(email=True, phone=context.gateways.sms is not None)


@router.post("/request-code")
async def request_code(context: Context, request: Request, body: CodeRequest) -> SentCode:
    client_address = request.client.host if request.client else ""
    await codes.send_code(context, request=body, client_address=client_address)
    return SentCode(destination=body.destination)


@router.post("/verify")
async def verify_code(context: Context, body: CodeVerification) -> TokenPair:
    return await service.sign_in(context, verification=body)


@router.post("/refresh")
async def refresh_token_pair(context: Context, body: RefreshRequest) -> TokenPair:
    return await refresh_tokens.rotate_refresh_token(context, refresh_token=body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(context: Context, session: Session, body: RefreshRequest) -> None:
    await refresh_tokens.revoke_token_family(
        session, context.settings, refresh_token=body.refresh_token
    )
