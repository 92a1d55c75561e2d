from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.schemas import ApiModel
from dahara.notifications.models import Notification, NotificationKind
from dahara.realtime.events import emit_after_commit


class NotificationEvent(ApiModel):
    kind: NotificationKind
    target_id: UUID


def notify_users(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    target_id: UUID,
    actor_id: UUID | None = None,
    subject: str = "",
) -> None:
    session.add_all(
        Notification(
            user_id=user_id, kind=kind, target_id=target_id, actor_id=actor_id, subject=subject
        )
        for user_id in user_ids
    )
    payload = NotificationEvent(kind=kind, target_id=target_id)
    emit_after_commit(session, user_ids=user_ids, event="notification:new", payload=payload)


async def withdraw_notifications(
    session: AsyncSession,
    *,
    target_id: UUID,
    kind: NotificationKind | None = None,
    user_ids: Collection[UUID] | None = None,
    actor_id: UUID | None = None,
) -> None:
    """Delete the notifications about `target_id` that match every given argument."""
    statement = delete(Notification).where(Notification.target_id == target_id)
    if kind is not None:
        statement = statement.where(Notification.kind == kind)
    if user_ids is not None:
        statement = statement.where(Notification.user_id.in_(user_ids))
    if actor_id is not None:
        statement = statement.where(Notification.actor_id == actor_id)
    await session.execute(statement)
