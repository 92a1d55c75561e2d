import asyncio

import pytest
from sqlalchemy import delete
from typer.testing import CliRunner

from dahara.cli import app as cli
from dahara.users.models import User
from tests.factories.moderation import decide_only_case, post_flag, save_target


async def set_suspension(editor, client, *, is_suspended):
    path = f"/editor/accounts/{client.user.id}/suspension"
    return await editor.put(path, json={"isSuspended": is_suspended})


async def list_names(editor, **params):
    response = await editor.get("/editor/accounts", params=params)
    return [item["displayName"] for item in response.json()["items"]]


@pytest.fixture
def run_command(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, arguments)


@pytest.mark.parametrize("query", ["תמר", "Tamar@Example.com", "050-234-5678"])
async def test_account_is_found_by_name_or_contact(sign_in, editor, query):
    await sign_in(display_name="תמר אלון", email="tamar@example.com", phone="+972502345678")

    assert await list_names(editor, q=query) == ["תמר אלון"]


async def test_account_does_not_reveal_its_contact(rider, editor):
    response = await editor.get(f"/editor/accounts/{rider.user.id}")

    assert response.json()["displayName"] == "נועה"
    assert rider.user.email not in response.text


async def test_suspension_applies_to_the_next_request(rider, editor):
    await set_suspension(editor, rider, is_suspended=True)

    assert (await rider.get("/me")).json()["code"] == "account_suspended"


async def test_suspended_accounts_are_listed(rider, editor):
    await set_suspension(editor, rider, is_suspended=True)

    assert await list_names(editor, onlySuspended=True) == ["נועה"]


async def test_reinstated_account_works_again(rider, editor):
    await set_suspension(editor, rider, is_suspended=True)

    await set_suspension(editor, rider, is_suspended=False)

    assert (await rider.get("/me")).status_code == 200


async def test_editor_cannot_suspend_own_account(editor):
    response = await set_suspension(editor, editor, is_suspended=True)

    assert response.json()["code"] == "own_account"


async def test_log_names_the_editor_and_the_account(rider, editor):
    await set_suspension(editor, rider, is_suspended=True)

    [entry] = (await editor.get("/editor/actions")).json()["items"]

    assert (entry["editorName"], entry["accountName"]) == ("מערכת", "נועה")


async def test_log_keeps_no_name_of_a_deleted_account(save, context, rider, stranger, editor):
    await post_flag(stranger, await save_target(save, "profile", owner=rider))
    await decide_only_case(editor, hidden_reason="offensive")

    async with context.open_transaction() as session:
        await session.execute(delete(User).filter_by(id=rider.user.id))

    [entry] = (await editor.get("/editor/actions")).json()["items"]
    assert (entry["action"], entry["summary"], entry["accountName"]) == ("hide_profile", "", None)


async def test_grant_editor_accepts_a_local_phone_number(sign_in, run_command):
    client = await sign_in(phone="+972502345678")

    await run_command("grant-editor", "050-234-5678")

    assert (await client.get("/editor/counts")).status_code == 200


async def test_revoke_editor_applies_to_an_existing_token(editor, run_command):
    await run_command("revoke-editor", editor.user.email)

    assert (await editor.get("/editor/counts")).status_code == 403


@pytest.mark.parametrize("contact", ["nobody@example.com", "not a contact"])
async def test_grant_editor_fails_without_an_account(context, run_command, contact):
    assert (await run_command("grant-editor", contact)).exit_code == 2
