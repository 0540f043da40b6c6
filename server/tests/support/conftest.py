import secrets

import pytest


@pytest.fixture
def create_device(app):
    """Return a factory of signed-out clients, each with its own device token."""

    def create():
        device = app.test_client()
        device.token = device.environ_base["HTTP_X_DEVICE_TOKEN"] = secrets.token_urlsafe()
        return device

    return create


@pytest.fixture
def device(create_device):
    return create_device()
