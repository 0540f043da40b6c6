import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from tests.catalog.factories import build_release

ALBUMS = [
    ("Miles Davis", "Kind of Blue"),
    ("The Beatles", "Abbey Road"),
    ("Björk", "Début"),
    ("Simon & Garfunkel", "Bookends"),
    ("Guns N’ Roses", "Lies"),
    ("Pink Floyd", "The Wall"),
    ("Dream Theater", "Awake"),
    ("Marvin Gaye", "What’s Going On"),
    ("U2", "War"),
    ("The The", "Soul Mining"),
    ("!!!", "Myth Takes"),
    ("AC/DC", "Back in Black"),
    ("R.E.M.", "Murmur"),
    ("Sigur Rós", "( )"),
    ("Van Halen", "1984"),
    ("Кино", "Группа крови"),
    ("宇多田ヒカル", "初恋"),
]


@pytest.fixture(autouse=True)
def add_albums(add_releases):
    add_releases(*[build_release(artist, title) for artist, title in ALBUMS])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("MILES DAVIS", "Miles Davis"),
        ("Davis, Miles", "Miles Davis"),
        ("beatles", "The Beatles"),
        ("Beatles, The", "The Beatles"),
        ("the pink floyd", "Pink Floyd"),
        ("pinkfloyd", "Pink Floyd"),
        ("bjork", "Björk"),
        ("simon and garfunkel", "Simon & Garfunkel"),
        ("simon garfunkel", "Simon & Garfunkel"),
        ("guns & roses", "Guns N’ Roses"),
        ("u2", "U2"),
        ("the the", "The The"),
        ("!!!", "!!!"),
        ("acdc", "AC/DC"),
        ("ac-dc", "AC/DC"),
        ("rem", "R.E.M."),
        ("КИНО", "Кино"),
    ],
)
def test_finds_an_artist_as_collectors_type_it(fetch_values, text, expected):
    assert fetch_values("artist", artist=text)[0] == expected


@pytest.mark.parametrize(
    "text", ["宇多田ヒカル", "宇多田 ヒカル", "宇多田", "ヒカル", "ひかる", "ﾋｶﾙ"]
)
def test_finds_a_japanese_name_by_any_part(fetch_values, text):
    assert fetch_values("artist", artist=text) == ["宇多田ヒカル"]


def test_finds_an_artist_by_an_alias(add_releases, fetch_values):
    add_releases(build_release("坂本龍一", "音楽図鑑", artist_aliases=("Sakamoto, Ryuichi",)))

    assert fetch_values("artist", artist="ryuichi sakamoto") == ["坂本龍一"]


@pytest.mark.parametrize(
    ("text", "expected"), [("debut", "Début"), ("whats going on", "What’s Going On"), ("()", "( )")]
)
def test_ignores_accents_and_punctuation_in_a_title(fetch_values, text, expected):
    assert fetch_values("title", title=text) == [expected]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"artist": "miles d"}, "Kind of Blue"),
        ({"artist": "mil", "title": "kind of b"}, "Kind of Blue"),
        ({"artist": "dream the"}, "Awake"),
        ({"artist": "acd"}, "Back in Black"),
    ],
)
def test_completes_the_last_word(fetch_values, parameters, expected):
    assert fetch_values("title", **parameters) == [expected]


@pytest.mark.parametrize("field", ["artist", "title"])
@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Miles Davis - Kind of Blue", "Kind of Blue"),
        ("abbey road beatles", "Abbey Road"),
        ("acdc back in bl", "Back in Black"),
        ("pink floid the wall", "The Wall"),
    ],
)
def test_finds_artist_and_title_typed_in_one_field(fetch_values, field, text, expected):
    assert fetch_values("title", **{field: text}) == [expected]


def test_finds_an_album_when_the_fields_are_swapped(fetch_values):
    assert fetch_values("title", artist="Abbey Road", title="The Beatles") == ["Abbey Road"]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        pytest.param({"artist": "beatels"}, "Abbey Road", id="swap"),
        pytest.param({"title": "abey road"}, "Abbey Road", id="deletion"),
        pytest.param({"artist": "milles davis"}, "Kind of Blue", id="insertion"),
        pytest.param({"artist": "oink floyd"}, "The Wall", id="substitution"),
        pytest.param({"title": "kind of blues"}, "Kind of Blue", id="another known word"),
        pytest.param({"title": "kind if blue"}, "Kind of Blue", id="short word"),
        pytest.param({"title": "teh wall"}, "The Wall", id="stop word"),
        pytest.param({"artist": "pinkbfloyd"}, "The Wall", id="letter for a space"),
        pytest.param({"artist": "宇田田ヒカル"}, "初恋", id="kanji"),
    ],
)
def test_tolerates_one_typo(add_releases, fetch_values, parameters, expected):
    add_releases(build_release("Nina Simone", "Pastel Blues"))

    assert fetch_values("title", **parameters) == [expected]


def test_format_filter_does_not_turn_a_known_name_into_a_typo(add_releases, fetch_values):
    add_releases(build_release("Blur", "Leisure", format="vinyl"))

    assert fetch_values("title", artist="blur", format="cd") == []


def test_ignores_words_after_the_title(fetch_values):
    titles = fetch_values("title", artist="The Beatles", title="Abbey Road (2019 Remaster)")

    assert titles == ["Abbey Road"]


@pytest.mark.parametrize(
    "parameters",
    [
        pytest.param({"artist": "baetels"}, id="two typos in a word"),
        pytest.param({"title": "kind of gre"}, id="another last word"),
        pytest.param({"title": "1985"}, id="another number"),
        pytest.param({"artist": "Pink Floyd", "title": "Meddle"}, id="unknown title"),
        pytest.param({"artist": "Pink Floyd", "title": "Abbey Road"}, id="another artist"),
    ],
)
def test_returns_nothing_for_an_album_that_is_not_in_the_catalog(fetch_values, parameters):
    assert fetch_values("title", **parameters) == []


@settings(
    deadline=None, max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(text=st.text(max_size=200))
@example(text="\\")
@example(text="!:*|()")
@example(text="'\0")
@example(text="\ufdfa" * 200)
def test_treats_any_text_as_search_words(fetch_values, text):
    assert fetch_values("title", artist=text, title="Unlisted") == []
