from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from dahara.businesses.models import Business
from dahara.core.clock import get_now
from dahara.horses import professionals
from tests.factories.businesses import build_business
from tests.factories.horses import build_care_body, build_contact, build_contact_body


@pytest.fixture
async def listing(save):
    return await save(build_business(name="פרזול הכרמל", phone="*3639"))


async def link_listing(client, horse, business_id):
    body = {"id": str(uuid4()), "role": "farrier", "businessId": str(business_id)}
    return await client.post(f"/horses/{horse.id}/professionals", json=body)


async def list_contacts(client):
    links = (await client.get("/stable")).json()["professionals"]
    return [(link["name"], link["phone"], link["businessId"]) for link in links]


async def execute_statement(context, statement):
    async with context.open_transaction() as session:
        await session.execute(statement)


async def test_private_contact_is_stored_with_a_normalized_phone(rider, horse):
    await rider.post(f"/horses/{horse.id}/professionals", json=build_contact_body())

    assert await list_contacts(rider) == [("אבי", "+972502345678", None)]


async def test_link_shows_the_listings_current_phone(rider, horse, listing, context):
    await link_listing(rider, horse, listing.id)

    await execute_statement(context, update(Business).values(phone="*1234"))

    assert await list_contacts(rider) == [("פרזול הכרמל", "*1234", str(listing.id))]


@pytest.mark.parametrize(
    "statement", [delete(Business), update(Business).values(hidden_at=get_now(), phone="*1234")]
)
async def test_link_to_a_removed_listing_becomes_a_private_contact(
    rider, horse, listing, context, statement
):
    await link_listing(rider, horse, listing.id)

    await execute_statement(context, statement)

    assert await list_contacts(rider) == [("פרזול הכרמל", "*3639", None)]


async def test_listing_linked_from_two_phones_is_linked_once(rider, horse, listing):
    responses = [await link_listing(rider, horse, listing.id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await list_contacts(rider)) == 1


async def test_unknown_listing_without_contact_details_is_404(rider, horse):
    assert (await link_listing(rider, horse, uuid4())).status_code == 404


async def test_queued_link_to_a_deleted_listing_keeps_the_contact_details(rider, horse):
    body = build_contact_body(businessId=str(uuid4()))

    await rider.post(f"/horses/{horse.id}/professionals", json=body)

    assert await list_contacts(rider) == [("אבי", "+972502345678", None)]


async def test_owner_of_the_listing_cannot_unlink_it(rider, stranger, horse, save):
    own_listing = await save(build_business(stranger.user))
    link_id = (await link_listing(rider, horse, own_listing.id)).json()["id"]

    response = await stranger.delete(f"/horses/{horse.id}/professionals/{link_id}")

    assert response.status_code == 404


async def test_contact_is_edited(rider, horse, save):
    contact = await save(build_contact(horse))

    await rider.put(
        f"/horses/{horse.id}/professionals/{contact.id}", json=build_contact_body(phone="*1234")
    )

    assert await list_contacts(rider) == [("אבי", "*1234", None)]


async def test_contact_is_unlinked(rider, horse, save):
    contact = await save(build_contact(horse))

    await rider.delete(f"/horses/{horse.id}/professionals/{contact.id}")

    assert await list_contacts(rider) == []


async def test_professional_over_the_limit_is_refused(rider, horse, listing, save, monkeypatch):
    monkeypatch.setattr(professionals, "MAX_PROFESSIONAL_COUNT", 1)
    await save(build_contact(horse))

    response = await link_listing(rider, horse, listing.id)

    assert response.json()["code"] == "too_many_professionals"


async def test_record_keeps_the_name_of_a_deleted_listing(rider, horse, listing, context):
    body = build_care_body(businessId=str(listing.id))
    await rider.post(f"/horses/{horse.id}/care-records", json=body)

    await execute_statement(context, delete(Business))

    [record] = (await rider.get("/stable")).json()["careRecords"]
    assert (record["performedBy"], record["businessId"]) == ("פרזול הכרמל", None)
