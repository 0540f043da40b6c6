import pytest

from tests.factories import build_album, build_image, build_track, edit_album
from tests.web.browser import MARKUP, find_texts

PRIVATE_FIELDS = {
    "notes": "Private note",
    "rating": 4,
    "mediaGrade": "VG+",
    "sleeveGrade": "G+",
    "storageLocation": "Private shelf",
    "purchaseDate": "2021-03-04",
    "purchaseStore": "Private store",
    "purchasePrice": "731.25",
    "maxPrice": "912.75",
    "currency": "CHF",
    "barcode": "074646493526",
    "sourceId": "private-source",
    "addedAt": "2019-05-06T07:08:09.000Z",
}
TEXT_FIELDS = [
    *("artist", "title", "label", "genre", "catalogNumber", "country", "edition"),
    *("notes", "storageLocation", "purchaseStore"),
]

each_page = pytest.mark.parametrize("path", ["", "/albums/album"])


@each_page
def test_private_fields_do_not_change_a_shared_page(client, add_album, open_shared_page, path):
    album = add_album(id="album")
    expected_html = open_shared_page(path).text

    add_album(**edit_album(album, **PRIVATE_FIELDS))

    assert "Kind of Blue" in expected_html
    assert open_shared_page(path).text == expected_html


@each_page
def test_shared_page_omits_the_email(client, add_album, open_shared_page, path):
    add_album(id="album")

    assert client.email not in open_shared_page(path).text


def test_owner_sees_the_public_version_of_their_link(add_album, owner_browser, share_path):
    add_album(id="album", **PRIVATE_FIELDS)

    assert "Private" not in owner_browser.get(f"{share_path}/albums/album").text


@pytest.mark.parametrize("search", ["private", "731", "074646493526", "2021", "vg"])
def test_search_ignores_private_fields(add_album, open_shared_page, search):
    add_album(**PRIVATE_FIELDS)

    assert find_texts(open_shared_page(q=search), "album-title") == []


@pytest.mark.parametrize("sort", ["rating", "purchasePrice", "added_at"])
def test_sort_ignores_private_fields(add_album, open_shared_page, sort):
    add_album(artist="B", **PRIVATE_FIELDS)
    add_album(artist="A")

    assert open_shared_page(sort=sort).text == open_shared_page().text


@each_page
@pytest.mark.parametrize("fields", [{"deleted": True}, {"originalAlbumId": "original"}])
def test_deleted_albums_and_conflict_copies_are_hidden(add_album, open_shared_page, path, fields):
    expected_html = open_shared_page(path).text

    add_album(id="album", **fields)

    assert open_shared_page(path).text == expected_html


@each_page
def test_albums_of_other_accounts_are_hidden(create_client, open_shared_page, path):
    expected_html = open_shared_page(path).text

    create_client().push_albums([build_album(id="album")])

    assert open_shared_page(path).text == expected_html


@each_page
@pytest.mark.parametrize("is_shared", [True, False])
def test_markup_in_album_fields_stays_text(add_album, owner_browser, share_path, path, is_shared):
    track = build_track(title=MARKUP, artist=MARKUP, printedNumber=MARKUP)
    cover_url = f"https://covers.example/{MARKUP}"
    add_album(id="album", tracks=[track], coverUrl=cover_url, **dict.fromkeys(TEXT_FIELDS, MARKUP))

    html = owner_browser.get((share_path if is_shared else "/my") + path).text

    assert "&lt;b id=injected&gt;" in html
    assert "<b id=injected>" not in html


def test_markup_in_the_search_stays_text(add_album, open_shared_page):
    add_album(title=MARKUP)

    assert "<b id=injected>" not in open_shared_page(q=MARKUP).text


@each_page
@pytest.mark.parametrize("cover_url", ["javascript:void(0)", "data:image/png,a", "//a.example/a"])
def test_cover_url_that_is_not_http_is_omitted(add_album, open_shared_page, path, cover_url):
    add_album(id="album", coverUrl=cover_url)

    assert cover_url not in open_shared_page(path).text


@pytest.fixture
def cover_key(client):
    return client.upload_cover(build_image())


def test_custom_cover_is_served_through_the_slug(add_album, open_shared_page, cover_key):
    add_album(customCoverKey=cover_key)

    with open_shared_page(f"/covers/{cover_key}") as response:
        assert (response.mimetype, response.headers["Cache-Control"]) == ("image/jpeg", "no-store")


def test_custom_cover_stops_with_the_link(client, add_album, open_shared_page, cover_key):
    add_album(customCoverKey=cover_key)

    client.delete("/share")

    assert open_shared_page(f"/covers/{cover_key}").status_code == 404


@pytest.mark.parametrize("changes", [{"deleted": True}, {"customCoverKey": None}])
def test_custom_cover_stops_once_unlisted(add_album, open_shared_page, cover_key, changes):
    album = add_album(customCoverKey=cover_key)

    add_album(**edit_album(album, **changes))

    assert open_shared_page(f"/covers/{cover_key}").status_code == 404


def test_cover_of_another_account_is_not_served(create_client, add_album, open_shared_page):
    other_key = create_client().upload_cover(build_image())
    add_album(customCoverKey=other_key)

    assert open_shared_page(f"/covers/{other_key}").status_code == 404


@pytest.mark.parametrize("path", ["", "/albums/missing", "/covers/missing", "0"])
def test_shared_responses_have_the_security_headers(open_shared_page, path):
    response = open_shared_page(path)

    assert response.content_security_policy.default_src == "'none'"
    assert response.content_security_policy.script_src is None
    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert "noindex" in response.headers["X-Robots-Tag"]


def test_shared_page_sets_no_cookie(open_shared_page):
    assert "Set-Cookie" not in open_shared_page().headers
