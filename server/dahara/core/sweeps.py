from collections.abc import Callable, Coroutine, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from dahara.core.clock import get_now
from dahara.core.context import AppContext


@dataclass(frozen=True)
class Sweep:
    """An idempotent task that processes due rows, so a lost broker message loses no work."""

    run: Callable[[AppContext], Coroutine[Any, Any, None]]
    interval: timedelta


def compute_next_attempt(retry_delays: Sequence[timedelta], *, failure_count: int) -> datetime:
    """`failure_count` includes the latest failure. The last of `retry_delays` repeats."""
    return get_now() + retry_delays[min(failure_count, len(retry_delays)) - 1]
