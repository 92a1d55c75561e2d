import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from dahara.auth.tasks import delete_expired_credentials


@pytest.fixture
def post_request(app):
    async def post_from_address(email="rider@example.com", client_address="192.0.2.1"):
        transport = ASGITransport(app, client=(client_address, 1234))
        client = AsyncClient(transport=transport, base_url="http://dahara.test")
        return await client.post("/auth/request-code", json={"email": email})

    return post_from_address


async def test_destination_gets_five_codes_under_parallel_requests(post_request):
    responses = await asyncio.gather(
        *(post_request(client_address=f"192.0.2.{index}") for index in range(8))
    )

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 3}


async def test_retry_after_is_time_until_oldest_code_leaves_window(post_request, clock):
    for _ in range(5):
        await post_request()
        clock.shift(timedelta(minutes=10))

    response = await post_request()

    assert response.headers["Retry-After"] == "600"


async def test_limit_resets_after_one_hour(post_request, clock):
    for _ in range(5):
        await post_request()
    clock.shift(timedelta(hours=1))

    assert (await post_request()).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_address_limit_applies_per_client_network(
    post_request, settings, monkeypatch, first_address, second_address, expected_status
):
    monkeypatch.setattr(settings, "codes_per_address_per_hour", 1)
    await post_request("first@example.com", first_address)

    response = await post_request("second@example.com", second_address)

    assert response.status_code == expected_status


async def test_sweep_keeps_expired_codes_that_still_count(post_request, context, clock):
    for _ in range(5):
        await post_request()
    clock.shift(timedelta(minutes=30))

    await delete_expired_credentials(context)

    assert (await post_request()).status_code == 429
