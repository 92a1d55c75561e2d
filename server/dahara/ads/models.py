from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.clock import get_now
from dahara.core.enums import Region
from dahara.core.models import Base, Entity
from dahara.core.search import define_search_column, define_search_index
from dahara.horses.models import HorseSex
from dahara.moderation.hiding import Hideable
from dahara.users.models import RiderLevel

AD_LIFETIME = timedelta(days=60)


class AdBoard(StrEnum):
    HORSES = "horses"
    EQUIPMENT = "equipment"


class AdStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    REMOVED = "removed"
    # Never stored: `AD_STATUS` derives it from `expires_at`.
    EXPIRED = "expired"


def compute_expiry() -> datetime:
    return get_now() + AD_LIFETIME


def _define_board_index(name: str, *filter_columns: str) -> Index:
    """Price is tested inside the ordered scan.

    It leads no index, because a prepared plan assumes a narrow range and sorts every match.
    """
    return Index(
        f"ix_ads_{name}",
        *filter_columns,
        "expires_at",
        "id",
        "price_ils",
        postgresql_where=text("status = 'active'"),
    )


class Ad(Hideable, Entity):
    __tablename__ = "ads"
    __table_args__ = (
        _define_board_index("expires_at"),
        _define_board_index("board", "board"),
        _define_board_index("region", "board", "region"),
        _define_board_index("category", "board", "category"),
        _define_board_index("region_category", "board", "region", "category"),
        Index("ix_ads_user_id", "user_id", "created_at", "id"),
        Index("ix_ads_created_at", "created_at", "id"),
        define_search_index("ads"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    board: Mapped[AdBoard]
    category: Mapped[str]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price_ils: Mapped[int]
    region: Mapped[Region]
    photo_urls: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[AdStatus] = mapped_column(default=AdStatus.ACTIVE)
    expires_at: Mapped[datetime] = mapped_column(default=compute_expiry)
    is_expiry_notified: Mapped[bool] = mapped_column(default=False)
    # Set only on the horses board.
    age_years: Mapped[int | None]
    sex: Mapped[HorseSex | None]
    breed: Mapped[str | None]
    height_cm: Mapped[int | None]
    rider_level: Mapped[RiderLevel | None]
    search_text: Mapped[str] = define_search_column("title", "breed", "description")


class AdFavorite(Base):
    __tablename__ = "ad_favorites"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    ad_id: Mapped[UUID] = mapped_column(
        ForeignKey("ads.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_now)
