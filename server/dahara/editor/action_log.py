from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.editor.models import EditorAction
from dahara.editor.schemas import EditorActionItem
from dahara.users.models import User

_Editor = aliased(User)

_ACTIONS = PagedStatement(
    select(
        EditorAction.id,
        EditorAction.created_at,
        EditorAction.action,
        EditorAction.summary,
        func.coalesce(_Editor.display_name, EditorAction.deleted_editor_name).label("editor_name"),
        func.coalesce(User.display_name, EditorAction.deleted_account_name).label("account_name"),
    )
    .outerjoin(_Editor, _Editor.id == EditorAction.editor_id)
    .outerjoin(User, User.id == EditorAction.account_id),
    sort_keys=[EditorAction.created_at, EditorAction.id],
)


def record_editor_action(
    session: AsyncSession,
    *,
    editor_id: UUID | None,
    action: str,
    target_id: UUID | None = None,
    summary: str = "",
    account_id: UUID | None = None,
) -> None:
    """Add a log entry to the transaction of the change that it describes."""
    session.add(
        EditorAction(
            editor_id=editor_id,
            action=action,
            target_id=target_id,
            summary=summary,
            account_id=account_id,
        )
    )


async def anonymize_actions(
    session: AsyncSession, *, user_id: UUID, item_ids: Sequence[UUID]
) -> None:
    """Erase the titles that the log quotes from the items of an account under deletion."""
    await session.execute(
        update(EditorAction)
        .where(or_(EditorAction.account_id == user_id, EditorAction.target_id.in_(item_ids)))
        .values(summary="", target_id=None)
    )


async def retain_logged_name(session: AsyncSession, user: User) -> None:
    """Copy the name of an account under deletion into the entries by it and about it."""
    name = user.display_name
    await session.execute(
        update(EditorAction).filter_by(editor_id=user.id).values(deleted_editor_name=name)
    )
    await session.execute(
        update(EditorAction).filter_by(account_id=user.id).values(deleted_account_name=name)
    )


async def list_actions(session: AsyncSession, *, query: PageQuery) -> Page[EditorActionItem]:
    rows, next_cursor = await _ACTIONS.fetch_page(session, query=query)
    return Page[EditorActionItem].model_validate({"items": rows, "next_cursor": next_cursor})
