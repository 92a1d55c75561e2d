import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from dahara.authorities.models import AuthorityAddress
from dahara.core.clock import get_now
from dahara.core.gateways import Gateways
from dahara.gateways import SmtpGateway
from dahara.hazards.tasks import forward_due_reports
from dahara.notifications.models import Notification
from dev.message_log import MessageLog
from dev.smtp_sink import start_smtp_sink
from tests.factories.hazards import build_report, build_report_body, store_layers


@pytest.fixture
async def address(save):
    return await save(AuthorityAddress(code="5515", email="moked@example.com"))


async def get_detail(client, report):
    return (await client.get(f"/hazard-reports/{report.id}")).json()


async def test_email_has_description_map_link_and_media_links(
    context, gateway, rider, save, address
):
    await save(
        build_report(
            rider.user,
            id=UUID("abcdef12-0000-4000-8000-000000000000"),
            description="גדר קרועה\nליד השער",
            media_urls=["/media/a.jpg", "/media/b.mp4"],
            observed_at=datetime(2025, 7, 1, 21, 30, tzinfo=UTC),
        )
    )

    await forward_due_reports(context)

    [message] = gateway.messages
    assert message.to == "moked@example.com"
    assert message.subject == "דיווח על מפגע בשביל: גדר פגומה (ABCDEF12)"
    assert {
        "לכבוד חוף הכרמל,",
        "נצפה בתאריך 02.07.2025 בשעה 00:30",
        "> גדר קרועה",
        "> ליד השער",
        "https://www.google.com/maps/search/?api=1&query=32.70000,35.00000",
        "https://dahara.test/media/a.jpg",
        "https://dahara.test/media/b.mp4",
    } <= set(message.text.splitlines())


async def test_case_o1_report_sent_four_times_is_one_report_and_one_email(
    context, gateway, rider, address
):
    await store_layers(context)
    body = build_report_body()

    await asyncio.gather(*(rider.post("/hazard-reports", json=body) for _ in range(3)))
    await forward_due_reports(context)
    await rider.post("/hazard-reports", json=body)
    await forward_due_reports(context)

    reports = (await rider.get("/hazard-reports")).json()["items"]
    assert [report["status"] for report in reports] == ["forwarded"]
    assert len(gateway.messages) == 1


async def test_two_workers_send_each_report_once(context, gateway, rider, save, address):
    await save(*(build_report(rider.user) for _ in range(6)))

    await asyncio.gather(forward_due_reports(context), forward_due_reports(context))

    assert len({message.subject for message in gateway.messages}) == len(gateway.messages) == 6


async def test_report_is_forwarded_after_smtp_returns(
    context, settings, rider, save, address, tmp_path
):
    log = MessageLog(tmp_path / "messages")
    sink = await start_smtp_sink(log, port=0)
    _, port = sink.sockets[0].getsockname()
    smtp_settings = settings.model_copy(update={"smtp_port": port, "smtp_start_tls": False})
    context.gateways = Gateways(email=SmtpGateway(smtp_settings), sms=None)
    report = await save(build_report(rider.user))
    sink.close()

    await forward_due_reports(context)
    during_outage = await get_detail(rider, report)
    async with await start_smtp_sink(log, port=port):
        with time_machine.travel(get_now() + timedelta(seconds=16)):
            await forward_due_reports(context)

    assert (during_outage["status"], during_outage["isDeliveryDelayed"]) == ("submitted", True)
    assert (await get_detail(rider, report))["status"] == "forwarded"
    assert [message.to for message in log.read_messages()] == ["moked@example.com"]


async def test_retry_waits_longer_after_repeated_failures(context, gateway, rider, save, address):
    await save(build_report(rider.user, forward_failure_count=50))
    gateway.is_available = False
    await forward_due_reports(context)
    gateway.is_available = True
    message_counts = []

    for minutes in (14, 16):
        with time_machine.travel(get_now() + timedelta(minutes=minutes)):
            await forward_due_reports(context)
        message_counts.append(len(gateway.messages))

    assert message_counts == [0, 1]


async def test_report_without_address_stays_submitted(context, rider, save):
    report = await save(build_report(rider.user))

    await forward_due_reports(context)

    detail = await get_detail(rider, report)
    assert (detail["status"], detail["authority"]["hasAddress"]) == ("submitted", False)


async def test_hidden_report_is_not_forwarded(context, gateway, rider, save, address):
    await save(build_report(rider.user, hidden_at=get_now()))

    await forward_due_reports(context)

    assert gateway.messages == []


async def test_forwarding_notifies_reporter(context, rider, save, address):
    report = await save(build_report(rider.user))

    await forward_due_reports(context)

    async with context.open_read_session() as session:
        notification = (await session.scalars(select(Notification))).one()
    assert (notification.user_id, notification.target_id) == (rider.user.id, report.id)
    assert notification.subject == "forwarded"
