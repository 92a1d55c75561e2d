import pytest
from sqlalchemy import func, select

from dahara.users.models import User
from tests.factories.users import build_user


async def fail_after_insert(context):
    async with context.open_transaction() as session:
        session.add(build_user())
        await session.flush()
        raise RuntimeError


async def test_transaction_rolls_back_on_a_pool_shared_with_autocommit_reads(context):
    for _ in range(context.engine.pool.size() + 1):
        with pytest.raises(RuntimeError):
            await fail_after_insert(context)
        async with context.open_read_session() as session:
            assert await session.scalar(select(func.count(User.id))) == 0
