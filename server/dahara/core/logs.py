"""Writes every log record as one JSON line on stdout, without the values that it handled.

Exception messages and the arguments of libraries' messages quote rows, URLs and request bodies,
so neither is written. Our own calls pass only ids and fixed texts.
"""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# These get handlers of their own. uvicorn's print raw paths, which hold live links.
_SELF_PRINTING_LOGGERS = (
    "uvicorn",
    "uvicorn.error",
    "uvicorn.access",
    "socketio.server",
    "engineio.server",
)


def _describe_exception(error: BaseException) -> list[dict[str, object]]:
    """Return the type, the error code and the stack of `error` and of each of its causes."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return [
        {
            "type": f"{type(item).__module__}.{type(item).__qualname__}",
            "code": getattr(item, "sqlstate", None) or getattr(item, "errno", None),
            "frames": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(item.__traceback__)
            ],
        }
        for item in chain
    ]


def _replace_exc_info(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    if exc_info and exc_info[1] is not None:
        event["exception"] = _describe_exception(exc_info[1])
    return event


_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    _replace_exc_info,
    structlog.processors.JSONRenderer(),
]


class _LibraryLogHandler(logging.Handler):
    def emit(self, record: logging.LogRecord) -> None:
        # `msg` is the template. asyncio appends the repr of the failed task on further lines.
        template = record.msg.strip().partition("\n")[0] if isinstance(record.msg, str) else ""
        structlog.get_logger().log(
            min(record.levelno, logging.CRITICAL),
            "library_message",
            logger=record.name,
            template=template,
            exc_info=record.exc_info,
        )


def configure_logging(level: str = "INFO") -> None:
    """`level` applies to our own records; libraries log from WARNING up."""
    structlog.configure(
        processors=_PROCESSORS,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    logging.basicConfig(level=logging.WARNING, handlers=[_LibraryLogHandler()], force=True)
    logging.captureWarnings(True)
    for name in _SELF_PRINTING_LOGGERS:
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.setLevel(logging.WARNING)
        library_logger.propagate = name != "uvicorn.access"
