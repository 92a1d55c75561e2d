from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from dahara.core.context import AppContext


@dataclass(frozen=True)
class Sweep:
    """An idempotent task that processes due rows, so a lost broker message loses no work."""

    run: Callable[[AppContext], Coroutine[Any, Any, None]]
    interval: timedelta
