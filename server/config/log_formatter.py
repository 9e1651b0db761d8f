import logging
from traceback import TracebackException
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs the type and stack of an exception without its message, which can quote row or request values."""

    def formatMessage(self, record: logging.LogRecord) -> str:
        # Celery and asyncio also put the exception's repr in the message.
        if record.exc_info and record.name.startswith(("celery", "asyncio")):
            record.message = "[redacted]"
        return super().formatMessage(record)

    def formatException(self, exc_info: Any) -> str:
        return format_redacted_traceback(TracebackException(*exc_info))


def format_redacted_traceback(exception: TracebackException) -> str:
    stack = "".join(exception.stack.format())
    type_name = f"{exception.exc_type.__module__}.{exception.exc_type.__qualname__}"
    traceback = f"Traceback (most recent call last):\n{stack}{type_name}: [redacted]"
    cause = exception.__cause__ or exception.__context__
    return f"{traceback}\nCaused by: {format_redacted_traceback(cause)}" if cause else traceback
