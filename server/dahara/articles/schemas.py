import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from dahara.articles.models import ArticleCategory
from dahara.core.pagination import PageQuery
from dahara.core.schemas import NO_NUL, ApiModel, Title, limit_text
from dahara.media.schemas import MediaUrl

# A YouTube link in any of its shared forms, or a bare video id. Group 1 is the id.
_VIDEO_LINK_PATTERN = (
    r"^(?:(?:https?://)?(?:www\.|m\.)?"
    r"(?:youtu\.be/|youtube\.com/(?:watch\?(?:[^#\s]*&)?v=|shorts/|embed/|live/)))?"
    r"([A-Za-z0-9_-]{11})(?:[?&#/]\S*)?$"
)
_VideoLink = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=300, pattern=_VIDEO_LINK_PATTERN)
]


class ArticleBlockKind(StrEnum):
    PARAGRAPH = "paragraph"
    HEADING = "heading"
    LIST = "list"
    QUOTE = "quote"
    IMAGE = "image"


class ArticleBlock(ApiModel):
    """`text` may hold `**bold**` and `[label](url)`.

    It is one item per line in a list, and the caption of an image.
    """

    kind: ArticleBlockKind
    text: Annotated[str, limit_text(4000), NO_NUL]
    image_url: MediaUrl | None

    @model_validator(mode="after")
    def check_image(self) -> Self:
        if (self.kind == ArticleBlockKind.IMAGE) != (self.image_url is not None):
            raise ValueError("imageUrl is required for kind image and not allowed for other kinds")
        return self


class ArticleContent(ApiModel):
    blocks: Annotated[list[ArticleBlock], Field(max_length=100)]
    video_link: _VideoLink | None = None

    def extract_video_id(self) -> str | None:
        match = re.match(_VIDEO_LINK_PATTERN, self.video_link or "")
        return match[1] if match else None


class ArticleUpdate(ArticleContent):
    title: Title
    category: ArticleCategory
    summary: Annotated[str, limit_text(300), NO_NUL] = ""
    cover_url: MediaUrl | None = None
    is_lead: bool = False
    is_published: bool


class ArticleCreate(ArticleUpdate):
    id: UUID


class ArticleListQuery(PageQuery):
    """The lead story first, then newest first."""

    category: ArticleCategory | None = None


class ArticleSummary(ApiModel):
    id: UUID
    title: str
    category: ArticleCategory
    cover_url: str | None
    video_id: str | None
    reading_minutes: int
    is_lead: bool
    published_at: datetime | None


class ArticleDetail(ArticleSummary):
    summary: str
    body_html: str


class ArticleSource(ArticleSummary):
    summary: str
    blocks: list[ArticleBlock]


class RenderedArticle(ApiModel):
    body_html: str
    video_id: str | None
    reading_minutes: int
