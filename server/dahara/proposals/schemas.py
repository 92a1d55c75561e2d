from datetime import datetime
from enum import StrEnum
from uuid import UUID

from dahara.core.schemas import ApiModel, Timestamp, Title
from dahara.routes.schemas import RouteSummary
from dahara.users.schemas import UserSummary


class RideProposalInput(ApiModel):
    starts_at: Timestamp
    meeting_point: Title
    route_id: UUID | None = None


class ProposalStatus(StrEnum):
    OPEN = "open"
    CANCELLED = "cancelled"
    ENDED = "ended"


class ProposalSummary(ApiModel):
    """`route` is null when there is none, and when the caller may not see it (`isRouteHidden`)."""

    id: UUID
    group_id: UUID
    conversation_id: UUID
    organizer: UserSummary | None
    starts_at: datetime
    meeting_point: str
    note: str
    status: ProposalStatus
    route: RouteSummary | None
    is_route_hidden: bool
    going_count: int
    # The caller's answer; null until there is one.
    is_going: bool | None


class ProposalDetail(ProposalSummary):
    group_name: str
    can_cancel: bool
    # The first 100 to answer, less those whom a block hides from the caller.
    riders: list[UserSummary]


class ProposalAnswerInput(ApiModel):
    is_going: bool


class ProposalEvent(ApiModel):
    proposal_id: UUID
