"""Invented conversations and ride proposals."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID, uuid4

from dahara.chat.conversations import mark_read, open_direct_conversation
from dahara.chat.models import Message
from dahara.chat.schemas import ChatMessage, MessageCreate
from dahara.chat.sending import send_message
from dahara.core.clock import ISRAEL_TIME_ZONE, get_israel_date, get_now
from dahara.groups.models import Group
from dahara.proposals.schemas import RideProposalInput
from dahara.proposals.service import answer_proposal
from dev.demo.community import get_demo_group_id
from dev.demo.context import Demo
from dev.demo.routes import get_demo_route_id

_SATURDAY = 5
_MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True)
class DemoProposal:
    route_key: str
    meeting_point: str
    going_keys: list[str]


@dataclass(frozen=True)
class DemoMessage:
    sender_key: str
    age_minutes: int
    text: str = ""
    photo_name: str | None = None
    proposal: DemoProposal | None = None


_GROUP_MESSAGES = {
    "carmel": [
        DemoMessage("samir", 2 * _MINUTES_PER_DAY, "העץ שנפל בשביל האדום פונה. אפשר לעבור שוב."),
        DemoMessage(
            "farrier", _MINUTES_PER_DAY + 40, "ביום שלישי אני באזור עוספיא. מי צריך פרזול?"
        ),
        DemoMessage("noa", _MINUTES_PER_DAY + 32, "אנחנו! קרמל איבד פרסה קדמית."),
        DemoMessage("tamar", _MINUTES_PER_DAY, "ככה נראה היער הבוקר", "trail-ride-forest"),
        DemoMessage("yoav", 26, "מי בעניין של רכיבה בשבת בבוקר?"),
        DemoMessage(
            "yoav",
            25,
            proposal=DemoProposal("carmel", "חניון האגם", ["samir", "tamar", "farrier", "noa"]),
        ),
        DemoMessage("noa", 22, "מגיעה עם קרמל!"),
        DemoMessage("samir", 9, "יש לי מקום לעוד סוס בקרון."),
    ],
    "endurance": [
        DemoMessage("shira", 3 * _MINUTES_PER_DAY, "40 ק״מ בשלוש ורבע, דופק 56 אחרי עשר דקות."),
        DemoMessage(
            "omer",
            300,
            "אימון בקצב תחרות. להביא דלי ומים לסוס.",
            proposal=DemoProposal("besor", "הגשר התלוי", ["shira"]),
        ),
    ],
}

# The other side of each is Noa.
_DIRECT_MESSAGES = {
    "farrier": [
        DemoMessage("noa", _MINUTES_PER_DAY + 20, "היי אבי, שלישי בתשע מתאים?"),
        DemoMessage("farrier", _MINUTES_PER_DAY + 5, "סגור. כדאי שהפרסות יהיו יבשות ונקיות."),
        DemoMessage("noa", _MINUTES_PER_DAY, "מעולה, תודה!"),
    ],
    "tamar": [DemoMessage("tamar", 95, "התפנה שיעור ביום חמישי בחמש. רוצה אותו?")],
}


def _build_proposal_input(proposal: DemoProposal) -> RideProposalInput:
    today = get_israel_date()
    next_saturday = today + timedelta(days=(_SATURDAY - today.weekday() - 1) % 7 + 1)
    return RideProposalInput(
        starts_at=datetime.combine(next_saturday, time(7, 30), ISRAEL_TIME_ZONE),
        meeting_point=proposal.meeting_point,
        route_id=get_demo_route_id(proposal.route_key),
    )


async def _seed_message(demo: Demo, conversation_id: UUID, message: DemoMessage) -> ChatMessage:
    session, sender = demo.session, demo.users[message.sender_key]
    body = MessageCreate(
        id=uuid4(),
        text=message.text,
        media_url=message.photo_name
        and await demo.store_photo(message.photo_name, uploader=sender, draws=True),
        ride_proposal=_build_proposal_input(message.proposal) if message.proposal else None,
    )
    sent = await send_message(
        session, conversation_id=conversation_id, sender_id=sender.id, body=body
    )
    stored = await session.get_one(Message, sent.id)
    stored.created_at = get_now() - timedelta(minutes=message.age_minutes)
    # Whoever writes has read what came before.
    await mark_read(
        session, conversation_id=conversation_id, viewer_id=sender.id, sequence=sent.sequence
    )
    return sent


async def seed_chat(demo: Demo) -> None:
    session = demo.session
    for group_key, messages in _GROUP_MESSAGES.items():
        group = await session.get_one(Group, get_demo_group_id(group_key))
        for message in messages:
            sent = await _seed_message(demo, group.conversation_id, message)
            if message.proposal and sent.proposal_id:
                for key in message.proposal.going_keys:
                    user_id = demo.users[key].id
                    await answer_proposal(
                        session, proposal_id=sent.proposal_id, user_id=user_id, is_going=True
                    )
    for peer_key, messages in _DIRECT_MESSAGES.items():
        conversation = await open_direct_conversation(
            session, viewer_id=demo.users["noa"].id, peer_id=demo.users[peer_key].id
        )
        for message in messages:
            await _seed_message(demo, conversation.id, message)
