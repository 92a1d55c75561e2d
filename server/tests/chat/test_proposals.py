from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete, select

from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.groups.models import GroupMember
from dahara.notifications.models import Notification
from tests.factories.chat import open_direct_conversation, post_proposal
from tests.factories.groups import build_member
from tests.factories.routes import build_route
from tests.factories.users import build_block, build_friendship


@pytest.fixture
def propose(rider, conversation_id):
    """Send a proposal and return its path."""

    async def send_proposal(organizer=rider, **fields):
        response = await post_proposal(organizer, conversation_id, **fields)
        return f"/proposals/{response.json()['proposalId']}"

    return send_proposal


async def list_notified_ids(context, kind):
    async with context.open_read_session() as session:
        return (await session.scalars(select(Notification.user_id).filter_by(kind=kind))).all()


async def list_upcoming_paths(client, group):
    items = (await client.get(f"/groups/{group.id}/proposals")).json()["items"]
    return [f"/proposals/{item['id']}" for item in items]


async def test_new_proposal_has_its_route_and_meeting_point(save, member, propose):
    path = await propose(route=await save(build_route(None)))

    proposal = (await member.get(path)).json()

    assert (proposal["route"]["title"], proposal["meetingPoint"]) == ("רכס הכרמל", "חניון האגם")


async def test_new_proposal_is_open_with_only_its_organizer_going(member, propose):
    proposal = (await member.get(await propose())).json()

    assert [rider["displayName"] for rider in proposal["riders"]] == ["נועה"]
    assert (proposal["status"], proposal["isGoing"], proposal["canCancel"]) == ("open", None, False)


async def test_proposal_notifies_the_other_members(context, member, propose):
    await propose()

    assert await list_notified_ids(context, "ride_proposal") == [member.user.id]


async def test_latest_answer_counts(member, propose):
    path = await propose()

    counts = []
    for is_going in [True, True, False]:
        await member.put(f"{path}/answer", json={"isGoing": is_going})
        counts.append((await member.get(path)).json()["goingCount"])

    assert counts == [2, 2, 1]


async def test_answer_of_a_removed_member_is_not_counted(context, rider, member, propose):
    path = await propose()
    await member.put(f"{path}/answer", json={"isGoing": True})
    async with context.open_transaction() as session:
        await session.execute(delete(GroupMember).filter_by(user_id=member.user.id))

    proposal = (await rider.get(path)).json()

    assert (proposal["goingCount"], len(proposal["riders"])) == (1, 1)


async def test_friends_route_is_shown_only_to_members_who_are_friends(
    save, rider, member, stranger, group, propose
):
    await save(build_member(group, stranger.user), build_friendship(rider.user, member.user))
    route = await save(build_route(rider.user, visibility=Visibility.FRIENDS))
    path = await propose(route=route)

    assert (await member.get(path)).json()["route"]["title"] == "רכס הכרמל"
    assert (await stranger.get(path)).json()["isRouteHidden"] is True


async def test_route_made_private_leaves_every_response(save, rider, member, group, propose):
    route = await save(build_route(rider.user))
    path = await propose(route=route)

    await rider.patch(f"/routes/{route.id}", json={"visibility": "private"})

    messages_path = f"/conversations/{group.conversation_id}/messages"
    for read_path in [path, f"/groups/{group.id}/proposals", messages_path, "/conversations"]:
        response = await member.get(read_path)
        assert response.status_code == 200
        assert str(route.id) not in response.text
        assert "רכס הכרמל" not in response.text


async def test_route_that_the_organizer_cannot_see_is_refused(save, rider, member, conversation_id):
    route = await save(build_route(member.user, visibility=Visibility.PRIVATE))

    response = await post_proposal(rider, conversation_id, route=route)

    assert response.json()["code"] == "proposal_route_not_found"


@pytest.mark.parametrize("days", [-1, 400])
async def test_start_outside_the_next_year_is_refused(rider, conversation_id, days):
    response = await post_proposal(rider, conversation_id, starts_in=timedelta(days=days))

    assert response.json()["code"] == "proposal_time_invalid"


async def test_direct_conversation_takes_no_proposal(rider, stranger):
    conversation_id = await open_direct_conversation(rider, stranger.user)

    assert (await post_proposal(rider, conversation_id)).status_code == 422


async def test_non_member_gets_404(stranger, group, propose):
    path = await propose()

    responses = [
        await stranger.get(path),
        await stranger.get(f"/groups/{group.id}/proposals"),
        await stranger.put(f"{path}/answer", json={"isGoing": True}),
        await stranger.post(f"{path}/cancel"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]


async def test_block_hides_the_organizers_proposal(save, rider, member, propose):
    path = await propose()
    await save(build_block(member.user, rider.user))

    assert (await member.get(path)).status_code == 404


async def test_upcoming_rides_are_the_open_ones_soonest_first(rider, group, propose):
    later_path = await propose(starts_in=timedelta(days=5))
    sooner_path = await propose(starts_in=timedelta(days=1))
    await rider.post(f"{await propose()}/cancel")

    assert await list_upcoming_paths(rider, group) == [sooner_path, later_path]


async def test_proposal_ends_three_hours_after_its_start(rider, group, propose):
    with time_machine.travel(get_now() - timedelta(hours=5)):
        ended_path = await propose(starts_in=timedelta(minutes=110))
        open_path = await propose(starts_in=timedelta(minutes=130))

    assert (await rider.get(ended_path)).json()["status"] == "ended"
    assert await list_upcoming_paths(rider, group) == [open_path]


async def test_cancellation_notifies_those_going_once(
    context, save, rider, member, stranger, group, propose
):
    await save(build_member(group, stranger.user))
    path = await propose()
    await member.put(f"{path}/answer", json={"isGoing": True})

    await rider.post(f"{path}/cancel")
    await rider.post(f"{path}/cancel")

    assert await list_notified_ids(context, "ride_cancelled") == [member.user.id]


async def test_admin_cancels_a_members_proposal(rider, member, propose):
    assert (await rider.post(f"{await propose(member)}/cancel")).status_code == 204


async def test_member_cannot_cancel_another_riders_proposal(rider, member, propose):
    assert (await member.post(f"{await propose(rider)}/cancel")).status_code == 403


async def test_cancelled_proposal_takes_no_answer(rider, member, propose):
    path = await propose()
    await rider.post(f"{path}/cancel")

    response = await member.put(f"{path}/answer", json={"isGoing": True})

    assert response.json()["code"] == "proposal_closed"


async def test_proposal_is_deleted_only_after_it_is_cancelled(rider, conversation_id):
    message = (await post_proposal(rider, conversation_id)).json()

    refused = await rider.delete(f"/messages/{message['id']}")
    await rider.post(f"/proposals/{message['proposalId']}/cancel")
    deleted = await rider.delete(f"/messages/{message['id']}")

    assert (refused.json()["code"], deleted.json()["proposalId"]) == ("proposal_open", None)


async def test_deleting_the_group_withdraws_its_proposal_notifications(
    context, rider, group, propose
):
    await propose()

    await rider.delete(f"/groups/{group.id}")

    assert await list_notified_ids(context, "ride_proposal") == []
