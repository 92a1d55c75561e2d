from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from dahara.authorities.schemas import Authority
from dahara.businesses.models import BusinessType
from dahara.core.emails import Email
from dahara.core.enums import Region
from dahara.core.pagination import PageQuery
from dahara.core.schemas import NO_NUL, ApiModel, SearchQuery, limit_text
from dahara.hazards.models import HazardStatus
from dahara.hazards.schemas import HazardText
from dahara.moderation.models import CaseStatus, FlagReason, FlagTargetType
from dahara.users.schemas import UserSummary

AuthorityCode = Annotated[str, limit_text(20, min_length=1), NO_NUL]


class EditorCounts(ApiModel):
    """The items that wait for an editor. Counting stops at 100."""

    report_count: int
    case_count: int
    claim_count: int


class EditorSearchQuery(PageQuery):
    q: SearchQuery | None = None


class ReportQueueQuery(PageQuery):
    """Oldest first while open, newest first once resolved or rejected."""

    status: HazardStatus = HazardStatus.SUBMITTED


class ReportAuthorityUpdate(ApiModel):
    code: AuthorityCode


class ReportStatusUpdate(ApiModel):
    """The reporter sees `note`."""

    status: Literal["forwarded", "resolved", "rejected"]
    note: HazardText = ""


class CaseQueueQuery(PageQuery):
    """Oldest first while pending, newest first once decided."""

    status: CaseStatus = CaseStatus.PENDING


class ModerationCaseItem(ApiModel):
    """`reasons` has one entry for each flag that no restore has dismissed."""

    id: UUID
    target_type: FlagTargetType
    target_id: UUID
    status: CaseStatus
    status_changed_at: datetime
    hidden_reason: FlagReason | None
    reasons: list[FlagReason]
    title: str
    text: str
    media_urls: list[str]
    author: UserSummary | None


class VisibilityDecision(ApiModel):
    """A null `hiddenReason` restores the item and dismisses its flags."""

    hidden_reason: FlagReason | None


class EditorAdQuery(EditorSearchQuery):
    only_hidden: bool = False


class EditorAd(ApiModel):
    id: UUID
    title: str
    description: str
    price_ils: int
    region: Region
    photo_urls: list[str]
    created_at: datetime
    hidden_at: datetime | None
    seller: UserSummary


class PendingClaim(ApiModel):
    """`isByOwner` marks an owner's request for the verified mark."""

    id: UUID
    created_at: datetime
    note: str
    business_id: UUID
    business_name: str
    business_type: BusinessType
    business_phone: str
    is_by_owner: bool
    claimant: UserSummary


class AuthorityContact(Authority):
    """`id` equals `code`."""

    id: str
    email: str | None


class AuthorityAddressUpdate(ApiModel):
    """A null `email` stops forwarding."""

    email: Email | None


class EditorAccountQuery(EditorSearchQuery):
    """`q` is part of a name, or a whole e-mail address or phone number."""

    only_suspended: bool = False


class EditorAccount(UserSummary):
    region: Region | None
    is_editor: bool
    created_at: datetime
    suspended_at: datetime | None
    hidden_at: datetime | None


class SuspensionUpdate(ApiModel):
    is_suspended: bool


class EditorActionItem(ApiModel):
    id: UUID
    created_at: datetime
    action: str
    summary: str
    editor_name: str | None
    account_name: str | None
