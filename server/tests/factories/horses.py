from datetime import date
from uuid import uuid4

from dahara.businesses.models import BusinessType
from dahara.horses.models import CareRecord, CareType, Horse, HorseProfessional, HorseSex


def build_horse(owner, **fields):
    defaults = {"id": uuid4(), "owner_id": owner.id, "name": "קרמל", "sex": HorseSex.GELDING}
    return Horse(**defaults | fields)


def build_horse_body(**fields):
    return {"id": str(uuid4()), "name": "קרמל", "sex": "gelding"} | fields


def build_care_record(horse, **fields):
    defaults = {
        "id": uuid4(),
        "horse_id": horse.id,
        "type": CareType.SHOEING,
        "date": date(2026, 11, 26),
        "next_due": date(2027, 1, 7),
    }
    return CareRecord(**defaults | fields)


def build_care_body(**fields):
    return {"id": str(uuid4()), "type": "shoeing", "date": "2020-11-26"} | fields


def build_contact(horse):
    return HorseProfessional(
        id=uuid4(), horse_id=horse.id, role=BusinessType.VET, name="עמית", phone="+972502345678"
    )


def build_contact_body(**fields):
    return {"id": str(uuid4()), "role": "farrier", "name": "אבי", "phone": "050-234-5678"} | fields
