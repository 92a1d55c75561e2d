from typing import Annotated

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.notifications import service
from dahara.notifications.schemas import (
    NotificationItem,
    NotificationsRead,
    UnreadNotificationCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: Session, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> Page[NotificationItem]:
    return await service.list_notifications(session, user_id=caller.id, query=query)


@router.get("/notifications/unread-count")
async def get_unread_notification_count(
    session: Session, caller: CurrentCaller
) -> UnreadNotificationCount:
    unread_count = await service.count_unread_notifications(session, user_id=caller.id)
    return UnreadNotificationCount(unread_count=unread_count)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    session: Session, caller: CurrentCaller, body: NotificationsRead
) -> None:
    await service.mark_notifications_read(session, user_id=caller.id, until=body.until)
