"""Invented people. Their addresses are at example.com and they have no phone numbers."""

from dataclasses import dataclass
from datetime import timedelta

from dahara.core.clock import get_now
from dahara.core.enums import Region
from dahara.friends.models import Friendship, FriendshipStatus
from dahara.users.models import RiderLevel, User
from dev.demo.context import Demo


@dataclass(frozen=True)
class DemoUser:
    display_name: str
    region: Region
    level: RiderLevel
    roles: list[str]
    avatar_name: str | None = None
    is_editor: bool = False


# The key is the local part of the e-mail address.
DEMO_USERS = {
    "noa": DemoUser(
        "נועה ברק", Region.NORTH, RiderLevel.ADVANCED, ["rider", "owner"], "horse-chestnut-portrait"
    ),
    "yoav": DemoUser(
        "יואב שגיא", Region.NORTH, RiderLevel.INTERMEDIATE, ["rider", "owner"], "horse-bay-portrait"
    ),
    "editor": DemoUser("מערכת דהרה", Region.CENTER, RiderLevel.PRO, ["rider"], is_editor=True),
    "farrier": DemoUser(
        "אבי נחמיאס", Region.NORTH, RiderLevel.ADVANCED, ["provider"], "care-farrier-rasping-hoof"
    ),
    "vet": DemoUser("ד״ר מיכל רוזן", Region.CENTER, RiderLevel.INTERMEDIATE, ["provider"]),
    "tamar": DemoUser(
        "תמר אלון",
        Region.CENTER,
        RiderLevel.PRO,
        ["trainer", "owner"],
        "sport-show-jumping-outdoor",
    ),
    "samir": DemoUser(
        "סמיר חלבי", Region.NORTH, RiderLevel.PRO, ["rider", "owner"], "horse-grey-cantering"
    ),
    "dana": DemoUser(
        "דנה לביא",
        Region.JERUSALEM,
        RiderLevel.INTERMEDIATE,
        ["rider", "owner"],
        "horse-palomino-portrait",
    ),
    "omer": DemoUser("עומר כרמי", Region.SOUTH, RiderLevel.ADVANCED, ["rider", "owner"]),
    "shira": DemoUser(
        "שירה גולן", Region.ARAVA, RiderLevel.ADVANCED, ["rider", "trainer"], "horses-at-sunset"
    ),
    "lior": DemoUser("ליאור פרץ", Region.CENTER, RiderLevel.BEGINNER, ["enthusiast"]),
}

TEST_LOGINS = {
    "noa@example.com": "the main rider",
    "yoav@example.com": "her friend",
    "editor@example.com": "a content editor",
    "farrier@example.com": "a service provider",
}


async def seed_users(demo: Demo) -> None:
    joined_at = get_now() - timedelta(days=400)
    for key, profile in DEMO_USERS.items():
        user = User(
            email=f"{key}@example.com",
            display_name=profile.display_name,
            region=profile.region,
            level=profile.level,
            roles=profile.roles,
            is_editor=profile.is_editor,
            created_at=joined_at,
            terms_accepted_at=joined_at,
        )
        demo.session.add(user)
        await demo.session.flush()
        if profile.avatar_name:
            user.avatar_url = await demo.attach_photo(
                profile.avatar_name, item_id=user.id, uploader=user, draws=True
            )
        demo.users[key] = user
    demo.session.add(
        Friendship(
            requester_id=demo.users["noa"].id,
            addressee_id=demo.users["yoav"].id,
            status=FriendshipStatus.ACCEPTED,
        )
    )
