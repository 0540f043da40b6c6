"""Loads the sample catalog."""

import tomllib
from collections.abc import Iterator
from pathlib import Path
from string import ascii_uppercase

from pydantic import BaseModel, ConfigDict
from sqlalchemy.orm import Session

from gatefold.catalog.release import Release, ReleaseFormat, Track, clean_release
from gatefold.catalog.storage import save_releases

SAMPLE_CATALOG_PATH = Path(__file__).with_name("sample_catalog.toml")

SampleTrack = tuple[str, str] | tuple[str, str, str]


class SamplePressing(BaseModel):
    model_config = ConfigDict(extra="forbid")

    format: ReleaseFormat
    year: int
    country: str
    label: str
    catalog_number: str = ""
    barcode: str | None = None
    edition: str | None = None
    sides: list[int] = []
    discs: list[int] = []
    bonus_tracks: list[SampleTrack] = []


class SampleAlbum(BaseModel):
    model_config = ConfigDict(extra="forbid")

    artist: str
    artist_aliases: tuple[str, ...] = ()
    title: str
    genre: str
    tracks: list[SampleTrack]
    pressings: list[SamplePressing]


def seed_catalog(session: Session) -> None:
    """Save and commit the sample releases. A second call writes nothing."""
    save_releases(session, load_sample_releases())
    session.commit()


def load_sample_releases() -> list[Release]:
    """Return every sample pressing. The pressings of one album are adjacent."""
    releases = []
    for slug, table in tomllib.loads(SAMPLE_CATALOG_PATH.read_text(encoding="utf-8")).items():
        album = SampleAlbum.model_validate(table)
        releases += [_build_release(slug, album, pressing) for pressing in album.pressings]
    return releases


def _build_release(slug: str, album: SampleAlbum, pressing: SamplePressing) -> Release:
    return clean_release(
        Release(
            source_id=f"{slug}-{pressing.format}-{pressing.year}-{pressing.country.lower()}",
            artist=album.artist,
            artist_aliases=album.artist_aliases,
            title=album.title,
            genre=album.genre,
            format=pressing.format,
            label=pressing.label,
            release_year=pressing.year,
            barcode=pressing.barcode,
            catalog_numbers=(pressing.catalog_number,),
            country=pressing.country,
            edition=pressing.edition,
            tracks=tuple(_build_tracks(album.tracks + pressing.bonus_tracks, pressing)),
        )
    )


def _build_tracks(tracks: list[SampleTrack], pressing: SamplePressing) -> Iterator[Track]:
    locations = list(_locate_tracks(pressing, len(tracks)))
    for index, (title, length, *artists) in enumerate(tracks):
        disc, printed_number = locations[index]
        yield Track(disc, index + 1, title, _parse_length(length), printed_number, "".join(artists))


def _locate_tracks(pressing: SamplePressing, track_count: int) -> Iterator[tuple[int, str | None]]:
    """Yield the disc and the printed number of each track."""
    if pressing.sides:
        for side_index, side_track_count in enumerate(pressing.sides):
            for number in range(1, side_track_count + 1):
                yield side_index // 2 + 1, f"{ascii_uppercase[side_index]}{number}"
    else:
        for disc, disc_track_count in enumerate(pressing.discs or [track_count], start=1):
            yield from [(disc, None)] * disc_track_count


def _parse_length(length: str) -> int:
    minutes, seconds = length.split(":")
    return int(minutes) * 60 + int(seconds)
