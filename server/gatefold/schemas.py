"""The base model and field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from gatefold.clock import format_timestamp, truncate_to_milliseconds

STORABLE_TEXT_PATTERN = r"^[^\x00]*$"
MIN_TIMESTAMP_YEAR = 1000
MAX_TIMESTAMP_YEAR = 9998


class ApiModel(BaseModel):
    """A model whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP_YEAR <= timestamp.year <= MAX_TIMESTAMP_YEAR:
        raise ValueError(f"year must be from {MIN_TIMESTAMP_YEAR} to {MAX_TIMESTAMP_YEAR}")
    return truncate_to_milliseconds(timestamp.astimezone(UTC))


# PostgreSQL refuses NUL and lone surrogates. Pydantic rejects the latter in constrained strings.
StorableText = Annotated[str, StringConstraints(pattern=STORABLE_TEXT_PATTERN)]

Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
]
