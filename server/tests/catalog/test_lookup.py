import pytest

from gatefold.catalog.release import Track
from tests.catalog.factories import build_pressings, build_release

BARCODE = "0074646493526"


def test_result_has_every_field_with_null_for_unknown_values(add_releases, fetch_page):
    track = Track(1, 1, "So What", 562, "A1")
    add_releases(build_release(source_id="abc", barcode=BARCODE, genre="Jazz", tracks=(track,)))

    [result] = fetch_page(barcode=BARCODE)["results"]

    assert result == {
        "sourceId": "abc",
        "artist": "Miles Davis",
        "title": "Kind of Blue",
        "format": "cd",
        "label": None,
        "releaseYear": None,
        "genre": "Jazz",
        "coverUrl": None,
        "barcode": BARCODE,
        "catalogNumber": None,
        "country": None,
        "edition": None,
        "tracks": [
            {
                "disc": 1,
                "position": 1,
                "title": "So What",
                "lengthSec": 562,
                "printedNumber": "A1",
                "artist": None,
            }
        ],
    }


def test_normalizes_the_requested_barcode(add_releases, fetch_values):
    add_releases(build_release(barcode=BARCODE), build_release())

    assert fetch_values("barcode", barcode="0 7464-64935-2 6") == [BARCODE]


def test_lists_official_pressings_of_a_barcode_first_and_by_year(add_releases, fetch_values):
    add_releases(
        build_release(source_id="bootleg", barcode=BARCODE, release_year=1990, is_official=False),
        build_release(source_id="undated", barcode=BARCODE),
        build_release(source_id="later", barcode=BARCODE, release_year=2009),
        build_release(source_id="original", barcode=BARCODE, release_year=1997),
    )

    assert fetch_values("sourceId", barcode=BARCODE) == ["original", "later", "undated", "bootleg"]


@pytest.mark.parametrize(
    "parameters", [{"barcode": BARCODE}, {"catalogNumber": "CL 1"}, {"artist": "Nobody"}]
)
def test_no_match_is_an_empty_page(add_releases, fetch_page, parameters):
    add_releases(build_release())

    assert fetch_page(**parameters) == {"results": [], "nextOffset": None}


@pytest.mark.parametrize("text", ["CDP 7912682", "cdp-791268-2", "CDP7912682", "CD-FA 3223"])
def test_finds_any_catalog_number_of_a_release_in_any_spelling(add_releases, fetch_values, text):
    add_releases(
        build_release(catalog_numbers=("CDP 79 1268 2", "CDFA3223")),
        build_release(catalog_numbers=("CDP 79 1268 21",)),
    )

    assert fetch_values("catalogNumber", catalogNumber=text) == ["CDP 79 1268 2"]


def test_artist_narrows_a_catalog_number(add_releases, fetch_values):
    add_releases(
        build_release("The Beatles", "Help!", catalog_numbers=("1255",)),
        build_release("Sun Ra", "Lanquidity", catalog_numbers=("1255",)),
    )

    assert fetch_values("title", catalogNumber="1255", artist="Beatles, The") == ["Help!"]


EQUIVALENT_QUERIES = [{"barcode": BARCODE}, {"catalogNumber": "CL 1355"}, {"artist": "Miles Davis"}]


@pytest.mark.parametrize("parameters", EQUIVALENT_QUERIES)
def test_filters_by_format(add_releases, fetch_values, parameters):
    fields = {"barcode": BARCODE, "catalog_numbers": ("CL 1355",)}
    add_releases(build_release(format="cd", **fields), build_release(format="vinyl", **fields))

    assert fetch_values("format", format="vinyl", **parameters) == ["vinyl"]


@pytest.mark.parametrize("parameters", EQUIVALENT_QUERIES)
def test_next_offset_is_null_on_a_full_last_page(add_releases, fetch_page, parameters):
    fields = {"barcode": BARCODE, "catalog_numbers": ("CL 1355",)}
    add_releases(*build_pressings("Miles Davis", "Kind of Blue", 40, **fields))

    pages = [fetch_page(**parameters), fetch_page(**parameters, offset=20)]

    assert [(len(page["results"]), page["nextOffset"]) for page in pages] == [(20, 20), (20, None)]


@pytest.mark.parametrize(
    ("cover_url", "template", "expected"),
    [
        (None, "https://covers.example/{sourceId}/front", "https://covers.example/a%2F1/front"),
        (None, "/covers/{sourceId}.png", "http://localhost/covers/a%2F1.png"),
        ("https://own.example/1.jpg", "/covers/{sourceId}.png", "https://own.example/1.jpg"),
    ],
)
def test_cover_url_is_the_stored_one_or_else_the_template(
    add_releases, create_test_app, cover_url, template, expected
):
    add_releases(build_release(source_id="a/1", barcode=BARCODE, cover_url=cover_url))
    client = create_test_app(cover_url_template=template).test_client()

    assert client.get(f"/lookup?barcode={BARCODE}").json["results"][0]["coverUrl"] == expected


@pytest.mark.parametrize(
    ("parameters", "expected_message"),
    [
        ({}, "is required"),
        ({"artist": " ", "format": "cd"}, "is required"),
        ({"barcode": "12345"}, "8, 12 or 13 digits"),
        ({"barcode": "074646493527"}, "wrong check digit"),
        ({"title": "a" * 201}, "at most 200 characters"),
        ({"title": "Blue", "format": "cassette"}, "'cd' or 'vinyl'"),
        ({"title": "Blue", "offset": -1}, "greater than or equal to 0"),
        ({"title": "Blue", "offset": 5_001}, "less than or equal to 5000"),
    ],
)
def test_rejects_an_invalid_query_with_its_cause(anonymous_client, parameters, expected_message):
    response = anonymous_client.get("/lookup", query_string=parameters)

    assert response.status_code == 422
    assert expected_message in response.json["error"]["message"]


def test_limits_an_address_to_600_lookups_a_minute(anonymous_client):
    responses = [anonymous_client.get("/lookup") for _ in range(601)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
    assert "Retry-After" in responses[-1].headers
