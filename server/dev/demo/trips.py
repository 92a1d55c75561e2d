"""Invented rides along the demo routes."""

from datetime import datetime, time, timedelta
from uuid import uuid4

from dahara.core.clock import ISRAEL_TIME_ZONE, get_israel_date
from dahara.core.enums import Visibility
from dahara.trips.models import Trip, build_trip_columns
from dev.demo.context import Demo
from dev.demo.routes import generate_demo_track, get_demo_route_id

_SPEED_KMH = 7.2
_BREAK_DURATION = timedelta(minutes=15)

# Rider, route, title, days ago, starting hour, visibility, photos.
_DEMO_TRIPS: list[tuple[str, str, str, int, int, Visibility, list[str]]] = [
    ("noa", "carmel", "בוקר בכרמל", 1, 7, Visibility.FRIENDS, ["trail-ride-forest"]),
    ("noa", "valley", "סיבוב קצר לפני השקיעה", 4, 15, Visibility.PRIVATE, []),
    ("noa", "menashe", "קפה ליד המעיין", 9, 8, Visibility.PUBLIC, ["trail-ride-rest-by-lagoon"]),
    ("noa", "gilboa", "עלייה לגלבוע עם יואב", 16, 7, Visibility.FRIENDS, []),
    ("noa", "valley", "חזרה לכושר אחרי הפרזול", 27, 9, Visibility.PRIVATE, []),
    ("noa", "arava", "ירח מלא בערבה", 45, 20, Visibility.PUBLIC, ["horses-at-sunset"]),
    ("yoav", "valley", "הסיבוב של שישי", 2, 8, Visibility.FRIENDS, ["trail-ride-open-fields"]),
    ("yoav", "gilboa", "הגלבוע אחרי הגשם", 16, 7, Visibility.PUBLIC, ["landscape-north-gilboa"]),
    ("tamar", "sharon", "יציאה ראשונה לשטח עם הסייח", 3, 7, Visibility.PUBLIC, []),
    ("samir", "carmel", "אימון עליות", 5, 6, Visibility.PUBLIC, ["landscape-carmel-cave-trail"]),
    ("dana", "jerusalem", "בין הטרסות", 6, 9, Visibility.PUBLIC, []),
    ("omer", "besor", "אימון סיבולת בבשור", 7, 6, Visibility.PUBLIC, ["trail-ride-dry-hills"]),
    ("shira", "timna", "חול אדום", 11, 7, Visibility.PUBLIC, []),
]


async def seed_trips(demo: Demo) -> None:
    for user_key, route_key, title, days_ago, hour, visibility, photo_names in _DEMO_TRIPS:
        trip_id, user, track = uuid4(), demo.users[user_key], generate_demo_track(route_key)
        date = get_israel_date() - timedelta(days=days_ago)
        started_at = datetime.combine(date, time(hour), ISRAEL_TIME_ZONE)
        duration = timedelta(hours=track.distance_km / _SPEED_KMH)
        photo_urls = await demo.attach_photos(
            photo_names, item_id=trip_id, uploader=user, draws=True
        )
        demo.session.add(
            Trip(
                id=trip_id,
                user_id=user.id,
                route_id=get_demo_route_id(route_key),
                title=title,
                started_at=started_at,
                ended_at=started_at + duration + _BREAK_DURATION,
                duration_s=round(duration.total_seconds()),
                visibility=visibility,
                photo_urls=photo_urls,
                **build_trip_columns(track),
            )
        )
