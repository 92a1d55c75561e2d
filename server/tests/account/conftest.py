import pytest

from tests.factories.accounts import save_rows_in_every_table


@pytest.fixture
async def full_account(sign_in, save):
    """The client of a user who has a row in every table."""
    client = await sign_in(
        display_name="אביגיל ברנשטיין", phone="+972501234567", email="avigail@example.com"
    )
    await save_rows_in_every_table(save, client.user)
    return client
