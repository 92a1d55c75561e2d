from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from dahara.auth.dependencies import CurrentEditor, authorize_editor
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.editor import accounts, action_log, ads, authorities, cases, claims, counts, reports
from dahara.editor.schemas import (
    AuthorityAddressUpdate,
    AuthorityCode,
    AuthorityContact,
    CaseQueueQuery,
    EditorAccount,
    EditorAccountQuery,
    EditorActionItem,
    EditorAd,
    EditorAdQuery,
    EditorCounts,
    EditorSearchQuery,
    ModerationCaseItem,
    PendingClaim,
    ReportAuthorityUpdate,
    ReportQueueQuery,
    ReportStatusUpdate,
    SuspensionUpdate,
    VisibilityDecision,
)
from dahara.hazards.schemas import HazardReportSummary
from dahara.moderation.models import FlagTargetType

router = APIRouter(prefix="/editor", tags=["editor"], dependencies=[Depends(authorize_editor)])


@router.get("/counts")
async def get_editor_counts(session: Session) -> EditorCounts:
    return await counts.count_waiting_items(session)


@router.get("/hazard-reports")
async def list_editor_reports(
    session: Session, query: Annotated[ReportQueueQuery, Query()]
) -> Page[HazardReportSummary]:
    return await reports.list_reports(session, query=query)


@router.put("/hazard-reports/{report_id}/authority", status_code=204)
async def assign_report_authority(
    session: Session, editor: CurrentEditor, report_id: UUID, body: ReportAuthorityUpdate
) -> None:
    await reports.assign_authority(
        session, report_id=report_id, editor_id=editor.id, code=body.code
    )


@router.put("/hazard-reports/{report_id}/status", status_code=204)
async def set_report_status(
    session: Session, editor: CurrentEditor, report_id: UUID, body: ReportStatusUpdate
) -> None:
    await reports.set_status(session, report_id=report_id, editor_id=editor.id, update=body)


@router.get("/cases")
async def list_moderation_cases(
    session: Session, query: Annotated[CaseQueueQuery, Query()]
) -> Page[ModerationCaseItem]:
    return await cases.list_cases(session, query=query)


@router.get("/cases/{case_id}")
async def get_moderation_case(session: Session, case_id: UUID) -> ModerationCaseItem:
    return await cases.get_case(session, case_id=case_id)


@router.put("/cases/{case_id}/visibility", status_code=204)
async def decide_moderation_case(
    session: Session, editor: CurrentEditor, case_id: UUID, body: VisibilityDecision
) -> None:
    case = await cases.get_case(session, case_id=case_id)
    await cases.set_visibility(
        session,
        target_type=case.target_type,
        target_id=case.target_id,
        hidden_reason=body.hidden_reason,
        editor_id=editor.id,
    )


@router.get("/ads")
async def list_editor_ads(
    session: Session, query: Annotated[EditorAdQuery, Query()]
) -> Page[EditorAd]:
    return await ads.list_ads(session, query=query)


@router.get("/ads/{ad_id}")
async def get_editor_ad(session: Session, ad_id: UUID) -> EditorAd:
    return await ads.get_ad(session, ad_id=ad_id)


@router.put("/ads/{ad_id}/visibility", status_code=204)
async def set_ad_visibility(
    session: Session, editor: CurrentEditor, ad_id: UUID, body: VisibilityDecision
) -> None:
    await cases.set_visibility(
        session,
        target_type=FlagTargetType.AD,
        target_id=ad_id,
        hidden_reason=body.hidden_reason,
        editor_id=editor.id,
    )


@router.get("/claims")
async def list_pending_claims(
    session: Session, query: Annotated[PageQuery, Query()]
) -> Page[PendingClaim]:
    return await claims.list_claims(session, query=query)


@router.post("/claims/{claim_id}/approve", status_code=204)
async def approve_business_claim(session: Session, editor: CurrentEditor, claim_id: UUID) -> None:
    await claims.decide_claim(session, claim_id=claim_id, editor_id=editor.id, is_approved=True)


@router.post("/claims/{claim_id}/reject", status_code=204)
async def reject_business_claim(session: Session, editor: CurrentEditor, claim_id: UUID) -> None:
    await claims.decide_claim(session, claim_id=claim_id, editor_id=editor.id, is_approved=False)


@router.get("/authorities")
async def list_authority_contacts(
    session: Session, query: Annotated[EditorSearchQuery, Query()]
) -> Page[AuthorityContact]:
    return await authorities.list_contacts(session, query=query)


@router.get("/authorities/{code}")
async def get_authority_contact(session: Session, code: AuthorityCode) -> AuthorityContact:
    return await authorities.get_contact(session, code=code)


@router.put("/authorities/{code}/address", status_code=204)
async def set_authority_address(
    session: Session, editor: CurrentEditor, code: AuthorityCode, body: AuthorityAddressUpdate
) -> None:
    await authorities.set_address(session, code=code, email=body.email, editor_id=editor.id)


@router.get("/accounts")
async def list_editor_accounts(
    session: Session, query: Annotated[EditorAccountQuery, Query()]
) -> Page[EditorAccount]:
    return await accounts.list_accounts(session, query=query)


@router.get("/accounts/{user_id}")
async def get_editor_account(session: Session, user_id: UUID) -> EditorAccount:
    return await accounts.get_account(session, user_id=user_id)


@router.put("/accounts/{user_id}/suspension", status_code=204)
async def set_account_suspension(
    session: Session, editor: CurrentEditor, user_id: UUID, body: SuspensionUpdate
) -> None:
    await accounts.set_suspension(
        session, user_id=user_id, editor_id=editor.id, is_suspended=body.is_suspended
    )


@router.get("/actions")
async def list_editor_actions(
    session: Session, query: Annotated[PageQuery, Query()]
) -> Page[EditorActionItem]:
    return await action_log.list_actions(session, query=query)
