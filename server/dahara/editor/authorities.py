"""The addresses that hazard reports are forwarded to."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, Text, bindparam, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.authorities.addresses import delete_authority_address
from dahara.authorities.models import AuthorityAddress, AuthorityKind, Municipality
from dahara.authorities.service import build_parks_authority
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement
from dahara.core.rows import find_row
from dahara.editor.action_log import record_editor_action
from dahara.editor.schemas import AuthorityContact, EditorSearchQuery

_PARKS = build_parks_authority(has_address=False)

_AUTHORITIES = union_all(
    select(
        literal(1, Integer).label("rank"),
        literal(AuthorityKind.MUNICIPALITY, Text).label("kind"),
        Municipality.code,
        Municipality.name_he,
        Municipality.name_en,
    ),
    select(
        literal(0, Integer),
        *(
            literal(text, Text)
            for text in (_PARKS.kind, _PARKS.code, _PARKS.name_he, _PARKS.name_en)
        ),
    ),
).subquery()

_SELECT_CONTACTS: Select[Any] = select(
    _AUTHORITIES,
    _AUTHORITIES.c.code.label("id"),
    AuthorityAddress.email,
    AuthorityAddress.email.is_not(None).label("has_address"),
).outerjoin(AuthorityAddress, AuthorityAddress.code == _AUTHORITIES.c.code)
_SELECT_CONTACT = _SELECT_CONTACTS.where(_AUTHORITIES.c.code == bindparam("code"))

_NAMES = func.normalize_search_text(_AUTHORITIES.c.name_he + " " + _AUTHORITIES.c.name_en)

_CONTACTS = PagedStatement(
    _SELECT_CONTACTS,
    sort_keys=[_AUTHORITIES.c.rank, _AUTHORITIES.c.name_he, _AUTHORITIES.c.code],
    filters={"q": func.strpos(_NAMES, func.normalize_search_text(bindparam("q"))) > 0},
    is_descending=False,
)


async def get_contact(session: AsyncSession, *, code: str) -> AuthorityContact:
    row = await find_row(session, _SELECT_CONTACT, {"code": code})
    if row is None:
        raise NotFoundError("Authority", code)
    return AuthorityContact.model_validate(row)


async def list_contacts(
    session: AsyncSession, *, query: EditorSearchQuery
) -> Page[AuthorityContact]:
    """Return the parks authority, then the municipalities by Hebrew name."""
    rows, next_cursor = await _CONTACTS.fetch_page(session, query=query)
    return Page[AuthorityContact].model_validate({"items": rows, "next_cursor": next_cursor})


async def set_address(
    session: AsyncSession, *, code: str, email: str | None, editor_id: UUID
) -> None:
    authority = await get_contact(session, code=code)
    if email:
        statement = insert(AuthorityAddress).values(code=code, email=email)
        await session.execute(
            statement.on_conflict_do_update(index_elements=["code"], set_={"email": email})
        )
        action, summary = "update_address", f"{authority.name_he} · {email}"
    else:
        await delete_authority_address(session, code=code)
        action, summary = "delete_address", authority.name_he
    record_editor_action(session, editor_id=editor_id, action=action, summary=summary)
