"""Bodies of push and pull.

Albums are TypedDicts, not models: they validate faster, and an omitted field stays absent.
"""

from datetime import date
from typing import Annotated, Literal, NotRequired, Required

from pydantic import ConfigDict, Field, SkipValidation, StrictBool, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from gatefold.album_limits import MAX_TRACK_COUNT
from gatefold.errors import ErrorDetail
from gatefold.schemas import ApiModel, Timestamp
from gatefold.sync import fields

MAX_PUSH_ALBUMS = 500
MAX_PULL_ALBUMS = 500

use_camel_case = with_config(ConfigDict(alias_generator=to_camel))


# Tracks are stored as they are sent, so their keys are camelCase in Python too.
class PushedTrack(TypedDict, total=False):
    """A track. An omitted field keeps the value of the stored track with the same id."""

    id: Required[fields.TrackId]
    disc: fields.TrackOrdinal
    position: fields.TrackOrdinal
    title: fields.TrackTitle
    lengthSec: fields.TrackLength | None
    printedNumber: fields.PrintedNumber | None
    artist: fields.ShortText | None


PushedTracks = Annotated[list[PushedTrack], Field(max_length=MAX_TRACK_COUNT, fail_fast=True)]


@use_camel_case
class PushedMetadata(TypedDict, total=False):
    """The fields of a pushed album other than its content."""

    id: Required[fields.AlbumId]
    updated_at: Required[Timestamp]
    added_at: Timestamp
    deleted: StrictBool
    revision_ids: fields.RevisionIds | None
    original_album_id: fields.AlbumId | None


@use_camel_case
class PushedAlbum(PushedMetadata, total=False):
    """An album. An omitted field keeps its stored value.

    A new album needs list, format, artist and title, unless it is deleted.
    """

    list: fields.AlbumList
    format: fields.AlbumFormat
    artist: fields.Name
    title: fields.Name
    barcode: fields.Barcode | None
    label: fields.ShortText | None
    release_year: fields.ReleaseYear | None
    genre: fields.ShortText | None
    catalog_number: fields.ShortText | None
    country: fields.ShortText | None
    edition: fields.ShortText | None
    cover_url: fields.CoverUrl | None
    custom_cover_key: fields.CoverKey | None
    source_id: fields.ShortText | None
    tracks: PushedTracks
    notes: fields.Notes
    rating: fields.Rating | None
    media_grade: fields.Grade | None
    sleeve_grade: fields.Grade | None
    storage_location: fields.ShortText | None
    purchase_date: date | None
    purchase_store: fields.ShortText | None
    purchase_price: fields.Price | None
    max_price: fields.Price | None
    currency: fields.Currency


class PushRequest(ApiModel):
    # Each album is validated separately, so that an invalid one does not fail the request.
    albums: list[SkipValidation[PushedAlbum]] = Field(max_length=MAX_PUSH_ALBUMS)


class PushResult(TypedDict):
    """The outcome for the album at the same index. `id` is empty if the album's was invalid."""

    id: str
    status: Literal["accepted", "rejected"]
    error: NotRequired[ErrorDetail]


class CursorRange(ApiModel):
    since: Timestamp
    last_pulled_at: Timestamp


class PushResponse(ApiModel):
    results: list[PushResult]
    written_range: CursorRange | None = Field(
        description="The account's cursor before and after the push. A client whose cursor is "
        "`since` can advance it without pulling. Null if the client lacks a written row."
    )
    missing_cover_keys: list[str] = Field(
        description="The custom covers that accepted albums use and the server does not have."
    )
    sync_epoch: str


class BackupStatus(ApiModel):
    exists: bool
    sync_epoch: str


class PullQuery(ApiModel):
    since: Timestamp | None = Field(default=None, description="The previous `lastPulledAt`.")
    limit: int = Field(default=MAX_PULL_ALBUMS, ge=1, le=MAX_PULL_ALBUMS)


class PulledTrack(ApiModel):
    id: str
    disc: int
    position: int
    title: str
    length_sec: int | None
    printed_number: str | None
    artist: str | None


class PulledAlbum(ApiModel):
    """An album. A deletion without content has an empty artist and title."""

    id: str
    updated_at: Timestamp
    added_at: Timestamp
    deleted: bool
    revision_ids: list[str]
    original_album_id: str | None
    tracks: list[PulledTrack]
    list: fields.AlbumList
    format: fields.AlbumFormat
    artist: str
    title: str
    barcode: str | None
    label: str | None
    release_year: int | None
    genre: str | None
    catalog_number: str | None
    country: str | None
    edition: str | None
    cover_url: str | None
    custom_cover_key: str | None
    source_id: str | None
    notes: str
    rating: int | None
    media_grade: fields.Grade | None
    sleeve_grade: fields.Grade | None
    storage_location: str | None
    purchase_date: date | None
    purchase_store: str | None
    purchase_price: str | None
    max_price: str | None
    currency: str


class PullResponse(ApiModel):
    albums: list[PulledAlbum]
    last_pulled_at: Timestamp
    has_more: bool
    remaining_count: int | None = Field(
        description="An estimate of the rows after this page. Null if the request had `since`."
    )
    sync_epoch: str
