from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.chat.access import list_group_reader_ids
from dahara.core.clock import get_now
from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError, ForbiddenError, InvalidInputError
from dahara.groups.models import Group
from dahara.notifications.models import NotificationKind
from dahara.notifications.sending import notify_users, withdraw_notifications
from dahara.proposals.models import ProposalAnswer, RideProposal
from dahara.proposals.queries import IS_GOING, get_proposal, get_status
from dahara.proposals.schemas import (
    ProposalDetail,
    ProposalEvent,
    ProposalStatus,
    RideProposalInput,
)
from dahara.realtime.events import emit_after_commit
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to

_MAX_LEAD_TIME = timedelta(days=366)


async def _check_input(
    session: AsyncSession, *, organizer_id: UUID, body: RideProposalInput
) -> None:
    if not get_now() < body.starts_at < get_now() + _MAX_LEAD_TIME:
        raise InvalidInputError("proposal_time_invalid", "startsAt must be within the next year")
    if body.route_id and not await session.scalar(
        select(Route.id).where(Route.id == body.route_id, is_route_visible_to(organizer_id))
    ):
        raise InvalidInputError("proposal_route_not_found", f"routeId {body.route_id} is unknown")


async def create_proposal(
    session: AsyncSession, *, group_id: UUID | None, organizer_id: UUID, body: RideProposalInput
) -> UUID:
    """Store the proposal of a message that is being sent. The caller has checked membership."""
    if group_id is None:
        raise InvalidInputError("invalid_input", "rideProposal requires a group's conversation")
    await _check_input(session, organizer_id=organizer_id, body=body)
    proposal = RideProposal(group_id=group_id, **body.model_dump(by_alias=False))
    session.add(proposal)
    await session.flush()
    session.add(ProposalAnswer(proposal_id=proposal.id, user_id=organizer_id, is_going=True))
    reader_ids = await list_group_reader_ids(session, group_id=group_id, sender_id=organizer_id)
    notify_users(
        session,
        user_ids=set(reader_ids) - {organizer_id},
        kind=NotificationKind.RIDE_PROPOSAL,
        target_id=proposal.id,
        actor_id=organizer_id,
        subject=(await session.get_one(Group, group_id)).name,
    )
    return proposal.id


async def _lock_proposal(
    session: AsyncSession, *, proposal_id: UUID, viewer_id: UUID
) -> ProposalDetail:
    """Serialise answers with the cancellation, so that everyone who is going is told of it."""
    await acquire_transaction_lock(session, f"proposal:{proposal_id}")
    return await get_proposal(session, proposal_id=proposal_id, viewer_id=viewer_id)


def _require_open(proposal: ProposalDetail) -> None:
    if proposal.status != ProposalStatus.OPEN:
        raise ConflictError("proposal_closed", f"Ride proposal {proposal.id} is {proposal.status}")


async def _announce_change(session: AsyncSession, proposal: ProposalDetail) -> set[UUID]:
    """Return the users who were told."""
    reader_ids = await list_group_reader_ids(
        session,
        group_id=proposal.group_id,
        sender_id=proposal.organizer.id if proposal.organizer else None,
    )
    payload = ProposalEvent(proposal_id=proposal.id)
    emit_after_commit(session, user_ids=reader_ids, event="proposal:updated", payload=payload)
    return set(reader_ids)


async def answer_proposal(
    session: AsyncSession, *, proposal_id: UUID, user_id: UUID, is_going: bool
) -> None:
    proposal = await _lock_proposal(session, proposal_id=proposal_id, viewer_id=user_id)
    if proposal.is_going == is_going:
        return
    _require_open(proposal)
    await session.execute(
        insert(ProposalAnswer)
        .values(proposal_id=proposal_id, user_id=user_id, is_going=is_going)
        .on_conflict_do_update(
            index_elements=[ProposalAnswer.proposal_id, ProposalAnswer.user_id],
            set_={"is_going": is_going},
        )
    )
    await _announce_change(session, proposal)


async def cancel_proposal(session: AsyncSession, *, proposal_id: UUID, user_id: UUID) -> None:
    proposal = await _lock_proposal(session, proposal_id=proposal_id, viewer_id=user_id)
    if not proposal.can_cancel:
        raise ForbiddenError("organizer_required", "Only the organiser or an admin may cancel")
    if proposal.status == ProposalStatus.CANCELLED:
        return
    _require_open(proposal)
    is_this_proposal = RideProposal.id == proposal_id
    await session.execute(
        update(RideProposal).where(is_this_proposal).values(cancelled_at=get_now())
    )
    going_ids = await session.scalars(
        select(ProposalAnswer.user_id).join(RideProposal, IS_GOING).where(is_this_proposal)
    )
    reader_ids = await _announce_change(session, proposal)
    notify_users(
        session,
        user_ids=reader_ids.intersection(going_ids) - {user_id},
        kind=NotificationKind.RIDE_CANCELLED,
        target_id=proposal_id,
        subject=proposal.group_name,
    )


async def delete_proposal(session: AsyncSession, *, proposal_id: UUID) -> None:
    """An open proposal must be cancelled first, which tells the riders who are going."""
    proposal = await session.get_one(RideProposal, proposal_id)
    status = get_status(starts_at=proposal.starts_at, cancelled_at=proposal.cancelled_at)
    if status == ProposalStatus.OPEN:
        raise ConflictError("proposal_open", f"Ride proposal {proposal_id} is not cancelled")
    await withdraw_notifications(session, target_id=proposal_id)
    await session.delete(proposal)
