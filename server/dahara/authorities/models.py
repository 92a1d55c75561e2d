from enum import StrEnum

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.models import Base
from dahara.core.positions import WGS84_SRID


class AuthorityKind(StrEnum):
    MUNICIPALITY = "municipality"
    PARKS = "parks"
    EDITORS = "editors"


class Municipality(Base):
    __tablename__ = "municipalities"

    # The Ministry of the Interior's code, without leading zeros.
    code: Mapped[str] = mapped_column(primary_key=True)
    name_he: Mapped[str]
    name_en: Mapped[str]


class PolygonPart(Base):
    """A small piece of a polygon, so that a lookup tests dozens of vertices, not thousands."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(primary_key=True)
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry(srid=WGS84_SRID, spatial_index=False, nullable=False)
    )


class MunicipalityPart(PolygonPart):
    __tablename__ = "municipality_parts"
    __table_args__ = (Index("ix_municipality_parts_geometry", "geometry", postgresql_using="gist"),)

    code: Mapped[str]


class ProtectedAreaPart(PolygonPart):
    __tablename__ = "protected_area_parts"
    __table_args__ = (
        Index("ix_protected_area_parts_geometry", "geometry", postgresql_using="gist"),
    )


class AuthorityAddress(Base):
    """Has no foreign key, so that an address survives a new import of the boundaries."""

    __tablename__ = "authority_addresses"

    code: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str]
