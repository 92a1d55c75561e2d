import asyncio
from collections.abc import Callable
from dataclasses import dataclass

import pytest

from tests.factories.ads import build_ad_body
from tests.factories.businesses import build_business_body
from tests.factories.groups import build_group_body
from tests.factories.routes import build_route_body
from tests.factories.tracks import build_straight_track, build_track_body
from tests.factories.trips import build_trip_body


@dataclass(frozen=True)
class Kind:
    domain: str
    limit_name: str
    build_body: Callable[[], dict]

    async def create(self, client, body=None):
        return await client.post(f"/{self.domain}", json=body or self.build_body())


def build_drawn_route_body():
    return build_route_body(**build_track_body(build_straight_track()))


KINDS = [
    Kind("trips", "MAX_TRIP_COUNT", build_trip_body),
    Kind("routes", "MAX_ROUTE_COUNT", build_drawn_route_body),
    Kind("ads", "MAX_AD_COUNT", build_ad_body),
    Kind("groups", "MAX_GROUP_COUNT", build_group_body),
    Kind("businesses", "MAX_BUSINESS_COUNT", build_business_body),
]


@pytest.fixture(params=KINDS, ids=lambda kind: kind.domain)
def kind(request, monkeypatch):
    """Each kind of item, with a limit of 1."""
    monkeypatch.setattr(f"dahara.{request.param.domain}.service.{request.param.limit_name}", 1)
    return request.param


async def test_item_over_the_limit_is_refused(kind, rider):
    await kind.create(rider)

    response = await kind.create(rider)

    assert (response.status_code, response.json()["code"]) == (409, f"too_many_{kind.domain}")


async def test_parallel_creates_share_the_limit(kind, rider):
    responses = await asyncio.gather(*(kind.create(rider) for _ in range(6)))

    assert sum(response.is_success for response in responses) == 1


async def test_replay_at_the_limit_succeeds(kind, rider):
    body = kind.build_body()
    await kind.create(rider, body)

    assert (await kind.create(rider, body)).is_success


async def test_refused_item_is_accepted_after_a_deletion(kind, rider):
    stored_id = (await kind.create(rider)).json()["id"]
    refused_body = kind.build_body()
    await kind.create(rider, refused_body)

    await rider.delete(f"/{kind.domain}/{stored_id}")

    assert (await kind.create(rider, refused_body)).is_success


async def test_items_of_another_account_do_not_count(kind, rider, stranger):
    await kind.create(stranger)

    assert (await kind.create(rider)).is_success
