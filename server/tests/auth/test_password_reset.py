import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select, update

from gatefold.auth.models import PasswordResetCode

NEW_PASSWORD = "a new password"


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, email=None):
    body = {"email": email or client.email, "code": code, "password": NEW_PASSWORD}
    return client.application.test_client().post("/auth/password-reset/confirm", json=body)


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, mailer):
    request_reset(client, client.email)
    return re.search(r"\b\d{6}\b", mailer.find_last_mail(client.email).body)[0]


def test_code_sets_the_new_password(client, code):
    confirm_reset(client, code)

    response = client.post("/auth/login", json={"email": client.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_reset_replaces_the_existing_tokens(client, code):
    token = confirm_reset(client, code).json["token"]

    assert client.get("/account").status_code == 401
    assert client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_code_is_stored_hashed(code, session):
    assert re.fullmatch("[0-9a-f]{64}", session.scalar(select(PasswordResetCode.code_hash)))


def test_code_works_once_among_concurrent_requests(client, code):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(confirm_reset, [client] * 4, [code] * 4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_minutes", "status_code"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(client, code, session, age_minutes, status_code):
    expires_at = PasswordResetCode.expires_at - timedelta(minutes=age_minutes)
    session.execute(update(PasswordResetCode).values(expires_at=expires_at))
    session.commit()

    assert confirm_reset(client, code).status_code == status_code


@pytest.mark.parametrize(("failure_count", "status_code"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, failure_count, status_code):
    for _ in range(failure_count):
        confirm_reset(client, get_other_code(code))

    assert confirm_reset(client, code).status_code == status_code


def test_code_does_not_reset_another_account(create_client, code):
    assert confirm_reset(create_client(), code).status_code == 400


def test_request_for_an_unknown_email_looks_the_same(client):
    known, unknown = request_reset(client, client.email), request_reset(client, "x@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_unknown_email_receives_no_mail(anonymous_client, mailer):
    request_reset(anonymous_client, "x@example.com")

    assert mailer.mails == []


def test_confirmation_for_an_unknown_email_looks_like_a_wrong_code(client, code):
    unknown_email = confirm_reset(client, code, "x@example.com")

    assert unknown_email.json == confirm_reset(client, get_other_code(code)).json


def test_failed_delivery_is_retried(client, create_test_app):
    mailer = Mock(**{"send_mail.side_effect": [ConnectionRefusedError, None]})

    request_reset(create_test_app(mailer=mailer).test_client(), client.email)

    assert mailer.send_mail.call_count == 2


def test_server_without_smtp_names_the_missing_setting(create_test_app):
    response = request_reset(create_test_app(mailer=None).test_client(), "x@example.com")

    assert "SMTP_HOST" in response.json["error"]["message"]
