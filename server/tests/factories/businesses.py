from uuid import uuid4

from dahara.businesses.models import Business, BusinessClaim, BusinessType


def build_business(owner=None, **fields):
    defaults = {
        "id": uuid4(),
        "owner_id": owner.id if owner else None,
        "name": "אבי פרזול",
        "type": BusinessType.FARRIER,
        "phone": "+972502345678",
        "lat": 32.7,
        "lng": 35.0,
    }
    return Business(**defaults | fields)


def build_business_body(**fields):
    defaults = {
        "id": str(uuid4()),
        "name": "אבי פרזול",
        "type": "farrier",
        "phone": "050-234-5678",
        "lat": 32.7,
        "lng": 35.0,
    }
    return defaults | fields


def build_claim(business, claimant, **fields):
    defaults = {"id": uuid4(), "business_id": business.id, "user_id": claimant.id}
    return BusinessClaim(**defaults | fields)
