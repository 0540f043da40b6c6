import re
from random import Random

import pytest

from gatefold.share.albums import PAGE_SIZE, PRINT_PAGE_SIZE
from tests.factories import build_album, build_track
from tests.web.browser import find_link, find_texts


def get_titles(response):
    return find_texts(response, "album-title")


def test_link_preview_has_the_counts_of_both_lists(add_album, open_shared_page):
    for list_name in ("collection", "collection", "wishlist"):
        add_album(list=list_name)

    expected_tag = 'og:description" content="2 in the Collection · 1 on the Wish List"'
    assert expected_tag in open_shared_page().text


@pytest.mark.parametrize("fields", [{"list": "wishlist"}, {"format": "vinyl"}])
def test_filter_shows_only_matching_albums(add_album, open_shared_page, fields):
    add_album(title="Other")
    add_album(title="Match", **fields)

    assert get_titles(open_shared_page(**fields)) == ["Match"]


def test_artist_order_ignores_the_article_case_and_accents(add_album, open_shared_page):
    expected_artists = ["air", "The Beatles", "Cream", "Édith Piaf", "Fugazi"]
    for artist in reversed(expected_artists):
        add_album(artist=artist)

    assert find_texts(open_shared_page(), "album-artist") == expected_artists


@pytest.mark.parametrize(
    ("sort", "expected_titles"), [("title", "ABC"), ("newest", "CBA"), ("oldest", "BCA")]
)
def test_sort_orders_the_albums(add_album, open_shared_page, sort, expected_titles):
    for title, year in (("C", 2001), ("A", None), ("B", 1970)):
        add_album(title=title, releaseYear=year)

    assert get_titles(open_shared_page(sort=sort)) == list(expected_titles)


@pytest.mark.parametrize("sort", ["newest", "oldest"])
@pytest.mark.parametrize("year", [1970, None])
def test_albums_of_one_year_are_ordered_by_artist(add_album, open_shared_page, sort, year):
    for artist, title in (("Queen", "A"), ("ABBA", "B"), ("Queen Latifah", "C")):
        add_album(artist=artist, title=title, releaseYear=year)

    assert get_titles(open_shared_page(sort=sort)) == ["B", "A", "C"]


@pytest.mark.parametrize(
    ("fields", "search"),
    [
        ({"artist": "Björk"}, " BJORK "),
        ({"artist": "坂本龍一"}, "龍一"),
        ({"artist": "!!!"}, "!!!"),
        ({"label": "Blue Note"}, "note miles"),
        ({"releaseYear": 1997}, "1997"),
        ({"genre": "Ambient"}, "ambient"),
        ({"catalogNumber": "PCS 7088"}, "pcs7088"),
        ({"country": "Japan"}, "japan"),
        ({"edition": "2xLP"}, "2xlp"),
        ({"tracks": [build_track(title="Don’t Stop")]}, "don't stop"),
    ],
)
def test_search_finds_public_fields(add_album, open_shared_page, fields, search):
    add_album(title="Other")
    add_album(title="Match", **fields)

    assert get_titles(open_shared_page(q=search)) == ["Match"]


def test_albums_that_match_through_a_track_come_last(add_album, open_shared_page):
    add_album(artist="A", title="Other", tracks=[build_track(title="Blue")])
    add_album(artist="B", title="Blue")

    assert get_titles(open_shared_page(q="blue")) == ["Blue", "Other"]


def test_search_sorts_a_box_set_among_smaller_albums(add_album, open_shared_page):
    tracks = [build_track(title=f"Cantata {number}") for number in range(1, 1001)]
    for title, track_count in (("C", 1), ("B", 1000), ("A", 1)):
        add_album(title=title, tracks=tracks[-track_count:])

    assert get_titles(open_shared_page(q="cantata 1000")) == ["A", "B", "C"]


def test_search_finds_each_album_around_the_index_size_limit_once(client, open_shared_page):
    # The longest sort keys, and ideographs in random order, which PostgreSQL cannot compress.
    text = "".join(map(chr, Random(1).sample(range(0x20000, 0x2A000), 480)))
    fields = {"artist": text[:75], "title": text[75:150], "format": "vinyl", "releaseYear": 1970}
    client.push_albums([build_album(id=text[150:] + "x" * size, **fields) for size in range(100)])

    assert "100 albums matching" in open_shared_page(q="1970").text


@pytest.mark.parametrize("search", ["%", "_", "\\", "absent\x00word"])
def test_special_characters_match_literally(add_album, open_shared_page, search):
    add_album()

    assert "No albums match" in open_shared_page(q=search).text


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 400)])
def test_search_length_limit(open_shared_page, length, expected_status):
    assert open_shared_page(q="🎵" * length).status_code == expected_status


def test_empty_list_has_an_empty_state(open_shared_page):
    assert "The Wish List is empty" in open_shared_page(list="wishlist").text


@pytest.mark.parametrize(("view", "page_size"), [("grid", PAGE_SIZE), ("print", PRINT_PAGE_SIZE)])
@pytest.mark.parametrize("excess", [0, 1])
def test_page_size_limit(client, open_shared_page, view, page_size, excess):
    albums = [build_album() for _ in range(page_size + excess)]
    for start in range(0, len(albums), 500):
        client.push_albums(albums[start : start + 500])

    response = open_shared_page(view=view)

    assert len(get_titles(response)) == page_size
    assert ("Next page" in response.text) == bool(excess)


@pytest.fixture
def numbered_albums(client):
    client.push_albums(
        [build_album(title=f"{index:02}", format="vinyl") for index in range(PAGE_SIZE + 1)]
    )


@pytest.mark.usefixtures("numbered_albums")
@pytest.mark.parametrize(
    ("page", "expected_title"), [("2", "60"), ("9" * 30, "60"), ("-1", "00"), ("abc", "00")]
)
def test_page_number_gives_the_nearest_page(open_shared_page, page, expected_title):
    assert get_titles(open_shared_page(page=page))[0] == expected_title


@pytest.mark.usefixtures("numbered_albums")
def test_page_beyond_the_matches_gives_the_first_page(add_album, open_shared_page):
    add_album(title="Match")

    assert get_titles(open_shared_page(q="match", page=2)) == ["Match"]


def test_artist_that_expands_when_normalized_is_listed(add_album, open_shared_page):
    artist = "".join(chr(0xFD50 + index % 60) + "\ufdfa" for index in range(100))
    add_album(artist=artist)

    assert find_texts(open_shared_page(), "album-artist") == [artist]


@pytest.mark.usefixtures("numbered_albums")
def test_next_page_keeps_the_search_filter_and_sort(open_shared_page, share_path):
    response = open_shared_page(q="miles", format="vinyl", sort="title")

    assert (
        find_link(response, "Next page") == f"{share_path}?q=miles&format=vinyl&sort=title&page=2"
    )


@pytest.mark.parametrize("album_id", ["plain", "desktop/12 #3?", "日本"])
def test_album_links_back_to_the_same_list(add_album, anonymous_client, share_path, album_id):
    add_album(id=album_id)
    list_url = f"{share_path}?sort=title"
    album_url = re.search(r'class="album" href="([^"]+)"', anonymous_client.get(list_url).text)[1]

    assert find_link(anonymous_client.get(album_url), "Back to the Collection") == list_url
