import pytest
from sqlalchemy import select

from dahara.core.clock import get_now
from dahara.core.errors import InvalidInputError
from dahara.core.pagination import PagedStatement, PageQuery
from dahara.users.models import User
from tests.factories.users import build_user

NAMES = PagedStatement(select(User.display_name), sort_keys=[User.created_at, User.id])


async def fetch_names(context, cursor):
    async with context.open_read_session() as session:
        rows, next_cursor = await NAMES.fetch_page(session, query=PageQuery(cursor=cursor, limit=2))
    return [row["display_name"] for row in rows], next_cursor


async def test_pages_cover_rows_with_equal_timestamps_once(context, save):
    now = get_now()
    await save(*(build_user(display_name=name, created_at=now) for name in "abc"))

    first_names, cursor = await fetch_names(context, None)
    second_names, last_cursor = await fetch_names(context, cursor)

    assert (sorted(first_names + second_names), last_cursor) == (["a", "b", "c"], None)


async def test_malformed_cursor_is_invalid_input(context):
    with pytest.raises(InvalidInputError):
        await fetch_names(context, "not-a-cursor")
