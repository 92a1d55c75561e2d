from datetime import timedelta

import pytest

from dahara.core.clock import get_now
from dahara.hazards.models import HazardStatus
from dahara.media.models import MediaKind
from tests.factories.hazards import build_report, build_report_body, store_layers
from tests.factories.media import build_media


async def test_acceptance_4_report_with_two_photos_is_submitted(context, rider, save):
    await store_layers(context)
    urls = [(await save(build_media(rider.user))).url for _ in range(2)]

    await rider.post("/hazard-reports", json=build_report_body(mediaUrls=urls))

    [report] = (await rider.get("/hazard-reports")).json()["items"]
    assert (report["status"], report["mediaUrls"]) == ("submitted", urls)
    assert report["authority"]["code"] == "5515"


async def test_video_can_be_attached(rider, save):
    video = await save(build_media(rider.user, MediaKind.VIDEO))

    response = await rider.post("/hazard-reports", json=build_report_body(mediaUrls=[video.url]))

    assert response.json()["mediaUrls"] == [video.url]


async def test_other_users_upload_cannot_be_attached(rider, stranger, save):
    photo = await save(build_media(stranger.user))

    response = await rider.post("/hazard-reports", json=build_report_body(mediaUrls=[photo.url]))

    assert response.json()["code"] == "media_not_found"


@pytest.mark.parametrize(
    ("field", "value"),
    [("description", "א" * 501), ("mediaUrls", ["/media/a.jpg"] * 6), ("lat", 91)],
)
async def test_value_beyond_limit_is_refused_by_field(rider, field, value):
    response = await rider.post("/hazard-reports", json=build_report_body(**{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_report_queued_offline_keeps_observation_time(rider):
    body = build_report_body(observedAt="2025-03-01T08:00:00+02:00")

    response = await rider.post("/hazard-reports", json=body)

    assert response.json()["observedAt"] == "2025-03-01T06:00:00Z"


async def test_thirty_first_report_in_a_day_is_rate_limited(rider, save):
    await save(*(build_report(rider.user) for _ in range(30)))

    response = await rider.post("/hazard-reports", json=build_report_body())

    assert (response.status_code, response.json()["code"]) == (429, "report_limit_reached")


async def test_reports_older_than_a_day_do_not_count_toward_limit(rider, save):
    created_at = get_now() - timedelta(hours=25)
    await save(*(build_report(rider.user, created_at=created_at) for _ in range(30)))

    assert (await rider.post("/hazard-reports", json=build_report_body())).status_code == 201


async def test_list_has_only_callers_reports(rider, stranger, save):
    await save(build_report(stranger.user))

    assert (await rider.get("/hazard-reports")).json()["items"] == []


async def test_other_rider_sees_neither_reporter_nor_history(rider, stranger):
    body = build_report_body()
    await rider.post("/hazard-reports", json=body)

    response = await stranger.get(f"/hazard-reports/{body['id']}")

    assert (response.json()["isMine"], response.json()["history"]) == (False, [])
    assert str(rider.user.id) not in response.text


@pytest.mark.parametrize("fields", [{"status": HazardStatus.REJECTED}, {"hidden_at": get_now()}])
async def test_withheld_report_is_visible_only_to_reporter_and_editor(
    rider, stranger, editor, save, fields
):
    report = await save(build_report(rider.user, **fields))

    responses = [
        await client.get(f"/hazard-reports/{report.id}") for client in (rider, editor, stranger)
    ]

    assert [response.status_code for response in responses] == [200, 200, 404]
