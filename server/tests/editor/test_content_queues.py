import pytest

from tests.factories.ads import build_ad
from tests.factories.businesses import build_business, build_claim
from tests.factories.moderation import (
    decide_only_case,
    list_cases,
    list_logged_actions,
    post_flag,
    save_target,
)
from tests.factories.queries import list_titles


@pytest.mark.parametrize(
    ("target_type", "expected_title", "expected_text"),
    [
        ("ad", "אוכף מערבי", ""),
        ("route", "רכס הכרמל", ""),
        ("trip", "רכיבת בוקר", ""),
        ("message", "", "הודעה"),
        ("group", "רוכבי הכרמל", ""),
        ("business", "אבי פרזול", "+972502345678"),
        ("hazard", "", "גדר תיל קרועה"),
        ("profile", "נועה", ""),
    ],
)
async def test_case_previews_the_item(
    save, rider, stranger, editor, target_type, expected_title, expected_text
):
    await post_flag(stranger, await save_target(save, target_type, owner=rider, viewers=[stranger]))

    [case] = await list_cases(editor)

    assert (case["title"], case["text"]) == (expected_title, expected_text)
    assert (case["author"]["displayName"], case["reasons"]) == ("נועה", ["spam"])


async def test_case_does_not_identify_who_flagged(save, rider, stranger, editor):
    await post_flag(stranger, await save_target(save, "ad", owner=rider))

    assert str(stranger.user.id) not in (await editor.get("/editor/cases")).text


async def test_editor_hides_an_item_after_one_flag(save, rider, stranger, editor):
    route = await save_target(save, "route", owner=rider)
    await post_flag(stranger, route)

    await decide_only_case(editor, hidden_reason="spam")

    assert (await stranger.get(f"/routes/{route.id}")).status_code == 404
    assert await list_cases(editor) == []


async def test_item_that_was_kept_hidden_can_be_restored(save, rider, stranger, editor):
    route = await save_target(save, "route", owner=rider)
    await post_flag(stranger, route)
    await decide_only_case(editor, hidden_reason="spam")

    await decide_only_case(editor, hidden_reason=None, status="hidden")

    assert (await stranger.get(f"/routes/{route.id}")).status_code == 200


async def test_hiding_and_restoring_are_logged(save, rider, stranger, editor):
    route = await save_target(save, "route", owner=rider)
    await post_flag(stranger, route)
    await decide_only_case(editor, hidden_reason="spam")

    await decide_only_case(editor, hidden_reason=None, status="hidden")

    assert await list_logged_actions(editor) == ["restore_route", "hide_route"]


async def test_ad_is_hidden_without_a_flag(save, rider, stranger, editor):
    ad = await save(build_ad(rider.user), build_ad(rider.user, title="רסן"))

    await editor.put(f"/editor/ads/{ad.id}/visibility", json={"hiddenReason": "fraud"})

    assert await list_titles(stranger, "/ads") == ["רסן"]


async def test_hidden_ads_are_listed_for_editors(save, rider, editor):
    ad = await save(build_ad(rider.user), build_ad(rider.user, title="רסן"))

    await editor.put(f"/editor/ads/{ad.id}/visibility", json={"hiddenReason": "fraud"})

    assert await list_titles(editor, "/editor/ads?onlyHidden=true") == ["אוכף מערבי"]


async def test_restored_ad_returns_to_the_board(save, rider, stranger, editor):
    ad = await save(build_ad(rider.user))
    await editor.put(f"/editor/ads/{ad.id}/visibility", json={"hiddenReason": "fraud"})

    await editor.put(f"/editor/ads/{ad.id}/visibility", json={"hiddenReason": None})

    assert len((await stranger.get("/ads")).json()["items"]) == 1


async def test_renewal_keeps_an_ad_hidden(save, rider, stranger, editor):
    ad = await save(build_ad(rider.user, status="sold"))
    await editor.put(f"/editor/ads/{ad.id}/visibility", json={"hiddenReason": "fraud"})

    (await rider.put(f"/ads/{ad.id}/status", json={"status": "active"})).raise_for_status()

    assert (await stranger.get("/ads")).json()["items"] == []


@pytest.fixture
async def claim(save, rider):
    business = await save(build_business())
    return await save(build_claim(business, rider.user, note="אני אבי"))


async def test_pending_claim_is_listed(claim, editor):
    [item] = (await editor.get("/editor/claims")).json()["items"]

    assert (item["businessName"], item["note"]) == ("אבי פרזול", "אני אבי")
    assert item["isByOwner"] is False


async def test_pending_claim_is_counted(claim, editor):
    assert (await editor.get("/editor/counts")).json()["claimCount"] == 1


@pytest.mark.parametrize(("decision", "is_verified"), [("approve", True), ("reject", False)])
async def test_only_approval_verifies_the_listing(claim, rider, editor, decision, is_verified):
    await editor.post(f"/editor/claims/{claim.id}/{decision}")

    assert (await rider.get(f"/businesses/{claim.business_id}")).json()["verified"] is is_verified


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_decided_claim_leaves_the_queue(claim, editor, decision):
    await editor.post(f"/editor/claims/{claim.id}/{decision}")

    assert (await editor.get("/editor/claims")).json()["items"] == []


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_decision_on_a_claim_is_logged(claim, editor, decision):
    await editor.post(f"/editor/claims/{claim.id}/{decision}")

    assert await list_logged_actions(editor) == [f"{decision}_claim"]
