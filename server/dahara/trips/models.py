from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Integer
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.enums import Region, Visibility
from dahara.core.models import Entity
from dahara.moderation.hiding import Hideable
from dahara.tracks.models import TrackColumns, build_track_columns, pack_outline
from dahara.tracks.outline import simplify_to_outline
from dahara.tracks.regions import estimate_region
from dahara.tracks.track import Track
from dahara.tracks.trimming import trim_endpoints


class Trip(TrackColumns, Hideable, Entity):
    """A recorded ride. Its `geometry` and `outline` are for the owner only."""

    __tablename__ = "trips"
    __table_args__ = (
        Index(
            "ix_trips_user_id",
            "user_id",
            "started_at",
            "id",
            # Covers the totals.
            postgresql_include=["distance_km", "duration_s", "elevation_m"],
        ),
        Index(
            "ix_trips_horse_id", "horse_id", "started_at", "id", postgresql_include=["distance_km"]
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The route that the rider followed.
    route_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("routes.id", ondelete="SET NULL"), index=True
    )
    published_route_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("routes.id", ondelete="SET NULL"), index=True
    )
    horse_id: Mapped[UUID | None] = mapped_column(ForeignKey("horses.id", ondelete="SET NULL"))
    title: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    duration_s: Mapped[int]
    visibility: Mapped[Visibility]
    region: Mapped[Region]
    photo_urls: Mapped[list[str]] = mapped_column(default=list)
    # The outline for other viewers. Null when trimming hides the whole track.
    trimmed_outline: Mapped[bytes | None]
    trimmed_outline_start_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))


def build_trip_columns(track: Track) -> dict[str, object]:
    """Return every column of `Trip` that derives from its track. CPU-bound."""
    trimmed_track = trim_endpoints(track)
    outline = simplify_to_outline(trimmed_track) if trimmed_track else None
    return build_track_columns(track) | {
        "region": estimate_region(track),
        "trimmed_outline": pack_outline(outline) if outline else None,
        "trimmed_outline_start_indexes": outline.segment_start_indexes if outline else [0],
    }
