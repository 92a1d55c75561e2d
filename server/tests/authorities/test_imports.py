import json

import pytest
import shapely
from sqlalchemy import select

from dahara.authorities.addresses import delete_authority_address, import_authority_addresses
from dahara.authorities.boundaries import import_boundaries, import_protected_areas
from dahara.authorities.models import AuthorityAddress, Municipality, MunicipalityPart
from dahara.core.imports import ImportFileError, ImportResult
from tests.factories.hazards import store_layers


def build_feature(code, geometry=None, **properties):
    geometry = shapely.box(35, 32, 36, 33) if geometry is None else geometry
    return {
        "type": "Feature",
        "properties": {"code": code, "name_he": "רשות"} | properties,
        "geometry": shapely.geometry.mapping(geometry),
    }


@pytest.fixture
def run_import(context, tmp_path):
    async def import_text(import_file, text):
        path = tmp_path / "input"
        path.write_text(text)
        async with context.open_transaction() as session:
            return await import_file(session, path=path)

    return import_text


@pytest.fixture
def import_features(run_import):
    def import_collection(*features):
        collection = {"type": "FeatureCollection", "features": features}
        return run_import(import_boundaries, json.dumps(collection))

    return import_collection


@pytest.fixture
def read_column(context):
    async def read_sorted_values(column):
        async with context.open_read_session() as session:
            return sorted(await session.scalars(select(column)))

    return read_sorted_values


async def test_repeated_import_stores_each_boundary_once(import_features, read_column):
    await import_features(build_feature("26"))

    assert await import_features(build_feature("26")) == ImportResult(1, [])
    assert await read_column(MunicipalityPart.code) == ["26"]


async def test_only_codes_99xx_have_no_municipality(import_features, read_column):
    await import_features(build_feature("0099"), build_feature(998), build_feature("9936"))

    assert await read_column(Municipality.code) == ["99", "998"]


async def test_kind_completes_name(import_features, read_column):
    await import_features(build_feature("5513", name_he="מגידו", kind="regional_council"))

    assert await read_column(Municipality.name_he) == ["מועצה אזורית מגידו"]


async def test_rejected_features_are_named_with_their_cause(import_features):
    result = await import_features(
        build_feature("26"),
        build_feature("27", shapely.Point(35, 32)),
        build_feature("28", shapely.box(200_000, 700_000, 201_000, 701_000)),
    )

    assert result.rejections == [
        "Feature 2: geometry is not a well-formed Polygon or MultiPolygon",
        "Feature 3: coordinates are not longitude and latitude; reproject to EPSG:4326",
    ]


async def test_self_intersecting_boundary_is_repaired(import_features):
    bow_tie = shapely.Polygon([(35, 32), (36, 33), (36, 32), (35, 33)])

    assert await import_features(build_feature("26", bow_tie)) == ImportResult(1, [])


async def test_file_without_usable_polygon_keeps_boundaries(import_features, read_column):
    await import_features(build_feature("26"))

    with pytest.raises(ImportFileError, match="Feature 1: code None"):
        await import_features(build_feature(None))

    assert await read_column(Municipality.code) == ["26"]


async def test_boundaries_are_refused_as_protected_areas(run_import):
    collection = {"type": "FeatureCollection", "features": [build_feature("26", kind="city")]}

    with pytest.raises(ImportFileError, match="Feature 1: kind 'city'"):
        await run_import(import_protected_areas, json.dumps(collection))


async def test_addresses_are_imported_for_known_codes(context, run_import, read_column):
    await store_layers(context)
    text = "code,email\n05515, Moked@Example.com\nParks,parks@example.com\n77,a@example.com\n"

    result = await run_import(import_authority_addresses, text)

    assert await read_column(AuthorityAddress.email) == ["moked@example.com", "parks@example.com"]
    assert result.rejections == [
        "Row 4: code '77' is neither 'parks' nor a municipality that import-boundaries loaded"
    ]


async def test_code_with_conflicting_addresses_is_rejected(run_import, read_column):
    text = "code,email\nparks,a@example.com\nparks,b@example.com\n"

    result = await run_import(import_authority_addresses, text)

    assert len(result.rejections) == 2
    assert await read_column(AuthorityAddress.email) == []


async def test_address_survives_new_boundaries(context, save, read_column):
    await save(AuthorityAddress(code="5515", email="moked@example.com"))

    await store_layers(context)

    assert await read_column(AuthorityAddress.code) == ["5515"]


async def test_address_can_be_deleted(context, save, read_column):
    await save(AuthorityAddress(code="5515", email="moked@example.com"))

    async with context.open_transaction() as session:
        await delete_authority_address(session, code="5515")

    assert await read_column(AuthorityAddress.code) == []
