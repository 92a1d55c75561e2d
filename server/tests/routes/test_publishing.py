import pytest
from sqlalchemy import select

from dahara.core.enums import Visibility
from dahara.media.models import Media
from tests.factories.media import build_media
from tests.factories.routes import build_route, build_route_body
from tests.factories.tracks import build_circling_track, build_straight_track, build_track_body
from tests.factories.trips import build_trip, build_trip_body


@pytest.fixture
def publish(rider, save):
    async def publish_trip(track, **fields):
        trip = await save(build_trip(rider.user, track=track))
        return await rider.post("/routes", json=build_route_body(tripId=str(trip.id), **fields))

    return publish_trip


async def test_published_route_opens_for_another_account(publish, stranger):
    route = (await publish(build_straight_track(), facts=["water"], description="מוצל")).json()

    detail = (await stranger.get(f"/routes/{route['id']}")).json()

    assert (detail["facts"], detail["description"]) == (["water"], "מוצל")
    assert detail["author"].keys() == {"id", "displayName", "avatarUrl"}


async def test_endpoints_are_trimmed_by_default(publish):
    assert (await publish(build_straight_track(5000))).json()["distanceKm"] == 4.399


async def test_trimming_can_be_turned_off(publish):
    response = await publish(build_straight_track(5000), trimsEndpoints=False)

    assert response.json()["distanceKm"] == 5


async def test_acceptance_6_trip_of_150_m_cannot_be_published(publish):
    response = await publish(build_straight_track(150))

    assert (response.status_code, response.json()["code"]) == (422, "route_too_short")


async def test_trip_of_200_m_can_be_published(publish):
    assert (await publish(build_straight_track(200))).status_code == 201


async def test_trip_that_trimming_hides_entirely_is_refused(publish):
    response = await publish(build_circling_track(lap_count=20))

    assert (response.status_code, response.json()["code"]) == (422, "route_hidden_by_trimming")


@pytest.mark.parametrize("trims_endpoints", [True, False])
async def test_preview_is_the_exact_published_line(rider, save, trims_endpoints):
    track = build_circling_track(lap_count=3, exit_length_m=4000)
    trip = await save(build_trip(rider.user, track=track))
    options = {"trimsEndpoints": trims_endpoints}

    preview = (await rider.get(f"/trips/{trip.id}/route-preview", params=options)).json()
    body = build_route_body(tripId=str(trip.id), **options)
    route = (await rider.post("/routes", json=body)).json()

    assert preview == {name: route[name] for name in preview}


async def test_given_geometry_is_previewed_and_published_alike(rider):
    track_body = build_track_body(build_straight_track(5000))

    preview = (await rider.post("/routes/preview", json=track_body)).json()
    route = (await rider.post("/routes", json=build_route_body(**track_body))).json()

    assert route["distanceKm"] == 4.399
    assert preview == {name: route[name] for name in preview}


async def test_route_needs_a_trip_or_a_geometry(rider):
    assert (await rider.post("/routes", json=build_route_body())).status_code == 422


async def test_trip_of_another_user_cannot_be_published(rider, stranger, save):
    trip = await save(build_trip(rider.user, visibility=Visibility.PUBLIC))

    response = await stranger.post("/routes", json=build_route_body(tripId=str(trip.id)))

    assert response.status_code == 404


async def test_replay_succeeds_after_the_trip_is_deleted(rider, save):
    trip = await save(build_trip(rider.user))
    body = build_route_body(tripId=str(trip.id))
    await rider.post("/routes", json=body)
    await rider.delete(f"/trips/{trip.id}")

    response = await rider.post("/routes", json=body)

    assert (response.status_code, response.json()["id"]) == (201, body["id"])


async def test_only_the_owner_learns_which_route_a_trip_became(rider, stranger, save):
    trip = await save(build_trip(rider.user, visibility=Visibility.PUBLIC))
    body = build_route_body(tripId=str(trip.id))
    await rider.post("/routes", json=body)

    assert (await rider.get(f"/trips/{trip.id}")).json()["publishedRouteId"] == body["id"]
    assert (await stranger.get(f"/trips/{trip.id}")).json()["publishedRouteId"] is None


async def test_shared_photo_is_deleted_with_its_last_item(context, rider, save):
    photo_urls = [(await save(build_media(rider.user))).url]
    trip = build_trip_body(photoUrls=photo_urls)
    route = build_route_body(tripId=trip["id"], photoUrls=photo_urls)
    await rider.post("/trips", json=trip)
    await rider.post("/routes", json=route)

    async with context.open_read_session() as session:
        await rider.delete(f"/trips/{trip['id']}")
        assert list(await session.scalars(select(Media.url))) == photo_urls
        await rider.delete(f"/routes/{route['id']}")
        assert list(await session.scalars(select(Media.url))) == []


async def test_author_edits_a_route(rider, save):
    route = await save(build_route(rider.user))

    changes = {"difficulty": "hard", "facts": ["gates"]}
    updated = (await rider.patch(f"/routes/{route.id}", json=changes)).json()

    assert (updated["difficulty"], updated["facts"]) == ("hard", ["gates"])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_other_user_cannot_change_a_route(rider, stranger, save, method):
    route = await save(build_route(rider.user))

    assert (await stranger.request(method, f"/routes/{route.id}", json={})).status_code == 404


async def test_deleting_a_route_keeps_the_rides_on_it(rider, stranger, save):
    route = await save(build_route(rider.user))
    trip = await save(build_trip(stranger.user, route_id=route.id))

    await rider.delete(f"/routes/{route.id}")

    assert (await stranger.get(f"/trips/{trip.id}")).json()["routeId"] is None
