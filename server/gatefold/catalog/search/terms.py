"""Conversion of names to search terms. Indexing and querying share these rules."""

import hashlib
import re
from collections.abc import Iterable
from enum import Enum

from gatefold.text import normalize_text

STOP_WORDS = frozenset({"the", "and"})
# Keeps a term far below PostgreSQL's limit of 2 KB for a lexeme.
MAX_TERM_LENGTH = 100
CORRECTABLE_TERM_LENGTHS = range(3, 25)

# Thai, kana, Han and Hangul are written without reliable spaces.
_UNSEGMENTED_SCRIPT_PATTERN = re.compile(
    r"([\u0e00-\u0e7f\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+)"
)
_KATAKANA_TO_HIRAGANA = {code_point: code_point - 0x60 for code_point in range(0x30A1, 0x30F7)}


class Field(Enum):
    """A searchable field. Its lexemes are prefixed so that one index holds both fields."""

    ARTIST = "a"
    TITLE = "t"

    def format_term_lexeme(self, term: str) -> str:
        return f"{self.value}.{term}"

    def format_key_lexeme(self, key: str) -> str:
        return f"{self.value}={key}"


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`. Katakana and hiragana spellings are equal."""
    return normalize_text(text).translate(_KATAKANA_TO_HIRAGANA).split()


def extract_terms(words: Iterable[str]) -> list[str]:
    """Return `words`, with text in scripts without spaces split into overlapping bigrams."""
    terms: list[str] = []
    for index, segment in enumerate(_UNSEGMENTED_SCRIPT_PATTERN.split(" ".join(words))):
        is_unsegmented = index % 2 == 1
        if is_unsegmented:
            terms += [segment[start : start + 2] for start in range(max(len(segment) - 1, 1))]
        else:
            terms += [word[:MAX_TERM_LENGTH] for word in segment.split()]
    return terms


def build_name_key(words: Iterable[str]) -> str:
    """Return the key of a whole name, which is equal for "AC/DC", "ac dc" and "The ACDC"."""
    return "".join(remove_stop_words(words))[:MAX_TERM_LENGTH]


def remove_stop_words(words: Iterable[str]) -> list[str]:
    """Return `words` without stop words, unless nothing else remains, as in "The The"."""
    all_words = list(words)
    return [word for word in all_words if word not in STOP_WORDS] or all_words


def is_bigram(term: str) -> bool:
    return len(term) == 2 and _UNSEGMENTED_SCRIPT_PATTERN.fullmatch(term) is not None


def is_correctable(term: str) -> bool:
    """Return whether `term` takes part in typo correction. Numbers are never corrected."""
    return len(term) in CORRECTABLE_TERM_LENGTHS and not term.isdigit()


def build_spelling_keys(term: str) -> list[str]:
    """Return `term` and its one-character deletions. Two terms one edit apart share such a key."""
    return sorted({term, *(term[:index] + term[index + 1 :] for index in range(len(term)))})


def normalize_catalog_number(catalog_number: str) -> str:
    """Return `catalog_number` without case, spaces and punctuation."""
    return normalize_text(catalog_number).replace(" ", "")[:MAX_TERM_LENGTH]


def compute_album_id(artist: str, title: str) -> int:
    """Return the signed 64-bit hash that all pressings of one album share."""
    name = f"{normalize_text(artist)}\n{normalize_text(title)}"
    return int.from_bytes(hashlib.blake2b(name.encode(), digest_size=8).digest(), signed=True)
