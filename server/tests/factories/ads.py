from uuid import uuid4

from dahara.ads.models import Ad, AdBoard
from dahara.core.enums import Region


def build_ad(seller, **fields):
    defaults = {
        "id": uuid4(),
        "user_id": seller.id,
        "board": AdBoard.EQUIPMENT,
        "category": "saddle",
        "title": "אוכף מערבי",
        "price_ils": 3200,
        "region": Region.NORTH,
    }
    return Ad(**defaults | fields)


def build_ad_body(**fields):
    defaults = {
        "id": str(uuid4()),
        "board": "equipment",
        "category": "saddle",
        "title": "אוכף מערבי",
        "priceIls": 3200,
        "region": "north",
    }
    return defaults | fields
