from enum import StrEnum
from uuid import UUID

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Entity
from dahara.core.search import define_search_column, define_search_index
from dahara.moderation.hiding import Hideable


class BusinessType(StrEnum):
    FARRIER = "farrier"
    VET = "vet"
    TRAINER = "trainer"
    BOARDING = "boarding"
    SHOP = "shop"
    TRANSPORT = "transport"
    OTHER = "other"


class ClaimStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Business(Hideable, Entity):
    __tablename__ = "businesses"
    __table_args__ = (
        Index("ix_businesses_name", "name", "id"),
        Index("ix_businesses_type", "type", "name", "id"),
        Index("ix_businesses_point", "point", postgresql_using="gist"),
        # Covers the map's aggregation, so that it never reads the wide rows.
        Index(
            "ix_businesses_map",
            "lat",
            "lng",
            postgresql_include=["id", "owner_id", "hidden_at", "type"],
        ),
        define_search_index("businesses"),
    )

    # Null until an editor approves a claim. Deleting an account deletes its listings.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    type: Mapped[BusinessType]
    # E.164, or a star number such as *3639.
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False, nullable=False),
        Computed("ST_Point(lng, lat, 4326)::geography"),
        deferred=True,
    )
    service_area: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    verified: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = define_search_column("name", "service_area", "description")


class BusinessClaim(Entity):
    """A user's request to be recognised as the owner of a listing."""

    __tablename__ = "business_claims"
    __table_args__ = (
        UniqueConstraint("business_id", "user_id"),
        Index(None, "status", "created_at", "id"),
    )

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # How an editor can check the claim, in the claimant's words.
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ClaimStatus] = mapped_column(default=ClaimStatus.PENDING)
