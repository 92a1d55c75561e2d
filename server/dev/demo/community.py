"""Invented friendships, groups and notifications."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select

from dahara.core.clock import get_now
from dahara.core.enums import Region
from dahara.friends import blocks, friendships
from dahara.friends.models import Friendship, FriendshipStatus
from dahara.groups import membership
from dahara.groups.models import Group, GroupMember, MemberStatus
from dahara.groups.schemas import GroupCreate
from dahara.groups.service import create_group
from dahara.notifications.models import Notification
from dahara.participants.service import set_participants
from dahara.trips.models import Trip
from dev.demo.context import Demo


@dataclass(frozen=True)
class DemoGroup:
    name: str
    description: str
    region: Region
    is_private: bool
    photo_name: str
    # The first is the admin.
    member_keys: list[str]
    pending_keys: list[str] = field(default_factory=list)


DEMO_GROUPS = {
    "arava": DemoGroup(
        "רכיבות ירח בערבה",
        "יוצאים בכל ירח מלא, בקצב רגוע. חובה קסדה, פנס ראש וסוס שמכיר חושך.",
        Region.ARAVA,
        True,
        "horses-at-sunset",
        ["shira", "omer"],
    ),
    "jerusalem": DemoGroup(
        "בין הטרסות: הרי ירושלים",
        "רכיבות שישי בהרי ירושלים, עם עצירה לקפה ליד מעיין. מתאים גם למתחילים.",
        Region.JERUSALEM,
        False,
        "landscape-jerusalem-hills",
        ["dana", "lior", "vet", "tamar"],
    ),
    "jumping": DemoGroup(
        "קופצים בשרון",
        "אימונים משותפים, טרמפים בקרון לתחרויות ועצות לסוסים צעירים.",
        Region.CENTER,
        False,
        "sport-show-jumping-outdoor",
        ["tamar", "vet", "lior"],
    ),
    "endurance": DemoGroup(
        "סיבולת בנגב",
        "מתכוננים יחד למרוצי 40 ו־80 ק״מ: תוכניות אימון, דופק, מים ונקודות עזרה.",
        Region.SOUTH,
        False,
        "trail-ride-dry-hills",
        ["omer", "shira", "samir", "noa"],
    ),
    "carmel": DemoGroup(
        "רוכבי הכרמל",
        "נפגשים בכל שבת בבוקר לרכיבת שטח בכרמל וברמות מנשה. מעדכנים כאן על שבילים חסומים ושקתות.",
        Region.NORTH,
        True,
        "trail-ride-forest",
        ["noa", "yoav", "samir", "farrier", "tamar"],
        ["lior", "dana"],
    ),
}

_UNREAD_NOTIFICATION_COUNT = 2
_FRIEND_PAIRS = [("noa", "samir"), ("tamar", "noa"), ("yoav", "samir"), ("omer", "shira")]
_FRIEND_REQUESTS = [("omer", "noa"), ("dana", "noa"), ("noa", "shira"), ("noa", "vet")]
_PARTICIPANTS_BY_TRIP_TITLE = {"בוקר בכרמל": ["yoav", "samir"], "הסיבוב של שישי": ["noa"]}


def get_demo_group_id(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"dahara:demo-group:{key}")


async def _seed_friends(demo: Demo) -> None:
    session, ids = demo.session, {key: user.id for key, user in demo.users.items()}
    session.add_all(
        Friendship(
            requester_id=ids[requester],
            addressee_id=ids[addressee],
            status=FriendshipStatus.ACCEPTED,
        )
        for requester, addressee in _FRIEND_PAIRS
    )
    for requester, addressee in _FRIEND_REQUESTS:
        await friendships.send_request(session, user_id=ids[requester], rider_id=ids[addressee])
    await friendships.accept_request(session, user_id=ids["shira"], rider_id=ids["noa"])
    await blocks.block_rider(session, user_id=ids["omer"], rider_id=ids["lior"])


async def _seed_group(demo: Demo, group_id: UUID, group: DemoGroup) -> None:
    admin, *members = (demo.users[key] for key in group.member_keys)
    body = GroupCreate(
        id=group_id,
        name=group.name,
        description=group.description,
        region=group.region,
        is_private=group.is_private,
        photo_url=await demo.store_photo(group.photo_name, uploader=admin),
    )
    await create_group(demo.session, user_id=admin.id, body=body)
    founded_at = get_now() - timedelta(days=300)
    (await demo.session.get_one(Group, group_id)).created_at = founded_at
    (await demo.session.get_one(GroupMember, (group_id, admin.id))).joined_at = founded_at
    demo.session.add_all(
        GroupMember(
            group_id=group_id,
            user_id=member.id,
            status=MemberStatus.MEMBER,
            joined_at=founded_at + timedelta(days=40 * index),
        )
        for index, member in enumerate(members, start=1)
    )
    for key in group.pending_keys:
        await membership.join_group(demo.session, group_id=group_id, user_id=demo.users[key].id)


async def _backdate_notifications(demo: Demo) -> None:
    """Spread the main rider's notifications over the last days, and mark the older ones read."""
    notifications = await demo.session.scalars(
        select(Notification)
        .where(Notification.user_id == demo.users["noa"].id)
        .order_by(Notification.created_at.desc())
    )
    for index, notification in enumerate(notifications, start=1):
        notification.created_at -= timedelta(hours=2 * index**2)
        if index > _UNREAD_NOTIFICATION_COUNT:
            notification.read_at = get_now()


async def seed_community(demo: Demo) -> None:
    await _seed_friends(demo)
    for key, group in DEMO_GROUPS.items():
        await _seed_group(demo, get_demo_group_id(key), group)
    for title, keys in _PARTICIPANTS_BY_TRIP_TITLE.items():
        trip = (await demo.session.scalars(select(Trip).where(Trip.title == title))).one()
        await set_participants(demo.session, trip, user_ids=[demo.users[key].id for key in keys])
    await _backdate_notifications(demo)
