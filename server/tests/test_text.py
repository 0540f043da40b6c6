import pytest
from hypothesis import given
from hypothesis import strategies as st

from gatefold.text import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Kind  OF\tBlue ", "kind of blue"),
        ("Björk", "bjork"),
        ("Bjo\u0308rk", "bjork"),
        ("Ágætis byrjun", "agaetis byrjun"),
        ("MØ", "mo"),
        ("Großstadt", "grossstadt"),
        ("AC/DC", "ac dc"),
        ("Sgt. Pepper’s", "sgt peppers"),
        ("Don´t Stop", "dont stop"),
        ("Simon & Garfunkel", "simon and garfunkel"),
        ("ＹＭＯ", "ymo"),
        ("Ёлка", "елка"),
    ],
)
def test_folds_case_accents_and_punctuation(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize("text", ["ウポポ", "はっぴいえんど", "볼빨간사춘기", "हिन्दी"])
def test_keeps_marks_that_distinguish_words(text):
    assert normalize_text(text) == text


def test_composes_half_width_katakana_with_its_voicing_mark():
    assert normalize_text("ｶﾞ") == "ガ"


@pytest.mark.parametrize(("text", "expected"), [("!!!", "!!!"), ("( )", "()"), ("÷", "÷")])
def test_keeps_the_symbols_of_text_without_letters(text, expected):
    assert normalize_text(text) == expected


@given(st.text())
def test_returns_text_that_postgresql_can_store(text):
    assert "\0" not in normalize_text(f"{text}\0")
