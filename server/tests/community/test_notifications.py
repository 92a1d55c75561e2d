from datetime import timedelta
from uuid import uuid4

from dahara.core.clock import get_now
from dahara.notifications.models import Notification, NotificationKind
from dahara.notifications.tasks import delete_old_notifications
from tests.factories.users import build_block


def build_notification(user, *, subject="", age_days=0, actor=None):
    return Notification(
        user_id=user.id,
        kind=NotificationKind.JOIN_REQUEST,
        actor_id=actor.id if actor else None,
        target_id=uuid4(),
        subject=subject,
        created_at=get_now() - timedelta(days=age_days),
    )


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_list_has_only_own_notifications_newest_first(rider, stranger, save, list_values):
    await save(
        build_notification(rider.user, subject="old", age_days=2),
        build_notification(rider.user, subject="new"),
        build_notification(stranger.user),
    )

    assert await list_values(rider, "/notifications", "subject") == ["new", "old"]


async def test_notification_names_its_actor(rider, stranger, save, list_values):
    await save(build_notification(rider.user, actor=stranger.user))

    assert await list_values(rider, "/notifications", "actor") == [
        {"id": str(stranger.user.id), "displayName": "יואב", "avatarUrl": None}
    ]


async def test_marking_read_leaves_later_notifications_unread(rider, save, list_values):
    await save(build_notification(rider.user, age_days=1))
    [until] = await list_values(rider, "/notifications", "createdAt")
    await save(build_notification(rider.user))

    await rider.post("/notifications/read", json={"until": until})

    assert await get_unread_count(rider) == 1


async def test_marking_read_does_not_affect_another_user(rider, stranger, save):
    await save(build_notification(stranger.user))

    await rider.post("/notifications/read", json={"until": get_now().isoformat()})

    assert await get_unread_count(stranger) == 1


async def test_blocked_actor_is_neither_listed_nor_counted(rider, stranger, save, list_values):
    await save(build_notification(rider.user, actor=stranger.user))
    await save(build_block(rider.user, stranger.user))

    assert await list_values(rider, "/notifications", "id") == []
    assert await get_unread_count(rider) == 0


async def test_sweep_deletes_notifications_after_90_days(rider, save, context, list_values):
    await save(*(build_notification(rider.user, subject=str(n), age_days=n) for n in (89, 91)))

    await delete_old_notifications(context)

    assert await list_values(rider, "/notifications", "subject") == ["89"]
