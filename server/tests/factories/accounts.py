"""An account that every foreign key to `users` refers to."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from dahara.ads.models import AdFavorite
from dahara.auth.models import TokenFamily
from dahara.chat.models import Conversation, Message, ReadMarker
from dahara.core.clock import get_now
from dahara.distress.models import DistressEvent
from dahara.editor.models import EditorAction
from dahara.events.models import EventInterest
from dahara.friends.models import FriendRequestQuota
from dahara.groups.models import GroupRemoval
from dahara.hazards.models import HazardAnswer
from dahara.horses.models import HorseProfessional
from dahara.live_rides.models import LiveRide, LiveTrack, OverdueMessage
from dahara.moderation.models import ContentFlag, ModerationCase
from dahara.notifications.models import Notification
from dahara.participants.models import TripParticipant
from dahara.proposals.models import ProposalAnswer, RideProposal
from dahara.realtime.models import SocketConnection
from dahara.schema import load_metadata
from tests.factories import horses, live_rides
from tests.factories.ads import build_ad
from tests.factories.businesses import build_business, build_claim
from tests.factories.content import build_article, build_event
from tests.factories.groups import save_group
from tests.factories.hazards import build_report
from tests.factories.media import build_media
from tests.factories.routes import build_route
from tests.factories.trips import build_trip
from tests.factories.users import build_block, build_friendship, build_user

SHARE_TOKEN = "secret-share-token"
# In every private field of the other users.
PRIVATE_TEXT = "private-to-others"


def list_user_columns():
    return [
        key.parent
        for table in load_metadata().tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "users"
    ]


async def save_rows_in_every_table(save, user):
    """`user.id` must be neither the lowest nor the highest UUID."""
    first, last = (
        build_user(id=UUID(int=value), email=f"{PRIVATE_TEXT}{index}@example.com")
        for index, value in enumerate([1, 2**128 - 1])
    )
    await save(first, last, *_build_own_rows(user), *_build_live_ride_rows(user))
    await save(*_build_listing_rows(user, first), *_build_moderation_rows(user, first))
    await save(*_build_social_rows(user, first, last))
    await _save_group_rows(save, user, first)


def _build_own_rows(user):
    horse, event = horses.build_horse(user), build_event(author_id=user.id)
    ad, report = build_ad(user, title=user.display_name), build_report(user)
    return [
        *(horse, horses.build_care_record(horse), horses.build_contact(horse)),
        *(event, EventInterest(event_id=event.id, user_id=user.id)),
        *(ad, AdFavorite(user_id=user.id, ad_id=ad.id)),
        report,
        HazardAnswer(
            report_id=report.id, user_id=user.id, answer="still_there", answered_at=get_now()
        ),
        build_article(author_id=user.id),
        build_trip(user, title=user.display_name, visibility="public"),
        build_route(user),
        build_route(user, title=user.display_name, visibility="friends"),
        build_media(user),
        live_rides.build_contact(user),
        DistressEvent(user_id=user.id, dialed_number="101"),
        TokenFamily(user_id=user.id),
        SocketConnection(socket_id="socket", user_id=user.id, expires_at=get_now()),
        FriendRequestQuota(user_id=user.id, israel_date=date(2027, 1, 1), request_count=1),
    ]


def _build_live_ride_rows(user):
    ride = LiveRide(
        id=uuid4(),
        user_id=user.id,
        language="he",
        share_token=SHARE_TOKEN,
        expires_at=get_now() + timedelta(days=1),
    )
    position = {"lat": 32.5, "lng": 35.0, "accuracy_m": 5, "located_at": get_now()}
    line = {"lats": [32.5], "lngs": [35.0], "segment_start_indexes": [0]}
    return [
        ride,
        LiveTrack(ride_id=ride.id, recording_id=uuid4(), **position, **line),
        OverdueMessage(
            ride_id=ride.id, user_id=user.id, contact_index=0, phone="+12025550101", status="closed"
        ),
    ]


def _build_listing_rows(user, client):
    """The listing has the user's name and phone, and so has every copy that the server makes."""
    name = user.display_name
    listing = build_business(user, name=name, phone=user.phone)
    horse = horses.build_horse(client, name=PRIVATE_TEXT)
    return [
        *(listing, build_claim(listing, user), horse),
        HorseProfessional(
            horse_id=horse.id, business_id=listing.id, role="farrier", name=name, phone=user.phone
        ),
        horses.build_care_record(
            horse, business_id=listing.id, performed_by=name, notes=PRIVATE_TEXT
        ),
        Notification(user_id=client.id, kind="claim_rejected", target_id=listing.id, subject=name),
        EditorAction(
            action="reject_claim", target_id=listing.id, summary=name, account_id=client.id
        ),
    ]


def _build_moderation_rows(user, other):
    own_case = ModerationCase(id=uuid4(), target_type="profile", profile_id=user.id)
    other_case = ModerationCase(id=uuid4(), target_type="profile", profile_id=other.id)
    return [
        *(own_case, ContentFlag(case_id=own_case.id, user_id=other.id, reason="spam")),
        *(other_case, ContentFlag(case_id=other_case.id, user_id=user.id, reason="spam")),
        EditorAction(editor_id=user.id, action="publish_article", summary=PRIVATE_TEXT),
        EditorAction(action="hide_ad", summary=user.display_name, account_id=user.id),
    ]


def _build_social_rows(user, first, last):
    blocked = build_user()
    trip = build_trip(first, title=PRIVATE_TEXT)
    chat = Conversation(id=uuid4(), first_user_id=first.id, second_user_id=user.id)
    notification = {"kind": "friend_accepted", "target_id": user.id, "subject": ""}
    return [
        *(blocked, build_block(user, blocked), build_block(blocked, user)),
        *(build_friendship(user, first), build_friendship(last, user)),
        *(trip, TripParticipant(trip_id=trip.id, user_id=user.id)),
        *(chat, Conversation(first_user_id=user.id, second_user_id=last.id)),
        Message(conversation_id=chat.id, sequence=1, sender_id=user.id, text="שלום"),
        Message(conversation_id=chat.id, sequence=2, sender_id=first.id, text=PRIVATE_TEXT),
        ReadMarker(conversation_id=chat.id, user_id=user.id, sequence=2),
        Notification(user_id=first.id, actor_id=user.id, **notification),
        Notification(user_id=user.id, actor_id=first.id, **notification),
    ]


async def _save_group_rows(save, user, other):
    group = await save_group(save, user, members=[other])
    former_group = await save_group(save, other, name=PRIVATE_TEXT, is_private=True)
    proposal = RideProposal(
        id=uuid4(), group_id=group.id, starts_at=get_now() + timedelta(days=1), meeting_point="שער"
    )
    await save(
        GroupRemoval(group_id=former_group.id, user_id=user.id),
        proposal,
        Message(
            conversation_id=group.conversation_id,
            sequence=1,
            sender_id=user.id,
            proposal_id=proposal.id,
        ),
        ProposalAnswer(proposal_id=proposal.id, user_id=user.id, is_going=True),
    )
