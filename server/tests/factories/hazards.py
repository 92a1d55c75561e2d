from uuid import uuid4

import shapely

from dahara.authorities.boundaries import (
    BoundaryProperties,
    replace_boundaries,
    replace_protected_areas,
)
from dahara.authorities.models import AuthorityKind
from dahara.hazards.models import HazardCategory, HazardReport

# (lat, lng) points in the layers of `store_layers`.
IN_MUNICIPALITY = (32.7, 35.0)
IN_MUNICIPAL_RESERVE = (32.7, 35.075)
IN_UNINCORPORATED_RESERVE = (32.7, 35.125)
IN_UNINCORPORATED_LAND = (32.7, 35.2)


async def store_layers(context):
    """Municipality 5515, and a reserve that straddles its eastern border."""
    properties = BoundaryProperties(code=5515, name_he="חוף הכרמל", name_en="Hof HaCarmel")
    async with context.open_transaction() as session:
        await replace_boundaries(
            session, features=[(properties, shapely.box(34.9, 32.6, 35.1, 32.8))]
        )
        await replace_protected_areas(session, polygons=[shapely.box(35.05, 32.6, 35.15, 32.8)])


def build_report(reporter, **fields):
    """A submitted fence report at (32.7, 35.0), addressed to municipality 5515."""
    defaults = {
        "id": uuid4(),
        "user_id": reporter.id,
        "category": HazardCategory.FENCE,
        "description": "גדר תיל קרועה",
        "lat": 32.7,
        "lng": 35.0,
        "authority_kind": AuthorityKind.MUNICIPALITY,
        "authority_code": "5515",
        "authority_name_he": "חוף הכרמל",
        "authority_name_en": "Hof HaCarmel",
    }
    return HazardReport(**defaults | fields)


def build_report_body(**fields):
    defaults = {
        "id": str(uuid4()),
        "category": "fence",
        "description": "גדר תיל קרועה",
        "lat": 32.7,
        "lng": 35.0,
    }
    return defaults | fields
