"""The rules of album and track fields. Lengths count code points."""

from datetime import timedelta
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StrictInt, StringConstraints

from gatefold.album_limits import (
    MAX_PRINTED_NUMBER_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_TRACK_LENGTH_SEC,
    MAX_TRACK_TITLE_LENGTH,
    MAX_URL_LENGTH,
    MIN_RELEASE_YEAR,
)
from gatefold.catalog.barcode import extract_barcode_digits, normalize_barcode
from gatefold.clock import get_current_time
from gatefold.schemas import StorableText

MAX_ALBUM_ID_LENGTH = 500
MAX_REVISION_COUNT = 20


def validate_barcode(text: str) -> str:
    digits = extract_barcode_digits(text)
    if digits is None:
        raise ValueError("Barcode should have 8, 12 or 13 digits")
    if normalize_barcode(digits) is None:
        raise ValueError("Barcode has an invalid check digit")
    return digits


def validate_release_year(year: int) -> int:
    # The new year starts up to 14 hours earlier on a device than in UTC.
    max_year = (get_current_time() + timedelta(hours=14)).year + 1
    if year > max_year:
        raise ValueError(f"Input should be less than or equal to {max_year}")
    return year


AlbumList = Literal["collection", "wishlist"]
AlbumFormat = Literal["cd", "vinyl"]
Grade = Literal["M", "NM", "VG+", "VG", "G+", "G", "F", "P"]

AlbumId = Annotated[StorableText, Field(min_length=1, max_length=MAX_ALBUM_ID_LENGTH)]
TrackId = Annotated[StorableText, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
RevisionId = Annotated[StorableText, Field(min_length=1, max_length=64)]
RevisionIds = Annotated[list[RevisionId], Field(max_length=MAX_REVISION_COUNT)]

RequiredText = Annotated[StorableText, StringConstraints(strip_whitespace=True, min_length=1)]
Name = Annotated[RequiredText, Field(max_length=MAX_TEXT_LENGTH)]
ShortText = Annotated[StorableText, Field(max_length=MAX_TEXT_LENGTH)]
Notes = Annotated[StorableText, Field(max_length=10_000)]
CoverUrl = Annotated[StorableText, Field(max_length=MAX_URL_LENGTH)]
# The cover need not exist, but devices use its key as a file name.
CoverKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]{0,127}$")]
Barcode = Annotated[str, Field(max_length=32), AfterValidator(validate_barcode)]
ReleaseYear = Annotated[
    StrictInt, Field(ge=MIN_RELEASE_YEAR), AfterValidator(validate_release_year)
]
Rating = Annotated[StrictInt, Field(ge=0, le=5)]
Price = Annotated[str, Field(pattern=r"^[0-9]{1,9}(\.[0-9]{1,3})?$")]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]

TrackTitle = Annotated[RequiredText, Field(max_length=MAX_TRACK_TITLE_LENGTH)]
TrackOrdinal = Annotated[StrictInt, Field(ge=1, le=9999)]
TrackLength = Annotated[StrictInt, Field(ge=0, le=MAX_TRACK_LENGTH_SEC)]
PrintedNumber = Annotated[StorableText, Field(max_length=MAX_PRINTED_NUMBER_LENGTH)]
