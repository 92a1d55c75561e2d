"""Two API processes that share a Redis server, which the tests start on a free port."""

import pytest
from httpx import AsyncClient

from benchmarks.server import run_server
from dahara.core.context import AppContext
from dahara.realtime.connections import close_user_sockets
from tests.factories.chat import open_direct_conversation, post_message
from tests.factories.services import HOST, create_redis, wait_until_subscribed


@pytest.fixture(scope="module")
async def redis_url(tmp_path_factory):
    async with create_redis(tmp_path_factory.mktemp("redis")) as redis:
        yield f"redis://{HOST}:{redis.port}"


@pytest.fixture(scope="module")
def process_urls(settings, redis_url):
    overrides = {"redis_url": redis_url, "secret_key": settings.secret_key.get_secret_value()}
    with (
        run_server(settings.database_url, **overrides) as first,
        run_server(settings.database_url, **overrides) as second,
    ):
        yield first.url, second.url


@pytest.fixture
async def admin_on_first_process(process_urls, rider):
    async with AsyncClient(
        base_url=process_urls[0], headers=rider.headers, trust_env=False
    ) as client:
        yield client


@pytest.fixture
async def socket_on_second_process(process_urls, redis_url, connect, member):
    socket = await connect(member, url=process_urls[1])
    # A process subscribes to Redis in the background, from its first connection.
    await wait_until_subscribed(redis_url)
    return socket


async def test_message_is_delivered_across_processes(
    admin_on_first_process, socket_on_second_process, conversation_id
):
    await post_message(admin_on_first_process, conversation_id)

    assert await socket_on_second_process.receive_text() == "שלום"


async def test_removal_stops_delivery_across_processes(
    admin_on_first_process, socket_on_second_process, member, group
):
    admin, socket = admin_on_first_process, socket_on_second_process

    await admin.delete(f"/groups/{group.id}/members/{member.user.id}")
    await post_message(admin, group.conversation_id, "בקבוצה")
    await post_message(admin, await open_direct_conversation(admin, member.user), "בפרטי")

    assert await socket.receive_text() == "בפרטי"


async def test_another_process_closes_a_users_socket(
    context, settings, redis_url, socket_on_second_process, member
):
    other_context = AppContext(
        settings.model_copy(update={"redis_url": redis_url}), context.gateways
    )

    async with other_context.open_transaction() as session:
        await close_user_sockets(session, user_id=member.user.id)
    await other_context.engine.dispose()

    assert await socket_on_second_process.wait_until_closed() == "server disconnect"
