"""Statements that are built once and then only bound.

Building and compiling a statement with a visibility predicate takes several times longer than
running it. So a read declares its statement at module level, with `bindparam` for each value.
"""

from collections.abc import Mapping
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    SelectBase,
    Uuid,
    any_,
    bindparam,
    func,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.rows import RowDict, Values, fetch_rows
from dahara.core.search import build_search_patterns, matches_search_patterns

# Pass it to a predicate in place of a user's id, then execute with `{"viewer_id": ...}`.
VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid)
ViewerId = UUID | BindParameter[UUID]

_MAX_VARIANT_COUNT = 128


class FilteredStatement:
    """A select with optional filters; one variant is cached per combination in use.

    `filters[name]` applies when the value called `name` is neither None nor False.
    `search_column` is matched against the words of the value called `q`.
    """

    def __init__(
        self,
        statement: Select[Any],
        *,
        filters: Mapping[str, ColumnElement[bool]] | None = None,
        search_column: InstrumentedAttribute[str] | None = None,
    ) -> None:
        self._statement = statement
        self._filters = filters or {}
        self._search_column = search_column
        self._get_variant = lru_cache(_MAX_VARIANT_COUNT)(self._build_variant)

    def _build_variant(self, filter_names: tuple[str, ...], word_count: int) -> Select[Any]:
        statement = self._statement.where(*(self._filters[name] for name in filter_names))
        if self._search_column is None:
            return statement
        patterns: list[BindParameter[str]] = [
            bindparam(f"word_{index}") for index in range(word_count)
        ]
        return statement.where(matches_search_patterns(self._search_column, patterns))

    async def fetch_rows(self, session: AsyncSession, values: Values) -> list[RowDict]:
        filter_names = tuple(
            name
            for name in self._filters
            if values.get(name) is not None and values[name] is not False
        )
        patterns = build_search_patterns(values.get("q"))
        statement = self._get_variant(filter_names, len(patterns))
        words = {f"word_{index}": pattern for index, pattern in enumerate(patterns)}
        return await fetch_rows(session, statement, {**values, **words})


def is_among(
    column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None], ids: SelectBase
) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, for a small set that PostgreSQL must read first and then look up.

    With `IN` it may instead scan the whole table: under an `OR`, or to follow a sort order.
    """
    return column == any_(func.array(ids.scalar_subquery()))
