from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import InstrumentedAttribute, Mapped

from dahara.core.statements import ViewerId


class Hideable:
    """An item that flags or an editor can hide from everyone but its owner."""

    hidden_at: Mapped[datetime | None]


def is_unhidden_for(
    model: type[Hideable],
    *,
    owner_column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
    viewer_id: ViewerId,
) -> ColumnElement[bool]:
    return or_(model.hidden_at.is_(None), owner_column == viewer_id)
