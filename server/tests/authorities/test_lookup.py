import json

import pytest
import shapely

from dahara.authorities.boundaries import (
    BoundaryProperties,
    import_boundaries,
    import_protected_areas,
    replace_boundaries,
)
from dahara.authorities.models import AuthorityAddress
from tests.factories.hazards import (
    IN_MUNICIPAL_RESERVE,
    IN_MUNICIPALITY,
    IN_UNINCORPORATED_LAND,
    IN_UNINCORPORATED_RESERVE,
    store_layers,
)


async def look_up_authority(client, category, position):
    lat, lng = position
    query = {"category": category, "lat": lat, "lng": lng}
    return (await client.get("/authorities/lookup", params=query)).json()


@pytest.mark.parametrize(
    ("category", "expected_kinds"),
    [
        ("fence", ["municipality", "municipality", "parks", "editors"]),
        ("waste", ["municipality", "municipality", "parks", "editors"]),
        ("blocked", ["municipality", "parks", "parks", "editors"]),
        ("other", ["municipality", "parks", "parks", "editors"]),
        ("danger", ["parks", "parks", "parks", "parks"]),
    ],
)
async def test_category_and_position_choose_authority(context, rider, category, expected_kinds):
    await store_layers(context)
    positions = [
        IN_MUNICIPALITY,
        IN_MUNICIPAL_RESERVE,
        IN_UNINCORPORATED_RESERVE,
        IN_UNINCORPORATED_LAND,
    ]

    authorities = [await look_up_authority(rider, category, position) for position in positions]

    assert [authority["kind"] for authority in authorities] == expected_kinds


async def test_lookup_names_municipality_without_revealing_address(context, rider, save):
    await store_layers(context)
    await save(AuthorityAddress(code="5515", email="moked@example.com"))

    assert await look_up_authority(rider, "fence", IN_MUNICIPALITY) == {
        "kind": "municipality",
        "code": "5515",
        "nameHe": "חוף הכרמל",
        "nameEn": "Hof HaCarmel",
        "hasAddress": True,
    }


async def test_overlapping_boundaries_go_to_editors(context, rider):
    polygon = shapely.box(34, 32, 36, 33)
    features = [(BoundaryProperties(code=code, name_he="רשות"), polygon) for code in (1, 2)]
    async with context.open_transaction() as session:
        await replace_boundaries(session, features=features)

    assert (await look_up_authority(rider, "fence", (32.7, 35)))["kind"] == "editors"


async def test_every_official_test_point_resolves_as_listed(context, rider, require_data_path):
    points = json.loads(require_data_path("geodata/municipality_test_points.json").read_text())
    async with context.open_transaction() as session:
        await import_boundaries(session, path=require_data_path("geodata/municipalities.geojson"))
        await import_protected_areas(
            session, path=require_data_path("geodata/protected_areas.geojson")
        )

    codes = {
        point["name"]: (await look_up_authority(rider, "fence", (point["lat"], point["lng"])))[
            "code"
        ]
        for point in points
    }

    # Code 9936 is land without a municipality; this point on it is in the Carmel park.
    expected_codes = {point["name"]: point["expected_code"] for point in points}
    assert codes == expected_codes | {"Carmel, 2 km east of Beit Oren": "parks"}
    assert len(codes) == 19
