from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page, PageQuery
from dahara.horses import care, professionals, queries, service
from dahara.horses.intervals import DEFAULT_INTERVALS, CareIntervals
from dahara.horses.models import Horse
from dahara.horses.schemas import (
    CareRecordCreate,
    CareRecordDetail,
    CareRecordUpdate,
    DueCareList,
    HorseCreate,
    HorseDetail,
    HorseUpdate,
    ProfessionalCreate,
    ProfessionalDetail,
    ProfessionalUpdate,
    Stable,
)

router = APIRouter(tags=["horses"])


async def _lock_callers_horse(session: Session, caller: CurrentCaller, horse_id: UUID) -> Horse:
    return await service.lock_own_horse(session, horse_id=horse_id, owner_id=caller.id)


OwnHorse = Annotated[Horse, Depends(_lock_callers_horse)]


# The extra tags make the app refetch the stable after a ride or a listing changes.
@router.get("/stable", tags=["trips", "businesses"])
async def get_stable(session: Session, caller: CurrentCaller) -> Stable:
    return await queries.get_stable(session, owner_id=caller.id)


@router.get("/stable/due")
async def list_due_care(
    session: Session, caller: CurrentCaller, limit: Annotated[int, Query(ge=1, le=1000)] = 20
) -> DueCareList:
    return DueCareList(items=await queries.list_due_care(session, owner_id=caller.id, limit=limit))


@router.get("/stable/care-intervals")
async def get_care_intervals(_: CurrentCaller) -> CareIntervals:
    return DEFAULT_INTERVALS


@router.post("/horses", status_code=201)
async def create_horse(session: Session, caller: CurrentCaller, body: HorseCreate) -> HorseDetail:
    await service.create_horse(session, owner_id=caller.id, body=body)
    return await queries.get_horse(session, horse_id=body.id, owner_id=caller.id)


@router.get("/horses/{horse_id}")
async def get_horse(session: Session, caller: CurrentCaller, horse_id: UUID) -> HorseDetail:
    return await queries.get_horse(session, horse_id=horse_id, owner_id=caller.id)


@router.put("/horses/{horse_id}")
async def update_horse(session: Session, horse: OwnHorse, update: HorseUpdate) -> HorseDetail:
    await service.update_horse(session, horse=horse, update=update)
    return await queries.get_horse(session, horse_id=horse.id, owner_id=horse.owner_id)


@router.delete("/horses/{horse_id}", status_code=204)
async def delete_horse(session: Session, horse: OwnHorse) -> None:
    await service.delete_horse(session, horse=horse)


@router.get("/horses/{horse_id}/care-records")
async def list_care_records(
    session: Session,
    caller: CurrentCaller,
    horse_id: UUID,
    query: Annotated[PageQuery, Query()],
) -> Page[CareRecordDetail]:
    return await queries.list_care_records(
        session, horse_id=horse_id, owner_id=caller.id, query=query
    )


@router.post("/horses/{horse_id}/care-records", status_code=201)
async def create_care_record(
    session: Session, horse: OwnHorse, body: CareRecordCreate
) -> CareRecordDetail:
    record = await care.create_care_record(session, horse=horse, body=body)
    return CareRecordDetail.model_validate(record)


@router.put("/horses/{horse_id}/care-records/{record_id}")
async def update_care_record(
    session: Session, horse: OwnHorse, record_id: UUID, update: CareRecordUpdate
) -> CareRecordDetail:
    record = await care.update_care_record(session, horse=horse, record_id=record_id, update=update)
    return CareRecordDetail.model_validate(record)


@router.delete("/horses/{horse_id}/care-records/{record_id}", status_code=204)
async def delete_care_record(session: Session, horse: OwnHorse, record_id: UUID) -> None:
    await care.delete_care_record(session, horse=horse, record_id=record_id)


@router.post("/horses/{horse_id}/professionals", status_code=201)
async def link_professional(
    session: Session, horse: OwnHorse, body: ProfessionalCreate
) -> ProfessionalDetail:
    link = await professionals.link_professional(session, horse=horse, body=body)
    return ProfessionalDetail.model_validate(link)


@router.put("/horses/{horse_id}/professionals/{professional_id}")
async def update_professional(
    session: Session, horse: OwnHorse, professional_id: UUID, update: ProfessionalUpdate
) -> ProfessionalDetail:
    link = await professionals.update_professional(
        session, horse=horse, link_id=professional_id, update=update
    )
    return ProfessionalDetail.model_validate(link)


@router.delete("/horses/{horse_id}/professionals/{professional_id}", status_code=204)
async def unlink_professional(session: Session, horse: OwnHorse, professional_id: UUID) -> None:
    await professionals.unlink_professional(session, horse=horse, link_id=professional_id)
