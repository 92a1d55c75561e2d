"""Decides which authority receives a hazard report."""

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.authorities.models import (
    AuthorityAddress,
    AuthorityKind,
    Municipality,
    MunicipalityPart,
    ProtectedAreaPart,
)
from dahara.authorities.schemas import Authority
from dahara.core.errors import NotFoundError
from dahara.core.positions import BOUND_POINT
from dahara.core.rows import fetch_rows
from dahara.hazards.models import HazardCategory

PARKS_CODE = "parks"

EDITORS = Authority(
    kind=AuthorityKind.EDITORS,
    code=None,
    name_he="צוות דהרה",
    name_en="Dahara's editors",
    has_address=False,
)

_PARKS_HAS_ADDRESS = exists().where(AuthorityAddress.code == PARKS_CODE)

_SELECT_MUNICIPALITIES = select(
    Municipality.code,
    Municipality.name_he,
    Municipality.name_en,
    exists().where(AuthorityAddress.code == Municipality.code).label("has_address"),
)

_POINT_FACTS = select(
    exists()
    .where(func.ST_Intersects(ProtectedAreaPart.geometry, BOUND_POINT))
    .label("is_protected"),
    _PARKS_HAS_ADDRESS.label("parks_has_address"),
    # Overlapping boundaries give several codes, and therefore no municipality.
    select(func.min(MunicipalityPart.code))
    .where(func.ST_Intersects(MunicipalityPart.geometry, BOUND_POINT))
    .having(func.min(MunicipalityPart.code) == func.max(MunicipalityPart.code))
    .scalar_subquery()
    .label("municipality_code"),
).subquery()
_MUNICIPALITIES = _SELECT_MUNICIPALITIES.subquery()
# Always one row; its municipality columns are null outside every municipality.
_SELECT_JURISDICTION = select(_POINT_FACTS, _MUNICIPALITIES).outerjoin_from(
    _POINT_FACTS, _MUNICIPALITIES, _MUNICIPALITIES.c.code == _POINT_FACTS.c.municipality_code
)


def build_parks_authority(*, has_address: bool) -> Authority:
    return Authority(
        kind=AuthorityKind.PARKS,
        code=PARKS_CODE,
        name_he="רשות הטבע והגנים",
        name_en="Israel Nature and Parks Authority",
        has_address=has_address,
    )


def choose_authority_kind(
    category: HazardCategory, *, has_municipality: bool, is_protected: bool
) -> AuthorityKind:
    if category == HazardCategory.DANGER:
        return AuthorityKind.PARKS
    if has_municipality and category in (HazardCategory.FENCE, HazardCategory.WASTE):
        return AuthorityKind.MUNICIPALITY
    if is_protected:
        return AuthorityKind.PARKS
    return AuthorityKind.MUNICIPALITY if has_municipality else AuthorityKind.EDITORS


async def find_responsible_authority(
    session: AsyncSession, *, category: HazardCategory, lat: float, lng: float
) -> Authority:
    [row] = await fetch_rows(session, _SELECT_JURISDICTION, {"lat": lat, "lng": lng})
    kind = choose_authority_kind(
        category, has_municipality=row["code"] is not None, is_protected=row["is_protected"]
    )
    if kind == AuthorityKind.MUNICIPALITY:
        return Authority(kind=kind, **row)
    if kind == AuthorityKind.PARKS:
        return build_parks_authority(has_address=row["parks_has_address"])
    return EDITORS


async def list_authorities(session: AsyncSession) -> list[Authority]:
    """Return the parks authority, then the municipalities by Hebrew name."""
    parks_has_address = bool(await session.scalar(select(_PARKS_HAS_ADDRESS)))
    rows = await session.execute(_SELECT_MUNICIPALITIES.order_by(Municipality.name_he))
    return [
        build_parks_authority(has_address=parks_has_address),
        *(Authority(kind=AuthorityKind.MUNICIPALITY, **row._asdict()) for row in rows),
    ]


async def get_authority(session: AsyncSession, *, code: str) -> Authority:
    for authority in await list_authorities(session):
        if authority.code == code:
            return authority
    raise NotFoundError("Authority", code)
