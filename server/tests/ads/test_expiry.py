from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dahara.ads.models import AdStatus
from dahara.ads.tasks import notify_expiring_ads
from dahara.core.clock import get_now
from dahara.notifications.models import Notification
from tests.factories.ads import build_ad


@pytest.fixture
def publish_ad(rider, save, clock):
    async def save_past_ad(*, age, **fields):
        with time_machine.travel(get_now() - age, tick=False):
            return await save(build_ad(rider.user, **fields))

    return save_past_ad


async def list_statuses(client, path):
    return [item["status"] for item in (await client.get(path)).json()["items"]]


async def list_notifications(context):
    async with context.open_read_session() as session:
        return (await session.execute(select(Notification.kind, Notification.subject))).all()


async def test_ad_is_on_the_board_until_its_60th_day_ends(rider, publish_ad):
    await publish_ad(age=timedelta(days=60, minutes=-1))

    assert await list_statuses(rider, "/ads") == ["active"]


async def test_ad_expires_at_60_days_without_the_worker(rider, publish_ad):
    await publish_ad(age=timedelta(days=60))

    assert await list_statuses(rider, "/ads") == []
    assert await list_statuses(rider, "/me/ads") == ["expired"]


async def test_renewal_returns_an_expired_ad_to_the_board(rider, publish_ad):
    ad = await publish_ad(age=timedelta(days=90))

    await rider.put(f"/ads/{ad.id}/status", json={"status": "active"})

    assert await list_statuses(rider, "/ads") == ["active"]


async def test_owner_is_notified_once_three_days_before_expiry(context, publish_ad):
    await publish_ad(age=timedelta(days=57), title="אוכף")

    await notify_expiring_ads(context)
    await notify_expiring_ads(context)

    assert await list_notifications(context) == [("ad_expiring", "אוכף")]


@pytest.mark.parametrize(
    ("age_days", "status"), [(56.9, AdStatus.ACTIVE), (61, AdStatus.ACTIVE), (58, AdStatus.SOLD)]
)
async def test_ad_that_is_not_about_to_expire_is_not_notified(
    context, publish_ad, age_days, status
):
    await publish_ad(age=timedelta(days=age_days), status=status)

    await notify_expiring_ads(context)

    assert await list_notifications(context) == []


async def test_renewed_ad_is_notified_again_before_its_next_expiry(context, rider, publish_ad):
    ad = await publish_ad(age=timedelta(days=58), is_expiry_notified=True)
    await rider.put(f"/ads/{ad.id}/status", json={"status": "active"})

    with time_machine.travel(get_now() + timedelta(days=57)):
        await notify_expiring_ads(context)

    assert len(await list_notifications(context)) == 1


async def test_deleting_an_ad_withdraws_its_expiry_notification(context, rider, publish_ad):
    ad = await publish_ad(age=timedelta(days=58))
    await notify_expiring_ads(context)

    await rider.delete(f"/ads/{ad.id}")

    assert await list_notifications(context) == []
