import pytest
from sqlalchemy import func, select

from gatefold.auth.models import AccessToken, Account
from gatefold.auth.tokens import hash_token
from gatefold.config import get_settings
from gatefold.database import Base
from tests.api_client import PASSWORD
from tests.factories import build_album, build_image

EMAIL = "ada@example.com"


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return client.post("/account/password", json=body)


def test_signup_returns_a_token_of_the_new_account(anonymous_client):
    body = sign_up(anonymous_client).json

    response = anonymous_client.get(
        "/account", headers={"Authorization": f"Bearer {body['token']}"}
    )

    assert response.json == {
        "userId": body["account"]["userId"],
        "email": EMAIL,
        "shareEnabled": False,
        "shareSlug": None,
        "shareUrl": None,
        "unlocked": False,
    }


def test_signup_stores_the_password_hashed(anonymous_client, session):
    sign_up(anonymous_client)

    assert session.scalar(select(Account.password_hash)).startswith("scrypt:")


def test_token_is_stored_hashed(client, session):
    assert (
        session.scalar(select(AccessToken.token_hash)) == hash_token(client.token) != client.token
    )


def test_signup_refuses_a_taken_email_in_another_case(anonymous_client, client):
    response = sign_up(anonymous_client, f" {client.email.upper()} ")

    assert (response.status_code, response.json["error"]["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    "email",
    ["", "ada", "ada@example", "a b@example.com", "a@b.co\nBcc: c@d.co", "a\0@b.co", "\ud800@b.co"],
    ids=ascii,
)
def test_signup_refuses_an_invalid_email(anonymous_client, email):
    assert list(sign_up(anonymous_client, email).json["error"]["fields"]) == ["email"]


@pytest.mark.parametrize(("length", "status_code"), [(7, 422), (8, 200), (200, 200), (201, 422)])
def test_password_length_counts_code_points(anonymous_client, length, status_code):
    assert sign_up(anonymous_client, password="🎷" * length).status_code == status_code


def test_login_ignores_case_and_outer_spaces_of_the_email(anonymous_client, client):
    response = log_in(anonymous_client, f"  {client.email.upper()} ")

    assert response.json["account"]["userId"] == str(client.account_id)


def test_login_accepts_another_unicode_form_of_the_password(anonymous_client):
    sign_up(anonymous_client, password="Bj\u00f6rk 1997")

    assert log_in(anonymous_client, password="Bjo\u0308rk 1997").status_code == 200


def test_login_treats_a_wrong_password_like_an_unknown_email(anonymous_client, client):
    wrong_password = log_in(anonymous_client, client.email, "wrong password")
    unknown_email = log_in(anonymous_client, "nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_email.json)


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a=b", "Basic YTpi"])
def test_invalid_authorization_is_refused(anonymous_client, header):
    response = anonymous_client.get("/account", headers={"Authorization": header})

    assert (response.status_code, response.json["error"]["code"]) == (401, "unauthorized")


def test_session_cookie_does_not_authenticate(anonymous_client, client):
    with anonymous_client.session_transaction() as cookie_session:
        cookie_session["_user_id"] = str(client.account_id)

    assert anonymous_client.get("/account").status_code == 401


def test_account_reports_its_share_link(client, session):
    session.get(Account, client.account_id).share_slug = "abc"
    session.commit()

    account = client.get("/account").json

    assert (account["shareEnabled"], account["shareUrl"]) == (True, "http://localhost/s/abc")


def test_logout_revokes_only_its_own_token(client, second_device):
    client.post("/auth/logout")

    assert client.get("/account").status_code == 401
    assert second_device.get("/account").status_code == 200


def test_password_change_replaces_the_password(client):
    change_password(client)

    assert log_in(client, client.email).status_code == 401
    assert log_in(client, client.email, "a new password").status_code == 200


def test_password_change_revokes_only_the_other_tokens(client, second_device, create_client):
    other_account = create_client()

    change_password(client)

    statuses = [each.get("/account").status_code for each in (client, second_device, other_account)]
    assert statuses == [200, 401, 200]


def test_password_change_requires_the_current_password(client):
    assert change_password(client, "wrong password").status_code == 403
    assert log_in(client, client.email).status_code == 200


def test_deletion_requires_the_password(client):
    assert client.delete("/account", json={"password": "wrong password"}).status_code == 403
    assert client.get("/account").status_code == 200


def test_deletion_erases_every_row_of_the_account(client, session):
    client.push_albums([build_album(customCoverKey=client.upload_cover(build_image()))])
    client.pull_albums()
    client.post("/auth/password-reset", json={"email": client.email})

    client.delete("/account", json={"password": PASSWORD})

    populated_tables = [
        table.name
        for table in Base.metadata.sorted_tables
        if session.scalar(select(func.count()).select_from(table))
    ]
    assert populated_tables == ["sync_epoch"]


def test_deletion_erases_the_cover_files(app, client):
    client.upload_cover(build_image())

    client.delete("/account", json={"password": PASSWORD})

    assert list(get_settings(app).media_directory.rglob("*.jpg")) == []


def test_deletion_leaves_other_accounts_intact(client, create_client):
    other_client = create_client()
    key = other_client.upload_cover(build_image())
    album = build_album(customCoverKey=key)
    other_client.push_albums([album])
    client.upload_cover(build_image())

    client.delete("/account", json={"password": PASSWORD})

    assert other_client.pull_albums() == [album]
    assert other_client.get(f"/media/{key}").status_code == 200
