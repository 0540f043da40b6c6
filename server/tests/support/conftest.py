import secrets

import pytest

from gatefold.support.models import Agent
from tests.conftest import PASSWORD_HASH
from tests.support.actions import AGENT_EMAIL, sign_in_agent


@pytest.fixture
def create_device(app):
    """Return a factory of signed-out clients, each with its own device token."""

    def create_device_client():
        device = app.test_client()
        device.token = device.environ_base["HTTP_X_DEVICE_TOKEN"] = secrets.token_urlsafe()
        return device

    return create_device_client


@pytest.fixture
def device(create_device):
    return create_device()


@pytest.fixture
def agent_browser(app, session):
    session.add(Agent(email=AGENT_EMAIL, password_hash=PASSWORD_HASH))
    session.commit()
    browser = app.test_client()
    sign_in_agent(browser)
    return browser
