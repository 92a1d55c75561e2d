"""Claims on listings. A claim gives no rights until an editor approves it.

Each change locks the business first, so that two claims cannot both be approved.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import Business, BusinessClaim, ClaimStatus
from dahara.businesses.predicates import is_business_claimable_by, is_business_visible_to
from dahara.core.clock import get_now
from dahara.core.count_limits import enforce_count_limit
from dahara.core.errors import ConflictError, NotFoundError
from dahara.notifications.models import NotificationKind
from dahara.notifications.sending import notify_users

MAX_PENDING_CLAIM_COUNT = 5

_IS_PENDING = BusinessClaim.status == ClaimStatus.PENDING
_NOTIFICATION_KINDS = {
    ClaimStatus.APPROVED: NotificationKind.CLAIM_APPROVED,
    ClaimStatus.REJECTED: NotificationKind.CLAIM_REJECTED,
}


async def submit_claim(
    session: AsyncSession, *, business_id: UUID, user_id: UUID, note: str
) -> None:
    """Create the user's claim, or reopen one that was decided."""
    is_claimable = await session.scalar(
        select(is_business_claimable_by(user_id))
        .where(Business.id == business_id, is_business_visible_to(user_id))
        .with_for_update()
    )
    if is_claimable is None:
        raise NotFoundError("Business", business_id)
    if not is_claimable:
        raise ConflictError("business_owned", f"Business {business_id} already has an owner")
    await enforce_count_limit(
        session,
        BusinessClaim.user_id,
        BusinessClaim.business_id != business_id,
        _IS_PENDING,
        owner_id=user_id,
        limit=MAX_PENDING_CLAIM_COUNT,
        error_code="too_many_claims",
    )

    claim = await session.scalar(
        select(BusinessClaim).filter_by(business_id=business_id, user_id=user_id)
    ) or BusinessClaim(business_id=business_id, user_id=user_id)
    if claim.status != ClaimStatus.PENDING:
        claim.status = ClaimStatus.PENDING
        claim.created_at = get_now()
    claim.note = note
    session.add(claim)


async def withdraw_claim(session: AsyncSession, *, business_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(BusinessClaim).filter_by(business_id=business_id, user_id=user_id).where(_IS_PENDING)
    )


async def _lock_pending_claim(
    session: AsyncSession, *, claim_id: UUID
) -> tuple[BusinessClaim, Business]:
    business = await session.scalar(
        select(Business)
        .join(BusinessClaim)
        .where(BusinessClaim.id == claim_id)
        .with_for_update(of=Business)
    )
    claim = await session.get(BusinessClaim, claim_id, with_for_update=True, populate_existing=True)
    if business is None or claim is None:
        raise NotFoundError("Claim", claim_id)
    if claim.status != ClaimStatus.PENDING:
        raise ConflictError("claim_decided", f"Claim {claim_id} is already {claim.status}")
    return claim, business


def _record_decision(
    session: AsyncSession, *, claim: BusinessClaim, business: Business, status: ClaimStatus
) -> None:
    claim.status = status
    notify_users(
        session,
        user_ids=[claim.user_id],
        kind=_NOTIFICATION_KINDS[status],
        target_id=business.id,
        subject=business.name,
    )


async def approve_claim(session: AsyncSession, *, claim_id: UUID) -> Business:
    """Give the listing to the claimant, mark it verified and reject its other pending claims."""
    claim, business = await _lock_pending_claim(session, claim_id=claim_id)
    business.owner_id = claim.user_id
    business.verified = True
    statement = select(BusinessClaim).where(BusinessClaim.business_id == business.id, _IS_PENDING)
    for pending_claim in (await session.scalars(statement.with_for_update())).all():
        status = ClaimStatus.APPROVED if pending_claim is claim else ClaimStatus.REJECTED
        _record_decision(session, claim=pending_claim, business=business, status=status)
    return business


async def reject_claim(session: AsyncSession, *, claim_id: UUID) -> Business:
    claim, business = await _lock_pending_claim(session, claim_id=claim_id)
    _record_decision(session, claim=claim, business=business, status=ClaimStatus.REJECTED)
    return business
