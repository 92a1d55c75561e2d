import asyncio
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.message_log import MessageLog
from dev.smtp_sink import start_smtp_sink
from tests.factories.services import create_postgresql, create_redis
from tests.faults.stack import Stack


@pytest.fixture(scope="session")
async def postgresql():
    # Not under pytest's temporary directory, which only its owner can enter.
    with TemporaryDirectory() as directory:
        async with create_postgresql(Path(directory)) as service:
            yield service


@pytest.fixture
async def stack(request, postgresql, tmp_path):
    """A running API and worker. The parameter names the broker: "redis" or "postgresql"."""
    message_log = MessageLog(tmp_path / "messages")
    async with (
        await start_smtp_sink(message_log, port=0) as smtp_sink,
        create_redis(tmp_path) as redis,
    ):
        stack = Stack(
            tmp_path,
            postgresql=postgresql,
            redis=redis if request.param == "redis" else None,
            smtp_port=smtp_sink.sockets[0].getsockname()[1],
            message_log=message_log,
        )
        await stack.prepare_database()
        try:
            await asyncio.gather(stack.api.start(), stack.worker.start())
            yield stack
        finally:
            await asyncio.gather(stack.api.kill(), stack.worker.kill())
