"""Six-digit sign-in codes. No database connection is held while sending or hashing one."""

import asyncio
import secrets
from datetime import timedelta
from uuid import UUID

import structlog
from passlib.hash import pbkdf2_sha256
from sqlalchemy import select, update

from dahara.auth.models import SignInCode
from dahara.auth.rate_limits import enforce_code_rate_limits, get_client_network
from dahara.auth.schemas import CodeRequest
from dahara.auth.signing import compute_digest
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.errors import InvalidInputError, UnavailableError
from dahara.core.gateways import DeliveryError, Gateways

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5

_EMAIL_SUBJECT = "קוד הכניסה לדהרה | Your Dahara code"
_EMAIL_TEXT = """קוד הכניסה לדהרה: {code}
הקוד תקף ל-10 דקות. אם לא ביקשת קוד, אפשר להתעלם מההודעה.

Your Dahara sign-in code: {code}
It is valid for 10 minutes. If you did not ask for a code, ignore this message.
"""
# Within the 70 characters of one Unicode SMS segment.
_SMS_TEXT = "קוד הכניסה לדהרה: {code}\nYour Dahara code: {code}"

logger = structlog.get_logger()


async def send_code(context: AppContext, *, request: CodeRequest, client_address: str) -> None:
    """Send a new code, which replaces the earlier codes of the destination."""
    settings = context.settings
    if request.phone and context.gateways.sms is None:
        raise InvalidInputError("phone_sign_in_unavailable", "SMS_GATEWAY_URL is not configured")
    code = f"{secrets.randbelow(1_000_000):06}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, compute_digest(settings, code))
    destination_digest = compute_digest(settings, request.destination)
    address_digest = compute_digest(settings, get_client_network(client_address))
    async with context.open_transaction() as session:
        await enforce_code_rate_limits(
            session, settings, destination_digest=destination_digest, address_digest=address_digest
        )
        row = SignInCode(
            destination_digest=destination_digest,
            address_digest=address_digest,
            code_hash=code_hash,
        )
        session.add(row)
    try:
        await _deliver_code(context.gateways, request, code)
    except DeliveryError as error:
        logger.error("code_delivery_failed", reason=str(error))
        async with context.open_transaction() as session:
            await session.execute(
                update(SignInCode).where(SignInCode.id == row.id).values(destination_digest=None)
            )
        raise UnavailableError("delivery_failed", "The gateway did not accept the code") from error


async def consume_code(context: AppContext, *, destination: str, code: str) -> None:
    """Mark `code` as used, or raise unless it is the valid code of `destination`."""
    row = await _count_attempt(context, destination)
    code_digest = compute_digest(context.settings, code)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code_digest, row.code_hash):
        raise InvalidInputError("invalid_code", "code does not match")
    if not await _mark_code_used(context, row.id):
        raise InvalidInputError("code_expired", "code was already used")


async def _deliver_code(gateways: Gateways, request: CodeRequest, code: str) -> None:
    if request.email:
        await gateways.email.send_email(
            to=request.email, subject=_EMAIL_SUBJECT, text=_EMAIL_TEXT.format(code=code)
        )
    elif gateways.sms:
        await gateways.sms.send_sms(to=request.destination, text=_SMS_TEXT.format(code=code))


async def _count_attempt(context: AppContext, destination: str) -> SignInCode:
    """Commit the attempt before the comparison, so that parallel guesses share the limit."""
    statement = (
        select(SignInCode)
        .where(SignInCode.destination_digest == compute_digest(context.settings, destination))
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    async with context.open_transaction() as session:
        row = await session.scalar(statement)
        if row is None or row.used_at or row.created_at + CODE_LIFETIME <= get_now():
            raise InvalidInputError("code_expired", "The destination has no unexpired, unused code")
        if row.attempt_count >= MAX_ATTEMPTS:
            raise InvalidInputError("too_many_attempts", f"code had {MAX_ATTEMPTS} failed attempts")
        row.attempt_count += 1
    return row


async def _mark_code_used(context: AppContext, code_id: UUID) -> bool:
    statement = (
        update(SignInCode)
        .where(SignInCode.id == code_id, SignInCode.used_at.is_(None))
        .values(used_at=get_now())
        .returning(SignInCode.id)
    )
    async with context.open_transaction() as session:
        return await session.scalar(statement) is not None
