import pytest
from pydantic import ValidationError

from gatefold import create_app


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_missing_required_setting_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [("public_url", "gatefold.example"), ("cover_url_template", "https://covers.example/1.jpg")],
)
def test_invalid_setting_is_named(create_test_app, name, value):
    with pytest.raises(ValidationError, match=name.upper()):
        create_test_app(**{name: value})


def test_production_app_has_no_dev_route(app):
    assert [rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev")] == []


def test_production_app_allows_no_other_origin(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers
