"""Writes of care records. Each function takes a horse from `lock_own_horse`."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.count_limits import enforce_count_limit
from dahara.core.errors import NotFoundError
from dahara.core.idempotency import find_replayed_entity
from dahara.horses.models import CareRecord, Horse
from dahara.horses.professionals import find_listing
from dahara.horses.schemas import CareRecordCreate, CareRecordUpdate

MAX_RECORD_COUNT = 10_000


async def _set_fields(
    session: AsyncSession, record: CareRecord, *, body: CareRecordUpdate, owner_id: UUID
) -> None:
    listing = await find_listing(session, business_id=body.business_id, viewer_id=owner_id)
    for name, value in body:
        setattr(record, name, value)
    record.business_id = listing.id if listing else None
    if listing and body.performed_by is None:
        record.performed_by = listing.name


async def create_care_record(
    session: AsyncSession, *, horse: Horse, body: CareRecordCreate
) -> CareRecord:
    if replayed_record := await find_replayed_entity(
        session, CareRecord, entity_id=body.id, owner_column=CareRecord.horse_id, owner_id=horse.id
    ):
        return replayed_record
    await enforce_count_limit(
        session,
        Horse.owner_id,
        CareRecord.horse_id == Horse.id,
        owner_id=horse.owner_id,
        limit=MAX_RECORD_COUNT,
        error_code="too_many_care_records",
    )
    record = CareRecord(horse_id=horse.id)
    await _set_fields(session, record, body=body, owner_id=horse.owner_id)
    session.add(record)
    return record


async def _get_record(session: AsyncSession, *, horse: Horse, record_id: UUID) -> CareRecord:
    record = await session.get(CareRecord, record_id)
    if record is None or record.horse_id != horse.id:
        raise NotFoundError("CareRecord", record_id)
    return record


async def update_care_record(
    session: AsyncSession, *, horse: Horse, record_id: UUID, update: CareRecordUpdate
) -> CareRecord:
    record = await _get_record(session, horse=horse, record_id=record_id)
    await _set_fields(session, record, body=update, owner_id=horse.owner_id)
    return record


async def delete_care_record(session: AsyncSession, *, horse: Horse, record_id: UUID) -> None:
    await session.delete(await _get_record(session, horse=horse, record_id=record_id))
