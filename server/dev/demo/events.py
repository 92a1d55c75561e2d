"""Invented events at invented venues, dated relative to today."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import uuid4

from dahara.core.clock import ISRAEL_TIME_ZONE, get_israel_date, get_now
from dahara.core.enums import Region
from dahara.events.models import Event, EventInterest, EventType
from dev.demo.context import Demo


@dataclass(frozen=True)
class DemoVenue:
    name: str
    region: Region
    lat: float
    lng: float


@dataclass(frozen=True)
class DemoEvent:
    title: str
    type: EventType
    venue: DemoVenue
    days_ahead: int
    hours: tuple[int, int]
    photo_name: str
    description: str
    day_count: int = 1
    is_draft: bool = False


_HEFER = DemoVenue("מרכז הרכיבה, עמק חפר", Region.CENTER, 32.371, 34.915)
_MENASHE = DemoVenue("חוות האלונים, רמות מנשה", Region.NORTH, 32.592, 35.071)
_ELAH = DemoVenue("חוות הבוסתן, עמק האלה", Region.JERUSALEM, 31.685, 34.962)
_BESOR = DemoVenue("חניון הרוכבים, חבל הבשור", Region.SOUTH, 31.305, 34.491)
_ARAVA = DemoVenue("חאן השיטים, הערבה", Region.ARAVA, 30.767, 35.278)

_EVENTS = [
    DemoEvent(
        "גביע העמק בקפיצות ראווה",
        EventType.COMPETITION,
        _HEFER,
        3,
        (8, 17),
        "sport-show-jumping-outdoor",
        "שלושה ימי תחרות במקצים של 80 עד 130 ס״מ, וביום האחרון מקצה הגמר.\n\n"
        "בכניסה יש להציג דרכון סוס עם חיסונים בתוקף. יש חניה לקרונות ותאים ללינה בתיאום מראש. "
        "הכניסה לקהל חופשית.",
        day_count=3,
    ),
    DemoEvent(
        "סדנת טיפול בפרסות",
        EventType.WORKSHOP,
        _MENASHE,
        4,
        (16, 19),
        "care-farrier-rasping-hoof",
        "המפרזל אבי נחמיאס מלמד איך קוראים פרסה, מה בודקים בכל יום ואיך מורידים פרסה רופפת "
        "בשטח. התרגול על סוסי החווה. חובה נעליים סגורות.",
    ),
    DemoEvent(
        "יום משפחות בחווה",
        EventType.FUNDAY,
        _ELAH,
        9,
        (10, 15),
        "horses-haflingers-in-meadow",
        "סיבובי פוני, פינת הברשה, אפיית פיתות ומסלול מכשולים לילדים. מתאים מגיל ארבע.",
    ),
    DemoEvent(
        "תצוגת הסוס הערבי",
        EventType.SHOW,
        _MENASHE,
        13,
        (9, 16),
        "horse-grey-cantering",
        "מגדלים מהגליל ומהכרמל מציגים סייחים, סוסות וסוסי הרבעה. בצהריים: מופע רכיבה חופשית.",
    ),
    DemoEvent(
        "מרוץ סיבולת בנחל הבשור",
        EventType.COMPETITION,
        _BESOR,
        19,
        (6, 14),
        "trail-ride-dry-hills",
        "מקצים של 20, 40 ו־80 ק״מ, עם בדיקה וטרינרית בסוף כל הקפה ומים בכל 10 ק״מ.",
    ),
    DemoEvent(
        "מסע רכיבה ולינה במדבר",
        EventType.FUNDAY,
        _ARAVA,
        26,
        (14, 12),
        "horses-at-sunset",
        "יומיים בנחלי הערבה עם שירה גולן, ולילה ליד המדורה. לרוכבים שבטוחים בדהרה בשטח.",
        day_count=2,
    ),
    DemoEvent(
        "ערב דרסאז׳ למתחילים",
        EventType.WORKSHOP,
        _HEFER,
        -4,
        (17, 20),
        "sport-dressage-canter",
        "מעברים, מעגלים ומבחן ראשון, בהדרכת תמר אלון.",
    ),
    DemoEvent(
        "אליפות הנוער באולם",
        EventType.COMPETITION,
        _HEFER,
        45,
        (9, 18),
        "sport-show-jumping-indoor",
        "לוח המקצים יפורסם עם סגירת ההרשמה.",
        is_draft=True,
    ),
]


def _get_instant(days_ahead: int, hour: int) -> datetime:
    day = get_israel_date() + timedelta(days=days_ahead)
    return datetime.combine(day, time(hour), ISRAEL_TIME_ZONE)


async def seed_events(demo: Demo) -> None:
    editor = demo.users["editor"]
    riders = [user for user in demo.users.values() if user is not editor]
    for index, item in enumerate(_EVENTS):
        event_id = uuid4()
        event = Event(
            id=event_id,
            author_id=editor.id,
            title=item.title,
            type=item.type,
            starts_at=_get_instant(item.days_ahead, item.hours[0]),
            ends_at=_get_instant(item.days_ahead + item.day_count - 1, item.hours[1]),
            region=item.venue.region,
            venue=item.venue.name,
            lat=item.venue.lat,
            lng=item.venue.lng,
            description=item.description,
            image_url=await demo.attach_photo(
                item.photo_name, item_id=event_id, uploader=editor, draws=True
            ),
            published_at=None if item.is_draft else get_now(),
        )
        demo.session.add(event)
        await demo.session.flush()
        if not item.is_draft:
            interested_riders = riders[abs(index - 1) :]
            demo.session.add_all(
                EventInterest(event_id=event_id, user_id=rider.id) for rider in interested_riders
            )
