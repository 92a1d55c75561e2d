"""Text search that ignores case, niqqud, final letters and the spelling of geresh.

The SQL function `normalize_search_text`, from the first migration, normalises both sides.
"""

from collections.abc import Sequence

from sqlalchemy import BindParameter, ColumnElement, Computed, Index, and_, func, true
from sqlalchemy.orm import InstrumentedAttribute, MappedColumn, mapped_column


def define_search_column(*column_names: str) -> MappedColumn[str]:
    source = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    return mapped_column(Computed(f"normalize_search_text({source})"), deferred=True)


def define_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def _escape_like(word: str) -> str:
    return word.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")


def build_search_patterns(query: str | None) -> list[str]:
    return [f"%{_escape_like(word)}%" for word in (query or "").split()]


def matches_search_patterns(
    column: InstrumentedAttribute[str], patterns: Sequence[str | BindParameter[str]]
) -> ColumnElement[bool]:
    return and_(true(), *(column.like(func.normalize_search_text(item)) for item in patterns))
