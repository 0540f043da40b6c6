import pytest

from tests.api_client import PASSWORD


def log_in(client, password=PASSWORD, address="192.0.2.1", email=None):
    body = {"email": email or client.email, "password": password}
    return client.post("/auth/login", json=body, headers={"X-Forwarded-For": address})


@pytest.fixture
def settings():
    return {"trusted_proxy_count": 1}


@pytest.fixture
def app(create_test_app, settings):
    return create_test_app(**settings)


@pytest.fixture
def limited_client(client):
    """A client whose address has used up its logins."""
    assert [log_in(client).status_code for _ in range(20)] == [200] * 20
    return client


def test_limited_login_names_the_limit_and_the_wait(limited_client):
    response = log_in(limited_client)

    assert response.status_code == 429
    assert "20 per 1 minute" in response.json["error"]["message"]
    assert int(response.headers["Retry-After"]) > 0


def test_each_address_behind_the_proxy_has_its_own_limit(limited_client):
    assert log_in(limited_client, address="192.0.2.2").status_code == 200


def test_address_that_the_client_prepends_is_ignored(limited_client):
    assert log_in(limited_client, address="192.0.2.2, 192.0.2.1").status_code == 429


@pytest.mark.parametrize("settings", [{}])
def test_forwarded_address_is_ignored_without_a_trusted_proxy(limited_client):
    assert log_in(limited_client, address="192.0.2.2").status_code == 429


@pytest.mark.parametrize("settings", [{"ratelimit_enabled": False}])
def test_limits_can_be_disabled(limited_client):
    assert log_in(limited_client).status_code == 200


def test_failed_logins_are_limited_per_email_across_addresses(client):
    responses = [
        log_in(client, "wrong", f"192.0.2.{index}", " " * index + client.email.upper())
        for index in range(11)
    ]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


def test_wrong_passwords_of_a_signed_in_account_are_limited(client):
    responses = [client.delete("/account", json={"password": "wrong"}) for _ in range(11)]

    assert [response.status_code for response in responses] == [403] * 10 + [429]


def test_reset_mails_are_limited_per_email_across_addresses(client):
    responses = [
        client.post(
            "/auth/password-reset",
            json={"email": client.email},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(6)
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
