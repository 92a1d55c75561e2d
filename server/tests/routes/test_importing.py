import json

import pytest
from typer.testing import CliRunner

from dahara.cli import app as cli
from dahara.routes.importing import import_trails


def build_feature(coordinates=((35, 32.7, 100), (35, 32.72, 150)), **properties):
    defaults = {
        "id": "trail-1",
        "name_he": "שביל הבדיקה",
        "name_en": "Test Trail",
        "source": "https://example.com/trail/1",
    }
    geometry = {"type": "LineString", "coordinates": coordinates}
    return {"properties": defaults | properties, "geometry": geometry}


@pytest.fixture
def import_features(context, tmp_path):
    async def run_import(*features):
        path = tmp_path / "trails.geojson"
        path.write_text(json.dumps({"features": features}))
        async with context.open_transaction() as session:
            return await import_trails(session, path=path)

    return run_import


@pytest.fixture
async def route(rider, import_features):
    await import_features(build_feature())
    [item] = (await rider.get("/routes")).json()["items"]
    return (await rider.get(f"/routes/{item['id']}")).json()


def test_imported_route_has_an_english_title_and_no_author(route):
    assert (route["titleEn"], route["author"]) == ("Test Trail", None)


def test_imported_route_warns_about_access(route):
    assert route["isHorseAccessUnverified"] is True


def test_imported_route_credits_its_source(route):
    assert route["source"] == {
        "url": "https://example.com/trail/1",
        "credit": "© OpenStreetMap contributors (ODbL)",
    }


async def test_second_import_updates_the_route(rider, import_features):
    await import_features(build_feature())

    await import_features(build_feature(name_he="שם חדש"))

    assert [item["title"] for item in (await rider.get("/routes")).json()["items"]] == ["שם חדש"]


async def test_invalid_features_are_reported_and_the_rest_imported(import_features):
    report = await import_features(
        build_feature(name_he=None), build_feature([(35, 32), (35, 95)]), build_feature()
    )

    assert report.imported_count == 1
    assert report.rejections == [
        "Feature 1: properties.name_he None: Input should be a valid string",
        "Feature 2: Point 1 is outside longitude -180..180 or latitude -90..90",
    ]


async def test_real_trails_keep_their_published_lengths(rider, import_features, require_data_path):
    features = json.loads(require_data_path("geodata/trails.geojson").read_bytes())["features"]

    await import_features(*features)

    routes = (await rider.get("/routes?limit=100")).json()["items"]
    expected_lengths = sorted(feature["properties"]["length_km"] for feature in features)
    lengths = sorted(route["distanceKm"] for route in routes)
    assert lengths == pytest.approx(expected_lengths, rel=0.01)


def test_command_reports_the_counts_and_fails_on_a_rejection(context, settings, tmp_path):
    path = tmp_path / "trails.geojson"
    path.write_text(json.dumps({"features": [build_feature(), {}]}))

    result = CliRunner().invoke(
        cli, ["import-routes", str(path)], env={"DATABASE_URL": settings.database_url}
    )

    assert (result.stdout, result.exit_code) == ("Imported 1 routes; rejected 1.\n", 1)
