"""The default time between two treatments of one kind."""

from datetime import date

from dateutil.relativedelta import relativedelta

from dahara.core.schemas import ApiModel
from dahara.horses.models import CareType


class CareInterval(ApiModel):
    weeks: int
    months: int


class CareIntervals(ApiModel):
    """By care type. The app reads these defaults from the generated schema, to work offline."""

    shoeing: CareInterval = CareInterval(weeks=6, months=0)
    deworming: CareInterval = CareInterval(weeks=0, months=3)
    vaccination: CareInterval = CareInterval(weeks=0, months=12)


DEFAULT_INTERVALS = CareIntervals()


def compute_default_next_due(care_type: CareType, care_date: date) -> date | None:
    """A day that the target month lacks becomes that month's last day."""
    interval: CareInterval | None = dict(DEFAULT_INTERVALS).get(care_type)
    if interval is None:
        return None
    return care_date + relativedelta(months=interval.months, weeks=interval.weeks)
