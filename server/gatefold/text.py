"""Text normalization for searching and sorting."""

import re
import unicodedata

# Apostrophes, and the Latin, Greek, Cyrillic, Hebrew and Arabic diacritics. Other combining marks,
# such as Japanese voicing marks and Indic vowel signs, distinguish words and are kept.
_IGNORED_CHARACTER_PATTERN = re.compile(
    r"['`\u2018\u2019\u02bb\u02bc\u0300-\u036f\u05b0-\u05bd\u064b-\u0655\ufe00-\ufe0f]"
)

# Characters that Unicode does not decompose into the letters that users type for them.
_REPLACEMENTS = str.maketrans(
    {
        "&": " and ",
        "æ": "ae",
        "œ": "oe",
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "þ": "th",
        "ħ": "h",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    }
)

_NON_ALPHANUMERIC_PATTERN = re.compile(r"[^\w ]|_")

_ASCII_SEPARATORS = bytes(code for code in range(128) if not chr(code).isalnum())
_ASCII_SEPARATOR_TABLE = bytes.maketrans(_ASCII_SEPARATORS, b" " * len(_ASCII_SEPARATORS))


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents and punctuation, with single spaces.

    Apostrophes are removed, "&" becomes "and", and other punctuation separates words. Text that has
    no letter or digit, such as "!!!", keeps its symbols.
    """
    folded = _fold_characters(text)
    words = _replace_punctuation(folded).split()
    return " ".join(words) or "".join(filter(str.isprintable, "".join(folded.split())))


def _fold_characters(text: str) -> str:
    if text.isascii():
        return text.lower().replace("'", "").replace("`", "")
    # NFKD would turn an acute accent that was typed as an apostrophe into a space.
    decomposed = unicodedata.normalize("NFKD", text.replace("\N{ACUTE ACCENT}", "'")).casefold()
    return unicodedata.normalize("NFC", _IGNORED_CHARACTER_PATTERN.sub("", decomposed))


def _replace_punctuation(text: str) -> str:
    if text.isascii():  # The common case, for which bytes give the same result much faster.
        return text.replace("&", " and ").encode().translate(_ASCII_SEPARATOR_TABLE).decode()
    return _NON_ALPHANUMERIC_PATTERN.sub(_replace_separator, text.translate(_REPLACEMENTS))


def _replace_separator(match: re.Match[str]) -> str:
    is_combining_mark = unicodedata.category(match[0]).startswith("M")
    return match[0] if is_combining_mark else " "
