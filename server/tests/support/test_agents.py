import pytest

from gatefold.support.commands import MIN_PASSWORD_LENGTH
from tests.api_client import PASSWORD
from tests.support.actions import AGENT_EMAIL, sign_in_agent
from tests.web.browser import sign_in_owner, submit_form


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["support", *arguments])


def can_open_inbox(browser):
    return browser.get("/inbox").status_code == 200


def test_created_agent_can_open_the_inbox(run_command, anonymous_client):
    run_command("create-agent", AGENT_EMAIL.upper(), "--password", PASSWORD)

    sign_in_agent(anonymous_client)

    assert can_open_inbox(anonymous_client)


@pytest.mark.parametrize(("excess", "expected_exit_code"), [(0, 0), (-1, 2)])
def test_password_length_limit(run_command, excess, expected_exit_code):
    password = "a" * (MIN_PASSWORD_LENGTH + excess)

    result = run_command("create-agent", AGENT_EMAIL, "--password", password)

    assert result.exit_code == expected_exit_code


def test_invalid_email_is_refused(run_command):
    assert "valid email" in run_command("create-agent", "agent", "--password", PASSWORD).output


def test_password_reset_ends_the_agents_sessions(run_command, agent_browser):
    run_command("create-agent", AGENT_EMAIL, "--password", "another long password")

    assert not can_open_inbox(agent_browser)


def test_deleted_agent_loses_access(run_command, agent_browser):
    run_command("delete-agent", AGENT_EMAIL)

    assert not can_open_inbox(agent_browser)


def test_sign_out_ends_the_session(agent_browser):
    submit_form(agent_browser, "/inbox", "/inbox/sign-out")

    assert not can_open_inbox(agent_browser)


@pytest.mark.usefixtures("agent_browser")
def test_wrong_password_does_not_open_the_inbox(anonymous_client):
    sign_in_agent(anonymous_client, password="wrong")

    assert not can_open_inbox(anonymous_client)


def test_collector_cannot_sign_in_as_an_agent(anonymous_client, client):
    sign_in_agent(anonymous_client, client.email)

    assert not can_open_inbox(anonymous_client)


@pytest.mark.parametrize("path", ["/inbox", "/inbox/1"])
def test_signed_in_collector_cannot_read_the_inbox(client, path):
    sign_in_owner(client, client.email)

    assert client.get(path).location == "/inbox/sign-in"


@pytest.mark.parametrize("path", ["/inbox/1", "/inbox/1/status"])
def test_signed_in_collector_cannot_write_to_the_inbox(client, path):
    sign_in_owner(client, client.email)

    assert submit_form(client, "/my", path).location == "/inbox/sign-in"


def test_agent_cannot_see_the_collection_of_the_same_email(agent_browser, create_client):
    create_client(AGENT_EMAIL)

    assert agent_browser.get("/my").location == "/my/sign-in"
    assert agent_browser.get("/sync/pull").status_code == 401
