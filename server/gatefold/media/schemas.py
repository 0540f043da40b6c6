from apiflask.fields import UploadFile
from pydantic import Field

from gatefold.media.storage import COVER_KEY_PATTERN
from gatefold.schemas import ApiModel


class CoverUpload(ApiModel):
    file: UploadFile
    key: str | None = Field(
        default=None,
        pattern=COVER_KEY_PATTERN,
        description="Defaults to the SHA-256 of the file. Set it to upload a downloaded cover "
        "again, because the server re-encodes images.",
    )


class CoverResponse(ApiModel):
    key: str
