from sqlalchemy import bindparam, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import create_database_engine
from dahara.core.rows import fetch_count, fetch_rows, find_row
from dahara.users.models import User
from tests.factories.users import build_user

SELECT_BY_NAME = select(User.display_name).where(User.display_name == bindparam("name"))
SELECT_BACKEND_ID = select(func.pg_backend_pid())


async def test_select_sees_unflushed_row(context):
    async with context.open_transaction() as session:
        session.add(build_user(display_name="נועה"))

        rows = await fetch_rows(session, SELECT_BY_NAME, {"name": "נועה"})

    assert rows == [{"display_name": "נועה"}]


async def test_value_with_sql_syntax_is_bound_as_text(context, save):
    await save(build_user(display_name="נועה"))

    async with context.open_read_session() as session:
        assert await find_row(session, SELECT_BY_NAME, {"name": "' OR true --"}) is None


async def test_pool_replaces_connection_that_postgresql_closed(context, settings):
    engine = create_database_engine(settings.database_url, is_autocommit=True)
    async with AsyncSession(engine) as session:
        closed_backend_id = await fetch_count(session, SELECT_BACKEND_ID, {})
    async with context.open_read_session() as session:
        await session.execute(select(func.pg_terminate_backend(closed_backend_id, 10_000)))

    async with AsyncSession(engine) as session:
        backend_id = await fetch_count(session, SELECT_BACKEND_ID, {})

    await engine.dispose()
    assert backend_id != closed_backend_id


async def test_database_url_may_have_sslmode(settings):
    url = make_url(settings.database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_database_engine(url.render_as_string(hide_password=False))

    async with engine.connect() as connection:
        result = await connection.scalar(select(1))

    await engine.dispose()
    assert result == 1
