from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.editor.models import EditorAction


def record_editor_action(
    session: AsyncSession, *, editor_id: UUID, action: str, target_id: UUID | None, summary: str
) -> None:
    """Add a log entry to the transaction of the change that it describes."""
    session.add(
        EditorAction(editor_id=editor_id, action=action, target_id=target_id, summary=summary)
    )
