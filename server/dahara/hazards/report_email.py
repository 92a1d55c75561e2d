"""The Hebrew e-mail that an authority receives. It does not identify the reporter."""

from dahara.core.clock import ISRAEL_TIME_ZONE
from dahara.hazards.models import HazardCategory, HazardReport

_CATEGORY_NAMES = {
    HazardCategory.FENCE: "גדר פגומה",
    HazardCategory.BLOCKED: "דרך חסומה",
    HazardCategory.WASTE: "פסולת",
    HazardCategory.DANGER: "סכנה בשטח",
    HazardCategory.OTHER: "מפגע אחר",
}


def _get_reference(report: HazardReport) -> str:
    return report.id.hex[:8].upper()


def build_email_subject(report: HazardReport) -> str:
    return f"דיווח על מפגע בשביל: {_CATEGORY_NAMES[report.category]} ({_get_reference(report)})"


def build_email_text(report: HazardReport, *, public_url: str) -> str:
    """Coordinates and links have their own lines, so that Hebrew text does not reorder them."""
    observed_at = report.observed_at.astimezone(ISRAEL_TIME_ZONE)
    lat, lng = f"{report.lat:.5f}", f"{report.lng:.5f}"
    # Quoted, so that the rider's words cannot pass for the operator's.
    description_lines = [f"> {line}" for line in report.description.splitlines()]
    media_links = [f"{public_url}{url}" for url in report.media_urls]
    paragraphs = [
        [f"לכבוד {report.authority_name_he},"],
        ["באפליקציית דהרה לרוכבי סוסים התקבל דיווח על מפגע בשטח. נודה לבדיקתכם."],
        [
            f"סוג המפגע: {_CATEGORY_NAMES[report.category]}",
            f"נצפה בתאריך {observed_at:%d.%m.%Y} בשעה {observed_at:%H:%M}",
            f"מספר הדיווח: {_get_reference(report)}",
        ],
        ["התיאור, כפי שנכתב בדיווח:", *description_lines] if description_lines else [],
        [
            "מיקום (קו רוחב, קו אורך):",
            f"{lat}, {lng}",
            f"https://www.google.com/maps/search/?api=1&query={lat},{lng}",
        ],
        ["תמונות וסרטונים:", *media_links] if media_links else [],
        ["בברכה,", "צוות דהרה"],
    ]
    return "\n\n".join("\n".join(lines) for lines in paragraphs if lines) + "\n"
