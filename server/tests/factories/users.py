from uuid import uuid4

from dahara.core.clock import get_now
from dahara.core.enums import Region
from dahara.friends.models import Block, Friendship, FriendshipStatus
from dahara.users.models import RiderLevel, User


def build_user(**fields):
    user_id = uuid4()
    defaults = {
        "id": user_id,
        "email": f"{user_id.hex}@example.com",
        "display_name": "רוכב",
        "region": Region.NORTH,
        "level": RiderLevel.INTERMEDIATE,
        "roles": ["rider"],
        "terms_accepted_at": get_now(),
    }
    return User(**defaults | fields)


def build_friendship(requester, addressee, status=FriendshipStatus.ACCEPTED):
    return Friendship(requester_id=requester.id, addressee_id=addressee.id, status=status)


def build_block(blocker, blocked):
    return Block(blocker_id=blocker.id, blocked_id=blocked.id)
