from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.statements import convert_to_dicts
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
        _Editor.display_name.label("editor_name"),
        User.display_name.label("account_name"),
    )
    .outerjoin(_Editor, _Editor.id == EditorAction.editor_id)
    .outerjoin(User, User.id == EditorAction.account_id),
    sort_keys=[EditorAction.created_at, EditorAction.id],
    skips_orm=True,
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


async def list_actions(session: AsyncSession, *, query: PageQuery) -> Page[EditorActionItem]:
    rows, next_cursor = await _ACTIONS.fetch_page(session, query=query)
    return Page[EditorActionItem].model_validate(
        {"items": convert_to_dicts(rows), "next_cursor": next_cursor}
    )
