import asyncio
from uuid import uuid4

import pytest


async def save_contact(client, contact_id=None, **fields):
    body = {"name": "אמא", "phone": "052-555-1234"} | fields
    return await client.put(f"/emergency-contacts/{contact_id or uuid4()}", json=body)


async def list_names(client):
    return [item["name"] for item in (await client.get("/emergency-contacts")).json()["items"]]


@pytest.mark.parametrize(
    "phone",
    ["0525551234", "052-555-1234", "(052) 555 1234", "+972 52-555-1234", "\u202a+9720525551234"],
)
async def test_phone_is_stored_in_e164(rider, phone):
    assert (await save_contact(rider, phone=phone)).json()["phone"] == "+972525551234"


async def test_email_is_optional(rider):
    assert (await save_contact(rider)).json()["email"] is None


async def test_email_is_normalized(rider):
    response = await save_contact(rider, email=" Rina@Example.com")

    assert response.json()["email"] == "rina@example.com"


@pytest.mark.parametrize(
    ("field", "value"), [("phone", "12345"), ("email", "rina"), ("name", " "), ("name", "א" * 61)]
)
async def test_invalid_field_returns_422_with_its_name(rider, field, value):
    response = await save_contact(rider, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_list_is_oldest_first(rider):
    await save_contact(rider, name="תמר")
    await save_contact(rider, name="אבא")

    assert await list_names(rider) == ["תמר", "אבא"]


async def test_saving_same_id_replaces_contact(rider):
    contact_id = uuid4()
    await save_contact(rider, contact_id, email="rina@example.com")

    await save_contact(rider, contact_id, name="רינה")

    assert (await rider.get("/emergency-contacts")).json()["items"] == [
        {"id": str(contact_id), "name": "רינה", "phone": "+972525551234", "email": None}
    ]


async def test_concurrent_creates_stop_at_five_contacts(rider):
    responses = await asyncio.gather(*(save_contact(rider) for _ in range(7)))

    refusal_codes = [response.json()["code"] for response in responses if response.is_error]
    assert refusal_codes == ["too_many_emergency_contacts"] * 2


async def test_contact_is_editable_at_the_limit(rider):
    responses = [await save_contact(rider) for _ in range(5)]

    response = await save_contact(rider, responses[0].json()["id"], name="רינה")

    assert response.json()["name"] == "רינה"


async def test_delete_removes_contact(rider):
    contact_id = (await save_contact(rider)).json()["id"]

    await rider.delete(f"/emergency-contacts/{contact_id}")

    assert await list_names(rider) == []


async def test_list_excludes_contacts_of_other_user(rider, stranger):
    await save_contact(rider)

    assert await list_names(stranger) == []


async def test_other_user_cannot_replace_contact(rider, stranger):
    contact_id = (await save_contact(rider)).json()["id"]

    response = await save_contact(stranger, contact_id, name="זר")

    assert (response.status_code, await list_names(rider)) == (409, ["אמא"])


async def test_other_user_cannot_delete_contact(rider, stranger):
    contact_id = (await save_contact(rider)).json()["id"]

    response = await stranger.delete(f"/emergency-contacts/{contact_id}")

    assert (response.status_code, await list_names(rider)) == (404, ["אמא"])
