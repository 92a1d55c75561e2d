"""Keyset pagination: the cost of a page does not depend on how many pages precede it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.errors import InvalidInputError
from dahara.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
SortKey = ColumnElement[Any] | InstrumentedAttribute[Any]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(ApiModel):
    """The query string of a list. Subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=100)


@cache
def _build_cursor_adapter(key_types: tuple[Any, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[key_types])  # type: ignore[valid-type]


def _decode_cursor(cursor: str, sort_keys: Sequence[SortKey]) -> tuple[Any, ...]:
    key_types: tuple[Any, ...] = tuple(key.type.python_type for key in sort_keys)
    adapter = _build_cursor_adapter(key_types)
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_input", "cursor is not from this list") from error


def _apply_cursor(
    statement: Select[Any], *, query: PageQuery, sort_keys: Sequence[SortKey], is_descending: bool
) -> Select[Any]:
    if query.cursor:
        keys, values = tuple_(*sort_keys), _decode_cursor(query.cursor, sort_keys)
        statement = statement.where(keys < values if is_descending else keys > values)
    return statement.add_columns(
        *(key.label(f"key_{index}") for index, key in enumerate(sort_keys))
    )


def _split_page(
    rows: Sequence[Row[Any]], *, limit: int, key_count: int
) -> tuple[Sequence[Row[Any]], str | None]:
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(rows[limit - 1][-key_count:])).decode()


async def fetch_page(
    session: AsyncSession,
    statement: Select[Any],
    *,
    query: PageQuery,
    sort_keys: Sequence[SortKey],
    is_descending: bool = True,
) -> tuple[Sequence[Row[Any]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_keys` must be non-null and end with a unique column. They are appended to each row.
    """
    statement = (
        _apply_cursor(statement, query=query, sort_keys=sort_keys, is_descending=is_descending)
        .order_by(*(key.desc() if is_descending else key for key in sort_keys))
        .limit(query.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    return _split_page(rows, limit=query.limit, key_count=len(sort_keys))


async def fetch_nearest_page(
    session: AsyncSession,
    statement: Select[Any],
    *,
    query: PageQuery,
    distance: SortKey,
    id_column: SortKey,
) -> tuple[Sequence[Row[Any]], str | None]:
    """Return one page ordered by `distance`, a `<->` expression on a GiST index.

    Before PostgreSQL 17 a second sort key disables the index, so ties are ordered here.
    """
    statement = (
        _apply_cursor(statement, query=query, sort_keys=[distance, id_column], is_descending=False)
        .order_by(distance)
        .fetch(query.limit + 1, with_ties=True)
    )
    rows = sorted(await session.execute(statement), key=lambda row: (row.key_0, row.key_1))
    return _split_page(rows, limit=query.limit, key_count=2)
