"""The texts that contacts receive. They hold nothing that a user wrote, not even a name."""

from dataclasses import dataclass
from datetime import datetime

from dahara.core.clock import ISRAEL_TIME_ZONE
from dahara.live_rides.models import LiveRideLanguage


@dataclass(frozen=True)
class Message:
    subject: str
    text: str


_ALERTS = {
    LiveRideLanguage.HEBREW: Message(
        "דהרה: איחור בחזרה מרכיבה",
        "דהרה: הוגדרת כאיש קשר לחירום ברכיבת סוסים שהייתה אמורה להסתיים ב-{time}, "
        "ולא התקבל עדכון על סיומה. כדאי להתקשר. השם והמיקום האחרון:\n{url}",
    ),
    LiveRideLanguage.ENGLISH: Message(
        "Dahara: a rider is overdue",
        "Dahara: a horse rider who listed you as an emergency contact was due back at {time} "
        "and has not checked in. Try calling them. Their name and last position:\n{url}",
    ),
}
ALL_CLEARS = {
    LiveRideLanguage.HEBREW: Message(
        "דהרה: ההתראה בוטלה",
        "דהרה: ההתראה על האיחור בוטלה. הרכיבה הסתיימה, או שהתקבל עדכון שהכול בסדר.",
    ),
    LiveRideLanguage.ENGLISH: Message(
        "Dahara: all clear",
        "Dahara: all clear. The overdue rider has ended the ride or checked in.",
    ),
}


def format_time(instant: datetime) -> str:
    return f"{instant.astimezone(ISRAEL_TIME_ZONE):%H:%M}"


def build_alert(language: LiveRideLanguage, *, return_at: datetime, url: str) -> Message:
    template = _ALERTS[language]
    return Message(template.subject, template.text.format(time=format_time(return_at), url=url))
