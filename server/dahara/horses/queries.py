"""Reads of a stable. Every statement is limited to the horses of the bound `viewer_id`."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.businesses.models import Business
from dahara.businesses.predicates import is_business_visible_to
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import fetch_rows
from dahara.core.statements import VIEWER_ID
from dahara.horses.models import CareRecord, Horse, HorseProfessional
from dahara.horses.schemas import CareRecordDetail, DueCareItem, HorseDetail, Stable
from dahara.trips.models import Trip

_RECENT_RIDE_COUNT = 3

_IS_OWNER = Horse.owner_id == VIEWER_ID
_IS_REQUESTED_HORSE = Horse.id == bindparam("horse_id")
# Of two records with one date, the one entered last is the later.
_RECORD_SORT_KEYS = [CareRecord.date, CareRecord.created_at, CareRecord.id]

_RIDE_TOTALS = (
    select(
        func.count().label("ride_count"),
        func.coalesce(func.sum(Trip.distance_km), 0).label("distance_km"),
    )
    .where(Trip.horse_id == Horse.id)
    .lateral()
)

_SELECT_HORSES = (
    select(Horse.__table__, _RIDE_TOTALS)
    .join_from(Horse, _RIDE_TOTALS, true())
    .where(_IS_OWNER)
    .order_by(Horse.created_at, Horse.id)
)
_SELECT_HORSE = _SELECT_HORSES.where(_IS_REQUESTED_HORSE)

_SELECT_RECORDS = (
    select(*(getattr(CareRecord, name) for name in CareRecordDetail.model_fields))
    .join(Horse)
    .where(_IS_OWNER)
)
_SELECT_ALL_RECORDS = _SELECT_RECORDS.order_by(CareRecord.created_at, CareRecord.id)
_HORSE_RECORDS = PagedStatement(
    _SELECT_RECORDS.where(_IS_REQUESTED_HORSE), sort_keys=_RECORD_SORT_KEYS
)

_SELECT_PROFESSIONALS = (
    select(
        HorseProfessional.id,
        HorseProfessional.horse_id,
        HorseProfessional.role,
        Business.id.label("business_id"),
        func.coalesce(Business.name, HorseProfessional.name).label("name"),
        func.coalesce(Business.phone, HorseProfessional.phone).label("phone"),
    )
    .join_from(HorseProfessional, Horse)
    .outerjoin(
        Business,
        and_(Business.id == HorseProfessional.business_id, is_business_visible_to(VIEWER_ID)),
    )
    .where(_IS_OWNER)
    .order_by(HorseProfessional.created_at, HorseProfessional.id)
)

_RECENT_RIDES = (
    select(Trip.id, Trip.horse_id, Trip.title, Trip.started_at, Trip.distance_km)
    .where(Trip.horse_id == Horse.id)
    .order_by(Trip.started_at.desc())
    .limit(_RECENT_RIDE_COUNT)
    .lateral()
)
_SELECT_RECENT_RIDES = (
    select(_RECENT_RIDES).join_from(Horse, _RECENT_RIDES, true()).where(_IS_OWNER)
)

_LATEST_RECORDS = (
    select(CareRecord.id, CareRecord.type, CareRecord.vaccine, CareRecord.next_due)
    .where(CareRecord.horse_id == Horse.id)
    .distinct(CareRecord.type, CareRecord.vaccine)
    .order_by(CareRecord.type, CareRecord.vaccine, *(key.desc() for key in _RECORD_SORT_KEYS))
    .lateral()
)
_SELECT_DUE_ITEMS = (
    select(
        _LATEST_RECORDS,
        Horse.id.label("horse_id"),
        Horse.name.label("horse_name"),
        Horse.photo_url.label("horse_photo_url"),
    )
    .join_from(Horse, _LATEST_RECORDS, true())
    .where(_IS_OWNER, _LATEST_RECORDS.c.next_due.is_not(None))
    .order_by(_LATEST_RECORDS.c.next_due, Horse.created_at, _LATEST_RECORDS.c.id)
    .limit(bindparam("limit"))
)


async def get_stable(session: AsyncSession, *, owner_id: UUID) -> Stable:
    statements = {
        "horses": _SELECT_HORSES,
        "care_records": _SELECT_ALL_RECORDS,
        "professionals": _SELECT_PROFESSIONALS,
        "recent_rides": _SELECT_RECENT_RIDES,
    }
    lists = {
        name: await fetch_rows(session, statement, {"viewer_id": owner_id})
        for name, statement in statements.items()
    }
    return Stable.model_validate(lists)


async def get_horse(session: AsyncSession, *, horse_id: UUID, owner_id: UUID) -> HorseDetail:
    horses = await fetch_rows(session, _SELECT_HORSE, {"viewer_id": owner_id, "horse_id": horse_id})
    if not horses:
        raise NotFoundError("Horse", horse_id)
    return HorseDetail.model_validate(horses[0])


async def list_care_records(
    session: AsyncSession, *, horse_id: UUID, owner_id: UUID, query: PageQuery
) -> Page[CareRecordDetail]:
    rows, next_cursor = await _HORSE_RECORDS.fetch_page(
        session, query=query, viewer_id=owner_id, horse_id=horse_id
    )
    if not rows:
        # Raises for a horse that is missing or another owner's.
        await get_horse(session, horse_id=horse_id, owner_id=owner_id)
    return Page[CareRecordDetail].model_validate({"items": rows, "next_cursor": next_cursor})


async def list_due_care(session: AsyncSession, *, owner_id: UUID, limit: int) -> list[DueCareItem]:
    """Return the `limit` items that are due first, overdue ones included, in one query."""
    items = await fetch_rows(session, _SELECT_DUE_ITEMS, {"viewer_id": owner_id, "limit": limit})
    return [DueCareItem.model_validate(item) for item in items]
