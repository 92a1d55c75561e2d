from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.schemas import ApiModel
from dahara.groups.models import Group
from dahara.realtime.events import emit_after_commit


class MembershipEvent(ApiModel):
    group_id: UUID
    conversation_id: UUID


def emit_membership_event(
    session: AsyncSession,
    *,
    event: Literal["member:approved", "member:removed"],
    group: Group,
    user_ids: Iterable[UUID],
) -> None:
    """Tell `user_ids` that they gained or lost access to `group`."""
    payload = MembershipEvent(group_id=group.id, conversation_id=group.conversation_id)
    emit_after_commit(session, user_ids=user_ids, event=event, payload=payload)
