from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

ISRAEL_TIME_ZONE = ZoneInfo("Asia/Jerusalem")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_israel_date() -> date:
    return get_now().astimezone(ISRAEL_TIME_ZONE).date()


def get_israel_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, ISRAEL_TIME_ZONE)
