from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, and_, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.access import IS_MESSAGE_VISIBLE
from dahara.chat.models import Message
from dahara.core.clock import get_now
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import RowDict, fetch_rows, find_row
from dahara.core.statements import VIEWER_ID
from dahara.friends.predicates import is_unblocked_for
from dahara.groups.models import Group
from dahara.groups.predicates import is_group_open_to, select_admin_ids, select_member_ids
from dahara.proposals.models import ProposalAnswer, RideProposal
from dahara.proposals.schemas import ProposalDetail, ProposalStatus, ProposalSummary
from dahara.routes.models import Route
from dahara.routes.queries import SELECT_ROUTE_SUMMARIES, build_route_summaries
from dahara.users.columns import AUTHOR_COLUMNS, extract_user_summary
from dahara.users.models import User

# A ride rarely leaves on time, and latecomers still need its meeting point and route.
OPEN_AFTER_START = timedelta(hours=3)
_MAX_LISTED_RIDER_COUNT = 100

# The answer of someone who has left the group no longer counts.
IS_GOING = and_(
    ProposalAnswer.proposal_id == RideProposal.id,
    ProposalAnswer.is_going,
    ProposalAnswer.user_id.in_(select_member_ids(RideProposal.group_id).correlate(RideProposal)),
)

_GOING_COUNT = select(func.count()).select_from(ProposalAnswer).where(IS_GOING)
_VIEWER_ANSWER = select(ProposalAnswer.is_going).where(
    ProposalAnswer.proposal_id == RideProposal.id, ProposalAnswer.user_id == VIEWER_ID
)

_SELECT_PROPOSALS: Select[Any] = (
    select(
        *RideProposal.__table__.c,
        Message.conversation_id,
        Message.sender_id,
        Message.text.label("note"),
        *AUTHOR_COLUMNS,
        _GOING_COUNT.correlate(RideProposal).scalar_subquery().label("going_count"),
        _VIEWER_ANSWER.correlate(RideProposal).scalar_subquery().label("is_going"),
    )
    .select_from(RideProposal)
    .join(Group, Group.id == RideProposal.group_id)
    .join(Message, Message.proposal_id == RideProposal.id)
    .outerjoin(User, User.id == Message.sender_id)
    .where(is_group_open_to(VIEWER_ID), IS_MESSAGE_VISIBLE)
)

_SELECT_PROPOSAL = _SELECT_PROPOSALS.add_columns(
    Group.name.label("group_name"),
    or_(
        Message.sender_id.is_not_distinct_from(VIEWER_ID),
        VIEWER_ID.in_(select_admin_ids(RideProposal.group_id).correlate(RideProposal)),
    ).label("can_cancel"),
).where(RideProposal.id == bindparam("proposal_id"))

_UPCOMING_PROPOSALS = PagedStatement(
    _SELECT_PROPOSALS.where(
        RideProposal.group_id == bindparam("group_id"),
        RideProposal.starts_at > bindparam("earliest_start"),
        RideProposal.cancelled_at.is_(None),
    ),
    sort_keys=[RideProposal.starts_at, RideProposal.id],
    is_descending=False,
)

_SELECT_OPEN_GROUP = select(Group.id).where(
    Group.id == bindparam("group_id"), is_group_open_to(VIEWER_ID)
)

_SELECT_ROUTES = SELECT_ROUTE_SUMMARIES.where(
    Route.id == any_(bindparam("route_ids", type_=ARRAY(Uuid)))
)

_SELECT_RIDERS = (
    select(User.id, *AUTHOR_COLUMNS)
    .join(ProposalAnswer, ProposalAnswer.user_id == User.id)
    .join(RideProposal, IS_GOING)
    .where(
        RideProposal.id == bindparam("proposal_id"), is_unblocked_for(User.id, viewer_id=VIEWER_ID)
    )
    .order_by(ProposalAnswer.created_at)
    .limit(_MAX_LISTED_RIDER_COUNT)
)


def get_status(*, starts_at: datetime, cancelled_at: datetime | None) -> ProposalStatus:
    if cancelled_at:
        return ProposalStatus.CANCELLED
    return ProposalStatus.OPEN if starts_at + OPEN_AFTER_START > get_now() else ProposalStatus.ENDED


async def _complete_proposals(
    session: AsyncSession, proposals: list[RowDict], *, viewer_id: UUID
) -> list[dict[str, Any]]:
    """Add each route as `viewer_id` may see it now, whatever its visibility was when proposed."""
    routes = {}
    if route_ids := [proposal["route_id"] for proposal in proposals if proposal["route_id"]]:
        rows = await fetch_rows(
            session, _SELECT_ROUTES, {"route_ids": route_ids, "viewer_id": viewer_id}
        )
        routes = {route.id: route for route in build_route_summaries(rows)}
    for proposal in proposals:
        route_id = proposal["route_id"]
        proposal["route"] = routes.get(route_id)
        proposal["is_route_hidden"] = route_id is not None and route_id not in routes
        proposal["organizer"] = extract_user_summary(proposal, id_name="sender_id")
        proposal["status"] = get_status(
            starts_at=proposal["starts_at"], cancelled_at=proposal["cancelled_at"]
        )
    return proposals


async def get_proposal(
    session: AsyncSession, *, proposal_id: UUID, viewer_id: UUID
) -> ProposalDetail:
    values = {"proposal_id": proposal_id, "viewer_id": viewer_id}
    rows = await fetch_rows(session, _SELECT_PROPOSAL, values)
    if not rows:
        raise NotFoundError("Ride proposal", proposal_id)
    [proposal] = await _complete_proposals(session, rows, viewer_id=viewer_id)
    riders = await fetch_rows(session, _SELECT_RIDERS, values)
    return ProposalDetail.model_validate(proposal | {"riders": riders})


async def list_upcoming_proposals(
    session: AsyncSession, *, group_id: UUID, viewer_id: UUID, query: PageQuery
) -> Page[ProposalSummary]:
    values = {"group_id": group_id, "viewer_id": viewer_id}
    rows, next_cursor = await _UPCOMING_PROPOSALS.fetch_page(
        session, query=query, earliest_start=get_now() - OPEN_AFTER_START, **values
    )
    # Any row proves membership, which saves this query.
    if not rows and not await find_row(session, _SELECT_OPEN_GROUP, values):
        raise NotFoundError("Group", group_id)
    items = await _complete_proposals(session, rows, viewer_id=viewer_id)
    return Page[ProposalSummary].model_validate({"items": items, "next_cursor": next_cursor})
