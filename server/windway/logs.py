"""Log configuration for the API and the worker."""

import logging
from typing import Any


class QueryStringFilter(logging.Filter):
    """Cut the query string, which holds the signature of a media URL, from uvicorn's lines."""

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(
                value.partition("?")[0] if isinstance(value, str) else value
                for value in record.args
            )
        return True


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"query_string": {"()": QueryStringFilter}},
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "INFO"},
    "loggers": {
        "uvicorn.access": {"filters": ["query_string"]},
        # uvicorn logs WebSocket handshakes here.
        "uvicorn.error": {"filters": ["query_string"]},
        "httpx": {"level": "WARNING"},
        "bm25s": {"level": "WARNING"},
    },
}
