"""Real worker processes on their own database, with a local SMS gateway."""

import asyncio
from datetime import timedelta

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer as LocalServer
from sqlalchemy import func, select, update

from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.gateways import Gateways
from dahara.live_rides import service
from dahara.live_rides.models import LiveRide
from dev.database import get_database_url, prepare_database
from dev.gateways import RecordingGateway
from tests.factories.live_rides import build_contact
from tests.factories.services import HOST, TIMEOUT_S, create_worker
from tests.factories.users import build_user


@pytest.fixture
async def worker_context(settings, worker_id):
    database_url = get_database_url(f"_test_{worker_id}_worker")
    prepare_database(database_url, drops_existing=True)
    context = AppContext(
        settings.model_copy(update={"database_url": database_url}),
        Gateways(email=RecordingGateway(), sms=None),
    )
    yield context
    await context.engine.dispose()


class SmsGateway:
    """Leaves each request unanswered until `is_accepting` is set."""

    def __init__(self):
        self.is_accepting = False
        self.requested_phones = asyncio.Queue()

    async def handle_request(self, request):
        self.requested_phones.put_nowait((await request.json())["to"])
        if not self.is_accepting:
            await asyncio.Event().wait()
        return web.Response()

    async def receive_phone(self):
        return await asyncio.wait_for(self.requested_phones.get(), TIMEOUT_S)


@pytest.fixture
async def sms():
    gateway = SmsGateway()
    app = web.Application()
    app.router.add_post("/", gateway.handle_request)
    async with LocalServer(app) as server:
        gateway.url = str(server.make_url("/"))
        yield gateway


@pytest.fixture
def worker(worker_context, sms, tmp_path, monkeypatch):
    """Leaving `async with worker` kills its process group."""
    monkeypatch.setenv("NO_PROXY", HOST)
    settings = worker_context.settings.model_copy(update={"sms_gateway_url": sms.url})
    return create_worker(tmp_path, settings)


async def create_ride(context, *, phone, overdue_minutes, is_ended=False):
    user = build_user()
    ride = LiveRide(
        user_id=user.id,
        language="he",
        return_at=get_now() - timedelta(minutes=overdue_minutes),
        expires_at=get_now() + timedelta(days=1),
    )
    async with context.open_transaction() as session:
        session.add(user)
        await session.flush()
        session.add_all([build_contact(user, phone=phone), ride])
        await session.flush()
        if is_ended:
            await service.end_ride(session, ride=ride)
    return ride


async def test_alerts_are_sent_after_worker_is_killed_around_deadline(worker_context, worker, sms):
    context = worker_context
    interrupted_phone, later_phone, ended_phone = "+12025550101", "+12025550102", "+12025550103"
    await create_ride(context, phone=ended_phone, overdue_minutes=20, is_ended=True)
    await create_ride(context, phone=interrupted_phone, overdue_minutes=15)
    later_ride = await create_ride(context, phone=later_phone, overdue_minutes=10)

    # The kill interrupts one delivery. The other deadline passes while no worker runs.
    async with worker:
        assert await sms.receive_phone() == interrupted_phone
    async with context.open_transaction() as session:
        await session.execute(
            update(LiveRide)
            .where(LiveRide.id == later_ride.id)
            .values(return_at=func.now() - timedelta(minutes=15))
        )
    sms.is_accepting = True
    async with worker:
        phones = {await sms.receive_phone(), await sms.receive_phone()}

    assert phones == {interrupted_phone, later_phone}
    async with context.open_read_session() as session:
        assert await session.scalar(select(func.count(LiveRide.alert_token))) == 2
