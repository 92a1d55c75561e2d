"""Clients that write as the app's outbox does."""

import asyncio
from contextlib import suppress
from itertools import cycle
from uuid import uuid4

import httpx

from tests.factories.hazards import build_report_body
from tests.factories.horses import build_care_body, build_horse_body
from tests.factories.media_files import build_photo
from tests.factories.trips import build_trip_body

_RETRY_DELAY_S = 0.2


class LossyTransport(httpx.AsyncHTTPTransport):
    """While `drops_responses` is set, every other response is lost, so each write is replayed."""

    drops_responses = False
    _was_dropped = False

    async def handle_async_request(self, request):
        response = await super().handle_async_request(request)
        self._was_dropped = self.drops_responses and not self._was_dropped
        if self._was_dropped:
            await response.aclose()
            raise httpx.ReadError("The response was dropped")
        return response


class OutboxClient:
    """Retries each write, with the same id, after a network error or a 5xx. A 4xx is a failure."""

    def __init__(self, base_url, *, tokens, conversation_id):
        self.transport = LossyTransport()
        self.acknowledged_ids = []
        self.media_urls = []
        self.failure_count = 0
        self.server_error_codes = set()
        self.is_stopping = False
        self._conversation_id = conversation_id
        self._tokens = cycle(tokens)
        self._http = httpx.AsyncClient(base_url=base_url, transport=self.transport, timeout=20)

    async def write_until_stopped(self):
        async with self._http:
            while not self.is_stopping:
                self._http.headers["Authorization"] = f"Bearer {next(self._tokens)}"
                await self._write_one_of_each_kind()

    async def _write_one_of_each_kind(self):
        media_url = (await self._send("/media", files={"file": build_photo()}))["url"]
        self.media_urls.append(media_url)
        await self._create("/hazard-reports", build_report_body(mediaUrls=[media_url]))
        horse_id = await self._create("/horses", build_horse_body())
        await self._create(f"/horses/{horse_id}/care-records", build_care_body())
        await self._create("/trips", build_trip_body(horseId=horse_id))
        message = {"id": str(uuid4()), "text": "שלום"}
        await self._create(f"/conversations/{self._conversation_id}/messages", message)

    async def _create(self, path, body):
        await self._send(path, json=body)
        self.acknowledged_ids.append(body["id"])
        return body["id"]

    async def _send(self, path, **content):
        while True:
            with suppress(httpx.TransportError):
                response = await self._http.post(path, **content)
                if not response.is_server_error:
                    assert response.is_success, f"POST {path}: {response.text}"
                    return response.json()
                self.server_error_codes.add(response.status_code)
            self.failure_count += 1
            await asyncio.sleep(_RETRY_DELAY_S)
