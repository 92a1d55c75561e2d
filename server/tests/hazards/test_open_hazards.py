from datetime import UTC, datetime

import numpy as np
import pytest

from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.hazards.models import HazardStatus
from dahara.hazards.projection import find_closest_pass
from dahara.tracks.track import Track
from tests.factories.hazards import build_report
from tests.factories.routes import build_route
from tests.factories.users import build_block

MAP_PATH = "/hazards/map?south=32.6&west=34.9&north=32.8&east=35.1"


def build_track(*positions, segment_start_indexes=(0,)):
    return Track(np.array([(lng, lat) for lat, lng in positions]), segment_start_indexes)


async def list_route_distances(client, route):
    items = (await client.get(f"/routes/{route.id}/hazards")).json()["items"]
    return [(item["distanceAlongKm"], item["distanceFromRouteM"]) for item in items]


async def test_map_has_hazards_in_view_without_reporter(rider, stranger, save):
    report = await save(build_report(rider.user), build_report(rider.user, lat=31))

    assert (await stranger.get(MAP_PATH)).json() == {
        "items": [{"id": str(report.id), "category": "fence", "lat": 32.7, "lng": 35.0}],
        "isTruncated": False,
    }


@pytest.mark.parametrize(
    "fields", [{"status": HazardStatus.RESOLVED, "closed_at": get_now()}, {"hidden_at": get_now()}]
)
async def test_closed_or_hidden_hazard_is_in_no_list(rider, stranger, save, fields):
    route = await save(build_route(None), build_report(rider.user, **fields))

    for path in (MAP_PATH, "/hazards/nearby?lat=32.7&lng=35", f"/routes/{route.id}/hazards"):
        assert (await stranger.get(path)).json()["items"] == []


async def test_blocking_reporter_does_not_hide_hazard(rider, stranger, save):
    await save(build_report(rider.user), build_block(stranger.user, rider.user))

    assert len((await stranger.get(MAP_PATH)).json()["items"]) == 1


async def test_wide_view_has_only_hazards_inside_it(rider, save):
    await save(build_report(rider.user), build_report(rider.user, lat=30))

    response = await rider.get("/hazards/map?south=31&west=34&north=33&east=36")

    assert [item["lat"] for item in response.json()["items"]] == [32.7]


async def test_route_hazard_has_utc_timestamp(rider, save):
    observed_at = datetime(2025, 3, 1, 6, tzinfo=UTC)
    route = await save(build_route(None), build_report(rider.user, observed_at=observed_at))

    [item] = (await rider.get(f"/routes/{route.id}/hazards")).json()["items"]

    assert item["observedAt"] == "2025-03-01T06:00:00Z"


async def test_map_with_over_100_hazards_is_marked_truncated(rider, save):
    await save(*(build_report(rider.user) for _ in range(101)))

    hazard_map = (await rider.get(MAP_PATH)).json()

    assert (len(hazard_map["items"]), hazard_map["isTruncated"]) == (100, True)


async def test_nearby_hazards_are_within_150_m_nearest_first(rider, save):
    await save(*(build_report(rider.user, lat=lat) for lat in (32.701, 32.7002, 32.7014)))

    items = (await rider.get("/hazards/nearby?lat=32.7&lng=35")).json()["items"]

    assert [item["distanceM"] for item in items] == [22, 111]


async def test_route_has_hazards_within_100_m_in_riding_order(rider, save):
    route = await save(
        build_route(None),
        build_report(rider.user, lat=32.708, lng=35.00105),
        build_report(rider.user, lat=32.7022, lng=35.0),
        build_report(rider.user, lat=32.705, lng=35.0011),
    )

    assert await list_route_distances(rider, route) == [(0.24, 0), (0.89, 98)]


async def test_gap_between_segments_has_no_hazard_and_no_length(rider, save):
    track = build_track(
        (32, 35), (32.001, 35), (32.01, 35), (32.011, 35), segment_start_indexes=[0, 2]
    )
    route = await save(
        build_route(None, track=track),
        build_report(rider.user, lat=32.005),
        build_report(rider.user, lat=32.0105),
    )

    assert await list_route_distances(rider, route) == [(0.17, 0)]


async def test_hazards_of_private_route_return_404_for_other_user(rider, stranger, save):
    route = await save(build_route(rider.user, visibility=Visibility.PRIVATE))

    assert (await stranger.get(f"/routes/{route.id}/hazards")).status_code == 404


def test_out_and_back_route_warns_on_outward_pass():
    track = build_track((32, 35), (32.01, 35), (32.01, 35.0001), (32, 35.0001))

    assert round(find_closest_pass(track, lat=32.002, lng=35.0001).distance_along_m) == 222


def test_clearly_closer_later_pass_is_chosen():
    track = build_track((32, 35), (32.01, 35), (32.01, 35.001), (32, 35.001))

    assert round(find_closest_pass(track, lat=32.002, lng=35.001).distance_along_m) == 2096
