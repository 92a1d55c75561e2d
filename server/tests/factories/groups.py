from uuid import uuid4

from dahara.chat.models import Conversation
from dahara.core.enums import Region
from dahara.groups.models import Group, GroupMember, MemberStatus


def build_group_body(**fields):
    return {"id": str(uuid4()), "name": "רוכבי הכרמל", "region": "north"} | fields


def build_member(group, user, **fields):
    defaults = {"group_id": group.id, "user_id": user.id, "status": MemberStatus.MEMBER}
    return GroupMember(**defaults | fields)


async def save_group(save, admin, *, members=(), pending=(), **fields):
    """Store a public group with its conversation. `admin`, `members` and `pending` are users."""
    conversation = Conversation(id=uuid4())
    defaults = {
        "id": uuid4(),
        "creator_id": admin.id,
        "conversation_id": conversation.id,
        "name": "רוכבי הכרמל",
        "region": Region.NORTH,
        "is_private": False,
    }
    group = Group(**defaults | fields)
    await save(
        conversation,
        group,
        build_member(group, admin, is_admin=True),
        *(build_member(group, user) for user in members),
        *(build_member(group, user, status=MemberStatus.PENDING) for user in pending),
    )
    return group
