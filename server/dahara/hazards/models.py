from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dahara.authorities.models import AuthorityKind
from dahara.core.clock import get_now
from dahara.core.models import Base, Entity
from dahara.core.positions import WGS84_SRID
from dahara.moderation.hiding import Hideable


class HazardCategory(StrEnum):
    FENCE = "fence"
    BLOCKED = "blocked"
    WASTE = "waste"
    DANGER = "danger"
    OTHER = "other"


class HazardStatus(StrEnum):
    SUBMITTED = "submitted"
    FORWARDED = "forwarded"
    RESOLVED = "resolved"
    REJECTED = "rejected"


class HazardAnswerKind(StrEnum):
    STILL_THERE = "still_there"
    CLEARED = "cleared"


_IS_OPEN = text("closed_at IS NULL")


class HazardReport(Hideable, Entity):
    __tablename__ = "hazard_reports"
    __table_args__ = (
        Index("ix_hazard_reports_user_id", "user_id", "created_at", "id"),
        Index("ix_hazard_reports_status", "status", "created_at", "id"),
        Index("ix_hazard_reports_open_created_at", "created_at", postgresql_where=_IS_OPEN),
        Index(
            "ix_hazard_reports_open_point",
            "point",
            postgresql_using="gist",
            postgresql_where=_IS_OPEN,
        ),
    )

    # Null after the reporter deletes the account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    category: Mapped[HazardCategory]
    description: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[WKBElement] = mapped_column(
        Geometry("POINT", srid=WGS84_SRID, spatial_index=False, nullable=False),
        Computed(f"ST_Point(lng, lat, {WGS84_SRID})"),
        deferred=True,
    )
    media_urls: Mapped[list[str]] = mapped_column(default=list)
    # Earlier than `created_at` when the report was queued offline.
    observed_at: Mapped[datetime] = mapped_column(default=get_now)

    # A copy, so that a later import of the boundaries does not change past reports.
    authority_kind: Mapped[AuthorityKind]
    authority_code: Mapped[str | None]
    authority_name_he: Mapped[str]
    authority_name_en: Mapped[str]

    status: Mapped[HazardStatus] = mapped_column(default=HazardStatus.SUBMITTED)
    # Serialised `HazardStatusChange` items, oldest first.
    history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # Set exactly when the status is resolved or rejected.
    closed_at: Mapped[datetime | None]
    forward_failure_count: Mapped[int] = mapped_column(default=0)
    next_forward_at: Mapped[datetime] = mapped_column(default=get_now)

    # Derived from the answers; see `answers.py`.
    confirmation_count: Mapped[int] = mapped_column(default=0)
    confirmed_at: Mapped[datetime | None]
    cleared_count: Mapped[int] = mapped_column(default=0)


class HazardAnswer(Base):
    """A rider's latest answer to "is it still there?"."""

    __tablename__ = "hazard_answers"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("hazard_reports.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    answer: Mapped[HazardAnswerKind]
    answered_at: Mapped[datetime]
