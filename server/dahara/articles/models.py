from enum import StrEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dahara.editor.publishing import Publication


class ArticleCategory(StrEnum):
    RIDING = "riding"
    GROOMING = "grooming"
    COMPETITION = "competition"
    NEWS = "news"
    INTERVIEW = "interview"


class Article(Publication):
    __tablename__ = "articles"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "is_lead", "published_at", "id"),
        Index(None, "updated_at", "id"),
    )
    log_noun = "article"

    category: Mapped[ArticleCategory]
    summary: Mapped[str]
    # The editable source: a list of `ArticleBlock`. `body_html` is rendered from it on each save.
    blocks: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    body_html: Mapped[str]
    reading_minutes: Mapped[int]
    cover_url: Mapped[str | None]
    video_id: Mapped[str | None]
    is_lead: Mapped[bool]
