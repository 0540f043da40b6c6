"""Display names for the country codes and lower-case genres of MusicBrainz."""

import re

from babel import Locale

_COUNTRY_NAMES: dict[str, str] = {
    **Locale("en").territories,
    # The short forms that collectors use.
    "GB": "UK",
    "US": "US",
    "HK": "Hong Kong",
    "MO": "Macao",
    # Regions and former countries, which have no current ISO 3166-1 code.
    "XE": "Europe",
    "XW": "Worldwide",
    "XC": "Czechoslovakia",
    "XG": "East Germany",
    "AN": "Netherlands Antilles",
    "CS": "Serbia and Montenegro",
    "SU": "Soviet Union",
    "YU": "Yugoslavia",
}

_GENRE_ACRONYMS = {"aor", "ebm", "edm", "idm", "mpb", "nrg", "nwobhm", "opm", "uk", "us"}
_GENRE_PARTICLES = {"and", "de", "of"}


def get_country_name(country_code: str) -> str:
    """Return the English name for `country_code`, or the code itself if it is unknown."""
    return _COUNTRY_NAMES.get(country_code, country_code)


def format_genre_name(genre: str) -> str:
    """Return `genre` in title case: "Drum and Bass", "Post-Punk", "R&B", "UK Garage"."""
    return re.sub(r"[\w']+", lambda match: _format_genre_word(match[0]), genre)


def _format_genre_word(word: str) -> str:
    if word in _GENRE_ACRONYMS:
        return word.upper()
    return word if word in _GENRE_PARTICLES else word.capitalize()
