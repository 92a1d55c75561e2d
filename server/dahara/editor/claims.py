"""The queue of business claims, oldest first."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.claims import approve_claim, reject_claim
from dahara.businesses.models import Business, BusinessClaim, ClaimStatus
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.editor.action_log import record_editor_action
from dahara.editor.schemas import PendingClaim
from dahara.editor.user_summaries import USER_COLUMNS, nest_users
from dahara.users.models import User

_PENDING_CLAIMS = PagedStatement(
    select(
        BusinessClaim.id,
        BusinessClaim.created_at,
        BusinessClaim.note,
        BusinessClaim.business_id,
        Business.name.label("business_name"),
        Business.type.label("business_type"),
        Business.phone.label("business_phone"),
        Business.owner_id.is_not_distinct_from(User.id).label("is_by_owner"),
        *USER_COLUMNS,
    )
    .join(Business, Business.id == BusinessClaim.business_id)
    .join(User, User.id == BusinessClaim.user_id)
    .where(BusinessClaim.status == ClaimStatus.PENDING),
    sort_keys=[BusinessClaim.created_at, BusinessClaim.id],
    is_descending=False,
)


async def list_claims(session: AsyncSession, *, query: PageQuery) -> Page[PendingClaim]:
    rows, next_cursor = await _PENDING_CLAIMS.fetch_page(session, query=query)
    return Page[PendingClaim].model_validate(
        {"items": nest_users(rows, field_name="claimant"), "next_cursor": next_cursor}
    )


async def decide_claim(
    session: AsyncSession, *, claim_id: UUID, editor_id: UUID, is_approved: bool
) -> None:
    apply_decision = approve_claim if is_approved else reject_claim
    business = await apply_decision(session, claim_id=claim_id)
    record_editor_action(
        session,
        editor_id=editor_id,
        action="approve_claim" if is_approved else "reject_claim",
        target_id=business.id,
        summary=business.name,
        account_id=await session.scalar(select(BusinessClaim.user_id).filter_by(id=claim_id)),
    )
