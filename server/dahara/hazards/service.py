from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.authorities.service import find_responsible_authority
from dahara.core.clock import get_now
from dahara.core.database import acquire_transaction_lock
from dahara.core.idempotency import find_replayed_entity
from dahara.core.rate_limits import enforce_rate_limit
from dahara.hazards.models import HazardReport
from dahara.hazards.schemas import HazardActor, HazardReportCreate
from dahara.hazards.transitions import submit_report
from dahara.media.attachments import set_item_media

# Each report is an e-mail to a public authority in the operator's name.
MAX_REPORTS_PER_WINDOW = 30
_REPORT_WINDOW = timedelta(hours=24)


async def _enforce_report_limit(session: AsyncSession, *, user_id: UUID) -> None:
    await acquire_transaction_lock(session, f"hazard_reports:{user_id}")
    await enforce_rate_limit(
        session,
        HazardReport,
        HazardReport.user_id == user_id,
        limit=MAX_REPORTS_PER_WINDOW,
        window=_REPORT_WINDOW,
        error_code="report_limit_reached",
    )


async def create_report(session: AsyncSession, *, user_id: UUID, body: HazardReportCreate) -> None:
    if await find_replayed_entity(
        session,
        HazardReport,
        entity_id=body.id,
        owner_column=HazardReport.user_id,
        owner_id=user_id,
    ):
        return
    await _enforce_report_limit(session, user_id=user_id)
    await set_item_media(
        session, item_id=body.id, uploader_id=user_id, urls=body.media_urls, allows_video=True
    )
    authority = await find_responsible_authority(
        session, category=body.category, lat=body.lat, lng=body.lng
    )
    report = HazardReport(
        id=body.id,
        user_id=user_id,
        category=body.category,
        description=body.description,
        lat=body.lat,
        lng=body.lng,
        media_urls=body.media_urls,
        observed_at=body.observed_at or get_now(),
        history=[],
    )
    submit_report(session, report=report, authority=authority, actor=HazardActor.REPORTER)
    session.add(report)
    await session.flush()
