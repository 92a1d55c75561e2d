from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dahara.core.enums import Region
from dahara.core.pagination import Page, PageQuery
from dahara.core.schemas import ApiModel, Description
from dahara.media.schemas import MediaUrl
from dahara.proposals.schemas import RideProposalInput
from dahara.users.schemas import UserSummary

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class MessageCreate(ApiModel):
    id: UUID
    text: Description = ""
    media_url: MediaUrl | None = None
    ad_id: UUID | None = None
    ride_proposal: RideProposalInput | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not (self.text or self.media_url or self.ride_proposal):
            raise ValueError("one of text, mediaUrl and rideProposal is required")
        return self


class ChatMessage(ApiModel):
    """Identical for every reader. What depends on the reader is fetched by its id."""

    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID | None
    sender: UserSummary | None
    text: str
    media_url: str | None
    proposal_id: UUID | None
    ad_id: UUID | None
    sent_at: datetime
    deleted_at: datetime | None
    hidden_at: datetime | None


class MessageListQuery(PageQuery):
    """Newest first; oldest first when `after` is given. Both bounds are exclusive."""

    after: SequenceNumber | None = None
    before: SequenceNumber | None = None


class MessagePage(Page[ChatMessage]):
    """`lastSequence` is read before the items, so every message up to it was already stored."""

    last_sequence: int


class ConversationGroup(ApiModel):
    id: UUID
    name: str
    region: Region
    photo_url: str | None


class ConversationDetail(ApiModel):
    """A direct conversation has no `group`, and no `peer` once that account is deleted."""

    id: UUID
    group: ConversationGroup | None
    peer: UserSummary | None


class InboxItem(ConversationDetail):
    last_message: ChatMessage | None
    unread_count: int


class UnreadMessageCount(ApiModel):
    count: int


class ReadMarkerInput(ApiModel):
    sequence: SequenceNumber
