import asyncio

import pytest
from sqlalchemy import select

from dahara.businesses.claims import approve_claim, reject_claim
from dahara.businesses.models import ClaimStatus
from dahara.core.errors import ConflictError
from dahara.notifications.models import Notification
from tests.factories.businesses import build_business, build_business_body, build_claim


@pytest.fixture
async def business(save):
    return await save(build_business())


@pytest.fixture
def decide(context):
    async def run_decision(decision, claim):
        async with context.open_transaction() as session:
            return await decision(session, claim_id=claim.id)

    return run_decision


async def get_claim_state(client, business):
    detail = (await client.get(f"/businesses/{business.id}")).json()
    return detail["claimStatus"], detail["isMine"], detail["verified"]


async def test_pending_claim_gives_no_rights(rider, business):
    await rider.put(f"/businesses/{business.id}/claim", json={"note": "זה העסק שלי"})

    response = await rider.put(f"/businesses/{business.id}", json=build_business_body())

    assert response.status_code == 404
    assert await get_claim_state(rider, business) == ("pending", False, False)


async def test_claim_is_visible_only_to_its_claimant(rider, stranger, business, save):
    await save(build_claim(business, rider.user))

    assert len((await rider.get("/me/businesses")).json()["items"]) == 1
    assert await get_claim_state(stranger, business) == (None, False, False)


async def test_approval_gives_ownership_and_the_verified_mark(rider, business, save, decide):
    await decide(approve_claim, await save(build_claim(business, rider.user)))

    assert await get_claim_state(rider, business) == ("approved", True, True)


async def test_approval_notifies_the_new_owner_and_the_other_claimants(
    context, rider, stranger, business, save, decide
):
    claim = await save(build_claim(business, rider.user), build_claim(business, stranger.user))

    await decide(approve_claim, claim)

    async with context.open_read_session() as session:
        rows = await session.execute(select(Notification.user_id, Notification.kind))
    assert set(rows) == {(rider.user.id, "claim_approved"), (stranger.user.id, "claim_rejected")}


async def test_only_one_of_two_concurrent_approvals_succeeds(
    rider, stranger, business, save, decide
):
    claims = [build_claim(business, rider.user), build_claim(business, stranger.user)]
    await save(*claims)

    results = await asyncio.gather(
        *(decide(approve_claim, claim) for claim in claims), return_exceptions=True
    )

    assert sorted(isinstance(result, ConflictError) for result in results) == [False, True]


async def test_rejection_leaves_the_listing_unowned(rider, business, save, decide):
    await decide(reject_claim, await save(build_claim(business, rider.user)))

    assert await get_claim_state(rider, business) == ("rejected", False, False)


async def test_rejected_claim_can_be_submitted_again(rider, business, save):
    await save(build_claim(business, rider.user, status=ClaimStatus.REJECTED))

    response = await rider.put(f"/businesses/{business.id}/claim", json={})

    assert response.json()["claimStatus"] == "pending"


async def test_claim_can_be_withdrawn(rider, business, save):
    await save(build_claim(business, rider.user))

    await rider.delete(f"/businesses/{business.id}/claim")

    assert await get_claim_state(rider, business) == (None, False, False)


async def test_owned_listing_cannot_be_claimed(rider, stranger, save):
    business = await save(build_business(rider.user))

    response = await stranger.put(f"/businesses/{business.id}/claim", json={})

    assert response.json()["code"] == "business_owned"


async def test_owner_can_request_the_verified_mark(rider, save):
    business = await save(build_business(rider.user))

    await rider.put(f"/businesses/{business.id}/claim", json={})

    assert await get_claim_state(rider, business) == ("pending", True, False)


async def test_sixth_pending_claim_is_refused(rider, business, save):
    others = [build_business() for _ in range(5)]
    await save(*others, *(build_claim(other, rider.user) for other in others))

    response = await rider.put(f"/businesses/{business.id}/claim", json={})

    assert response.json()["code"] == "too_many_claims"


async def test_deleting_a_listing_withdraws_its_claim_notifications(rider, business, save, decide):
    await decide(approve_claim, await save(build_claim(business, rider.user)))

    await rider.delete(f"/businesses/{business.id}")

    assert (await rider.get("/notifications")).json()["items"] == []
