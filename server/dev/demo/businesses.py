"""Invented businesses. Their phone numbers are in the 555-01xx range, reserved for fiction."""

from dataclasses import dataclass
from uuid import uuid4

from dahara.businesses.models import Business, BusinessClaim, BusinessType
from dev.demo.context import Demo


@dataclass(frozen=True)
class DemoBusiness:
    name: str
    position: tuple[float, float]
    service_area: str
    description: str = ""
    owner_key: str | None = None
    claimant_key: str | None = None


# fmt: off
_BUSINESSES = {
    BusinessType.FARRIER: [
        DemoBusiness(
            "אבי נחמיאס, פרזול וטילוף", (32.571, 34.954), "חוף הכרמל, רמות מנשה והעמקים",
            "פרזול חם וקר, פרזול מתקן וטילוף לסוסים יחפים. מגיע עם נפחייה ניידת, "
            "ולאורווה של חמישה סוסים ומעלה יש מחיר מיוחד.", owner_key="farrier",
        ),
        DemoBusiness("הסדן של גלעד", (32.964, 35.497), "הגליל העליון והגולן"),
        DemoBusiness("פרסה בשפלה", (31.81, 34.9), "השפלה והרי ירושלים"),
        DemoBusiness("פרזול בנגב", (31.31, 34.62), "מהבשור ועד מצפה רמון"),
    ],
    BusinessType.VET: [
        DemoBusiness(
            "ד״ר מיכל רוזן, רפואת סוסים", (32.335, 34.91), "השרון ועמק חפר",
            "ביקורי אורווה, חיסונים, טיפולי שיניים ובדיקות לפני קנייה. כוננות לקוליק בכל שעה.",
            owner_key="vet",
        ),
        DemoBusiness(
            "מרפאת סוסי העמק", (32.69, 35.19), "עמק יזרעאל והגליל התחתון",
            "אבחון צליעות, רנטגן נייד ומעקב היריון.",
        ),
        DemoBusiness("וטרינר שטח בערבה", (30.66, 35.24), "הערבה וכיכר סדום"),
    ],
    BusinessType.TRAINER: [
        DemoBusiness(
            "תמר אלון, אימון קפיצות", (32.19, 34.87), "השרון וגוש דן",
            "שיעורים פרטיים, הכנה לתחרויות ועבודה עם סוסים צעירים.", owner_key="tamar",
        ),
        DemoBusiness(
            "בקצב הסוס", (32.6, 35.09), "רמות מנשה", "רכיבה מערבית ועבודת קרקע, מגיל שמונה.",
        ),
        DemoBusiness("רוכבים במדבר", (29.88, 35.03), "הערבה הדרומית", claimant_key="shira"),
    ],
    BusinessType.BOARDING: [
        DemoBusiness(
            "חוות רוח הרכס", (32.68, 35.04), "הכרמל",
            "תאים מרווחים, מגרש מואר ויציאה ישרה לשבילי היער.", claimant_key="samir",
        ),
        DemoBusiness("פנסיון עין האלה", (31.69, 34.97), "עמק האלה", "מרעה בקבוצות קטנות."),
        DemoBusiness("אורוות שדה חרוב", (31.55, 34.74), "חבל לכיש"),
    ],
    BusinessType.SHOP: [
        DemoBusiness(
            "אוכף ורסן", (32.47, 34.98), "משלוחים לכל הארץ", "ציוד אנגלי ומערבי והתאמת אוכפים.",
        ),
        DemoBusiness("המתבן של יוסי", (31.93, 34.83), "המרכז והשפלה", "חציר, תערובות ונסורת."),
    ],
    BusinessType.TRANSPORT: [
        DemoBusiness(
            "דרך צלחה, הובלת סוסים", (32.52, 35.15), "כל הארץ",
            "קרון לשלושה סוסים עם מצלמה ואוורור. גם הובלות דחופות לבית החולים.",
        ),
        DemoBusiness("קרונות הדרום", (31.42, 34.59), "הנגב והערבה"),
    ],
    BusinessType.OTHER: [DemoBusiness("מגע מרפא, עיסוי לסוסים", (31.79, 35.1), "אזור ירושלים")],
}
# fmt: on


async def seed_businesses(demo: Demo) -> None:
    entries = [(kind, profile) for kind, profiles in _BUSINESSES.items() for profile in profiles]
    for index, (business_type, profile) in enumerate(entries):
        business = Business(
            id=uuid4(),
            owner_id=demo.users[profile.owner_key].id if profile.owner_key else None,
            verified=profile.owner_key is not None,
            name=profile.name,
            type=business_type,
            phone=f"+12025550{150 + index}",
            lat=profile.position[0],
            lng=profile.position[1],
            service_area=profile.service_area,
            description=profile.description,
        )
        demo.session.add(business)
        if profile.claimant_key:
            await demo.session.flush()
            demo.session.add(
                BusinessClaim(
                    business_id=business.id,
                    user_id=demo.users[profile.claimant_key].id,
                    note="העסק בבעלותי. אפשר להתקשר למספר שבכרטיס בשעות הבוקר.",
                )
            )
