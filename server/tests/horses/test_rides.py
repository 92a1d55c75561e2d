from datetime import UTC, datetime
from uuid import uuid4

from dahara.core.enums import Visibility
from tests.factories.trips import build_trip, build_trip_body


async def test_saved_trip_names_its_horse(rider, horse):
    response = await rider.post("/trips", json=build_trip_body(horseId=str(horse.id)))

    assert response.json()["horseId"] == str(horse.id)


async def test_trip_on_a_deleted_horse_is_saved_without_it(rider):
    response = await rider.post("/trips", json=build_trip_body(horseId=str(uuid4())))

    assert (response.status_code, response.json()["horseId"]) == (201, None)


async def test_trip_cannot_name_another_accounts_horse(stranger, horse):
    response = await stranger.post("/trips", json=build_trip_body(horseId=str(horse.id)))

    assert (response.status_code, response.json()["horseId"]) == (201, None)


async def test_other_viewer_does_not_learn_the_horse(rider, stranger, horse, save):
    trip = await save(build_trip(rider.user, horse_id=horse.id, visibility=Visibility.PUBLIC))

    assert (await stranger.get(f"/trips/{trip.id}")).json()["horseId"] is None


async def test_deleting_a_horse_keeps_its_rides(rider, horse, save):
    trip = await save(build_trip(rider.user, horse_id=horse.id))

    await rider.delete(f"/horses/{horse.id}")

    assert (await rider.get(f"/trips/{trip.id}")).json()["horseId"] is None


async def test_update_without_horse_id_keeps_the_horse(rider, horse, save):
    trip = await save(build_trip(rider.user, horse_id=horse.id))

    response = await rider.patch(f"/trips/{trip.id}", json={"title": "ערב"})

    assert response.json()["horseId"] == str(horse.id)


async def test_update_with_null_horse_id_removes_the_horse(rider, horse, save):
    trip = await save(build_trip(rider.user, horse_id=horse.id))

    response = await rider.patch(f"/trips/{trip.id}", json={"horseId": None})

    assert response.json()["horseId"] is None


async def test_horse_totals_count_only_its_rides(rider, horse, save):
    rides = [build_trip(rider.user, horse_id=horse.id, distance_km=km) for km in (4, 2.5)]
    await save(*rides, build_trip(rider.user))

    body = (await rider.get(f"/horses/{horse.id}")).json()

    assert (body["rideCount"], body["distanceKm"]) == (2, 6.5)


async def test_trips_are_filtered_by_horse(rider, horse, save):
    await save(build_trip(rider.user, horse_id=horse.id, title="עם קרמל"), build_trip(rider.user))

    response = await rider.get("/trips", params={"horseId": str(horse.id)})

    assert [trip["title"] for trip in response.json()["items"]] == ["עם קרמל"]


async def test_stable_holds_the_three_latest_rides_of_a_horse(rider, horse, save):
    for day in (1, 2, 3, 4):
        started_at = datetime(2026, 5, day, tzinfo=UTC)
        await save(build_trip(rider.user, horse_id=horse.id, title=str(day), started_at=started_at))

    rides = (await rider.get("/stable")).json()["recentRides"]

    assert {ride["title"] for ride in rides} == {"2", "3", "4"}
