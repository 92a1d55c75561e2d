import pytest
from sqlalchemy import select

from dahara.horses import service
from dahara.media.models import Media
from tests.factories.horses import build_care_record, build_horse, build_horse_body
from tests.factories.media import build_media


async def test_acceptance_12_new_account_has_no_horses(rider):
    assert (await rider.get("/stable")).json()["horses"] == []


async def test_created_horse_is_in_the_stable(rider):
    body = build_horse_body(name=" לונה ", sex="mare", breed="ערבית", birthYear=2019)

    await rider.post("/horses", json=body)

    assert (await rider.get("/stable")).json()["horses"] == [
        body | {"name": "לונה", "color": None, "photoUrl": None, "rideCount": 0, "distanceKm": 0}
    ]


async def test_replayed_create_stores_one_horse(rider):
    body = build_horse_body()

    responses = [await rider.post("/horses", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len((await rider.get("/stable")).json()["horses"]) == 1


async def test_update_clears_an_omitted_field(rider, save):
    horse = await save(build_horse(rider.user, breed="קווטר"))

    response = await rider.put(f"/horses/{horse.id}", json={"name": "ברק", "sex": "stallion"})

    assert (response.json()["name"], response.json()["breed"]) == ("ברק", None)


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"name": "א" * 61}, {"birthYear": 19}, {"birthYear": 2999}]
)
async def test_invalid_field_is_named(rider, fields):
    response = await rider.post("/horses", json=build_horse_body(**fields))

    assert response.json()["fields"].keys() == fields.keys()


async def test_horse_over_the_limit_is_refused(rider, horse, monkeypatch):
    monkeypatch.setattr(service, "MAX_HORSE_COUNT", 1)

    response = await rider.post("/horses", json=build_horse_body())

    assert response.json()["code"] == "too_many_horses"


async def test_deleting_a_horse_deletes_its_records(rider, horse, save):
    await save(build_care_record(horse))

    await rider.delete(f"/horses/{horse.id}")

    assert (await rider.get("/stable")).json()["careRecords"] == []


async def test_deleting_a_horse_deletes_its_photo(rider, save, context):
    body = build_horse_body(photoUrl=(await save(build_media(rider.user))).url)
    await rider.post("/horses", json=body)

    await rider.delete(f"/horses/{body['id']}")

    async with context.open_transaction() as session:
        assert await session.scalar(select(Media.id)) is None


async def test_photo_of_another_account_is_refused(rider, stranger, save):
    photo = await save(build_media(stranger.user))

    response = await rider.post("/horses", json=build_horse_body(photoUrl=photo.url))

    assert response.json()["code"] == "media_not_found"


@pytest.mark.parametrize(("path", "expected_count"), [("/stable", 4), ("/stable/due", 1)])
async def test_40_horses_with_2000_records_take_a_fixed_query_count(
    rider, context, executed_statements, path, expected_count
):
    horses = [build_horse(rider.user) for _ in range(40)]
    async with context.open_transaction() as session:
        session.add_all(horses)
        await session.flush()
        session.add_all(build_care_record(horse) for horse in horses for _ in range(50))
    executed_statements.clear()

    response = await rider.get(path)

    authentication_count = 1
    assert response.status_code == 200
    assert len(executed_statements) == authentication_count + expected_count
