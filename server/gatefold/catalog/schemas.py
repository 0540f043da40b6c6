from typing import Annotated

from pydantic import Field, field_validator

from gatefold.album_limits import MAX_TEXT_LENGTH
from gatefold.catalog.barcode import extract_barcode_digits, normalize_barcode
from gatefold.catalog.release import ReleaseFormat
from gatefold.schemas import ApiModel

MAX_OFFSET = 5_000

QueryText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH)]


class LookupQuery(ApiModel):
    barcode: QueryText = Field(default="", description="An EAN-13, UPC-A, UPC-E or EAN-8 code.")
    catalog_number: QueryText = ""
    artist: QueryText = ""
    title: QueryText = ""
    format: ReleaseFormat | None = None
    offset: int = Field(default=0, ge=0, le=MAX_OFFSET)

    @field_validator("barcode", "catalog_number", "artist", "title")
    @classmethod
    def strip_text(cls, text: str) -> str:
        return text.strip()

    @field_validator("barcode")
    @classmethod
    def validate_barcode(cls, text: str) -> str:
        if not text:
            return text
        if extract_barcode_digits(text) is None:
            raise ValueError("must have 8, 12 or 13 digits")
        barcode = normalize_barcode(text)
        if barcode is None:
            raise ValueError("has a wrong check digit")
        return barcode


class LookupTrack(ApiModel):
    disc: int
    position: int
    title: str
    length_sec: int | None
    printed_number: str | None
    artist: str | None


class LookupResult(ApiModel):
    source_id: str
    artist: str
    title: str
    format: ReleaseFormat | None
    label: str | None
    release_year: int | None
    genre: str | None
    cover_url: str | None
    barcode: str | None
    catalog_number: str | None
    country: str | None
    edition: str | None
    tracks: list[LookupTrack]


class LookupResponse(ApiModel):
    results: list[LookupResult]
    next_offset: int | None
