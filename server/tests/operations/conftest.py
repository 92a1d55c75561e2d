import pytest

from dev.message_log import MessageLog
from dev.smtp_sink import start_smtp_sink


@pytest.fixture
def message_log(tmp_path):
    return MessageLog(tmp_path / "messages")


@pytest.fixture
async def smtp_sink(message_log):
    server = await start_smtp_sink(message_log, port=0)
    yield server
    server.close()


@pytest.fixture
def smtp_settings(settings, smtp_sink):
    _, port = smtp_sink.sockets[0].getsockname()
    return settings.model_copy(update={"smtp_port": port, "smtp_start_tls": False})
