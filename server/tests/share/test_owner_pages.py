import pytest

from gatefold.auth.rate_limits import MAX_SIGN_INS_PER_MINUTE
from tests.api_client import PASSWORD
from tests.web.browser import find_texts, sign_in_owner, submit_form

FAILED_PASSWORD_COUNT = 10


@pytest.mark.parametrize("path", ["/my", "/my/albums/album", "/my/covers/key"])
def test_pages_require_a_sign_in(anonymous_client, path):
    assert anonymous_client.get(path).location == "/my/sign-in"


def test_owner_sees_the_list_with_sharing_off(add_album, owner_browser):
    add_album(title="Blue Train")

    assert find_texts(owner_browser.get("/my"), "album-title") == ["Blue Train"]


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"notes": "Six-eye label"}, "Six-eye label"),
        ({"rating": 4}, "4 of 5 stars"),
        ({"mediaGrade": "VG+"}, "VG+"),
        ({"storageLocation": "Shelf B2"}, "Shelf B2"),
        ({"purchasePrice": "12.5"}, "$12.50"),
        ({"purchasePrice": "0"}, "$0.00"),
        ({"maxPrice": "3000", "currency": "JPY"}, "¥3,000"),
        ({"purchaseDate": "2026-03-04"}, "Mar 4, 2026"),
    ],
)
def test_owner_sees_personal_fields(add_album, owner_browser, fields, expected_text):
    add_album(id="album", **fields)

    assert expected_text in owner_browser.get("/my/albums/album").text


def test_sign_in_ignores_the_case_and_outer_spaces_of_the_email(anonymous_client, client):
    assert sign_in_owner(anonymous_client, f" {client.email.upper()} ").location == "/my"


def test_wrong_password_shows_an_error(anonymous_client, client):
    response = sign_in_owner(anonymous_client, client.email, "wrong")

    assert find_texts(response, "field-error") == ["That email and password don’t match."]


@pytest.mark.parametrize(("excess", "expected_status"), [(-1, 303), (0, 429)])
def test_failed_sign_in_limit(anonymous_client, client, excess, expected_status):
    for _ in range(FAILED_PASSWORD_COUNT + excess):
        sign_in_owner(anonymous_client, client.email, "wrong")

    assert sign_in_owner(anonymous_client, client.email).status_code == expected_status


def test_failed_api_logins_count_against_the_web_sign_in(anonymous_client, client):
    for _ in range(FAILED_PASSWORD_COUNT):
        client.post("/auth/login", json={"email": client.email, "password": "wrong"})

    assert sign_in_owner(anonymous_client, client.email).status_code == 429


def test_sign_in_rate_limit(anonymous_client, client):
    status_codes = [
        sign_in_owner(anonymous_client, client.email).status_code
        for _ in range(MAX_SIGN_INS_PER_MINUTE + 1)
    ]

    assert status_codes == [303] * MAX_SIGN_INS_PER_MINUTE + [429]


def test_sign_in_over_https_needs_no_referrer(anonymous_client, client):
    sign_in_url = "https://localhost/my/sign-in"

    response = submit_form(anonymous_client, sign_in_url, email=client.email, password=PASSWORD)

    assert response.location == "/my"


def test_cookie_does_not_authenticate_the_api(owner_browser):
    assert owner_browser.get("/account").status_code == 401


def test_sign_out_revokes_a_copy_of_the_cookie(anonymous_client, owner_browser):
    cookie = owner_browser.get_cookie("gatefold_session")
    anonymous_client.set_cookie(cookie.key, cookie.value)

    submit_form(owner_browser, "/my", "/my/sign-out")

    assert anonymous_client.get("/my").location == "/my/sign-in"


def test_password_change_ends_the_web_session(client, owner_browser):
    client.post("/account/password", json={"currentPassword": PASSWORD, "newPassword": "a" * 20})

    assert owner_browser.get("/my").location == "/my/sign-in"


def test_deletion_page_resumes_after_sign_in(anonymous_client, client):
    sign_in_path = anonymous_client.get("/my/delete-account").location

    response = submit_form(anonymous_client, sign_in_path, email=client.email, password=PASSWORD)

    assert response.location == "/my/delete-account"


def test_deletion_erases_the_account(client, owner_browser, open_shared_page):
    submit_form(owner_browser, "/my/delete-account", password=PASSWORD)

    assert (client.get("/account").status_code, open_shared_page().status_code) == (401, 404)


def test_deletion_requires_the_password(client, owner_browser):
    submit_form(owner_browser, "/my/delete-account", password="wrong")

    assert client.get("/account").status_code == 200


def test_deletion_requires_a_csrf_token(client, owner_browser):
    response = owner_browser.post("/my/delete-account", data={"password": PASSWORD})

    assert (response.status_code, client.get("/account").status_code) == (400, 200)


@pytest.mark.parametrize(("excess", "expected_status"), [(-1, 303), (0, 429)])
def test_failed_deletion_limit(owner_browser, excess, expected_status):
    for _ in range(FAILED_PASSWORD_COUNT + excess):
        submit_form(owner_browser, "/my/delete-account", password="wrong")

    response = submit_form(owner_browser, "/my/delete-account", password=PASSWORD)

    assert response.status_code == expected_status
