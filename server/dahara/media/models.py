from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Base, Entity


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class Media(Entity):
    __tablename__ = "media"

    # Relative to the API's address: /media/<random token>.jpg or .mp4.
    url: Mapped[str] = mapped_column(unique=True)
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[MediaKind]
    size_bytes: Mapped[int]


class MediaAttachment(Base):
    """One use of a file. A trip and the route published from it can share a photo."""

    __tablename__ = "media_attachments"

    # The id of a row of any table, so it has no foreign key.
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True, index=True
    )
