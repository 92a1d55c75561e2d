import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import text

from dahara.core.clock import get_now
from dahara.core.gateways import Gateways

EMAIL = "rider@example.com"


@pytest.fixture
def verify_code(anonymous):
    return lambda code: anonymous.post("/auth/verify", json={"email": EMAIL, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_first_sign_in_creates_account_with_incomplete_profile(obtain_tokens, get_profile):
    profile = await get_profile(await obtain_tokens(email=EMAIL))

    assert (profile["email"], profile["termsAcceptedAt"]) == (EMAIL, None)


@pytest.mark.parametrize(
    "typed_phone",
    [
        "050-234-5678",
        "+972 050 234 5678",
        "00972502345678",
        "\u202a+972 50-234-5678\u202c",
        "\u200f050\u200e-234\u200e-5678\u200f",
    ],
)
async def test_case_t1_phone_spellings_reach_one_account(
    sign_in, obtain_tokens, get_profile, typed_phone
):
    await sign_in(phone="+972502345678", display_name="דנה")

    profile = await get_profile(await obtain_tokens(phone=typed_phone))

    assert profile["displayName"] == "דנה"


@pytest.mark.parametrize("typed_email", [" Rider@Example.com ", "\u200frider@example.com\u200e"])
async def test_case_t2_email_spellings_reach_one_account(
    sign_in, obtain_tokens, get_profile, typed_email
):
    await sign_in(email=EMAIL, display_name="דנה")

    profile = await get_profile(await obtain_tokens(email=typed_email))

    assert profile["displayName"] == "דנה"


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"email": EMAIL, "phone": "0502345678"},
        {"email": "rider"},
        {"email": "rider@example.com\nBcc: other@example.com"},
        {"phone": "123"},
    ],
)
async def test_invalid_destination_returns_422(anonymous, body):
    response = await anonymous.post("/auth/request-code", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_sms_is_bilingual(request_code, gateway):
    code = await request_code(phone="0502345678")

    assert gateway.messages[0].text == f"קוד הכניסה לדהרה: {code}\nYour Dahara code: {code}"


async def test_code_is_single_use(request_code, verify_code):
    code = await request_code(email=EMAIL)

    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = await request_code(email=EMAIL)
    clock.shift(timedelta(minutes=10))

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_code_of_another_destination_is_refused(request_code, verify_code):
    code = await request_code(email="other@example.com")

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_new_code_replaces_earlier_code(request_code, verify_code, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    await request_code(email=EMAIL)
    await request_code(email=EMAIL)

    assert (await verify_code("111111")).json()["code"] == "invalid_code"


async def test_fifth_attempt_can_succeed(request_code, verify_code):
    code = await request_code(email=EMAIL)
    for _ in range(4):
        await verify_code(get_wrong_code(code))

    assert (await verify_code(code)).status_code == 200


async def test_correct_code_is_refused_after_five_failures(request_code, verify_code):
    code = await request_code(email=EMAIL)
    for _ in range(5):
        await verify_code(get_wrong_code(code))

    assert (await verify_code(code)).json()["code"] == "too_many_attempts"


async def test_parallel_attempts_share_limit(request_code, verify_code):
    code = await request_code(email=EMAIL)

    responses = await asyncio.gather(*(verify_code(get_wrong_code(code)) for _ in range(20)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "too_many_attempts": 15}


async def test_suspended_account_signs_in_as_suspended(sign_in, obtain_tokens, get_profile):
    await sign_in(email=EMAIL, suspended_at=get_now())

    tokens = await obtain_tokens(email=EMAIL)

    assert (await get_profile(tokens))["code"] == "account_suspended"


async def test_failed_delivery_returns_503(anonymous, gateway):
    gateway.is_available = False

    response = await anonymous.post("/auth/request-code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "delivery_failed")


async def test_failed_delivery_keeps_earlier_code(anonymous, gateway, request_code, verify_code):
    code = await request_code(email=EMAIL)
    gateway.is_available = False
    await anonymous.post("/auth/request-code", json={"email": EMAIL})

    assert (await verify_code(code)).status_code == 200


async def test_stored_code_holds_neither_destination_nor_client_address(request_code, context):
    await request_code(email=EMAIL)

    async with context.open_read_session() as session:
        row_text = await session.scalar(text("SELECT sign_in_codes::text FROM sign_in_codes"))

    assert [value for value in (EMAIL, "127.0.0.1") if value in row_text] == []


async def test_methods_include_phone_with_sms_gateway(anonymous):
    assert (await anonymous.get("/auth/methods")).json() == {"email": True, "phone": True}


async def test_methods_exclude_phone_without_sms_gateway(anonymous, context, gateway):
    context.gateways = Gateways(email=gateway, sms=None)

    assert (await anonymous.get("/auth/methods")).json() == {"email": True, "phone": False}


async def test_phone_is_refused_without_sms_gateway(anonymous, context, gateway):
    context.gateways = Gateways(email=gateway, sms=None)

    response = await anonymous.post("/auth/request-code", json={"phone": "0502345678"})

    assert response.json()["code"] == "phone_sign_in_unavailable"
