"""Renders the public page of a live ride."""

from datetime import timedelta
from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.core.rows import find_row
from dahara.live_rides.drawing import draw_track
from dahara.live_rides.messages import format_time
from dahara.live_rides.models import LiveRide, LiveRideLanguage, LiveTrack
from dahara.live_rides.page_texts import PAGE_TEXTS
from dahara.users.models import User

_STALE_AGE = timedelta(minutes=5)

_ENVIRONMENT = Environment(
    loader=PackageLoader("dahara.live_rides"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
_ENVIRONMENT.filters["time"] = format_time

_RIDE_BY_TOKEN = (
    select(
        LiveRide.language,
        LiveRide.ended_at,
        LiveRide.return_at,
        LiveRide.alert_token.is_not(None).label("is_overdue"),
        User.display_name,
        LiveTrack.__table__,
    )
    .join_from(LiveRide, User, User.id == LiveRide.user_id)
    .outerjoin(LiveTrack, LiveTrack.ride_id == LiveRide.id)
    .where(
        or_(LiveRide.share_token == bindparam("token"), LiveRide.alert_token == bindparam("token")),
        LiveRide.expires_at > bindparam("now"),
    )
)


def _render_template(name: str, language: LiveRideLanguage, **values: Any) -> str:
    template = _ENVIRONMENT.get_template(name)
    return template.render(language=language.value, texts=PAGE_TEXTS[language], **values)


def render_inactive_page(language: LiveRideLanguage | None) -> str:
    return _render_template("closed.html", language or LiveRideLanguage.HEBREW, status="inactive")


async def render_ride_page(
    session: AsyncSession, *, token: str, language: LiveRideLanguage | None
) -> str | None:
    """Return None unless `token` is valid. `language` defaults to the rider's."""
    now = get_now()
    ride = await find_row(session, _RIDE_BY_TOKEN, {"token": token, "now": now})
    if ride is None:
        return None
    language = language or LiveRideLanguage(ride["language"])
    if ride["ended_at"]:
        return _render_template("closed.html", language, status="ended")
    track_fields = {column.name: ride[column.name] for column in LiveTrack.__table__.c}
    track = LiveTrack(**track_fields) if ride["ride_id"] else None
    age = now - track.located_at if track else timedelta()
    return _render_template(
        "ride.html",
        language,
        rider_name=ride["display_name"],
        return_at=ride["return_at"],
        is_overdue=ride["is_overdue"],
        is_stale=age >= _STALE_AGE,
        age_minutes=age // timedelta(minutes=1),
        track=track,
        drawing=track and draw_track(track),
    )
