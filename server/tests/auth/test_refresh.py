import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from dahara.auth.models import SignInCode, TokenFamily
from dahara.auth.signing import encode_token
from dahara.auth.tasks import delete_expired_credentials
from dahara.core.clock import get_now
from dahara.users.models import User

EMAIL = "rider@example.com"


@pytest.fixture
async def tokens(obtain_tokens):
    return await obtain_tokens(email=EMAIL)


@pytest.fixture
def refresh(anonymous):
    return lambda tokens: anonymous.post(
        "/auth/refresh", json={"refreshToken": tokens["refreshToken"]}
    )


async def test_access_token_expires_after_thirty_minutes(tokens, get_profile, clock):
    clock.shift(timedelta(minutes=31))

    assert (await get_profile(tokens))["code"] == "unauthorized"


async def test_refresh_returns_working_access_token(tokens, refresh, get_profile, clock):
    clock.shift(timedelta(days=179))

    new_tokens = (await refresh(tokens)).json()

    assert (await get_profile(new_tokens))["email"] == EMAIL


async def test_refresh_token_expires_after_180_days(tokens, refresh, clock):
    clock.shift(timedelta(days=181))

    assert (await refresh(tokens)).status_code == 401


async def test_refresh_survives_lost_response(tokens, refresh, clock):
    await refresh(tokens)
    clock.shift(timedelta(days=2))

    new_tokens = (await refresh(tokens)).json()

    assert (await refresh(new_tokens)).status_code == 200


@pytest.mark.parametrize("kept_index", [0, 1])
async def test_either_response_of_parallel_refreshes_works(tokens, refresh, kept_index):
    responses = await asyncio.gather(refresh(tokens), refresh(tokens))

    assert (await refresh(responses[kept_index].json())).status_code == 200


async def test_reuse_after_successor_was_used_revokes_family(tokens, refresh):
    second_tokens = (await refresh(tokens)).json()
    third_tokens = (await refresh(second_tokens)).json()

    responses = [await refresh(tokens), await refresh(third_tokens)]

    assert [response.status_code for response in responses] == [401, 401]


async def test_two_holders_of_one_token_revoke_family(tokens, refresh, clock):
    first_successor = (await refresh(tokens)).json()
    clock.shift(timedelta(minutes=5))
    second_successor = (await refresh(tokens)).json()

    responses = [await refresh(first_successor), await refresh(second_successor)]

    assert [response.status_code for response in responses] == [401, 401]


async def test_sign_out_revokes_only_its_family(anonymous, tokens, obtain_tokens, refresh):
    other_device_tokens = await obtain_tokens(email=EMAIL)

    await anonymous.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    responses = [await refresh(tokens), await refresh(other_device_tokens)]
    assert [response.status_code for response in responses] == [401, 200]


async def test_sign_out_revokes_the_access_token(anonymous, tokens, get_profile):
    await anonymous.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_profile(tokens))["code"] == "unauthorized"


async def test_sign_out_keeps_the_access_token_of_another_device(
    anonymous, tokens, obtain_tokens, get_profile
):
    other_device_tokens = await obtain_tokens(email=EMAIL)

    await anonymous.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_profile(other_device_tokens))["email"] == EMAIL


async def test_signed_out_token_cannot_delete_the_account(anonymous, tokens):
    await anonymous.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert (await anonymous.delete("/me", headers=headers)).status_code == 401


async def test_reuse_of_a_refresh_token_revokes_the_access_token(tokens, refresh, get_profile):
    second_tokens = (await refresh(tokens)).json()
    third_tokens = (await refresh(second_tokens)).json()

    await refresh(tokens)

    assert (await get_profile(third_tokens))["code"] == "unauthorized"


async def test_access_token_without_a_family_is_renewed_by_a_refresh(
    settings, tokens, refresh, get_profile
):
    claims = {"sub": (await get_profile(tokens))["id"]}
    old_token = encode_token(
        settings, claims, audience="dahara:access", lifetime=timedelta(hours=1)
    )

    assert (await get_profile({"accessToken": old_token}))["code"] == "unauthorized"
    assert (await get_profile((await refresh(tokens)).json()))["email"] == EMAIL


async def test_access_token_is_not_refresh_token(tokens, refresh):
    assert (await refresh({"refreshToken": tokens["accessToken"]})).status_code == 401


async def test_refresh_token_is_not_access_token(tokens, get_profile):
    assert (await get_profile({"accessToken": tokens["refreshToken"]}))["code"] == "unauthorized"


@pytest.mark.parametrize("token", ["", "a.b.c", "סוס"])
async def test_malformed_refresh_token_returns_401(refresh, token):
    assert (await refresh({"refreshToken": token})).status_code == 401


async def test_suspended_account_can_refresh(tokens, refresh, context):
    async with context.open_transaction() as session:
        await session.execute(update(User).values(suspended_at=get_now()))

    assert (await refresh(tokens)).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_counts"), [(0, [1, 1]), (1, [0, 1]), (181, [0, 0])])
async def test_sweep_deletes_expired_codes_and_families(
    tokens, context, clock, age_days, expected_counts
):
    clock.shift(timedelta(days=age_days))

    await delete_expired_credentials(context)

    async with context.open_read_session() as session:
        row_counts = [
            await session.scalar(select(func.count(model.id)))
            for model in (SignInCode, TokenFamily)
        ]
    assert row_counts == expected_counts
