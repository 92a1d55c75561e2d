import pytest


@pytest.fixture
def list_values():
    """Return the display names, or another field, of the first page of a list."""

    async def get_field_values(client, path, field="displayName", **params):
        response = await client.get(path, params=params)
        return [item[field] for item in response.raise_for_status().json()["items"]]

    return get_field_values


@pytest.fixture
def emitted_events(context, monkeypatch):
    """The (event, rooms) of every socket event so far."""
    events = []

    async def record_event(event, payload, to):
        events.append((event, to))

    monkeypatch.setattr(context.socket_server, "emit", record_event)
    return events
