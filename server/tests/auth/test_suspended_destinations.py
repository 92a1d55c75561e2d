from datetime import timedelta

import pytest

from dahara.auth.tasks import delete_expired_credentials
from dahara.core.clock import get_now

EMAIL = "rider@example.com"


@pytest.fixture(autouse=True)
async def deleted_account(sign_in):
    client = await sign_in(email=EMAIL, suspended_at=get_now())
    (await client.delete("/me")).raise_for_status()


async def test_new_account_of_the_destination_is_suspended(obtain_tokens, get_profile):
    tokens = await obtain_tokens(email=EMAIL)

    assert (await get_profile(tokens))["code"] == "account_suspended"


async def test_suspension_survives_a_second_deletion(anonymous, obtain_tokens, get_profile):
    headers = {"Authorization": f"Bearer {(await obtain_tokens(email=EMAIL))['accessToken']}"}
    (await anonymous.delete("/me", headers=headers)).raise_for_status()

    tokens = await obtain_tokens(email=EMAIL)

    assert (await get_profile(tokens))["code"] == "account_suspended"


async def test_editor_can_reinstate_the_new_account(editor, obtain_tokens, get_profile):
    tokens = await obtain_tokens(email=EMAIL)
    [account] = (await editor.get("/editor/accounts", params={"q": EMAIL})).json()["items"]

    await editor.put(f"/editor/accounts/{account['id']}/suspension", json={"isSuspended": False})

    assert (await get_profile(tokens))["email"] == EMAIL


@pytest.mark.parametrize(("age_days", "expected_code"), [(364, "account_suspended"), (366, None)])
async def test_suspension_is_retained_for_a_year(
    context, clock, obtain_tokens, get_profile, age_days, expected_code
):
    clock.shift(timedelta(days=age_days))

    await delete_expired_credentials(context)

    assert (await get_profile(await obtain_tokens(email=EMAIL))).get("code") == expected_code
