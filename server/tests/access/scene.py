"""One owner with an item of every kind, and the accounts around the owner."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from dahara.chat.models import Conversation, Message
from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.distress.models import DistressEvent
from dahara.friends.models import FriendshipStatus
from dahara.hazards.models import HazardStatus
from dahara.live_rides.models import LiveRide
from dahara.moderation.models import CaseStatus, ModerationCase
from dahara.notifications.models import Notification
from dahara.participants.models import TripParticipant
from dahara.proposals.models import RideProposal
from tests.factories import horses, live_rides
from tests.factories.ads import build_ad
from tests.factories.businesses import build_business, build_claim
from tests.factories.content import build_article, build_event
from tests.factories.groups import save_group
from tests.factories.hazards import build_report
from tests.factories.routes import build_route
from tests.factories.tracks import build_straight_track
from tests.factories.trips import build_trip
from tests.factories.users import build_block, build_friendship, build_user

# The text of items that a stranger may not see. Every title matches a search for "item".
PRIVATE = "item-private"
FRIENDS_ONLY = "item-friends-only"
HIDDEN = "item-hidden"
DRAFT = "item-draft"
# The text of the owner's public items, which a blocked user may not see.
PUBLIC = "item-public"

OWNER_FIELDS = {
    "display_name": "item-owner",
    "email": "owner@example.com",
    "phone": "+972509876543",
}
TRIP_START_LAT = 32.71234


def _build_tracks(owner):
    track = build_straight_track(lat=TRIP_START_LAT)
    friends, hidden = {"visibility": Visibility.FRIENDS}, {"hidden_at": get_now()}
    public = {"visibility": Visibility.PUBLIC}
    return {
        "public_route": build_route(owner, title=PUBLIC),
        "friends_route": build_route(owner, title=FRIENDS_ONLY, **friends),
        "private_route": build_route(owner, title=PRIVATE, visibility=Visibility.PRIVATE),
        "hidden_route": build_route(owner, title=HIDDEN, **hidden),
        "public_trip": build_trip(owner, title=PUBLIC, track=track, **public),
        "friends_trip": build_trip(owner, title=FRIENDS_ONLY, track=track, **friends),
        "private_trip": build_trip(owner, title=PRIVATE, track=track),
        "hidden_trip": build_trip(owner, title=HIDDEN, track=track, **public, **hidden),
    }


def _build_personal_items(owner):
    horse = horses.build_horse(owner, name=PRIVATE)
    return {
        "horse": horse,
        "care_record": horses.build_care_record(horse, notes=PRIVATE),
        "professional": horses.build_contact(horse),
        "contact": live_rides.build_contact(owner, name=PRIVATE),
        "distress_event": DistressEvent(
            user_id=owner.id, dialed_number="101", lat=TRIP_START_LAT, lng=35, accuracy_m=5
        ),
        "live_ride": LiveRide(
            user_id=owner.id,
            language="he",
            share_token=PRIVATE,
            expires_at=get_now() + timedelta(hours=1),
        ),
        "notification": Notification(
            user_id=owner.id, kind="ad_expiring", target_id=uuid4(), subject=PRIVATE
        ),
    }


def _build_published_items(owner, requester):
    hidden_ad = build_ad(owner, title=HIDDEN, hidden_at=get_now())
    unowned_business = build_business()
    return {
        "ad": build_ad(owner, title=PUBLIC),
        "removed_ad": build_ad(owner, title=PRIVATE, status="removed"),
        "hidden_ad": hidden_ad,
        "case": ModerationCase(
            target_type="ad", ad_id=hidden_ad.id, status=CaseStatus.PENDING, hidden_reason="spam"
        ),
        "business": build_business(owner),
        "hidden_business": build_business(owner, name=HIDDEN, hidden_at=get_now()),
        "unowned_business": unowned_business,
        "claim": build_claim(unowned_business, requester),
        "report": build_report(owner),
        "hidden_report": build_report(owner, description=HIDDEN, hidden_at=get_now()),
        "rejected_report": build_report(
            owner, description=HIDDEN, status=HazardStatus.REJECTED, closed_at=get_now()
        ),
        "article": build_article(),
        "draft_article": build_article(title=DRAFT, published_at=None),
        "event": build_event(),
        "draft_event": build_event(title=DRAFT, published_at=None),
    }


def _build_chat_items(owner, friend, group):
    first_user_id, second_user_id = sorted([owner.id, friend.id])
    direct_chat = Conversation(
        id=uuid4(), first_user_id=first_user_id, second_user_id=second_user_id
    )
    proposal = RideProposal(
        id=uuid4(),
        group_id=group.id,
        starts_at=get_now() + timedelta(days=1),
        meeting_point=FRIENDS_ONLY,
    )
    fields = {"sequence": 1, "sender_id": owner.id, "text": FRIENDS_ONLY}
    return {
        "direct_chat": direct_chat,
        "message": Message(conversation_id=direct_chat.id, **fields),
        "proposal": proposal,
        "proposal_message": Message(
            conversation_id=group.conversation_id, proposal_id=proposal.id, **fields
        ),
    }


async def save_scene(context, save, *, owner, blocked):
    """Return the id of each item by the name that access_table.txt uses for it."""
    friend, requester = build_user(), build_user()
    await save(
        friend,
        requester,
        build_friendship(owner, friend),
        build_friendship(requester, owner, FriendshipStatus.PENDING),
        build_block(owner, blocked),
    )
    group = await save_group(save, owner, is_private=True, members=[friend], pending=[requester])
    groups = {
        "private_group": group,
        "public_group": await save_group(save, owner),
        "hidden_group": await save_group(save, owner, name=HIDDEN, hidden_at=get_now()),
    }
    items = (
        _build_tracks(owner)
        | _build_personal_items(owner)
        | _build_published_items(owner, requester)
        | _build_chat_items(owner, friend, group)
    )
    await save(*items.values(), TripParticipant(trip_id=items["public_trip"].id, user_id=friend.id))
    async with context.open_transaction() as session:
        await session.execute(update(Conversation).values(last_sequence=1))
    users = {"owner": owner, "blocked": blocked, "friend": friend, "requester": requester}
    ids = {name: str(row.id) for name, row in (users | groups | items).items()}
    return ids | {"group_chat": str(group.conversation_id)}
