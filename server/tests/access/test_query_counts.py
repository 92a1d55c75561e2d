from datetime import timedelta
from uuid import uuid4

from httpx import URL

from dahara.ads.models import AdFavorite
from dahara.businesses.models import BusinessClaim
from dahara.chat.models import Message
from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.distress.models import DistressEvent
from dahara.editor.models import EditorAction
from dahara.friends.models import FriendshipStatus
from dahara.horses.models import CareRecord
from dahara.moderation.models import ModerationCase
from dahara.notifications.models import Notification
from dahara.proposals.models import RideProposal
from tests.access.table import READ_ROWS, list_first_rows
from tests.factories.ads import build_ad
from tests.factories.content import build_article, build_event
from tests.factories.hazards import build_report, store_layers
from tests.factories.trips import build_trip
from tests.factories.users import build_block, build_friendship, build_user


def is_paged(row):
    return any(parameter["name"] == "limit" for parameter in row.operation.get("parameters", []))


def build_list_items(owner, scene, *, sequence):
    """Return one more item for each list in which the scene has fewer than two."""
    friend, requester, blocked = build_user(), build_user(), build_user()
    ad = build_ad(friend)
    proposal = RideProposal(
        id=uuid4(),
        group_id=scene["private_group"],
        route_id=scene["public_route"],
        starts_at=get_now() + timedelta(hours=sequence),
        meeting_point="השער",
    )
    return [
        *(friend, requester, blocked, ad, proposal),
        build_friendship(owner, friend),
        build_friendship(requester, owner, FriendshipStatus.PENDING),
        build_block(owner, blocked),
        build_trip(friend, visibility=Visibility.FRIENDS),
        build_report(owner),
        build_article(),
        build_event(),
        CareRecord(
            horse_id=scene["horse"],
            type="dental",
            date=get_now().date(),
            next_due=get_now().date(),
        ),
        BusinessClaim(business_id=scene["unowned_business"], user_id=friend.id),
        AdFavorite(user_id=owner.id, ad_id=ad.id),
        ModerationCase(target_type="ad", ad_id=ad.id),
        DistressEvent(user_id=owner.id, dialed_number="101"),
        EditorAction(editor_id=owner.id, action="hide_ad", summary=""),
        Notification(
            user_id=owner.id,
            kind="friend_request",
            actor_id=friend.id,
            target_id=friend.id,
            subject="",
        ),
        Message(
            conversation_id=scene["group_chat"],
            sequence=sequence,
            sender_id=friend.id,
            proposal_id=proposal.id,
        ),
    ]


async def test_query_count_of_every_list_is_independent_of_its_page_size(
    owning_editor, owner, scene, save, context, executed_statements
):
    await store_layers(context)
    for sequence in (2, 3):
        await save(*build_list_items(owner.user, scene, sequence=sequence))
    rows = list(filter(is_paged, list_first_rows(READ_ROWS)))

    async def measure_page(row, limit):
        executed_statements.clear()
        response = await owning_editor.get(URL(row.build_url(scene)).copy_set_param("limit", limit))
        return len(response.json()["items"]), len(executed_statements)

    for row in rows:
        _, one_item_query_count = await measure_page(row, 1)
        item_count, query_count = await measure_page(row, 100)

        assert item_count >= 2, f"{row} needs another item in build_list_items"
        assert query_count == one_item_query_count, str(row)
