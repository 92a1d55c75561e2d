import pytest
from sqlalchemy import select

from dahara.core.search import build_search_patterns, matches_search_patterns
from dahara.users.models import User
from tests.factories.users import build_user


@pytest.mark.parametrize(
    ("stored_name", "query", "expected_count"),
    [
        ("כַּרְמֶל", "כרמל", 1),
        ("ג׳ק", "ג'ק", 1),
        ("מד״א", 'מד"א', 1),
        ("סוסים בגליל", "גליל סוס", 1),
        ("שרונה", "שרון", 1),
        ("Carmel", "CARMEL", 1),
        ("כרמל", "%", 0),
        ("100% רכיבה", "%", 1),
    ],
)
async def test_search_normalizes_both_sides(context, save, stored_name, query, expected_count):
    await save(build_user(display_name=stored_name))

    is_match = matches_search_patterns(User.search_text, build_search_patterns(query))

    async with context.open_read_session() as session:
        rows = await session.scalars(select(User.id).where(is_match))

    assert len(rows.all()) == expected_count
