import asyncio
import socket

import pytest
import uvicorn

from tests.factories.groups import save_group
from tests.factories.sockets import RecordingSocket


@pytest.fixture
async def member(sign_in):
    return await sign_in(display_name="תמר")


@pytest.fixture
async def group(save, rider, member):
    """`rider` is its admin."""
    return await save_group(save, rider.user, members=[member.user], is_private=True)


@pytest.fixture
def conversation_id(group):
    return group.conversation_id


@pytest.fixture(scope="session")
async def server_url(session_app):
    """Serves the tests' own app on a loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(session_app, lifespan="off", log_level="warning"))
    serving = asyncio.create_task(server.serve([listener]))
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serving


@pytest.fixture
async def connect(context, server_url):
    """Open a real socket for an HTTP client's user, or with `token`."""
    sockets = []

    async def open_socket(client=None, *, token=None, url=server_url):
        recording_socket = RecordingSocket()
        sockets.append(recording_socket)
        token = client.headers["Authorization"].removeprefix("Bearer ") if client else token
        await recording_socket.connect(url, token=token)
        return recording_socket

    yield open_socket
    for recording_socket in sockets:
        await recording_socket.client.disconnect()
