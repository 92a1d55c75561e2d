"""Keyset pagination: the cost of a page does not depend on how many pages precede it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from functools import cache
from operator import itemgetter
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AwareDatetime, Field, FiniteFloat, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.errors import InvalidInputError
from dahara.core.rows import RowDict
from dahara.core.schemas import NO_NUL, ApiModel
from dahara.core.statements import FilteredStatement

ItemT = TypeVar("ItemT")
SortKey = ColumnElement[Any] | InstrumentedAttribute[Any]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(ApiModel):
    """The query string of a list. Subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=100)


# A client can forge a cursor, so each key is limited to the values that PostgreSQL accepts.
_CURSOR_KEY_TYPES: dict[type, Any] = {
    str: Annotated[str, NO_NUL],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    float: FiniteFloat,
    datetime: Annotated[
        AwareDatetime, Field(gt=datetime(2, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
    ],
}


@cache
def _build_cursor_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    limited_types = tuple(_CURSOR_KEY_TYPES.get(key_type, key_type) for key_type in key_types)
    return TypeAdapter(tuple[limited_types])  # type: ignore[valid-type]


def _decode_cursor(cursor: str, sort_keys: Sequence[SortKey]) -> tuple[Any, ...]:
    key_types: tuple[Any, ...] = tuple(key.type.python_type for key in sort_keys)
    adapter = _build_cursor_adapter(key_types)
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_input", "cursor is not from this list") from error


class PagedStatement:
    """A list's select, declared once at module level; see `FilteredStatement`.

    `sort_keys` must be non-null and end with a unique column. They are appended to each row.
    With `is_nearest_first` they are a `<->` distance on a GiST index, then the id.
    """

    def __init__(
        self,
        statement: Select[Any],
        *,
        sort_keys: Sequence[SortKey],
        filters: Mapping[str, ColumnElement[bool]] | None = None,
        search_column: InstrumentedAttribute[str] | None = None,
        is_descending: bool = True,
        is_nearest_first: bool = False,
    ) -> None:
        self._sort_keys = sort_keys
        self._key_names = [f"key_{index}" for index in range(len(sort_keys))]
        self._is_nearest_first = is_nearest_first
        is_descending = is_descending and not is_nearest_first
        row_count = bindparam("row_count", type_=Integer)

        statement = statement.add_columns(
            *(key.label(name) for name, key in zip(self._key_names, sort_keys, strict=True))
        )
        if is_nearest_first:
            # Before PostgreSQL 17 a second sort key disables the index, so Python orders ties.
            statement = statement.order_by(sort_keys[0]).fetch(row_count, with_ties=True)
        else:
            order = [key.desc() if is_descending else key for key in sort_keys]
            statement = statement.order_by(*order).limit(row_count)

        keys = tuple_(*sort_keys)
        cursor_keys = tuple_(
            *(bindparam(f"cursor_{index}", type_=key.type) for index, key in enumerate(sort_keys))
        )
        follows_cursor = keys < cursor_keys if is_descending else keys > cursor_keys
        self._statement = FilteredStatement(
            statement,
            filters={**(filters or {}), "cursor": follows_cursor},
            search_column=search_column,
        )

    async def fetch_page(
        self, session: AsyncSession, *, query: PageQuery, **values: object
    ) -> tuple[list[RowDict], str | None]:
        """Return one page of rows and the next cursor, binding `query`'s fields and `values`."""
        values = (
            vars(query) | values | {"cursor": query.cursor or None, "row_count": query.limit + 1}
        )
        if query.cursor:
            cursor_keys = _decode_cursor(query.cursor, self._sort_keys)
            values |= {f"cursor_{index}": key for index, key in enumerate(cursor_keys)}
        rows = await self._statement.fetch_rows(session, values)
        if self._is_nearest_first:
            rows.sort(key=itemgetter(*self._key_names))
        if len(rows) <= query.limit:
            return rows, None
        last_keys = [rows[query.limit - 1][name] for name in self._key_names]
        return rows[: query.limit], urlsafe_b64encode(to_json(last_keys)).decode()
