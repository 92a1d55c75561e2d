"""Reads CSV files as spreadsheet programs save them, for the import commands."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Generic, TypeVar

from pydantic import BaseModel, ValidationError

from dahara.core.imports import ImportFileError, describe_validation_error, read_import_text
from dahara.core.text import remove_format_characters

RowT = TypeVar("RowT", bound=BaseModel)

_DELIMITERS = ",;\t"

_NumberedRows = Iterator[tuple[int, list[str]]]


@dataclass
class Spreadsheet(Generic[RowT]):
    # Keyed by the row number that a spreadsheet program shows.
    rows: dict[int, RowT] = field(default_factory=dict)
    rejections: list[str] = field(default_factory=list)


def _normalize_heading(heading: str) -> str:
    return "".join(filter(str.isalnum, heading.casefold()))


def _read_rows(text: str, *, delimiter: str) -> _NumberedRows:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [remove_format_characters(cell).strip() for cell in raw_cells]
            if any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise ImportFileError(f"Line {reader.line_num} is not valid CSV: {error}") from error


def _find_header(text: str, *, required_names: list[str]) -> tuple[list[str], _NumberedRows]:
    """Return the first row that has every required column, and the rows below it."""
    required_headings = set(map(_normalize_heading, required_names))
    for delimiter in _DELIMITERS:
        rows = _read_rows(text, delimiter=delimiter)
        for _, cells in rows:
            headings = list(map(_normalize_heading, cells))
            if required_headings <= set(headings):
                return headings, rows
    raise ImportFileError(f"No header row has the columns {', '.join(required_names)}")


def read_spreadsheet(path: Path, row_model: type[RowT]) -> Spreadsheet[RowT]:
    """Validate each row as `row_model`, whose field names are the column headings.

    Case, spaces and punctuation in a heading are ignored, as are unknown columns, empty rows and
    rows above the header. An empty cell is an omitted field.
    """
    fields = row_model.model_fields
    headings, rows = _find_header(
        read_import_text(path),
        required_names=[name for name, info in fields.items() if info.is_required()],
    )
    names_by_heading = {_normalize_heading(name): name for name in fields}
    for heading, name in names_by_heading.items():
        if headings.count(heading) > 1:
            raise ImportFileError(f"The header row has the column {name} more than once")

    spreadsheet: Spreadsheet[RowT] = Spreadsheet()
    for row_number, cells in rows:
        if any(cells[len(headings) :]):
            spreadsheet.rejections.append(
                f"Row {row_number}: {len(cells)} cells under {len(headings)} headings; "
                "quote a value that contains the delimiter"
            )
            continue
        values = {
            names_by_heading[heading]: cell
            for heading, cell in zip(headings, cells, strict=False)
            if cell and heading in names_by_heading
        }
        try:
            spreadsheet.rows[row_number] = row_model.model_validate(values)
        except ValidationError as error:
            spreadsheet.rejections.append(f"Row {row_number}: {describe_validation_error(error)}")
    return spreadsheet
