"""Pure rules for the versions of an album: validation, merging and conflicts."""

import hashlib
from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from gatefold.clock import format_timestamp
from gatefold.errors import build_validation_error
from gatefold.sync.fields import MAX_ALBUM_ID_LENGTH, MAX_REVISION_COUNT
from gatefold.sync.schemas import PushedAlbum, PushedMetadata, PushedTrack

# Values by column name of the albums table.
AlbumRow = dict[str, Any]
Track = dict[str, Any]

CONTENT_FIELDS = sorted(PushedAlbum.__annotations__.keys() - PushedMetadata.__annotations__.keys())
REQUIRED_FIELDS = ("list", "format", "artist", "title")
PRICE_FIELDS = ("purchase_price", "max_price")
# The content of a purged album, and the defaults of a new one.
EMPTY_CONTENT: AlbumRow = dict.fromkeys(CONTENT_FIELDS) | {
    "list": "collection",
    "format": "cd",
    "artist": "",
    "title": "",
    "tracks": [],
    "notes": "",
    "currency": "USD",
}
EMPTY_TRACK: Track = dict.fromkeys(PushedTrack.__annotations__)
REQUIRED_TRACK_FIELDS = ("disc", "position", "title")

ALBUM_ADAPTER = TypeAdapter(PushedAlbum)
METADATA_ADAPTER = TypeAdapter(PushedMetadata)


def validate_document(document: object) -> Mapping[str, Any]:
    try:
        return ALBUM_ADAPTER.validate_python(document)
    except ValidationError:
        # A deletion needs no content, so purged or invalid content must not block it.
        if isinstance(document, dict) and document.get("deleted") is True:
            return METADATA_ADAPTER.validate_python(document)
        raise


def parse_pushed_album(document: object) -> Mapping[str, Any]:
    """Return the fields that `document` contains by column name, or raise an ApiError."""
    try:
        return validate_document(document)
    except ValidationError as error:
        messages_by_field = {
            ".".join(map(str, detail["loc"])) or "album": [detail["msg"]]
            for detail in error.errors(include_url=False, include_input=False)
        }
        raise build_validation_error(messages_by_field) from error


def reject_missing_fields(field_names: list[str]) -> None:
    if field_names:
        raise build_validation_error({name: ["Field required"] for name in field_names})


def merge_tracks(pushed_tracks: list[Track], stored_tracks: list[Track]) -> list[Track]:
    if set(map(len, pushed_tracks)) == {len(EMPTY_TRACK)}:  # No track omits a field.
        return pushed_tracks
    stored_by_id = {track["id"]: track for track in stored_tracks}
    tracks = [stored_by_id.get(track["id"], EMPTY_TRACK) | track for track in pushed_tracks]
    for index, track in enumerate(tracks):
        reject_missing_fields(
            [f"tracks.{index}.{name}" for name in REQUIRED_TRACK_FIELDS if track[name] is None]
        )
    return tracks


def merge_version(pushed: Mapping[str, Any], stored: AlbumRow | None) -> AlbumRow:
    """Fill the fields that `pushed` omits from `stored`, or with defaults if it is new."""
    base = stored or {
        **EMPTY_CONTENT,
        "added_at": pushed["updated_at"],
        "deleted": False,
        "original_album_id": None,
    }
    version = {**base, **pushed}
    if not version["deleted"]:
        provided = version if stored else pushed
        reject_missing_fields([name for name in REQUIRED_FIELDS if not provided.get(name)])
    version["tracks"] = merge_tracks(version["tracks"], base["tracks"])
    return version


def derive_revision_ids(version: AlbumRow, parent: AlbumRow | None) -> list[str]:
    """Return the revision ids of a version that was pushed without any."""
    ancestor_ids = parent["revision_ids"] if parent else []
    return [format_timestamp(version["updated_at"]), *ancestor_ids][:MAX_REVISION_COUNT]


def is_listed(row: AlbumRow | None) -> bool:
    return row is not None and not row["deleted"] and row["original_album_id"] is None


def get_comparable_content(row: AlbumRow) -> AlbumRow:
    """Return what the user sees of `row`: track ids and trailing zeros of prices do not count."""
    return {
        **{name: row[name] for name in CONTENT_FIELDS},
        **{name: Decimal(row[name]) for name in PRICE_FIELDS if row[name] is not None},
        "tracks": [track | {"id": None} for track in row["tracks"]],
        "deleted": row["deleted"],
    }


def is_conflict(winner: AlbumRow, loser: AlbumRow) -> bool:
    """Tell whether discarding `loser` would lose an edit."""
    return (
        loser["revision_ids"][0] not in winner["revision_ids"]
        and not (winner["deleted"] and loser["deleted"])
        and get_comparable_content(winner) != get_comparable_content(loser)
    )


def build_conflict_copy(loser: AlbumRow) -> AlbumRow:
    """A copy of a conflict copy refers to the same original album."""
    prefix, suffix = loser["id"], f"~{loser['revision_ids'][0]}"
    if len(prefix) + len(suffix) > MAX_ALBUM_ID_LENGTH:
        # Devices must be able to push the id back.
        prefix = hashlib.sha256(prefix.encode()).hexdigest()
    return loser | {
        "id": prefix + suffix,
        "original_album_id": loser["original_album_id"] or loser["id"],
    }
