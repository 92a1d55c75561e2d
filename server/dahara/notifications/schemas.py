from datetime import datetime
from uuid import UUID

from dahara.core.schemas import ApiModel, Timestamp
from dahara.notifications.models import NotificationKind
from dahara.users.schemas import UserSummary


class NotificationItem(ApiModel):
    id: UUID
    kind: NotificationKind
    actor: UserSummary | None
    target_id: UUID
    subject: str
    created_at: datetime
    read_at: datetime | None


class UnreadNotificationCount(ApiModel):
    unread_count: int


class NotificationsRead(ApiModel):
    """`until` is the `createdAt` of the newest one shown, so that a later one stays unread."""

    until: Timestamp
