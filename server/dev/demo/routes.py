"""Invented routes on generated tracks, plus the real trails if DATA_DIR has them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

import time_machine

from dahara.core.clock import get_now
from dahara.core.enums import Visibility
from dahara.routes.importing import import_trails
from dahara.routes.models import Difficulty, RidingType, Route, build_route_columns
from dahara.tracks.regions import estimate_region
from dahara.tracks.track import Track
from dev.data_directory import find_data_path
from dev.demo.context import Demo
from dev.tracks import generate_track

_RELIEF_M_BY_DIFFICULTY = {Difficulty.EASY: 18, Difficulty.MEDIUM: 70, Difficulty.HARD: 150}
_POINTS_PER_KM = 50


@dataclass(frozen=True)
class DemoRoute:
    title: str
    description: str
    author_key: str
    # Latitude, longitude and mean altitude in metres.
    start: tuple[float, float, int]
    length_km: float
    difficulty: Difficulty
    riding_type: RidingType
    facts: list[str]
    photo_names: list[str]
    is_loop: bool = True
    visibility: Visibility = Visibility.PUBLIC


# Newest first.
DEMO_ROUTES = {
    "carmel": DemoRoute(
        "סובב רכס הכרמל",
        "דרכי יער מוצלות ותצפית לים. העלייה הראשונה סלעית וכדאי לעבור אותה בהליכה; אחריה יש "
        "מישור ארוך שמתאים לטרוט.",
        "samir",
        (32.71, 35.02, 380),
        12.4,
        Difficulty.MEDIUM,
        RidingType.TRAIL,
        ["water", "trailer_parking", "shade"],
        ["landscape-carmel-ofer-forest", "trail-ride-forest", "landscape-carmel-cave-trail"],
    ),
    "sharon": DemoRoute(
        "שדות השרון",
        "מסלול שטוח וחולי בין פרדסים. מתאים לרוכבים מתחילים ולסוסים צעירים. אחרי גשם יש "
        "שלוליות עמוקות.",
        "tamar",
        (32.38, 34.94, 30),
        6.2,
        Difficulty.EASY,
        RidingType.FAMILY,
        ["water", "trailer_parking"],
        ["trail-ride-open-fields"],
    ),
    "jerusalem": DemoRoute(
        "טרסות הרי ירושלים",
        "עליות ארוכות בין טרסות וכרמים. הקרקע אבנית, מומלץ לסוסים מפורזלים בלבד.",
        "dana",
        (31.78, 35.08, 620),
        14.8,
        Difficulty.HARD,
        RidingType.TRAIL,
        ["water", "shade", "gates"],
        ["landscape-jerusalem-hills"],
    ),
    "besor": DemoRoute(
        "גדות הבשור",
        "דרך לס רכה לאורך הנחל, עם קטעי דהרה ארוכים. בחורף אין לרדת לערוץ כשיש אזהרת שיטפונות.",
        "omer",
        (31.26, 34.5, 95),
        21.5,
        Difficulty.MEDIUM,
        RidingType.ENDURANCE,
        ["trailer_parking"],
        ["landscape-desert-negev-stream"],
        is_loop=False,
    ),
    "arava": DemoRoute(
        "ליל ירח בערבה",
        "רכיבת לילה בערוץ רחב ובהיר. יוצאים בירח מלא, עם פנס ומחזירי אור. אין מים בדרך.",
        "shira",
        (30.66, 35.19, 20),
        9.1,
        Difficulty.EASY,
        RidingType.NIGHT,
        ["trailer_parking"],
        ["horses-at-sunset"],
    ),
    "gilboa": DemoRoute(
        "מדרונות הגלבוע",
        "נוף פתוח לעמק חרוד ופריחה בסוף החורף. יש שני שערי בקר: נא לסגור אותם אחרי המעבר.",
        "yoav",
        (32.51, 35.38, 330),
        16.3,
        Difficulty.HARD,
        RidingType.TRAIL,
        ["gates", "water"],
        ["landscape-north-gilboa", "trail-ride-dry-hills"],
    ),
    "menashe": DemoRoute(
        "מעיינות רמות מנשה",
        "גבעות ירוקות ושני מעברי מים רדודים. יש מקום לקשירה ולהפסקת קפה בחורשה שבאמצע הדרך.",
        "noa",
        (32.6, 35.09, 190),
        8.7,
        Difficulty.EASY,
        RidingType.FAMILY,
        ["water", "shade", "gates", "trailer_parking"],
        ["trail-ride-rest-by-lagoon", "landscape-north-banias-stream"],
    ),
    "ben_shemen": DemoRoute(
        "יער בן שמן בבוקר",
        "דרכי יער רחבות. בשבתות יש רוכבי אופניים רבים, ולכן עדיף באמצע השבוע.",
        "tamar",
        (31.96, 34.97, 170),
        10.5,
        Difficulty.MEDIUM,
        RidingType.TRAIL,
        ["shade", "trailer_parking"],
        [],
    ),
    "ramon": DemoRoute(
        "שפת המכתש",
        "מסלול אימון לסיבולת על קרקע קשה. הרוח חזקה אחר הצהריים; יש להביא מים לסוסים.",
        "omer",
        (30.64, 34.79, 820),
        32.0,
        Difficulty.HARD,
        RidingType.ENDURANCE,
        ["trailer_parking"],
        ["landscape-desert-makhtesh-ramon"],
    ),
    "ela": DemoRoute(
        "כרמי עמק האלה",
        "סיבוב קצר ורגוע בין כרמים ושדות חיטה, יפה במיוחד לפני השקיעה.",
        "dana",
        (31.68, 35.0, 310),
        5.4,
        Difficulty.EASY,
        RidingType.FAMILY,
        ["shade"],
        [],
    ),
    "timna": DemoRoute(
        "ערוצי הערבה הדרומית",
        "חול ואבן חול אדומה. לרכיבה מנובמבר עד מרץ בלבד.",
        "shira",
        (29.82, 34.99, 210),
        18.2,
        Difficulty.MEDIUM,
        RidingType.TRAIL,
        [],
        ["landscape-desert-ein-gedi-canyon"],
        is_loop=False,
    ),
    "valley": DemoRoute(
        "הסיבוב שלנו בעמק",
        "הסיבוב הקבוע של יום שישי, דרך המאגר.",
        "yoav",
        (32.66, 35.2, 70),
        7.3,
        Difficulty.EASY,
        RidingType.TRAIL,
        ["water"],
        [],
        visibility=Visibility.FRIENDS,
    ),
}


def get_demo_route_id(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"dahara:demo-route:{key}")


def generate_demo_track(key: str) -> Track:
    route = DEMO_ROUTES[key]
    lat, lng, altitude_m = route.start
    return generate_track(
        seed=get_demo_route_id(key).int,
        lat=lat,
        lng=lng,
        length_km=route.length_km,
        point_count=round(route.length_km * _POINTS_PER_KM),
        altitude_m=altitude_m,
        relief_m=_RELIEF_M_BY_DIFFICULTY[route.difficulty],
        is_loop=route.is_loop,
    )


async def seed_routes(demo: Demo) -> None:
    now = get_now()
    if trails_path := find_data_path("geodata/trails.geojson"):
        # Before the invented routes, so that those with photos open the list.
        with time_machine.travel(now - timedelta(days=365)):
            await import_trails(demo.session, path=trails_path)
            await demo.session.flush()

    for index, (key, route) in enumerate(DEMO_ROUTES.items()):
        route_id, author = get_demo_route_id(key), demo.users[route.author_key]
        track = generate_demo_track(key)
        photo_urls = await demo.attach_photos(route.photo_names, item_id=route_id, uploader=author)
        demo.session.add(
            Route(
                id=route_id,
                created_at=now - timedelta(days=12 + 17 * index),
                author_id=author.id,
                title=route.title,
                description=route.description,
                region=estimate_region(track),
                difficulty=route.difficulty,
                riding_type=route.riding_type,
                visibility=route.visibility,
                facts=route.facts,
                photo_urls=photo_urls,
                **build_route_columns(track),
            )
        )
