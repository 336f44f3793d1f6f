"""Production logging: one JSON object per line on stdout, with no credential or user's text."""

import logging
import sys
import traceback

import structlog
from celery.signals import setup_logging
from structlog.typing import EventDict, ExcInfo, Processor


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message, which can quote a row, a URL or an input value."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if cause := error.__cause__ or error.__context__:
        description["cause"] = describe_exception(cause)
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    return description


def format_exc_info(exc_info: ExcInfo) -> dict[str, object]:
    return describe_exception(exc_info[1])


def truncate_library_message(logger: object, method_name: str, entry: EventDict) -> EventDict:
    """Keep the first line. asyncio, Celery and pydantic append the values involved below it."""
    entry["event"] = entry["event"].strip().partition("\n")[0]
    return entry


def keep_log_configuration(**signal_arguments: object) -> None:
    """Celery installs its own handlers unless its setup_logging signal has a receiver."""


JSON_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.ExceptionRenderer(format_exc_info),
    structlog.processors.JSONRenderer(),
]


def configure_logging() -> None:
    structlog.configure(
        processors=JSON_PROCESSORS,
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )
    configure_library_logging()


def configure_library_logging() -> None:
    # Below WARNING, libraries log query strings, headers and socket frames. Unlike a logger's
    # level, logging.disable is not overridden by a --log-level or --log-config flag.
    logging.disable(logging.INFO)
    logging.captureWarnings(True)

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, truncate_library_message],
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                *JSON_PROCESSORS,
            ],
        )
    )
    logging.basicConfig(handlers=[handler], force=True)

    # uvicorn has installed its own handlers by the time that it imports the application.
    for name in ("uvicorn", "uvicorn.error"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
    setup_logging.connect(keep_log_configuration)
