"""JSON logs that hold no token, code, address or result.

Exception messages and the arguments of libraries' records are omitted, because either can quote
user data: a PostgreSQL DETAIL holds the failing row, and a pydantic error holds its input.
"""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo

logger = structlog.get_logger()


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and stack of `error`, and likewise of its cause or its group's members."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, BaseExceptionGroup):
        description["members"] = [describe_exception(member) for member in error.exceptions]
    elif error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


def format_exception(exc_info: ExcInfo) -> dict[str, object]:
    return describe_exception(exc_info[1])


class LibraryLogHandler(logging.Handler):
    """Passes the message template of a standard library record to structlog."""

    def emit(self, record: logging.LogRecord) -> None:
        template = str(record.msg)
        if record.exc_info:
            # asyncio appends the exception's repr on further lines.
            template = template.partition("\n")[0]
        logger.log(record.levelno, template, logger=record.name, exc_info=record.exc_info)


def configure_logging(log_level: str = "info") -> None:
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(format_exception),
            structlog.processors.JSONRenderer(),
        ],
    )
    # uvicorn logs the client address and URL of each request and WebSocket at INFO.
    logging.basicConfig(handlers=[LibraryLogHandler(logging.WARNING)], force=True)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
    logging.getLogger("uvicorn").propagate = True
