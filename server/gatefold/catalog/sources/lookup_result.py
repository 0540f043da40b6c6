"""Mapping of Gatefold's own LookupResult JSON to releases."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from gatefold.catalog.release import Release, ReleaseFormat, Track, clean_release


class Document(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)


class TrackDocument(Document):
    title: str
    disc: int = 1
    position: int = 1
    length_sec: int | None = None
    printed_number: str | None = None
    artist: str | None = None


class LookupResultDocument(Document):
    source_id: str
    artist: str
    title: str
    format: ReleaseFormat | None = None
    label: str | None = None
    release_year: int | None = None
    genre: str | None = None
    cover_url: str | None = None
    barcode: str | None = None
    catalog_number: str | None = None
    country: str | None = None
    edition: str | None = None
    tracks: list[TrackDocument] | None = None


def parse_lookup_result(line: bytes) -> Release:
    """Return the release in one JSON document. Raises ValueError if `line` is invalid."""
    document = LookupResultDocument.model_validate_json(line)
    return clean_release(
        Release(
            **document.model_dump(exclude={"catalog_number", "tracks"}),
            catalog_numbers=(document.catalog_number or "",),
            tracks=tuple(Track(**track.model_dump()) for track in document.tracks or []),
        )
    )
