import re

import pytest
from httpx import ASGITransport, AsyncClient

from dev.api import create_dev_app
from dev.gateways import SentMessage


@pytest.fixture
async def client(smtp_settings, message_log, context):
    dev_app = create_dev_app(smtp_settings, message_log)
    yield AsyncClient(transport=ASGITransport(dev_app), base_url="http://dahara.test")
    await dev_app.app.state.context.engine.dispose()


@pytest.mark.parametrize(
    ("field", "destination"), [("email", "Noa@example.com"), ("phone", "050-234-5678")]
)
async def test_listed_code_signs_in(client, field, destination):
    await client.post("/auth/request-code", json={field: destination})
    [message] = (await client.get("/dev/messages", params={"to": destination})).json()["items"]
    code = re.search(r"\d{6}", message["text"]).group()

    response = await client.post("/auth/verify", json={field: destination, "code": code})

    assert response.status_code == 200


async def test_messages_of_recipient_are_listed_newest_first(client, message_log):
    for to, text in [("a@example.com", "1"), ("b@example.com", "2"), ("a@example.com", "3")]:
        message_log.append_message(SentMessage(to, text))

    response = await client.get("/dev/messages?to=a@example.com")

    assert [item["text"] for item in response.json()["items"]] == ["3", "1"]


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("https://example.com", False)]
)
async def test_cors_admits_only_local_origins(client, origin, is_allowed):
    response = await client.get("/dev/messages", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


async def test_production_app_has_no_message_list(anonymous):
    assert (await anonymous.get("/dev/messages")).status_code == 404
