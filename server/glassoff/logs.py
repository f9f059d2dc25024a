"""Log setup for the API process."""

import logging


def remove_query_strings(record: logging.LogRecord) -> bool:
    """uvicorn passes the request target as an argument, and its query can hold coordinates."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")
    # WebSocket handshakes are logged to uvicorn.error.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(remove_query_strings)
