"""Invented horses. The private contact's number is in the range that is reserved for fiction."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dahara.businesses.models import Business, BusinessType
from dahara.core.clock import get_israel_date
from dahara.horses.intervals import compute_default_next_due
from dahara.horses.models import CareRecord, CareType, Horse, HorseProfessional, HorseSex, Vaccine
from dahara.trips.models import Trip
from dev.demo.context import Demo


@dataclass(frozen=True)
class DemoCare:
    type: CareType
    days_ago: int
    notes: str = ""
    vaccine: Vaccine | None = None


@dataclass(frozen=True)
class DemoHorse:
    name: str
    sex: HorseSex
    breed: str
    color: str
    age_years: int
    photo_name: str
    care: list[DemoCare]


_CARAMEL_CARE = [
    DemoCare(CareType.VACCINATION, 237, vaccine=Vaccine.INFLUENZA),
    DemoCare(CareType.DENTAL, 160, "שיוף שגרתי. הכול תקין."),
    DemoCare(CareType.DEWORMING, 131, "איברמקטין"),
    DemoCare(CareType.VET, 102, "צליעה קלה בקדמית שמאל.\nשבוע מנוחה, ואז חזרה הדרגתית לעבודה."),
    DemoCare(CareType.SHOEING, 88),
    # Three days overdue.
    DemoCare(CareType.SHOEING, 45, "ארבע פרסות חדשות"),
    DemoCare(CareType.DEWORMING, 39),
]
_LUNA_CARE = [
    DemoCare(CareType.VACCINATION, 300, vaccine=Vaccine.WEST_NILE),
    DemoCare(CareType.VACCINATION, 237, vaccine=Vaccine.INFLUENZA),
    DemoCare(CareType.VACCINATION, 120, vaccine=Vaccine.RABIES),
    # Due today or within three days, depending on the lengths of the months.
    DemoCare(CareType.DEWORMING, 89),
    DemoCare(CareType.SHOEING, 28, "רק קדמיות"),
]
_STORM_CARE = [DemoCare(CareType.SHOEING, 12), DemoCare(CareType.DEWORMING, 20)]

_HORSES_BY_OWNER = {
    "noa": [
        DemoHorse(
            "קרמל", HorseSex.GELDING, "קווטר", "ערמוני", 9, "horse-chestnut-at-gate", _CARAMEL_CARE
        ),
        DemoHorse(
            "לונה", HorseSex.MARE, "ערבית", "פלומינו", 7, "horse-palomino-portrait", _LUNA_CARE
        ),
    ],
    "yoav": [
        DemoHorse("סופה", HorseSex.MARE, "טנסי ווקר", "חומה", 11, "horse-bay-portrait", _STORM_CARE)
    ],
}


async def _seed_horse(demo: Demo, owner_key: str, profile: DemoHorse, farrier: Business) -> Horse:
    horse_id, owner, today = uuid4(), demo.users[owner_key], get_israel_date()
    horse = Horse(
        id=horse_id,
        owner_id=owner.id,
        name=profile.name,
        sex=profile.sex,
        breed=profile.breed,
        color=profile.color,
        birth_year=today.year - profile.age_years,
        photo_url=await demo.attach_photo(
            profile.photo_name, item_id=horse_id, uploader=owner, draws=True
        ),
    )
    demo.session.add(horse)
    await demo.session.flush()
    demo.session.add(
        HorseProfessional(
            horse_id=horse_id,
            business_id=farrier.id,
            role=farrier.type,
            name=farrier.name,
            phone=farrier.phone,
        )
    )
    for care in profile.care:
        date = today - timedelta(days=care.days_ago)
        record = CareRecord(
            horse_id=horse_id,
            type=care.type,
            vaccine=care.vaccine,
            date=date,
            next_due=compute_default_next_due(care.type, date),
            notes=care.notes,
        )
        if care.type == CareType.SHOEING:
            record.business_id, record.performed_by = farrier.id, farrier.name
        demo.session.add(record)
    return horse


async def seed_horses(demo: Demo) -> None:
    listings = select(Business).where(Business.owner_id == demo.users["farrier"].id)
    farrier = (await demo.session.scalars(listings.limit(1))).one()
    for owner_key, profiles in _HORSES_BY_OWNER.items():
        horses = [await _seed_horse(demo, owner_key, profile, farrier) for profile in profiles]
        demo.session.add(
            HorseProfessional(
                horse_id=horses[0].id, role=BusinessType.VET, name="ד״ר עמית", phone="+12025550104"
            )
        )
        trips = select(Trip).where(Trip.user_id == demo.users[owner_key].id)
        for index, trip in enumerate(await demo.session.scalars(trips.order_by(Trip.started_at))):
            trip.horse_id = horses[-1 if index % 3 == 0 else 0].id
