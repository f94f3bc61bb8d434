"""Constrained field types that several features share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer, WithJsonSchema

MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)


def validate_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError(f"timestamp must be in the years 1900 to 2999, got {timestamp}")
    # PostgreSQL rejects offsets above 15:59, which ISO 8601 allows.
    return timestamp.astimezone(UTC)


def format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's Date.toISOString(), so that the app can compare timestamps as text."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(validate_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# PostgreSQL cannot store U+0000 in text or JSON.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
