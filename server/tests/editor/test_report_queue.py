from datetime import timedelta

import pytest

from dahara.core.clock import get_now
from tests.factories.hazards import build_report, store_layers
from tests.factories.moderation import list_logged_actions


@pytest.fixture
async def report(save, rider):
    return await save(build_report(rider.user))


async def set_status(editor, report, status, note=""):
    body = {"status": status, "note": note}
    return await editor.put(f"/editor/hazard-reports/{report.id}/status", json=body)


async def list_descriptions(editor, **params):
    response = await editor.get("/editor/hazard-reports", params=params)
    return [item["description"] for item in response.json()["items"]]


async def test_submitted_reports_are_listed_oldest_first(save, rider, editor):
    await save(
        build_report(rider.user, description="new"),
        build_report(rider.user, description="old", created_at=get_now() - timedelta(days=1)),
        build_report(rider.user, description="sent", status="forwarded"),
    )

    assert await list_descriptions(editor) == ["old", "new"]


async def test_only_submitted_reports_are_counted(save, rider, editor):
    statuses = ("submitted", "submitted", "forwarded")
    await save(*(build_report(rider.user, status=status) for status in statuses))

    assert (await editor.get("/editor/counts")).json()["reportCount"] == 2


@pytest.mark.parametrize("status", ["forwarded", "resolved", "rejected"])
async def test_reporter_sees_the_status_and_the_note(report, rider, editor, status):
    await set_status(editor, report, status, "דיברנו עם המוקד")

    change = (await rider.get(f"/hazard-reports/{report.id}")).json()["history"][-1]

    assert (change["status"], change["note"]) == (status, "דיברנו עם המוקד")


async def test_repeated_decision_is_logged_once(report, editor):
    await set_status(editor, report, "resolved")
    await set_status(editor, report, "resolved")

    assert await list_logged_actions(editor) == ["resolve_report"]


async def test_closed_report_refuses_another_status(report, editor):
    await set_status(editor, report, "rejected")

    assert (await set_status(editor, report, "resolved")).json()["code"] == "report_closed"


async def test_assignment_changes_the_authority(report, rider, editor):
    await editor.put(f"/editor/hazard-reports/{report.id}/authority", json={"code": "parks"})

    assert (await rider.get(f"/hazard-reports/{report.id}")).json()["authority"]["code"] == "parks"


async def test_assignment_is_logged(report, editor):
    await editor.put(f"/editor/hazard-reports/{report.id}/authority", json={"code": "parks"})

    assert await list_logged_actions(editor) == ["assign_report"]


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [("", ["parks", "5515"]), ("הכרמל", ["5515"]), ("hof ha", ["5515"]), ("%", [])],
)
async def test_authorities_are_searched_by_name(context, editor, query, expected_codes):
    await store_layers(context)

    response = await editor.get("/editor/authorities", params={"q": query})

    assert [item["code"] for item in response.json()["items"]] == expected_codes


async def test_authorities_continue_on_the_next_page(context, editor):
    await store_layers(context)
    cursor = (await editor.get("/editor/authorities?limit=1")).json()["nextCursor"]

    response = await editor.get("/editor/authorities", params={"cursor": cursor})

    assert [item["code"] for item in response.json()["items"]] == ["5515"]


@pytest.mark.parametrize(
    ("email", "expected_email"), [(" Moked@Example.com ", "moked@example.com"), (None, None)]
)
async def test_address_is_replaced_or_removed(editor, email, expected_email):
    await editor.put("/editor/authorities/parks/address", json={"email": "old@example.com"})

    await editor.put("/editor/authorities/parks/address", json={"email": email})

    assert (await editor.get("/editor/authorities/parks")).json()["email"] == expected_email


async def test_address_of_an_unknown_authority_returns_404(editor):
    response = await editor.put("/editor/authorities/1/address", json={"email": "a@example.com"})

    assert response.status_code == 404
