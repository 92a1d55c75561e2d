from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import Text, cast, exists, func, select

from dahara.chat.models import Conversation
from dahara.core.clock import get_now
from dahara.editor.models import EditorAction
from dahara.groups.models import Group, GroupMember
from dahara.hazards.models import HazardReport
from dahara.live_rides.models import LiveRide, OverdueMessage
from dahara.media.paths import get_media_path, get_thumbnail_url
from dahara.routes.models import Route
from dahara.schema import load_metadata
from tests.factories.accounts import list_user_columns
from tests.factories.ads import build_ad_body
from tests.factories.chat import (
    get_messages_path,
    open_direct_conversation,
    post_message,
    post_proposal,
)
from tests.factories.groups import save_group
from tests.factories.hazards import build_report, build_report_body
from tests.factories.horses import build_horse_body
from tests.factories.live_rides import LiveRideClient
from tests.factories.media_files import build_photo
from tests.factories.routes import build_route, build_route_body
from tests.factories.trips import build_trip_body
from tests.factories.users import build_block


async def delete_account(client):
    assert (await client.delete("/me")).status_code == 204


async def list_values(context, statement):
    async with context.open_read_session() as session:
        return list(await session.scalars(statement))


async def find_columns_containing(context, texts):
    """Return the names of the columns, of any table and type, that contain one of `texts`."""
    names = []
    async with context.open_read_session() as session:
        for table in load_metadata().tables.values():
            matches = [
                func.bool_or(cast(column, Text).regexp_match("|".join(texts))) for column in table.c
            ]
            row = (await session.execute(select(*matches))).one()
            names += [str(column) for column, found in zip(table.c, row, strict=True) if found]
    return names


async def upload_photo(client):
    return (await client.post("/media", files={"file": build_photo()})).json()["url"]


async def post_json(client, path, body):
    return (await client.post(path, json=body)).raise_for_status().json()


def list_stored_urls(settings, urls):
    all_urls = [*urls, *map(get_thumbnail_url, urls)]
    return [url for url in all_urls if get_media_path(settings, url).exists()]


async def test_full_account_is_in_every_user_column(context, full_account):
    unused_columns = [
        str(column)
        for column in list_user_columns()
        if await list_values(context, select(~exists().where(column == full_account.user.id)))
        == [True]
    ]

    assert unused_columns == []


async def test_id_name_phone_and_email_are_in_no_column(context, full_account):
    texts = [str(full_account.user.id), "אביגיל", "501234567", "avigail"]
    assert "businesses.phone" in await find_columns_containing(context, texts)

    await delete_account(full_account)

    assert await find_columns_containing(context, texts) == []


async def test_private_media_is_gone_from_disk(rider, settings):
    urls = [await upload_photo(rider) for _ in range(6)]
    avatar_url, ad_url, horse_url, trip_url, route_url, _unattached_url = urls
    (await rider.patch("/me", json={"avatarUrl": avatar_url})).raise_for_status()
    await post_json(rider, "/ads", build_ad_body(photoUrls=[ad_url]))
    await post_json(rider, "/horses", build_horse_body(photoUrl=horse_url))
    trip = await post_json(rider, "/trips", build_trip_body(photoUrls=[trip_url]))
    route = build_route_body(tripId=trip["id"], visibility="friends", photoUrls=[route_url])
    await post_json(rider, "/routes", route)
    assert len(list_stored_urls(settings, urls)) == 12

    await delete_account(rider)

    assert list_stored_urls(settings, urls) == []


async def test_media_of_what_stays_is_kept(rider, stranger, settings):
    route_url, report_url, message_url = urls = [await upload_photo(rider) for _ in range(3)]
    trip = await post_json(rider, "/trips", build_trip_body(photoUrls=[route_url]))
    await post_json(rider, "/routes", build_route_body(tripId=trip["id"], photoUrls=[route_url]))
    await post_json(rider, "/hazard-reports", build_report_body(mediaUrls=[report_url]))
    conversation_id = await open_direct_conversation(rider, stranger.user)
    await post_message(rider, conversation_id, mediaUrl=message_url)

    await delete_account(rider)

    assert len(list_stored_urls(settings, urls)) == 6


async def test_only_the_public_route_stays(context, rider, save):
    route = await save(
        build_route(rider.user),
        build_route(rider.user, visibility="friends"),
        build_route(rider.user, visibility="private"),
        build_route(rider.user, hidden_at=get_now()),
    )

    await delete_account(rider)

    assert await list_values(context, select(Route.id)) == [route.id]


async def test_public_route_has_no_author(rider, stranger, save):
    route = await save(build_route(rider.user))

    await delete_account(rider)

    assert (await stranger.get(f"/routes/{route.id}")).json()["author"] is None


async def test_peer_still_reads_the_messages_without_a_sender(rider, stranger):
    conversation_id = await open_direct_conversation(rider, stranger.user)
    await post_message(rider, conversation_id, "נתראה")

    await delete_account(rider)

    [message] = (await stranger.get(get_messages_path(conversation_id))).json()["items"]
    assert (message["text"], message["sender"]) == ("נתראה", None)


async def test_direct_conversation_is_deleted_with_its_second_user(context, rider, stranger):
    await post_message(rider, await open_direct_conversation(rider, stranger.user))

    await delete_account(rider)
    await delete_account(stranger)

    assert await list_values(context, select(Conversation.id)) == []


async def test_blocked_conversation_does_not_reappear(rider, stranger, save):
    conversation_id = await open_direct_conversation(rider, stranger.user)
    await post_message(rider, conversation_id)
    await save(build_block(stranger.user, rider.user))

    await delete_account(rider)

    assert (await stranger.get(get_messages_path(conversation_id))).status_code == 404


async def test_remaining_member_becomes_the_groups_admin(context, rider, stranger, save):
    await save_group(save, rider.user, members=[stranger.user])

    await delete_account(rider)

    admin_ids = await list_values(context, select(GroupMember.user_id).filter_by(is_admin=True))
    assert admin_ids == [stranger.user.id]


async def test_only_a_group_without_other_members_is_deleted(context, rider, stranger, save):
    group = await save_group(save, rider.user, members=[stranger.user])
    await save_group(save, rider.user)

    await delete_account(rider)

    assert await list_values(context, select(Group.id)) == [group.id]


async def test_riders_are_told_that_the_open_proposal_is_cancelled(rider, stranger, save):
    group = await save_group(save, rider.user, members=[stranger.user])
    message = (await post_proposal(rider, group.conversation_id)).json()
    path = f"/proposals/{message['proposalId']}"
    (await stranger.put(f"{path}/answer", json={"isGoing": True})).raise_for_status()

    await delete_account(rider)

    assert (await stranger.get(path)).json()["status"] == "cancelled"
    notifications = (await stranger.get("/notifications")).json()["items"]
    assert [item["kind"] for item in notifications] == ["ride_cancelled"]


async def test_hazard_confirmation_is_no_longer_counted(context, rider, stranger, save):
    report = await save(build_report(stranger.user))
    answer = {"answer": "still_there"}
    (await rider.put(f"/hazard-reports/{report.id}/answer", json=answer)).raise_for_status()

    await delete_account(rider)

    assert await list_values(context, select(HazardReport.confirmation_count)) == [0]


async def test_live_link_stops_working(rider, anonymous):
    url = await LiveRideClient(rider).get_share_url()

    await delete_account(rider)

    assert (await anonymous.get(url)).status_code == 404


@pytest.mark.parametrize(
    ("status", "failure_count", "expected_status_code"),
    [("alert_sent", 0, 409), ("all_clear_pending", 0, 409), ("all_clear_pending", 1, 204)],
)
async def test_deletion_waits_until_the_all_clear_was_tried(
    rider, save, status, failure_count, expected_status_code
):
    user_id, expires_at = rider.user.id, get_now() + timedelta(days=1)
    ride = LiveRide(id=uuid4(), user_id=user_id, language="he", expires_at=expires_at)
    message = OverdueMessage(ride_id=ride.id, user_id=user_id, contact_index=0, phone="+1202555010")
    message.status, message.failure_count = status, failure_count
    await save(ride, message)

    assert (await rider.delete("/me")).status_code == expected_status_code


async def test_token_stops_working(rider):
    await delete_account(rider)

    assert (await rider.get("/me")).status_code == 401


async def test_replayed_deletion_succeeds(rider):
    await delete_account(rider)

    assert (await rider.delete("/me")).status_code == 204


async def test_suspended_account_remains_only_in_the_editor_log(context, editor, full_account):
    user = full_account.user
    await editor.put(f"/editor/accounts/{user.id}/suspension", json={"isSuspended": True})

    await delete_account(full_account)

    texts = [str(user.id), user.display_name, user.email, user.phone.removeprefix("+")]
    names = await find_columns_containing(context, texts)
    assert {name.partition(".")[0] for name in names} == {"editor_actions"}


async def test_editor_log_still_names_a_suspended_account(sign_in, save, editor):
    client = await sign_in(display_name="דנה", suspended_at=get_now())
    await save(EditorAction(action="hide_ad", summary="אוכף", account_id=client.user.id))

    await delete_account(client)

    [entry] = (await editor.get("/editor/actions")).json()["items"]
    assert (entry["accountName"], entry["summary"]) == ("דנה", "אוכף")


async def test_editor_log_still_names_a_suspended_editor(sign_in, save, editor):
    client = await sign_in(display_name="דנה", is_editor=True, suspended_at=get_now())
    await save(EditorAction(editor_id=client.user.id, action="hide_ad", summary="אוכף"))

    await delete_account(client)

    [entry] = (await editor.get("/editor/actions")).json()["items"]
    assert entry["editorName"] == "דנה"
