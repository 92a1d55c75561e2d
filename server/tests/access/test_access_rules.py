"""The access rules that depend on a body or on the state of an account, not on a path."""

import pytest

from dahara.core.clock import get_now
from tests.access.bodies import build_request_options
from tests.factories.ads import build_ad, build_ad_body
from tests.factories.businesses import build_business_body
from tests.factories.chat import post_proposal
from tests.factories.groups import save_group
from tests.factories.hazards import build_report_body
from tests.factories.media import build_media
from tests.factories.trips import build_trip_body


@pytest.mark.parametrize(
    ("operation_id", "path", "item_name"),
    [
        ("create_trip", "/trips", "private_trip"),
        ("create_route", "/routes", "private_route"),
        ("create_ad", "/ads", "removed_ad"),
        ("create_business", "/businesses", "hidden_business"),
        ("create_group", "/groups", "hidden_group"),
        ("create_hazard_report", "/hazard-reports", "hidden_report"),
        ("create_horse", "/horses", "horse"),
        # Deleting such a trip would delete the notifications about the other item.
        ("create_trip", "/trips", "proposal"),
        ("create_trip", "/trips", "business"),
    ],
)
async def test_id_of_another_accounts_item_is_a_conflict(
    stranger, scene, operation_id, path, item_name
):
    body = build_request_options(operation_id, scene)["json"] | {"id": scene[item_name]}

    response = await stranger.post(path, json=body)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_upload_of_another_account_is_refused_by_every_item(editor, owner, scene, save):
    url = (await save(build_media(owner.user))).url
    fields = {"photoUrls": [url], "mediaUrls": [url]}
    fields |= dict.fromkeys(["photoUrl", "coverUrl", "imageUrl", "avatarUrl"], url)
    requests = [
        ("create_trip", "POST", "/trips"),
        ("create_ad", "POST", "/ads"),
        ("create_group", "POST", "/groups"),
        ("create_hazard_report", "POST", "/hazard-reports"),
        ("create_horse", "POST", "/horses"),
        ("create_article", "POST", "/editor/articles"),
        ("create_event", "POST", "/editor/events"),
        ("update_me", "PATCH", "/me"),
    ]

    responses = [
        await editor.request(method, path, json=build_request_options(name, scene)["json"] | fields)
        for name, method, path in requests
    ]

    assert {response.json()["code"] for response in responses} == {"media_not_found"}


@pytest.mark.parametrize(
    ("path", "build_body", "field_name", "sent_value", "expected_value"),
    [
        ("/businesses", build_business_body, "verified", True, False),
        ("/hazard-reports", build_report_body, "status", "forwarded", "submitted"),
        ("/ads", build_ad_body, "status", "sold", "active"),
        ("/trips", build_trip_body, "distanceKm", 99, 1),
    ],
)
async def test_server_owned_field_is_ignored(
    rider, path, build_body, field_name, sent_value, expected_value
):
    response = await rider.post(path, json=build_body(**{field_name: sent_value}))

    assert response.json()[field_name] == expected_value


async def test_owner_cannot_unhide_an_ad_by_editing_or_renewing_it(owner, stranger, scene):
    path = f"/ads/{scene['hidden_ad']}"

    await owner.put(path, json=build_ad_body(hiddenAt=None))
    await owner.put(f"{path}/status", json={"status": "active"})

    assert (await stranger.get(path)).status_code == 404


async def test_ads_of_a_suspended_seller_leave_the_board(rider, sign_in, save):
    suspended = await sign_in(suspended_at=get_now())
    await save(build_ad(suspended.user, title="suspended"), build_ad(rider.user, title="active"))

    response = await rider.get("/ads")

    assert [ad["title"] for ad in response.json()["items"]] == ["active"]


async def test_account_that_has_not_accepted_the_terms_cannot_be_messaged(rider, sign_in):
    newcomer = await sign_in(terms_accepted_at=None)

    response = await rider.put(f"/direct-conversations/{newcomer.user.id}")

    assert response.status_code == 404


async def test_hidden_profile_is_masked_in_a_block_list(rider, sign_in):
    hidden = await sign_in(hidden_at=get_now())

    await rider.put(f"/blocks/{hidden.user.id}")

    assert (await rider.get("/blocks")).json()["items"][0]["displayName"] == "•••"


async def test_hidden_profile_is_masked_in_a_ride_proposal(rider, sign_in, save):
    hidden = await sign_in(hidden_at=get_now())
    group = await save_group(save, rider.user, members=[hidden.user])
    message = (await post_proposal(hidden, group.conversation_id)).json()

    proposal = (await rider.get(f"/proposals/{message['proposalId']}")).json()

    users = [proposal["organizer"], *proposal["riders"]]
    assert [user["displayName"] for user in users] == ["•••", "•••"]


async def test_large_track_is_not_parsed_without_a_token(anonymous):
    invalid_geometry = {"type": "LineString", "coordinates": [[999, 999]] * 20_000}

    response = await anonymous.post("/trips", json={"geometry": invalid_geometry})

    assert response.status_code == 401
