import pytest

from gatefold.catalog.storage import save_releases


@pytest.fixture
def add_releases(session):
    def save_and_commit(*releases):
        save_releases(session, releases)
        session.commit()

    return save_and_commit


@pytest.fixture
def fetch_page(anonymous_client):
    def fetch_json(**parameters):
        response = anonymous_client.get("/lookup", query_string=parameters)
        assert response.status_code == 200, response.json
        return response.json

    return fetch_json


@pytest.fixture
def fetch_values(fetch_page):
    """Return a function that lists one field of each result on a lookup's first page."""

    def fetch_field(field, /, **parameters):
        return [result[field] for result in fetch_page(**parameters)["results"]]

    return fetch_field
