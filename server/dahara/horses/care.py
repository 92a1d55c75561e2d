"""Writes of care records. Each function takes a horse from `lock_own_horse`."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.database import acquire_transaction_lock
from dahara.core.errors import ConflictError, NotFoundError
from dahara.core.idempotency import find_replayed_entity
from dahara.horses.models import CareRecord, Horse
from dahara.horses.professionals import find_listing
from dahara.horses.schemas import CareRecordCreate, CareRecordUpdate

MAX_RECORD_COUNT = 10_000


async def _check_record_limit(session: AsyncSession, *, owner_id: UUID) -> None:
    await acquire_transaction_lock(session, f"care_records:{owner_id}")
    statement = select(func.count(CareRecord.id)).join(Horse).where(Horse.owner_id == owner_id)
    if (await session.scalar(statement) or 0) >= MAX_RECORD_COUNT:
        raise ConflictError(
            "too_many_care_records", f"An account holds at most {MAX_RECORD_COUNT} care records"
        )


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
    await _check_record_limit(session, owner_id=horse.owner_id)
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
