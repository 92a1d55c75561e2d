import pytest
from sqlalchemy import update

from dahara.core.clock import get_now
from dahara.users.models import User
from tests.access.scene import (
    DRAFT,
    FRIENDS_ONLY,
    HIDDEN,
    OWNER_FIELDS,
    PRIVATE,
    PUBLIC,
    TRIP_START_LAT,
)
from tests.access.table import OPERATIONS, READ_ROWS, ROWS, WRITE_ROWS, list_first_rows
from tests.factories.users import build_friendship

OWNER_ONLY = {PRIVATE, OWNER_FIELDS["email"], OWNER_FIELDS["phone"], str(TRIP_START_LAT)}
OWNER_NAME = OWNER_FIELDS["display_name"]
MARKERS = OWNER_ONLY | {FRIENDS_ONLY, HIDDEN, DRAFT, PUBLIC, OWNER_NAME}


@pytest.fixture
def callers(anonymous, stranger, blocked, owner, editor):
    """The owner is last, so that the others find the item that the owner then deletes."""
    return {
        "anonymous": anonymous,
        "stranger": stranger,
        "blocked": blocked,
        "editor": editor,
        "owner": owner,
    }


async def get_statuses(row, callers, scene):
    return {name: (await row.send(client, scene)).status_code for name, client in callers.items()}


async def collect_markers(client, scene):
    """Return the markers that occur in the response to any read."""
    text = "".join([(await row.send(client, scene)).text for row in READ_ROWS])
    return {marker for marker in MARKERS if marker in text}


def test_every_operation_has_a_row():
    operation_ids = {operation["operationId"] for operation in OPERATIONS.values()}

    assert operation_ids - {row.operation["operationId"] for row in ROWS} == set()


async def test_reads_return_the_expected_statuses(callers, scene):
    statuses = {str(row): await get_statuses(row, callers, scene) for row in READ_ROWS}

    assert statuses == {str(row): row.expected_statuses for row in READ_ROWS}


@pytest.mark.parametrize("row", WRITE_ROWS, ids=str)
async def test_write_returns_the_expected_statuses(row, callers, scene):
    assert await get_statuses(row, callers, scene) == row.expected_statuses


@pytest.mark.parametrize(
    ("caller_name", "expected_markers"),
    [
        ("blocked", set()),
        ("stranger", {OWNER_NAME, PUBLIC}),
        ("editor", {OWNER_NAME, PUBLIC, HIDDEN, DRAFT}),
        ("owner", {OWNER_NAME, PUBLIC, HIDDEN, FRIENDS_ONLY} | OWNER_ONLY),
    ],
)
async def test_reads_hold_only_what_the_caller_may_see(
    callers, scene, caller_name, expected_markers
):
    assert await collect_markers(callers[caller_name], scene) == expected_markers


async def test_friend_also_sees_friends_only_items(rider, owner, scene, save):
    await save(build_friendship(owner.user, rider.user))

    assert await collect_markers(rider, scene) == {OWNER_NAME, PUBLIC, FRIENDS_ONLY}


async def test_suspended_editor_keeps_only_safety_and_data_rights(context, owning_editor, scene):
    async with context.open_transaction() as session:
        await session.execute(update(User).values(suspended_at=get_now()))
    rows = [row for row in ROWS if not row.url_template.startswith(("/auth", "/health"))]
    # The deletion is last, because it revokes the token.
    rows = sorted(list_first_rows(rows), key=lambda row: str(row) == "DELETE /me")

    responses = {row.operation["operationId"]: await row.send(owning_editor, scene) for row in rows}

    assert {
        operation_id: response.status_code
        for operation_id, response in responses.items()
        if "account_suspended" not in response.text
    } == {
        "get_current_live_ride": 200,
        "revoke_live_link": 204,
        "set_return_time": 200,
        "clear_return_time": 200,
        "add_live_positions": 200,
        "end_live_ride": 204,
        "list_emergency_contacts": 200,
        "save_distress_event": 200,
        "export_my_data": 200,
        "delete_me": 204,
    }


async def test_writes_addressed_to_a_person_require_the_terms(sign_in, scene):
    newcomer = await sign_in(display_name="", terms_accepted_at=None)
    rows = [row for row in list_first_rows(WRITE_ROWS) if row.url_template != "/me"]

    refused_operation_ids = {
        row.operation["operationId"]
        for row in rows
        if "terms_required" in (await row.send(newcomer, scene)).text
    }

    assert refused_operation_ids == {
        "open_direct_conversation",
        "send_friend_request",
        "set_return_time",
    }
