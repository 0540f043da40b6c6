import re

import pytest


def test_unknown_path_is_a_page_for_a_browser(anonymous_client):
    response = anonymous_client.get("/unknown", headers={"Accept": "text/html,*/*;q=0.8"})

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_unknown_path_is_json_for_other_clients(anonymous_client):
    response = anonymous_client.get("/unknown", headers={"Accept": "*/*"})

    assert response.json["error"]["code"] == "not_found"


def test_server_serves_every_asset_of_the_front_page(anonymous_client):
    asset_paths = re.findall(r'<link [^>]*href="([^"]+)"', anonymous_client.get("/").text)

    media_types = {anonymous_client.get(path, buffered=True).mimetype for path in asset_paths}

    assert media_types == {"image/svg+xml", "font/ttf", "text/css"}


@pytest.mark.parametrize("scheme", ["http", "https"])
def test_cookie_is_secure_when_pages_use_https(create_test_app, scheme):
    browser = create_test_app(public_url=f"{scheme}://gatefold.example").test_client()

    browser.get("/my/sign-in")

    assert browser.get_cookie("gatefold_session").secure == (scheme == "https")


def test_database_outage_is_a_page(create_test_app, database_url):
    browser = create_test_app(database_url=f"{database_url}_absent").test_client()

    response = browser.get("/s/abc")

    assert (response.status_code, response.mimetype) == (503, "text/html")
