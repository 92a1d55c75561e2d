"""Reads of reports: the reporter's list and the detail."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.dependencies import Caller
from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import RowDict
from dahara.core.statements import VIEWER_ID, FilteredStatement
from dahara.hazards.models import HazardAnswer, HazardReport, HazardStatus
from dahara.hazards.predicates import HAS_AUTHORITY_ADDRESS, is_report_visible_to
from dahara.hazards.schemas import HazardReportDetail, HazardReportSummary

_SUMMARIES_ADAPTER = TypeAdapter(list[HazardReportSummary])

MARKER_COLUMNS = (HazardReport.id, HazardReport.category, HazardReport.lat, HazardReport.lng)
PUBLIC_COLUMNS = (
    *MARKER_COLUMNS,
    HazardReport.description,
    HazardReport.media_urls,
    HazardReport.observed_at,
    HazardReport.confirmed_at,
)

# Unfiltered; `build_report_summaries` reads its rows.
SELECT_REPORT_SUMMARIES: Select[Any] = select(
    *PUBLIC_COLUMNS,
    HazardReport.status,
    HazardReport.hidden_at,
    HazardReport.created_at,
    HazardReport.authority_kind,
    HazardReport.authority_code,
    HazardReport.authority_name_he,
    HazardReport.authority_name_en,
    HAS_AUTHORITY_ADDRESS.label("has_address"),
)

_OWN_REPORTS = PagedStatement(
    SELECT_REPORT_SUMMARIES.where(HazardReport.user_id == VIEWER_ID),
    sort_keys=[HazardReport.created_at, HazardReport.id],
)

_REPORT_DETAIL = FilteredStatement(
    SELECT_REPORT_SUMMARIES.add_columns(
        HazardReport.user_id,
        HazardReport.history,
        HazardReport.forward_failure_count,
        HazardReport.confirmation_count,
        HazardReport.cleared_count,
        select(HazardAnswer.answer)
        .where(HazardAnswer.report_id == HazardReport.id, HazardAnswer.user_id == VIEWER_ID)
        .scalar_subquery()
        .label("my_answer"),
    ).where(HazardReport.id == bindparam("report_id")),
    filters={"is_rider": is_report_visible_to(VIEWER_ID)},
)


def _nest_authorities(reports: list[RowDict]) -> list[RowDict]:
    for report in reports:
        report["authority"] = {
            "kind": report["authority_kind"],
            "code": report["authority_code"],
            "name_he": report["authority_name_he"],
            "name_en": report["authority_name_en"],
            "has_address": report["has_address"],
        }
    return reports


def build_report_summaries(rows: list[RowDict]) -> list[HazardReportSummary]:
    return _SUMMARIES_ADAPTER.validate_python(_nest_authorities(rows))


async def list_own_reports(
    session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> Page[HazardReportSummary]:
    rows, next_cursor = await _OWN_REPORTS.fetch_page(session, query=query, viewer_id=user_id)
    return Page[HazardReportSummary](items=build_report_summaries(rows), next_cursor=next_cursor)


async def get_report_detail(
    session: AsyncSession, *, report_id: UUID, viewer: Caller
) -> HazardReportDetail:
    values = {"report_id": report_id, "viewer_id": viewer.id, "is_rider": not viewer.is_editor}
    rows = await _REPORT_DETAIL.fetch_rows(session, values)
    if not rows:
        raise NotFoundError("Hazard report", report_id)
    report = _nest_authorities(rows)[0]
    is_mine = report["user_id"] == viewer.id
    is_submitted = report["status"] == HazardStatus.SUBMITTED
    return HazardReportDetail.model_validate(
        report
        | {
            "is_mine": is_mine,
            "history": report["history"] if is_mine or viewer.is_editor else [],
            "is_delivery_delayed": is_submitted and report["forward_failure_count"] > 0,
        }
    )
