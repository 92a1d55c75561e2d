"""Imports the e-mail addresses that hazard reports are forwarded to."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BaseModel
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.authorities.models import AuthorityAddress
from dahara.authorities.service import PARKS_CODE, list_authorities
from dahara.core.emails import Email
from dahara.core.imports import ImportResult
from dahara.core.spreadsheets import read_spreadsheet


class _AddressRow(BaseModel):
    code: Annotated[str, AfterValidator(lambda code: code.lower().lstrip("0"))]
    email: Email


async def import_authority_addresses(session: AsyncSession, *, path: Path) -> ImportResult:
    """Set the address of each listed authority; the others keep theirs."""
    spreadsheet = read_spreadsheet(path, _AddressRow)
    known_codes = {authority.code for authority in await list_authorities(session)}
    emails_by_code: dict[str, set[str]] = {}
    for row in spreadsheet.rows.values():
        emails_by_code.setdefault(row.code, set()).add(row.email)

    rejections = list(spreadsheet.rejections)
    imported_codes = set()
    for row_number, row in spreadsheet.rows.items():
        if row.code not in known_codes:
            rejections.append(
                f"Row {row_number}: code {row.code!r} is neither {PARKS_CODE!r} "
                "nor a municipality that import-boundaries loaded"
            )
        elif len(emails_by_code[row.code]) > 1:
            rejections.append(f"Row {row_number}: code {row.code!r} has several different emails")
        else:
            await session.merge(AuthorityAddress(code=row.code, email=row.email))
            imported_codes.add(row.code)
    return ImportResult(len(imported_codes), rejections)


async def delete_authority_address(session: AsyncSession, *, code: str) -> bool:
    """Return whether `code` had an address."""
    statement = delete(AuthorityAddress).where(AuthorityAddress.code == code)
    return await session.scalar(statement.returning(AuthorityAddress.code)) is not None
