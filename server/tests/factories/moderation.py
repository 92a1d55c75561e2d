from dataclasses import dataclass
from uuid import UUID, uuid4

from dahara.chat.models import Message
from dahara.core.enums import Visibility
from tests.factories.ads import build_ad
from tests.factories.businesses import build_business
from tests.factories.groups import save_group
from tests.factories.hazards import build_report
from tests.factories.routes import build_route
from tests.factories.trips import build_trip

TARGET_TYPES = ["ad", "route", "trip", "message", "group", "business", "hazard", "profile"]


@dataclass
class Target:
    type: str
    id: UUID
    conversation_id: UUID | None = None


async def save_target(save, target_type, *, owner, viewers=()):
    """Store an item of `owner` that `viewers` can see. Both are HTTP clients."""
    user = owner.user
    if target_type == "profile":
        return Target("profile", user.id)
    if target_type in ("group", "message"):
        group = await save_group(save, user, members=[viewer.user for viewer in viewers])
        message = Message(
            id=uuid4(),
            conversation_id=group.conversation_id,
            sequence=1,
            sender_id=user.id,
            text="הודעה",
        )
        await save(message)
        item = group if target_type == "group" else message
        return Target(target_type, item.id, group.conversation_id)
    build_item = {
        "ad": build_ad,
        "route": build_route,
        "trip": lambda user: build_trip(user, visibility=Visibility.PUBLIC),
        "business": build_business,
        "hazard": build_report,
    }[target_type]
    return Target(target_type, (await save(build_item(user))).id)


async def post_flag(client, target, reason="spam"):
    body = {"targetType": target.type, "targetId": str(target.id), "reason": reason}
    return await client.post("/content-flags", json=body)


async def flag_by_all(clients, target, reason="spam"):
    for client in clients:
        (await post_flag(client, target, reason)).raise_for_status()


async def list_cases(editor, **params):
    return (await editor.get("/editor/cases", params=params)).json()["items"]


async def decide_only_case(editor, *, hidden_reason, status="pending"):
    [case] = await list_cases(editor, status=status)
    path = f"/editor/cases/{case['id']}/visibility"
    (await editor.put(path, json={"hiddenReason": hidden_reason})).raise_for_status()


async def list_logged_actions(editor):
    return [item["action"] for item in (await editor.get("/editor/actions")).json()["items"]]
