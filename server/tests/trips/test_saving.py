from uuid import uuid4

import numpy as np
import pytest

from dahara.tracks.track import Track
from tests.factories.media import build_media
from tests.factories.routes import build_route
from tests.factories.tracks import build_straight_track
from tests.factories.trips import build_trip, build_trip_body


def build_body_with(coordinates, **fields):
    return build_trip_body(geometry={"type": "LineString", "coordinates": coordinates}, **fields)


async def test_acceptance_5_saved_ride_appears_in_my_trips_with_its_distance(rider):
    await rider.post("/trips", json=build_trip_body(distanceKm=99))

    [trip] = (await rider.get("/trips")).json()["items"]

    assert (trip["distanceKm"], trip["region"], trip["visibility"]) == (1.0, "north", "private")


async def test_case_r1_pause_adds_no_distance_and_no_line(rider):
    track = Track(np.array([(35, 32.0), (35, 32.001), (35, 32.01), (35, 32.011)]), [0, 2])

    detail = (await rider.post("/trips", json=build_trip_body(track))).json()
    [item] = (await rider.get("/trips")).json()["items"]

    assert (detail["distanceKm"], detail["segmentStartIndexes"]) == (0.222, [0, 2])
    assert (item["distanceKm"], item["segmentStartIndexes"]) == (0.222, [0, 2])


async def test_case_r12_ride_below_sea_level_is_accepted(rider):
    coordinates = [[35.4, 31.4, -400.3], [35.4, 31.41, -380.3]]

    trip = (await rider.post("/trips", json=build_body_with(coordinates))).json()

    assert (trip["elevationM"], trip["geometry"]["coordinates"]) == (20, coordinates)


async def test_ride_that_never_moved_is_accepted(rider):
    response = await rider.post("/trips", json=build_body_with([[35, 32], [35, 32]]))

    assert (response.status_code, response.json()["distanceKm"]) == (201, 0)


async def test_replayed_create_stores_one_trip(rider):
    body = build_trip_body()
    await rider.post("/trips", json=body)

    response = await rider.post("/trips", json=body)

    assert response.json()["id"] == body["id"]
    assert (await rider.get("/trips/totals")).json()["tripCount"] == 1


async def test_id_of_another_users_trip_is_a_conflict(rider, stranger, save):
    trip = await save(build_trip(rider.user))

    response = await stranger.post("/trips", json=build_trip_body(id=str(trip.id)))

    assert response.status_code == 409


async def test_trip_keeps_the_route_that_it_followed(rider, stranger, save):
    route = await save(build_route(stranger.user))

    response = await rider.post("/trips", json=build_trip_body(routeId=str(route.id)))

    assert response.json()["routeId"] == str(route.id)


async def test_ride_on_a_route_deleted_meanwhile_is_saved_without_it(rider):
    response = await rider.post("/trips", json=build_trip_body(routeId=str(uuid4())))

    assert (response.status_code, response.json()["routeId"]) == (201, None)


async def test_photo_of_another_user_is_refused(rider, stranger, save):
    media = await save(build_media(stranger.user))

    response = await rider.post("/trips", json=build_trip_body(photoUrls=[media.url]))

    assert response.json()["code"] == "media_not_found"


async def test_track_of_100000_points_is_accepted(rider):
    track = build_straight_track(50_000, point_count=100_000)

    response = await rider.post("/trips", json=build_trip_body(track))

    assert (response.status_code, response.json()["distanceKm"]) == (201, 50)


async def test_track_over_100000_points_returns_413(rider):
    response = await rider.post("/trips", json=build_body_with([[35, 32]] * 100_001))

    assert (response.status_code, response.json()["code"]) == (413, "track_too_large")


@pytest.mark.parametrize(
    "coordinates",
    [
        [[35, 32]],
        [[35, 32], [35, 91]],
        [[35, 32], [181, 32]],
        [[35, 32], [35]],
        [[35, 32], [35, None]],
        [[35, 32], ["35", "32"]],
        [[35, 32]] * 20_000 + [[35, 91]],
        "35,32",
    ],
)
async def test_invalid_coordinates_return_422(rider, coordinates):
    response = await rider.post("/trips", json=build_body_with(coordinates))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_track")


@pytest.mark.parametrize("indexes", [[1], [0, 0], [0, 5, 3], [0, 11]])
async def test_invalid_segment_indexes_return_422(rider, indexes):
    response = await rider.post("/trips", json=build_trip_body(segmentStartIndexes=indexes))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_track")


async def test_large_malformed_json_returns_422(rider):
    response = await rider.post(
        "/trips", content=b"[" + b"1," * 50_000, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


async def test_end_before_start_returns_422(rider):
    response = await rider.post("/trips", json=build_trip_body(endedAt="2027-01-01T00:00:00Z"))

    assert response.status_code == 422


async def test_update_changes_only_the_given_fields(rider, save):
    trip = await save(build_trip(rider.user))

    updated = (await rider.patch(f"/trips/{trip.id}", json={"visibility": "friends"})).json()

    assert (updated["visibility"], updated["title"]) == ("friends", "רכיבת בוקר")


async def test_deleted_trip_returns_404(rider, save):
    trip = await save(build_trip(rider.user))

    assert (await rider.delete(f"/trips/{trip.id}")).status_code == 204
    assert (await rider.get(f"/trips/{trip.id}")).status_code == 404
