"""Invented ads."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from dahara.ads.models import AD_LIFETIME, Ad, AdBoard, AdFavorite, AdStatus
from dahara.core.clock import get_now
from dahara.horses.models import HorseSex
from dahara.users.models import RiderLevel
from dev.demo.context import Demo


@dataclass(frozen=True)
class DemoAd:
    seller_key: str
    title: str
    category: str
    price_ils: int
    age_days: float
    photo_names: list[str]
    description: str
    # Age in years, sex, breed, height in centimetres and rider level. None for equipment.
    horse: tuple[int, HorseSex, str, int, RiderLevel] | None = None
    status: AdStatus = AdStatus.ACTIVE
    is_favorite: bool = False


# fmt: off
_ADS = [
    DemoAd(
        "samir", "סוסה ערבייה לשטח", "trail", 28_000, 0.2,
        ["horse-grey-cantering", "horses-grey-pair-on-beach"],
        "ערנית, בטוחה בסלעים ואוהבת להוביל. יוצאת לבד ובקבוצה, עולה לקרון ועומדת יפה לפרזול. "
        "מחוסנת ומתולעת. אפשר לבוא לרכיבת ניסיון בסופי שבוע.",
        (7, HorseSex.MARE, "ערבי", 151, RiderLevel.INTERMEDIATE), is_favorite=True,
    ),
    DemoAd(
        "tamar", "קווטר רגוע למתחילים", "western", 24_500, 1, ["horse-bay-on-lunge-line"],
        "עבד שלוש שנים בבית ספר לרכיבה. סבלני, סלחן ולא נבהל מטרקטורים.",
        (11, HorseSex.GELDING, "קווטר", 153, RiderLevel.BEGINNER),
    ),
    DemoAd(
        "omer", "טנסי ווקר מסורס", "trail", 19_000, 2, ["horse-black-cantering"],
        "הליכה חלקה שאפשר לשבת עליה יום שלם. רגיל לשטח מדברי.",
        (8, HorseSex.GELDING, "טנסי ווקר", 157, RiderLevel.INTERMEDIATE),
    ),
    DemoAd(
        "dana", "הפלינגר לילדים", "pony", 12_000, 4, ["horses-haflingers-in-meadow"],
        "הילדים גדלו, והיא מחפשת משפחה חדשה. עדינה ואוהבת הברשה.",
        (12, HorseSex.MARE, "הפלינגר", 140, RiderLevel.BEGINNER),
    ),
    DemoAd(
        "tamar", "סוס קפיצות עד 1.20", "jumping", 85_000, 6,
        ["sport-show-jumping-indoor", "sport-schooling-in-arena"],
        "זהיר ואמיץ, עם ניסיון בתחרויות. יש צילומי רנטגן מהשנה.",
        (9, HorseSex.GELDING, "הולנדי", 168, RiderLevel.ADVANCED),
    ),
    DemoAd(
        "yoav", "סייחה פלומינו", "young", 16_000, 9, ["horse-palomino-portrait"],
        "עברה עבודת קרקע ומכירה ראשייה ואוכף. מוכנה להתחיל רכיבה.",
        (3, HorseSex.MARE, "קווטר", 147, RiderLevel.PRO),
    ),
    DemoAd(
        "shira", "ערבי מנוסה לסיבולת", "endurance", 42_000, 15, ["horse-bay-portrait"],
        "סיים ארבעה מרוצים של 80 ק״מ, עם התאוששות דופק מהירה.",
        (10, HorseSex.GELDING, "ערבי", 154, RiderLevel.ADVANCED),
    ),
    DemoAd(
        "omer", "סוס ותיק לבית טוב", "other", 0, 21, ["horse-chestnut-at-gate"],
        "בפנסיה מרכיבה. מתאים כחבר לסוס בודד, למי שיש לו מרעה.",
        (24, HorseSex.GELDING, "מעורב", 150, RiderLevel.BEGINNER),
    ),
    DemoAd(
        "yoav", "אוכף מערבי מידה 16", "saddle", 3_200, 0.5, ["tack-western-saddle"],
        "עור מלא ומשומן, כולל חבק ושמיכה. מתאים לגב רחב.", is_favorite=True,
    ),
    DemoAd(
        "tamar", "אוכף קפיצות 17.5", "saddle", 5_400, 2, ["tack-english-saddle"],
        "רופד מחדש בקיץ. נמכר עם ארכובות ורצועות.",
    ),
    DemoAd(
        "lior", "קסדת רכיבה מידה 56", "apparel", 280, 3, ["tack-riding-helmet"],
        "נחבשה חמש פעמים, בלי נפילות.",
    ),
    DemoAd(
        "dana", "ראשייה אנגלית עם מתג", "harness", 350, 5, ["tack-snaffle-bridle"],
        "מידה מלאה, כולל מושכות גומי.",
    ),
    DemoAd(
        "shira", "ארבע חבישות רגליים", "care", 90, 8, ["tack-leg-wraps"], "מכובסות, כמו חדשות.",
    ),
    DemoAd(
        "samir", "קרון לשני סוסים", "trailer", 27_000, 12, ["gear-trailer"],
        "רישוי לשנה, רצפה וצמיגים חדשים.",
    ),
    DemoAd(
        "noa", "מגפי רכיבה מידה 39", "apparel", 420, 56, ["tack-breastplate-and-boots"],
        "עור שחור עם רוכסן אחורי, אחרי עונה אחת.",
    ),
    DemoAd(
        "noa", "שוקת אוטומטית", "stable", 150, 58, ["gear-trough"], "עם מצוף ומחבר.",
        status=AdStatus.SOLD,
    ),
    DemoAd(
        "noa", "שמיכת חורף 145 ס״מ", "care", 220, 75, ["gear-blanket"], "אטומה לגשם, בלי קרעים.",
    ),
]
# fmt: on


async def _build_ad(demo: Demo, profile: DemoAd) -> Ad:
    seller = demo.users[profile.seller_key]
    created_at = get_now() - timedelta(days=profile.age_days)
    ad = Ad(
        id=uuid4(),
        user_id=seller.id,
        board=AdBoard.HORSES if profile.horse else AdBoard.EQUIPMENT,
        category=profile.category,
        title=profile.title,
        description=profile.description,
        price_ils=profile.price_ils,
        region=seller.region,
        status=profile.status,
        created_at=created_at,
        expires_at=created_at + AD_LIFETIME,
    )
    if profile.horse:
        ad.age_years, ad.sex, ad.breed, ad.height_cm, ad.rider_level = profile.horse
    ad.photo_urls = await demo.attach_photos(
        profile.photo_names, item_id=ad.id, uploader=seller, draws=True
    )
    return ad


async def seed_ads(demo: Demo) -> None:
    for profile in _ADS:
        ad = await _build_ad(demo, profile)
        demo.session.add(ad)
        if profile.is_favorite:
            await demo.session.flush()
            demo.session.add(AdFavorite(user_id=demo.users["noa"].id, ad_id=ad.id))
