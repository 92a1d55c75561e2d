import numpy as np
import pytest

from dahara.core.enums import Visibility
from dahara.tracks.track import Track
from tests.factories.routes import build_route
from tests.factories.tracks import build_straight_track
from tests.factories.trips import build_trip


async def upload_gpx(client, content):
    return await client.post("/gpx/parse", files={"file": ("ride.gpx", content)})


async def export_and_import(client, path):
    return (await upload_gpx(client, (await client.get(path)).content)).json()


async def test_case_g5_paused_trip_survives_export_and_import(rider, save):
    coordinates = [[35, 32.0, 10], [35, 32.001, 20], [35, 32.01, -5], [35, 32.011, 0]]
    track = Track(np.array(coordinates), [0, 2])
    trip = await save(build_trip(rider.user, track=track, title='<נחל> & "הר"'))

    parsed = await export_and_import(rider, f"/trips/{trip.id}/gpx")

    assert parsed["name"] == '<נחל> & "הר"'
    assert (parsed["segmentStartIndexes"], parsed["distanceKm"]) == ([0, 2], 0.22239)
    assert parsed["geometry"]["coordinates"] == coordinates


async def test_export_for_another_viewer_is_trimmed_like_the_detail(rider, stranger, save):
    track = build_straight_track(5000)
    trip = await save(build_trip(rider.user, track=track, visibility=Visibility.PUBLIC))

    parsed = await export_and_import(stranger, f"/trips/{trip.id}/gpx")

    assert round(parsed["distanceKm"], 3) == 4.399
    assert parsed["geometry"] == (await stranger.get(f"/trips/{trip.id}")).json()["geometry"]


@pytest.mark.parametrize(("build_item", "path"), [(build_route, "routes"), (build_trip, "trips")])
async def test_private_item_cannot_be_exported(rider, stranger, save, build_item, path):
    item = await save(build_item(rider.user, visibility=Visibility.PRIVATE))

    assert (await stranger.get(f"/{path}/{item.id}/gpx")).status_code == 404


async def test_control_characters_in_a_title_break_neither_header_nor_file(rider, save):
    route = await save(build_route(None, title="a\r\n/\x07b"))

    response = await rider.get(f"/routes/{route.id}/gpx")

    assert response.headers["Content-Disposition"].endswith("UTF-8''a%0D%0A%2F%07b.gpx")
    assert (await upload_gpx(rider, response.content)).status_code == 200


async def test_exported_imported_route_keeps_its_credit(rider, save):
    route = await save(build_route(None, source_credit="© Mappers"))

    assert "<src>© Mappers</src>" in (await rider.get(f"/routes/{route.id}/gpx")).text


@pytest.mark.parametrize("padding_bytes", [0, 1024**2], ids=["thread", "worker-process"])
async def test_parse_error_reaches_the_client(rider, padding_bytes):
    response = await upload_gpx(rider, b"<kml/>" + b" " * padding_bytes)

    assert (response.status_code, response.json()["code"]) == (422, "gpx_is_kml")


async def test_file_over_20_mb_returns_413(rider):
    response = await upload_gpx(rider, b" " * (20 * 1024**2 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "gpx_too_large")


async def test_parse_requires_sign_in(anonymous):
    assert (await upload_gpx(anonymous, b"<gpx/>")).status_code == 401
