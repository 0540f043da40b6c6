"""The provider-neutral release record, and the cleanup that makes it addable as an album."""

from collections import Counter
from dataclasses import dataclass, replace
from typing import Literal, NamedTuple

from gatefold.album_limits import (
    MAX_PRINTED_NUMBER_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_TRACK_COUNT,
    MAX_TRACK_LENGTH_SEC,
    MAX_TRACK_TITLE_LENGTH,
    MAX_URL_LENGTH,
    MIN_RELEASE_YEAR,
)
from gatefold.catalog.barcode import repair_barcode
from gatefold.clock import get_current_time

ReleaseFormat = Literal["cd", "vinyl"]


class InvalidReleaseError(ValueError):
    """A source record lacks a value that every release needs."""


class Track(NamedTuple):
    disc: int
    position: int
    title: str
    length_sec: int | None = None
    printed_number: str | None = None
    artist: str | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class Release:
    """One pressing of an album."""

    source_id: str
    artist: str
    title: str
    format: ReleaseFormat | None = None
    label: str | None = None
    release_year: int | None = None
    genre: str | None = None
    cover_url: str | None = None
    barcode: str | None = None
    country: str | None = None
    edition: str | None = None
    tracks: tuple[Track, ...] = ()
    # All are searchable; results show the first.
    catalog_numbers: tuple[str, ...] = ()
    # Other names that find the artist, such as a romanization.
    artist_aliases: tuple[str, ...] = ()
    is_official: bool = True

    @property
    def catalog_number(self) -> str | None:
        return next(iter(self.catalog_numbers), None)


def clean_release(release: Release) -> Release:
    """Return `release` with every field within the limits of an album.

    Text is truncated, other out-of-range values become None, and tracks are numbered from 1.
    Raises InvalidReleaseError if the source id is invalid, or the artist or title is blank.
    """
    artist, title = _clean_text(release.artist), _clean_text(release.title)
    if artist is None or title is None:
        raise InvalidReleaseError("artist and title must not be blank")
    if _clean_text(release.source_id) != release.source_id:
        raise InvalidReleaseError(f"id must be 1 to {MAX_TEXT_LENGTH} characters, trimmed")
    valid_years = range(MIN_RELEASE_YEAR, get_current_time().year + 2)
    return replace(
        release,
        artist=artist,
        title=title,
        label=_clean_text(release.label),
        release_year=_clean_integer(release.release_year, valid_years),
        genre=_clean_text(release.genre),
        cover_url=_clean_url(release.cover_url),
        barcode=repair_barcode(release.barcode or ""),
        country=_clean_text(release.country),
        edition=_clean_text(release.edition),
        tracks=_clean_tracks(release.tracks, artist),
        catalog_numbers=_clean_texts(release.catalog_numbers),
        artist_aliases=_clean_texts(release.artist_aliases),
    )


def _clean_tracks(tracks: tuple[Track, ...], album_artist: str) -> tuple[Track, ...]:
    track_counts_by_disc: Counter[int] = Counter()
    cleaned_tracks = []
    for track in sorted(tracks, key=lambda track: (track.disc, track.position))[:MAX_TRACK_COUNT]:
        track_counts_by_disc[track.disc] += 1
        position = track_counts_by_disc[track.disc]
        printed_number = _clean_text(track.printed_number, MAX_PRINTED_NUMBER_LENGTH)
        artist = _clean_text(track.artist)
        cleaned_tracks.append(
            Track(
                disc=len(track_counts_by_disc),
                position=position,
                title=_clean_text(track.title, MAX_TRACK_TITLE_LENGTH) or "Untitled",
                length_sec=_clean_integer(track.length_sec, range(MAX_TRACK_LENGTH_SEC + 1)),
                printed_number=None if printed_number == str(position) else printed_number,
                artist=None if artist == album_artist else artist,
            )
        )
    return tuple(cleaned_tracks)


def _clean_text(text: str | None, max_length: int = MAX_TEXT_LENGTH) -> str | None:
    if not text:
        return None
    return " ".join(text.replace("\0", " ").split())[:max_length].rstrip() or None


def _clean_texts(texts: tuple[str, ...]) -> tuple[str, ...]:
    return tuple(dict.fromkeys(filter(None, map(_clean_text, texts))))


def _clean_integer(value: int | None, valid_range: range) -> int | None:
    return value if value is not None and value in valid_range else None


def _clean_url(url: str | None) -> str | None:
    is_web_url = url is not None and url.startswith(("https://", "http://"))
    return url if is_web_url and _clean_text(url, MAX_URL_LENGTH) == url else None
