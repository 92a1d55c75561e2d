"""Invented reports on the demo routes, in every status."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import time_machine

from dahara.core.clock import get_now
from dahara.hazards import transitions
from dahara.hazards.answers import set_answer
from dahara.hazards.models import HazardAnswerKind, HazardCategory, HazardStatus
from dahara.hazards.schemas import HazardActor, HazardAnswerUpdate, HazardReportCreate
from dahara.hazards.service import create_report
from dev.demo.context import Demo
from dev.demo.routes import generate_demo_track


@dataclass(frozen=True)
class DemoReport:
    reporter_key: str
    route_key: str
    # The share of the route's length that precedes the hazard.
    route_ratio: float
    category: HazardCategory
    description: str
    age_days: float
    status: HazardStatus = HazardStatus.SUBMITTED
    note: str = ""
    photo_name: str | None = None
    confirming_keys: tuple[str, ...] = ()


DEMO_REPORTS = [
    DemoReport(
        "noa", "menashe", 0.4, HazardCategory.FENCE,
        "גדר בקר קרועה אחרי מעבר המים השני. התיל שוכב בעשב ולא רואים אותו מהאוכף.",
        0.2, photo_name="stable-fenced-paddocks",
    ),
    DemoReport(
        "noa", "carmel", 0.27, HazardCategory.DANGER,
        "שולי הדרך קרסו אחרי הגשם. כדאי לרדת מהסוס ולעבור צמוד לצלע ההר.",
        3, HazardStatus.FORWARDED, photo_name="landscape-carmel-cave-trail",
        confirming_keys=("yoav", "samir"),
    ),
    DemoReport(
        "samir", "carmel", 0.66, HazardCategory.BLOCKED,
        "אורן גדול נפל לרוחב הדרך. יש מעקף צר משמאל, בהובלה בלבד.",
        5, HazardStatus.FORWARDED, photo_name="landscape-carmel-ofer-forest",
        confirming_keys=("yoav",),
    ),
    DemoReport(
        "tamar", "sharon", 0.55, HazardCategory.WASTE,
        "ערמת פסולת בניין עם מסמרים ושברי זכוכית בכניסה לפרדס.", 2,
    ),
    DemoReport(
        "dana", "jerusalem", 0.8, HazardCategory.OTHER, "השוקת ליד המעיין שבורה, ואין בה מים.", 6,
    ),
    DemoReport(
        "noa", "gilboa", 0.15, HazardCategory.WASTE, "צמיגים ויריעות ניילון בכניסה לשביל.",
        19, HazardStatus.RESOLVED, note="המועצה עדכנה שהפסולת פונתה.",
    ),
    DemoReport(
        "noa", "valley", 0.5, HazardCategory.BLOCKED, "השער ליד המאגר נעול.",
        33, HazardStatus.REJECTED, note="זה שער של שטח פרטי. הדרך הציבורית עוברת מצפון למאגר.",
    ),
]  # fmt: skip


async def _create_demo_report(demo: Demo, report: DemoReport) -> HazardReportCreate:
    reporter = demo.users[report.reporter_key]
    points = generate_demo_track(report.route_key).points
    lng, lat = points[round(report.route_ratio * len(points))]
    url = report.photo_name and await demo.store_photo(report.photo_name, uploader=reporter)
    body = HazardReportCreate(
        id=uuid4(),
        category=report.category,
        description=report.description,
        lat=lat,
        lng=lng,
        media_urls=[url] if url else [],
    )
    await create_report(demo.session, user_id=reporter.id, body=body)
    return body


async def seed_hazards(demo: Demo) -> None:
    """Replays each report's history through the services, with the clock set back."""
    session, now = demo.session, get_now()
    for report in DEMO_REPORTS:
        with time_machine.travel(now - timedelta(days=report.age_days)) as clock:
            report_id = (await _create_demo_report(demo, report)).id
            row = await transitions.lock_report(session, report_id=report_id)
            clock.shift(timedelta(minutes=2))
            if report.status in (HazardStatus.FORWARDED, HazardStatus.RESOLVED):
                transitions.mark_forwarded(session, report=row, actor=HazardActor.SYSTEM)
            for key in report.confirming_keys:
                clock.shift(timedelta(hours=21))
                update = HazardAnswerUpdate(answer=HazardAnswerKind.STILL_THERE)
                await set_answer(
                    session, report_id=report_id, user_id=demo.users[key].id, update=update
                )
            if report.note:
                clock.shift(timedelta(hours=50))
            if report.status == HazardStatus.RESOLVED:
                transitions.resolve_report(
                    session, report=row, actor=HazardActor.EDITOR, note=report.note
                )
            elif report.status == HazardStatus.REJECTED:
                transitions.reject_report(session, report=row, note=report.note)
            await session.flush()
