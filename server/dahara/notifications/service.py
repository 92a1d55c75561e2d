from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import fetch_count
from dahara.core.statements import VIEWER_ID
from dahara.friends.predicates import is_rider_visible_to
from dahara.notifications.models import Notification
from dahara.notifications.schemas import NotificationItem
from dahara.users.columns import AUTHOR_COLUMNS, extract_user_summary
from dahara.users.models import User

_SELECT_NOTIFICATIONS = (
    select(
        Notification.id,
        Notification.kind,
        Notification.actor_id,
        Notification.target_id,
        Notification.subject,
        Notification.created_at,
        Notification.read_at,
        *AUTHOR_COLUMNS,
    )
    .outerjoin(User, User.id == Notification.actor_id)
    .where(
        Notification.user_id == VIEWER_ID,
        or_(Notification.actor_id.is_(None), is_rider_visible_to(VIEWER_ID)),
    )
)
_NOTIFICATIONS = PagedStatement(
    _SELECT_NOTIFICATIONS, sort_keys=[Notification.created_at, Notification.id]
)
_COUNT_UNREAD = _SELECT_NOTIFICATIONS.with_only_columns(func.count(Notification.id)).where(
    Notification.read_at.is_(None)
)


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> Page[NotificationItem]:
    rows, next_cursor = await _NOTIFICATIONS.fetch_page(session, query=query, viewer_id=user_id)
    items = [row | {"actor": extract_user_summary(row, id_name="actor_id")} for row in rows]
    return Page[NotificationItem].model_validate({"items": items, "next_cursor": next_cursor})


async def count_unread_notifications(session: AsyncSession, *, user_id: UUID) -> int:
    return await fetch_count(session, _COUNT_UNREAD, {"viewer_id": user_id})


async def mark_notifications_read(session: AsyncSession, *, user_id: UUID, until: datetime) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
            Notification.created_at <= until,
        )
        .values(read_at=get_now())
    )
