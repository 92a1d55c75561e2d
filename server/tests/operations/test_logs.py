"""The output of the production entries, as real processes."""

import json
import re
from contextlib import asynccontextmanager
from datetime import timedelta

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from dahara.core.clock import get_now
from tests.factories.ads import build_ad
from tests.factories.hazards import build_report_body
from tests.factories.live_rides import LiveRideClient
from tests.factories.media_files import build_photo
from tests.factories.services import HOST, create_api, create_redis, create_worker, wait_until
from tests.factories.sockets import RecordingSocket

LAT, LNG = 32.71234, 35.04321


def read_records(service):
    return [json.loads(line) for line in service.log_path.read_text().splitlines()]


async def wait_for_record(service, **expected_fields):
    def find_records():
        return [item for item in read_records(service) if expected_fields.items() <= item.items()]

    async def has_record():
        return bool(find_records())

    await wait_until(has_record)
    return find_records()[0]


@asynccontextmanager
async def reject_inserts(context, table_name):
    """PostgreSQL's message for a violated check quotes the whole row."""
    alter = f"ALTER TABLE {table_name}"
    async with context.open_transaction() as session:
        await session.execute(text(f"{alter} ADD CONSTRAINT rejection CHECK (false) NOT VALID"))
    try:
        yield
    finally:
        async with context.open_transaction() as session:
            await session.execute(text(f"{alter} DROP CONSTRAINT rejection"))


@pytest.fixture
async def api(tmp_path, smtp_settings):
    async with create_api(tmp_path, smtp_settings) as service:
        yield service


@pytest.fixture
async def client(api, rider):
    url = f"http://{HOST}:{api.port}"
    async with AsyncClient(base_url=url, headers=rider.headers, trust_env=False) as http_client:
        yield http_client


async def test_api_log_names_routes_but_no_secret_or_coordinate(api, client, message_log):
    email = "logged@example.com"
    await client.post("/auth/request-code", json={"email": email})
    code = re.search(r"\d{6}", message_log.read_messages()[0].text)[0]
    tokens = (await client.post("/auth/verify", json={"email": email, "code": code})).json()
    live_token = (await LiveRideClient(client).get_share_url()).rpartition("/")[2]
    await client.get(f"/live/{live_token}")
    await client.get(f"/unknown/{live_token}", headers={"X-Request-ID": live_token})
    media_url = (await client.post("/media", files={"file": build_photo()})).json()["url"]
    await client.get(media_url)
    socket = RecordingSocket()
    await socket.connect(f"{client.base_url}?token={live_token}", token=tokens["accessToken"])
    await socket.client.disconnect()
    await client.get("/authorities/lookup", params={"category": "fence", "lat": LAT, "lng": LNG})

    await wait_for_record(api, route="/authorities/lookup", status=200)
    routes = {record.get("route") for record in read_records(api)}
    assert {"/auth/verify", "/live/{token}", "/media/{file_name}"} <= routes
    # A timestamp or a request id could hold the digits of the code by chance.
    log = json.dumps([item | {"timestamp": "", "request_id": ""} for item in read_records(api)])
    secrets = [email, code, *tokens.values(), live_token, media_url[7:], str(LAT), str(LNG)]
    assert [secret for secret in secrets if secret in log] == []
    assert live_token not in api.log_path.read_text()


async def test_exception_is_logged_under_the_request_id_without_its_message(api, client, context):
    async with reject_inserts(context, "hazard_reports"):
        response = await client.post("/hazard-reports", json=build_report_body(lat=LAT, lng=LNG))

    request_id = response.headers["X-Request-ID"]
    await wait_for_record(api, event="request", request_id=request_id, status=500)
    record = await wait_for_record(api, event="request_failed", request_id=request_id)
    assert record["exception"][0]["type"] == "sqlalchemy.exc.IntegrityError"
    assert str(LAT) not in api.log_path.read_text()


@pytest.fixture
async def redis_settings(tmp_path, settings):
    """With PostgreSQL as the broker, a worker would leave messages in the tests' database."""
    async with create_redis(tmp_path) as redis:
        yield settings.model_copy(update={"redis_url": f"redis://{HOST}:{redis.port}"})


async def test_worker_logs_a_failed_sweep_without_its_message(
    tmp_path, redis_settings, context, rider, save
):
    await save(build_ad(rider.user, title="private-title", expires_at=get_now() + timedelta(1)))

    async with (
        reject_inserts(context, "notifications"),
        create_worker(tmp_path, redis_settings) as worker,
    ):
        record = await wait_for_record(worker, event="sweep_failed")

    assert record["sweep"].startswith("dahara.ads.tasks.")
    assert "private-title" not in worker.log_path.read_text()
