from enum import StrEnum
from uuid import UUID

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.enums import Region, Visibility
from dahara.core.models import Entity
from dahara.core.search import define_search_column, define_search_index
from dahara.moderation.hiding import Hideable
from dahara.tracks.models import TrackColumns, build_track_columns
from dahara.tracks.track import Track


class Difficulty(StrEnum):
    EASY = "easy"
    MEDIUM = "medium"
    HARD = "hard"


class RidingType(StrEnum):
    TRAIL = "trail"
    ENDURANCE = "endurance"
    FAMILY = "family"
    NIGHT = "night"


class RouteFact(StrEnum):
    WATER = "water"
    TRAILER_PARKING = "trailer_parking"
    GATES = "gates"
    SHADE = "shade"


class Route(TrackColumns, Hideable, Entity):
    __tablename__ = "routes"
    __table_args__ = (
        Index("ix_routes_created_at", "created_at", "id"),
        Index("ix_routes_region", "region", "created_at", "id"),
        Index("ix_routes_author_id", "author_id", "created_at", "id"),
        Index("ix_routes_geometry", "geometry", postgresql_using="gist"),
        Index("ix_routes_start_point", "start_point", postgresql_using="gist"),
        # Covers the map's aggregation, so that it never reads the wide rows.
        Index(
            "ix_routes_map",
            "start_lat",
            "start_lng",
            postgresql_include=[
                *("id", "author_id", "visibility", "hidden_at"),
                *("region", "difficulty", "riding_type", "distance_km"),
            ],
        ),
        define_search_index("routes"),
    )

    # Null for an imported route, and after the author deletes the account.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    region: Mapped[Region]
    difficulty: Mapped[Difficulty]
    riding_type: Mapped[RidingType]
    visibility: Mapped[Visibility]
    facts: Mapped[list[str]] = mapped_column(default=list)
    photo_urls: Mapped[list[str]] = mapped_column(default=list)
    start_lat: Mapped[float]
    start_lng: Mapped[float]
    start_point: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False, nullable=False),
        Computed("ST_Point(start_lng, start_lat, 4326)::geography"),
        deferred=True,
    )
    # Set only by `dahara import-routes`.
    title_en: Mapped[str | None]
    source_url: Mapped[str | None]
    source_credit: Mapped[str | None]
    search_text: Mapped[str] = define_search_column("title", "title_en", "description")


def build_route_columns(track: Track) -> dict[str, object]:
    """Return every column of `Route` that derives from its track. CPU-bound."""
    start_lng, start_lat = track.points[0].tolist()
    return build_track_columns(track) | {"start_lat": start_lat, "start_lng": start_lng}
