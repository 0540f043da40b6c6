"""Mapping of MusicBrainz release JSON to releases."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator

from gatefold.catalog.release import Release, ReleaseFormat, Track, clean_release
from gatefold.catalog.sources.musicbrainz_documents import (
    CreditDocument,
    MediumDocument,
    RecordingDocument,
    ReleaseDocument,
)
from gatefold.catalog.sources.musicbrainz_names import format_genre_name, get_country_name

_CD_PATTERN = re.compile(r"\b(?:HD|U?HQ|SA|XR)?CD\b|^DualDisc$")
_VINYL_PATTERN = re.compile(r"Vinyl|Flexi-disc|Phonograph record")
# This medium repeats the tracks of the same disc's CD layer.
_SACD_LAYER_PREFIX = "Hybrid SACD (SACD layer"
_PLACEHOLDERS = {"[no label]", "[unknown]", "[none]", "none"}
_EMPTY_RECORDING = RecordingDocument()


def parse_musicbrainz_release(line: bytes) -> Release | None:
    """Return the release in one JSON document, or None if it has no CD or vinyl medium.

    Raises ValueError if `line` is not a valid release document.
    """
    document = ReleaseDocument.model_validate_json(line)
    media = _remove_duplicate_layers(document.media or [])
    discs = [medium for medium in media if _classify_medium(medium)]
    if not discs:
        return None
    label_infos = document.label_info or []
    labels = _remove_placeholders(info.label.name for info in label_infos if info.label)
    return clean_release(
        Release(
            source_id=document.id,
            artist=_join_credits(document.artist_credit),
            title=document.title,
            format=_classify_medium(discs[0]),
            label=next(iter(labels), None),
            release_year=_parse_year(document.date or ""),
            genre=_select_genre(document),
            barcode=document.barcode,
            country=document.country and get_country_name(document.country),
            edition=_describe_edition(media, document.disambiguation),
            tracks=tuple(_map_tracks(discs)),
            catalog_numbers=_remove_placeholders(info.catalog_number for info in label_infos),
            artist_aliases=_list_artist_aliases(document.artist_credit),
            is_official=document.status in {"Official", None},
        )
    )


def _classify_medium(medium: MediumDocument) -> ReleaseFormat | None:
    if _CD_PATTERN.search(medium.format or ""):
        return "cd"
    return "vinyl" if _VINYL_PATTERN.search(medium.format or "") else None


def _remove_duplicate_layers(media: list[MediumDocument]) -> list[MediumDocument]:
    other_media = [item for item in media if not (item.format or "").startswith(_SACD_LAYER_PREFIX)]
    return other_media or media


def _remove_placeholders(values: Iterable[str | None]) -> tuple[str, ...]:
    return tuple(value for value in values if value and value.lower() not in _PLACEHOLDERS)


def _join_credits(artist_credits: list[CreditDocument]) -> str:
    parts = []
    for credit in artist_credits:
        parts += [credit.name or (credit.artist.name if credit.artist else None), credit.joinphrase]
    return "".join(filter(None, parts))


def _list_artist_aliases(artist_credits: list[CreditDocument]) -> tuple[str, ...]:
    """Return the artists' main names and their sort names, which are in Latin script."""
    artists = [credit.artist for credit in artist_credits if credit.artist]
    return tuple(name for artist in artists for name in (artist.name, artist.sort_name) if name)


def _parse_year(date: str) -> int | None:
    match = re.match(r"[0-9]{4}", date)
    return int(match[0]) if match else None


def _select_genre(document: ReleaseDocument) -> str | None:
    """Return the most voted genre of the release group, or else of the release."""
    genres = (document.release_group.genres if document.release_group else None) or document.genres
    if not genres:
        return None
    return format_genre_name(min(genres, key=lambda genre: (-(genre.count or 0), genre.name)).name)


def _describe_edition(media: list[MediumDocument], disambiguation: str | None) -> str:
    """Return text such as "2xCD + DVD-Video, deluxe edition". One ordinary disc is not named."""
    medium_counts = Counter(medium.format for medium in media if medium.format)
    media_text = " + ".join(
        name if count == 1 else f"{count}x{name}" for name, count in medium_counts.items()
    )
    if media_text in {"CD", "Vinyl", '12" Vinyl'}:
        media_text = ""
    return ", ".join(filter(None, [media_text, disambiguation]))


def _map_tracks(discs: list[MediumDocument]) -> Iterator[Track]:
    """Yield the audio tracks. Data tracks, which are mostly videos, are left out."""
    for disc, medium in enumerate(discs, start=1):
        tracks = filter(None, [medium.pregap, *(medium.tracks or [])])
        for position, track in enumerate(tracks, start=1):
            recording = track.recording or _EMPTY_RECORDING
            length_ms = track.length or recording.length
            yield Track(
                disc=disc,
                position=position,
                title=track.title or recording.title or "",
                length_sec=(length_ms + 500) // 1000 if length_ms else None,
                printed_number=track.number,
                artist=_join_credits(track.artist_credit or []),
            )
