"""Each test causes its faults one after another, since a stack takes seconds to start."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from dahara.media.paths import get_media_path
from tests.factories.services import wait_until, wait_until_subscribed
from tests.factories.sockets import RecordingSocket

WRITTEN_TABLES = ["hazard_reports", "horses", "care_records", "trips", "messages"]


@asynccontextmanager
async def keep_writing(stack):
    """Run the clients during the block, then until their outboxes are empty."""
    async with asyncio.timeout(180), asyncio.TaskGroup() as tasks:
        for client in stack.clients:
            tasks.create_task(client.write_until_stopped())
        await wait_for_writes(stack)
        yield
        for client in stack.clients:
            client.is_stopping = True


async def wait_for_increase(stack, get_count, *, increase):
    targets = [(client, get_count(client) + increase) for client in stack.clients]

    async def has_increased():
        return all(get_count(client) >= target for client, target in targets)

    await wait_until(has_increased)


async def wait_for_writes(stack):
    """Five writes include one of each kind."""
    await wait_for_increase(stack, lambda client: len(client.acknowledged_ids), increase=5)


async def wait_for_failures(stack):
    await wait_for_increase(stack, lambda client: client.failure_count, increase=3)


async def wait_until_reports_are_forwarded(stack):
    async def are_forwarded():
        query = "SELECT DISTINCT status FROM hazard_reports"
        return await stack.query_values(query) == ["forwarded"]

    await wait_until(are_forwarded)


async def assert_writes_exist_exactly_once(stack):
    query = " UNION ALL ".join(f"SELECT id::text FROM {table}" for table in WRITTEN_TABLES)
    acknowledged_ids = [item for client in stack.clients for item in client.acknowledged_ids]
    assert sorted(await stack.query_values(query)) == sorted(acknowledged_ids)

    sequences = await stack.query_values("SELECT sequence FROM messages ORDER BY 1")
    assert sequences == list(range(1, len(sequences) + 1))

    media_urls = [url for client in stack.clients for url in client.media_urls]
    assert [url for url in media_urls if not get_media_path(stack.settings, url).exists()] == []

    report_ids = await stack.query_values("SELECT id FROM hazard_reports ORDER BY 1")
    assert await stack.query_values("SELECT target_id FROM notifications ORDER BY 1") == report_ids
    # An e-mail can repeat, when the worker dies between sending it and committing.
    subjects = {message.subject for message in stack.message_log.read_messages()}
    assert len(subjects) == len(report_ids)


@pytest.mark.parametrize("stack", ["redis"], indirect=True)
async def test_every_acknowledged_write_exists_once_after_each_kind_of_fault(stack):
    async with keep_writing(stack):
        for fault in [
            stack.stop_services(stack.api, stack.worker),
            stack.stop_services(stack.postgresql),
            stack.block_media_directory(),
        ]:
            async with fault:
                await wait_for_failures(stack)
            await wait_for_writes(stack)
        async with stack.drop_responses():
            await wait_for_writes(stack)

        # The first socket makes the API subscribe to Redis.
        socket = RecordingSocket()
        await socket.connect(stack.api_url, token=stack.tokens[0])
        # Writes succeed without Redis.
        async with stack.stop_services(stack.redis):
            await wait_for_writes(stack)
        await wait_for_writes(stack)
    await wait_until_reports_are_forwarded(stack)

    await assert_writes_exist_exactly_once(stack)
    assert {code for client in stack.clients for code in client.server_error_codes} == {503}
    await wait_until_subscribed(stack.settings.redis_url)
    await socket.client.disconnect()


@pytest.mark.parametrize("stack", ["postgresql"], indirect=True)
async def test_worker_recovers_from_the_restart_of_its_postgresql_broker(stack):
    async def has_worker_run():
        return any(await stack.query_values("SELECT NOT visible FROM kombu_message"))

    async def has_beat_failed():
        return '"logger": "celery.beat"' in stack.worker.log_path.read_text()

    await wait_until(has_worker_run)
    async with keep_writing(stack):
        async with stack.stop_services(stack.postgresql):
            await wait_until(has_beat_failed)
        await wait_for_writes(stack)
    await wait_until_reports_are_forwarded(stack)

    await assert_writes_exist_exactly_once(stack)
