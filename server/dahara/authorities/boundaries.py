"""Imports municipal boundaries and protected areas. A file replaces its whole layer."""

from collections.abc import Sequence
from pathlib import Path
from typing import Annotated, Literal

import shapely
from pydantic import BaseModel, Field
from sqlalchemy import LargeBinary, Text, bindparam, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.authorities.layers import read_polygon_layer
from dahara.authorities.models import Municipality, MunicipalityPart, ProtectedAreaPart
from dahara.core.database import acquire_transaction_lock
from dahara.core.imports import ImportResult
from dahara.core.positions import WGS84_SRID
from dahara.core.schemas import Title

_MAX_PART_VERTEX_COUNT = 64
# The ministry's codes for land that belongs to no authority.
_NO_JURISDICTION_CODES = range(9900, 10_000)

_PARTS = func.ST_Subdivide(
    func.ST_GeomFromWKB(bindparam("wkb", type_=LargeBinary), WGS84_SRID), _MAX_PART_VERTEX_COUNT
)
_INSERT_MUNICIPALITY_PARTS = insert(MunicipalityPart).from_select(
    ["code", "geometry"], select(bindparam("municipality_code", type_=Text), _PARTS)
)
_INSERT_PROTECTED_AREA_PARTS = insert(ProtectedAreaPart).from_select(["geometry"], select(_PARTS))


# The official layer has bare names, which do not read as the name of an authority.
_NAME_FORMATS_BY_KIND = {
    "city": ("עיריית {}", "{} Municipality"),
    "local_council": ("מועצה מקומית {}", "{} Local Council"),
    "regional_council": ("מועצה אזורית {}", "{} Regional Council"),
    "industrial_council": ("מועצה תעשייתית {}", "{} Industrial Council"),
}


class BoundaryProperties(BaseModel):
    code: Annotated[int, Field(ge=1, le=9999)]
    name_he: Title
    name_en: Title | None = None
    kind: str | None = None


class ProtectedAreaProperties(BaseModel):
    """Routing needs only the polygon. These fields keep out an unrelated layer."""

    name_he: Title
    kind: Literal["nature_reserve", "national_park"] | None = None


def _build_municipality(properties: BoundaryProperties) -> Municipality:
    format_he, format_en = _NAME_FORMATS_BY_KIND.get(properties.kind or "", ("{}", "{}"))
    name_he = format_he.format(properties.name_he)
    name_en = format_en.format(properties.name_en) if properties.name_en else name_he
    return Municipality(code=str(properties.code), name_he=name_he, name_en=name_en)


async def replace_boundaries(
    session: AsyncSession, *, features: Sequence[tuple[BoundaryProperties, shapely.Geometry]]
) -> int:
    """Return the number of municipalities. Several features may share a code."""
    features = [item for item in features if item[0].code not in _NO_JURISDICTION_CODES]
    await acquire_transaction_lock(session, MunicipalityPart.__tablename__)
    await session.execute(delete(MunicipalityPart))
    await session.execute(delete(Municipality))
    properties_by_code = {properties.code: properties for properties, _ in features}
    session.add_all(map(_build_municipality, properties_by_code.values()))
    connection = await session.connection()
    for properties, polygon in features:
        values = {"municipality_code": str(properties.code), "wkb": shapely.to_wkb(polygon)}
        await connection.execute(_INSERT_MUNICIPALITY_PARTS, values)
    return len(properties_by_code)


async def replace_protected_areas(
    session: AsyncSession, *, polygons: Sequence[shapely.Geometry]
) -> None:
    await acquire_transaction_lock(session, ProtectedAreaPart.__tablename__)
    await session.execute(delete(ProtectedAreaPart))
    connection = await session.connection()
    await connection.execute(
        _INSERT_PROTECTED_AREA_PARTS, [{"wkb": shapely.to_wkb(item)} for item in polygons]
    )


async def import_boundaries(session: AsyncSession, *, path: Path) -> ImportResult:
    layer = read_polygon_layer(path, BoundaryProperties)
    municipality_count = await replace_boundaries(session, features=layer.features)
    return ImportResult(municipality_count, layer.rejections)


async def import_protected_areas(session: AsyncSession, *, path: Path) -> ImportResult:
    layer = read_polygon_layer(path, ProtectedAreaProperties)
    await replace_protected_areas(session, polygons=[polygon for _, polygon in layer.features])
    return ImportResult(len(layer.features), layer.rejections)
