"""Imports unowned listings from a CSV file."""

from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid5

from pydantic import BeforeValidator, Field
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import Business, BusinessType
from dahara.businesses.schemas import BusinessUpdate
from dahara.core.imports import ImportResult
from dahara.core.spreadsheets import read_spreadsheet

_ID_NAMESPACE = UUID("6f0f4c3e-58a1-4b7c-9d52-3f1b8e7a2c64")

_HEBREW_TYPES = {
    "מפרזל": BusinessType.FARRIER,
    "וטרינר": BusinessType.VET,
    "מדריך רכיבה": BusinessType.TRAINER,
    "פנסיון": BusinessType.BOARDING,
    "חנות ציוד": BusinessType.SHOP,
    "מוביל סוסים": BusinessType.TRANSPORT,
    "אחר": BusinessType.OTHER,
}

# A spreadsheet in a locale with semicolon delimiters writes a decimal comma.
_DECIMAL_COMMA = BeforeValidator(lambda text: text.replace(",", "."))


class _BusinessRow(BusinessUpdate):
    type: Annotated[
        BusinessType, BeforeValidator(lambda text: _HEBREW_TYPES.get(text, text.lower()))
    ]
    # Israel's extent, which also catches swapped columns.
    lat: Annotated[float, Field(ge=29, le=33.5), _DECIMAL_COMMA]
    lng: Annotated[float, Field(ge=34, le=36), _DECIMAL_COMMA]


_INSERT = insert(Business)
_UPSERT_UNOWNED = _INSERT.on_conflict_do_update(
    index_elements=[Business.id],
    set_={name: _INSERT.excluded[name] for name in _BusinessRow.model_fields},
    where=Business.owner_id.is_(None),
).returning(Business.id)


async def import_businesses(session: AsyncSession, *, path: Path) -> ImportResult:
    """A name and a phone identify a listing: importing it again updates it, unless it is owned."""
    spreadsheet = read_spreadsheet(path, _BusinessRow)
    rejections = list(spreadsheet.rejections)
    row_numbers_by_id: dict[UUID, int] = {}
    for row_number, row in spreadsheet.rows.items():
        business_id = uuid5(_ID_NAMESPACE, f"{row.name}\n{row.phone}")
        first_row_number = row_numbers_by_id.setdefault(business_id, row_number)
        if first_row_number != row_number:
            rejections.append(f"Row {row_number}: name and phone repeat row {first_row_number}")

    values = [
        {"id": business_id, **dict(spreadsheet.rows[row_number])}
        for business_id, row_number in row_numbers_by_id.items()
    ]
    imported_ids = set(await session.scalars(_UPSERT_UNOWNED, values)) if values else set()
    rejections += [
        f"Row {row_number}: the listing has an owner, so it was not changed"
        for business_id, row_number in row_numbers_by_id.items()
        if business_id not in imported_ids
    ]
    return ImportResult(len(imported_ids), rejections)
