"""Streams an account's data as one JSON object, with an array of rows for each table."""

import asyncio
from collections.abc import AsyncIterator, Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Select, select, tuple_

from dahara.account.export_sections import SECTIONS, Section
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.tracks.models import TrackColumns, list_track_columns, read_track
from dahara.tracks.schemas import serialize_line

FORMAT_VERSION = 1
_BATCH_ROW_COUNT = 500
# One track can have 100,000 points.
_TRACK_BATCH_ROW_COUNT = 2
_RAW_TRACK_KEYS = ("track_wkb", "altitudes_m", "track_start_indexes")


async def stream_export(context: AppContext, *, user_id: UUID) -> AsyncIterator[bytes]:
    header = {
        "formatVersion": FORMAT_VERSION,
        "exportedAt": get_now(),
        "mediaBaseUrl": context.settings.public_url,
    }
    yield to_json(header).removesuffix(b"}")
    for section in SECTIONS:
        yield b",\n" + to_json(to_camel(section.model.__tablename__)) + b":["
        separator = b"\n"
        async for rows in _fetch_batches(context, section, user_id):
            yield separator + await asyncio.to_thread(_serialize_rows, rows)
            separator = b",\n"
        yield b"]"
    yield b"}\n"


def _select_batch(section: Section) -> Select[Any]:
    model = section.model
    columns = [
        column
        for column in model.__table__.columns
        if column.computed is None
        and column.name not in (*section.omitted_columns, "geometry", "altitudes_m")
    ]
    statement = select(*columns).where(section.condition).order_by(*model.__table__.primary_key)
    if issubclass(model, TrackColumns):
        return statement.add_columns(*list_track_columns(model)).limit(_TRACK_BATCH_ROW_COUNT)
    return statement.limit(_BATCH_ROW_COUNT)


async def _fetch_batches(
    context: AppContext, section: Section, user_id: UUID
) -> AsyncIterator[Sequence[Mapping[str, Any]]]:
    """Hold a connection only during each query, so that a slow download occupies none."""
    key_columns = list(section.model.__table__.primary_key)
    statement = first_statement = _select_batch(section)
    while True:
        async with context.open_read_session() as session:
            result = await session.execute(statement, {"account_id": user_id})
            rows = [row._asdict() for row in result]
        if not rows:
            return
        yield rows
        last_key = tuple(rows[-1][column.name] for column in key_columns)
        statement = first_statement.where(tuple_(*key_columns) > last_key)


def _serialize_rows(rows: Sequence[Mapping[str, Any]]) -> bytes:
    return b",\n".join(to_json(_convert_row(row)) for row in rows)


def _convert_row(row: Mapping[str, Any]) -> dict[str, object]:
    fields = {to_camel(name): value for name, value in row.items() if name not in _RAW_TRACK_KEYS}
    if "track_wkb" in row:
        fields["geometry"] = serialize_line(read_track(row).coordinates)
    return fields
