import re

import pytest


@pytest.fixture
def request_code(anonymous, gateway):
    """Request a code and return it as the recipient would read it."""

    async def request_and_read_code(**destination):
        (await anonymous.post("/auth/request-code", json=destination)).raise_for_status()
        return re.search(r"\d{6}", gateway.messages[-1].text).group()

    return request_and_read_code


@pytest.fixture
def obtain_tokens(anonymous, request_code):
    async def sign_in_with_code(**destination):
        code = await request_code(**destination)
        return (await anonymous.post("/auth/verify", json={**destination, "code": code})).json()

    return sign_in_with_code


@pytest.fixture
def get_profile(anonymous):
    async def get_profile_with_tokens(tokens):
        headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
        return (await anonymous.get("/me", headers=headers)).json()

    return get_profile_with_tokens
