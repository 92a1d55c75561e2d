from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.emails import normalize_email
from dahara.core.errors import ConflictError, NotFoundError
from dahara.core.pagination import Page, PagedStatement
from dahara.core.phones import normalize_phone
from dahara.core.rows import find_row
from dahara.editor.action_log import record_editor_action
from dahara.editor.schemas import EditorAccount, EditorAccountQuery
from dahara.realtime.connections import close_user_sockets
from dahara.users.models import User

_HAS_CONTACT = or_(User.email == bindparam("contact"), User.phone == bindparam("contact"))

_SELECT_ACCOUNTS: Select[Any] = select(
    *(User.__table__.c[name] for name in EditorAccount.model_fields)
)
_SELECT_ACCOUNT = _SELECT_ACCOUNTS.where(User.id == bindparam("user_id"))

_ACCOUNTS = PagedStatement(
    _SELECT_ACCOUNTS,
    sort_keys=[User.display_name, User.id],
    filters={
        "contact": _HAS_CONTACT,
        "only_named": User.display_name != "",
        "only_suspended": User.suspended_at.is_not(None),
    },
    search_column=User.search_text,
    is_descending=False,
)


def parse_contact(text: str) -> str | None:
    """Return `text` as a stored e-mail address or phone number, or None if it is neither."""
    try:
        return normalize_email(text) if "@" in text else normalize_phone(text)
    except ValueError:
        return None


async def list_accounts(session: AsyncSession, *, query: EditorAccountQuery) -> Page[EditorAccount]:
    contact = parse_contact(query.q or "")
    rows, next_cursor = await _ACCOUNTS.fetch_page(
        session,
        query=query,
        contact=contact,
        q=None if contact else query.q,
        # An account has no name until its profile is complete.
        only_named=not (contact or query.only_suspended),
    )
    return Page[EditorAccount].model_validate({"items": rows, "next_cursor": next_cursor})


async def get_account(session: AsyncSession, *, user_id: UUID) -> EditorAccount:
    row = await find_row(session, _SELECT_ACCOUNT, {"user_id": user_id})
    if row is None:
        raise NotFoundError("Account", user_id)
    return EditorAccount.model_validate(row)


async def set_suspension(
    session: AsyncSession, *, user_id: UUID, editor_id: UUID, is_suspended: bool
) -> None:
    if user_id == editor_id:
        raise ConflictError("own_account", "An editor cannot change their own suspension")
    if is_suspended:
        await close_user_sockets(session, user_id=user_id)
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("Account", user_id)
    if is_suspended == (user.suspended_at is not None):
        return
    user.suspended_at = get_now() if is_suspended else None
    action = "suspend_account" if is_suspended else "reinstate_account"
    record_editor_action(session, editor_id=editor_id, action=action, account_id=user_id)


async def set_editor_role(session: AsyncSession, *, contact: str, is_editor: bool) -> bool:
    """Return whether an account has the normalised `contact`."""
    user = await session.scalar(select(User).where(_HAS_CONTACT), {"contact": contact})
    if user is None:
        return False
    if user.is_editor != is_editor:
        user.is_editor = is_editor
        action = "grant_editor" if is_editor else "revoke_editor"
        record_editor_action(session, editor_id=None, action=action, account_id=user.id)
    return True
