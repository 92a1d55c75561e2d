"""A proposal is created by sending a message with `rideProposal`."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.proposals import queries, service
from dahara.proposals.schemas import ProposalAnswerInput, ProposalDetail, ProposalSummary

router = APIRouter(tags=["proposals"])


@router.get("/groups/{group_id}/proposals")
async def list_upcoming_proposals(
    session: Session, caller: CurrentCaller, group_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[ProposalSummary]:
    """The group's open proposals, soonest first. Members only."""
    return await queries.list_upcoming_proposals(
        session, group_id=group_id, viewer_id=caller.id, query=query
    )


@router.get("/proposals/{proposal_id}")
async def get_proposal(
    session: Session, caller: CurrentCaller, proposal_id: UUID
) -> ProposalDetail:
    return await queries.get_proposal(session, proposal_id=proposal_id, viewer_id=caller.id)


@router.put("/proposals/{proposal_id}/answer", status_code=204)
async def answer_proposal(
    session: Session, caller: CurrentCaller, proposal_id: UUID, body: ProposalAnswerInput
) -> None:
    await service.answer_proposal(
        session, proposal_id=proposal_id, user_id=caller.id, is_going=body.is_going
    )


@router.post("/proposals/{proposal_id}/cancel", status_code=204)
async def cancel_proposal(session: Session, caller: CurrentCaller, proposal_id: UUID) -> None:
    await service.cancel_proposal(session, proposal_id=proposal_id, user_id=caller.id)
