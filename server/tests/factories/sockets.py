import asyncio

import socketio

TIMEOUT_S = 10


class RecordingSocket:
    """A Socket.IO client that queues the events it receives."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._events = asyncio.Queue()
        self._close_reasons = asyncio.Queue()
        self.client.on("*", lambda name, payload: self._events.put_nowait((name, payload)))
        self.client.on("disconnect", self._close_reasons.put_nowait)

    async def connect(self, url, *, token):
        auth = {"token": token} if token else None
        await self.client.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_S)

    async def call(self, name, payload):
        return await self.client.call(name, payload, timeout=TIMEOUT_S)

    async def receive(self, expected_name):
        """Return the payload of the next `expected_name` event, skipping events of other names."""
        async with asyncio.timeout(TIMEOUT_S):
            while True:
                name, payload = await self._events.get()
                if name == expected_name:
                    return payload

    async def receive_text(self):
        return (await self.receive("message:new"))["text"]

    async def wait_until_closed(self):
        """Return the reason."""
        return await asyncio.wait_for(self._close_reasons.get(), TIMEOUT_S)
