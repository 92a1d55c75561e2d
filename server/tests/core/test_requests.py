from httpx import ASGITransport, AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession


async def test_oversized_body_returns_413(rider):
    response = await rider.patch("/me", json={"displayName": "a" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_chunked_body_returns_413(rider):
    async def generate_chunks():
        for _ in range(300):
            yield b" " * 1024

    response = await rider.patch("/me", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_failed_commit_returns_500(app, rider, monkeypatch):
    async def fail_commit(_):
        raise RuntimeError("commit failed")

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)
    transport = ASGITransport(app, raise_app_exceptions=False)
    client = AsyncClient(transport=transport, base_url=rider.base_url, headers=rider.headers)

    response = await client.patch("/me", json={"displayName": "דנה"})

    assert response.status_code == 500
