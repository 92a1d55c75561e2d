from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Entity


class EditorAction(Entity):
    """One entry of the append-only log of what editors changed."""

    __tablename__ = "editor_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    # Null for a command-line action, and after the editor deletes the account.
    editor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # A snake_case verb and noun, such as publish_article.
    action: Mapped[str]
    # The id of a row of any table, so it has no foreign key.
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    # Names the target after it is deleted.
    summary: Mapped[str]
    # The account that the action affected. Its id and name are never in `summary`, so that its
    # deletion can leave nothing of it in the log.
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Set when the editor or the account is deleted while suspended.
    deleted_editor_name: Mapped[str | None]
    deleted_account_name: Mapped[str | None]
