from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ISRAEL_TIME_ZONE = ZoneInfo("Asia/Jerusalem")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_israel_date() -> date:
    return get_now().astimezone(ISRAEL_TIME_ZONE).date()
