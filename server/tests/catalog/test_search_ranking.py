import pytest

from gatefold.catalog.search import prefilter
from tests.catalog.factories import build_pressings, build_release


def test_exact_album_precedes_a_more_popular_partial_match(add_releases, fetch_values):
    add_releases(
        *build_pressings("Led Zeppelin", "Led Zeppelin II", 50),
        build_release("Led Zeppelin", "Led Zeppelin"),
    )

    assert fetch_values("title", artist="led zeppelin", title="led zeppelin")[0] == "Led Zeppelin"


def test_literal_spelling_decides_between_equivalent_names(add_releases, fetch_values):
    add_releases(*build_pressings("The Sound", "Live", 9), build_release("Sound", "Live"))

    assert fetch_values("artist", artist="sound", title="live")[0] == "Sound"


def test_well_known_album_precedes_an_obscure_namesake(add_releases, fetch_values):
    add_releases(build_release("Abe", "Rumours"), *build_pressings("Fleetwood Mac", "Rumours", 3))

    assert fetch_values("artist", title="rumours")[:2] == ["Fleetwood Mac", "Abe"]


def test_surname_finds_the_well_known_artist_first(add_releases, fetch_values):
    add_releases(build_release("Dylan", "Demo"), *build_pressings("Bob Dylan", "Desire", 40))

    assert fetch_values("artist", artist="dylan")[:2] == ["Bob Dylan", "Dylan"]


def test_orders_equally_popular_albums_by_match_quality(add_releases, fetch_values):
    add_releases(
        build_release("John Coltrane", "A Love Supreme"),
        build_release("Loverboy", "Get Lucky"),
        build_release("Courtney Love", "Mono"),
        build_release("Love", "Forever Changes"),
    )

    artists = fetch_values("artist", artist="love")

    assert artists == ["Love", "Courtney Love", "Loverboy", "John Coltrane"]


def test_album_precedes_a_tribute_that_has_both_names_in_its_title(add_releases, fetch_values):
    add_releases(
        build_release("Various Artists", "Miles Davis Kind of Blue Revisited"), build_release()
    )

    artists = fetch_values("artist", title="miles davis kind of blue")

    assert artists == ["Miles Davis", "Various Artists"]


def test_obscure_match_of_a_misspelling_does_not_hide_the_intended_artist(
    add_releases, fetch_values
):
    add_releases(build_release("Nirvanna", "Demo"), *build_pressings("Nirvana", "Nevermind", 6))

    assert fetch_values("artist", artist="nirvanna")[:2] == ["Nirvanna", "Nirvana"]


def test_pressings_of_one_album_do_not_displace_the_other_albums(add_releases, fetch_values):
    add_releases(
        *build_pressings("Pink Floyd", "The Wall", 30),
        *build_pressings("Pink Floyd", "Animals", 2),
        build_release("Pink Floyd", "More"),
    )

    assert fetch_values("title", artist="pink floyd")[:3] == ["The Wall", "Animals", "More"]


@pytest.mark.parametrize("max_rare_frequency", [0, 1_000])
def test_rare_and_common_words_rank_alike_across_popularity_tiers(
    add_releases, fetch_values, monkeypatch, max_rare_frequency
):
    monkeypatch.setattr(prefilter, "MAX_RARE_TERM_FREQUENCY", max_rare_frequency)
    add_releases(
        build_release("Pink Floyd", "More"),
        *build_pressings("Pink Floyd", "Meddle", 6),
        *build_pressings("Pink Floyd", "Money", 2),
        build_release("Pink Floyd", "Animals"),
    )

    titles = fetch_values("title", artist="pink floyd", title="m")

    assert list(dict.fromkeys(titles)) == ["Meddle", "Money", "More"]


def test_finds_a_rare_word_among_common_ones(add_releases, fetch_values, monkeypatch):
    monkeypatch.setattr(prefilter, "MAX_RARE_TERM_FREQUENCY", 2)
    add_releases(
        *[build_release(artist, "Greatest Hits") for artist in ("ABBA", "Queen", "Sade")],
        build_release("Queen", "Jazz"),
    )

    assert fetch_values("artist", title="queen greatest hits") == ["Queen"]


def test_artist_and_title_list_all_pressings_first_by_year(add_releases, fetch_values):
    add_releases(
        build_release(title="Kind of Blue Sessions", release_year=1960),
        *[build_release(release_year=year) for year in (1997, 1959, 2009)],
    )

    years = fetch_values("releaseYear", artist="miles davis", title="kind of blue")

    assert years == [1959, 1997, 2009, 1960]


def test_full_page_of_popular_partial_matches_does_not_hide_an_exact_one(
    add_releases, fetch_values
):
    for index in range(25):
        add_releases(*build_pressings(f"Band {index}", "Blue Moon", 6))
    add_releases(build_release("Joni Mitchell", "Blue"))

    assert fetch_values("artist", title="blue")[0] == "Joni Mitchell"


@pytest.mark.parametrize(
    "parameters",
    [{"artist": "sun ra"}, {"artist": "sun ra", "title": "live"}, {"title": "snu ra live"}],
)
def test_pages_list_every_release_once(add_releases, fetch_page, parameters):
    releases = build_pressings("Sun Ra", "Live", 23)
    for index in range(45):
        artist = "Sun Ra" if index % 2 else "Sun Ra Arkestra"
        releases += build_pressings(artist, f"Live {index}", 1 + index % 7)
    add_releases(*releases)

    source_ids, offset = [], 0
    while offset is not None:
        page = fetch_page(**parameters, offset=offset)
        source_ids += [result["sourceId"] for result in page["results"]]
        offset = page["nextOffset"]

    assert sorted(source_ids) == [release.source_id for release in releases]
