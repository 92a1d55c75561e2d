import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from dahara.core.gateways import DeliveryError
from dahara.gateways import HttpSmsGateway, SmtpGateway, create_gateways
from dev.gateways import SentMessage


@pytest.fixture
async def sms_server():
    """Records each body and answers with the status in the request's path."""
    bodies = []

    async def handle_request(request):
        bodies.append(await request.json())
        return web.Response(status=int(request.path.strip("/")))

    async with RawTestServer(handle_request) as server:
        server.bodies = bodies
        yield server


async def test_email_arrives_with_hebrew_intact(smtp_settings, message_log):
    await SmtpGateway(smtp_settings).send_email(to="a@example.com", subject="מפגע", text="גדר\n")

    assert message_log.read_messages() == [SentMessage("a@example.com", "גדר\n", "מפגע")]


async def test_line_break_in_subject_stays_text(smtp_settings, message_log):
    subject = "Fence\r\nBcc: b@example.com"

    await SmtpGateway(smtp_settings).send_email(to="a@example.com", subject=subject, text="a\n")

    assert message_log.read_messages() == [
        SentMessage("a@example.com", "a\n", "Fence Bcc: b@example.com")
    ]


async def test_email_is_not_sent_in_clear_text_when_tls_is_required(smtp_settings):
    gateway = SmtpGateway(smtp_settings.model_copy(update={"smtp_start_tls": True}))

    with pytest.raises(DeliveryError):
        await gateway.send_email(to="a@example.com", subject="a", text="a")


async def test_stopped_smtp_server_raises_delivery_error(smtp_settings, smtp_sink):
    smtp_sink.close()

    with pytest.raises(DeliveryError):
        await SmtpGateway(smtp_settings).send_email(to="a@example.com", subject="a", text="a")


async def test_sms_is_posted_as_json(sms_server):
    await HttpSmsGateway(str(sms_server.make_url("/202"))).send_sms(to="+972502345678", text="קוד")

    assert sms_server.bodies == [{"to": "+972502345678", "text": "קוד"}]


async def test_refused_sms_raises_delivery_error(sms_server):
    gateway = HttpSmsGateway(str(sms_server.make_url("/500")))

    with pytest.raises(DeliveryError, match="status 500"):
        await gateway.send_sms(to="+972502345678", text="a")


async def test_stopped_sms_server_raises_delivery_error(sms_server):
    gateway = HttpSmsGateway(str(sms_server.make_url("/200")))
    await sms_server.close()

    with pytest.raises(DeliveryError):
        await gateway.send_sms(to="+972502345678", text="a")


def test_sms_gateway_is_absent_without_url(settings):
    assert create_gateways(settings).sms is None
