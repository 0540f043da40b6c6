from io import BytesIO

import pytest

from gatefold.config import MEGABYTE


@pytest.mark.parametrize(
    ("body", "status_code", "code"),
    [
        pytest.param(b"", 400, "bad_request", id="empty"),
        pytest.param(b'{"email": ', 400, "bad_request", id="truncated"),
        pytest.param(b'{"email": "\xff"}', 400, "bad_request", id="not UTF-8"),
        pytest.param(b"[" * 100_000, 400, "bad_request", id="deeply nested"),
        pytest.param(
            b'{"email": %b}' % (b"[" * 1000 + b"]" * 1000),
            422,
            "validation_failed",
            id="deeply nested email",
        ),
        pytest.param(b"[]", 422, "validation_failed", id="array"),
        pytest.param(b" " * (MEGABYTE + 1), 413, "request_too_large", id="too large"),
    ],
)
def test_malformed_body_gets_the_error_shape(anonymous_client, body, status_code, code):
    response = anonymous_client.post("/auth/login", data=body)

    assert (response.status_code, response.json["error"]["code"]) == (status_code, code)


def test_chunked_body_past_the_limit_is_refused_as_too_large(anonymous_client):
    response = anonymous_client.post(
        "/auth/login",
        input_stream=BytesIO(b'"%b"' % (b"a" * MEGABYTE)),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413


def test_body_may_start_with_a_byte_order_mark(client):
    assert client.post("/sync/push", data='{"albums": []}'.encode("utf-8-sig")).status_code == 200


def test_validation_error_lists_each_field(anonymous_client):
    assert anonymous_client.post("/auth/signup", json={"email": "ada"}).json == {
        "error": {
            "code": "validation_failed",
            "message": "email: Enter a valid email address; password: Field required",
            "fields": {"email": ["Enter a valid email address."], "password": ["Field required"]},
        }
    }


def test_wrong_method_lists_the_allowed_ones(anonymous_client):
    response = anonymous_client.get("/sync/push")

    assert response.json["error"]["code"] == "method_not_allowed"
    assert "POST" in response.allow


def test_unexpected_exception_reveals_no_detail(create_test_app):
    app = create_test_app()
    app.testing = False

    @app.get("/failure")
    def raise_error():
        raise RuntimeError("private detail")

    response = app.test_client().get("/failure")

    assert response.json["error"]["code"] == "internal_server_error"
    assert "private detail" not in response.text
