from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from dahara.chat.schemas import MessageCreate
from dahara.core.schemas import ApiModel, limit_text


class SocketCredentials(ApiModel):
    token: Annotated[str, limit_text(2000)]


class JoinRequest(ApiModel):
    group_id: UUID | None = None
    conversation_id: UUID | None = None

    @model_validator(mode="after")
    def check_target(self) -> Self:
        if (self.group_id is None) == (self.conversation_id is None):
            raise ValueError("exactly one of groupId and conversationId is required")
        return self


class JoinResult(ApiModel):
    conversation_id: UUID
    last_sequence: int


class SendRequest(MessageCreate):
    conversation_id: UUID
