from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from gatefold.schemas import ApiModel, StorableText, Timestamp

MAX_BODY_LENGTH = 5_000
MAX_DIAGNOSTIC_COUNT = 30
MAX_DIAGNOSTIC_NAME_LENGTH = 64
MAX_DIAGNOSTIC_VALUE_LENGTH = 500
MESSAGE_ID_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"

MessageBody = Annotated[
    StorableText, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_BODY_LENGTH)
]
DiagnosticName = Annotated[StorableText, Field(min_length=1, max_length=MAX_DIAGNOSTIC_NAME_LENGTH)]
DiagnosticValue = Annotated[StorableText, Field(max_length=MAX_DIAGNOSTIC_VALUE_LENGTH)]
Diagnostics = Annotated[
    dict[DiagnosticName, DiagnosticValue], Field(max_length=MAX_DIAGNOSTIC_COUNT)
]


class NewSupportMessage(ApiModel):
    id: Annotated[str, Field(pattern=MESSAGE_ID_PATTERN)]
    body: MessageBody
    diagnostics: Diagnostics | None = None


class SupportMessage(ApiModel):
    id: str
    user_id: UUID | None
    body: str
    from_support: bool
    sent_at: Timestamp


class SupportThread(ApiModel):
    messages: list[SupportMessage]
