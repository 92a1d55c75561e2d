from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.enums import Region
from dahara.core.models import Entity
from dahara.core.search import define_search_column, define_search_index
from dahara.moderation.hiding import Hideable


class RiderLevel(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"
    PRO = "pro"


class UserRole(StrEnum):
    RIDER = "rider"
    OWNER = "owner"
    TRAINER = "trainer"
    PROVIDER = "provider"
    ENTHUSIAST = "enthusiast"


class User(Hideable, Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "region", "created_at", "id"),
        Index("ix_users_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
        Index(None, "display_name", "id"),
        define_search_index("users"),
    )

    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    region: Mapped[Region | None]
    level: Mapped[RiderLevel | None]
    roles: Mapped[list[str]] = mapped_column(default=list)
    avatar_url: Mapped[str | None]
    is_editor: Mapped[bool] = mapped_column(default=False)
    # Null until the first-time profile is complete.
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    search_text: Mapped[str] = define_search_column("display_name")
