import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def redact_access_log() -> None:
    """Keep the tokens of signed audio URLs out of Uvicorn's access log."""
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
