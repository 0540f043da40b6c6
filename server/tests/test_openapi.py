"""Checks of openapi.json, and generated requests against every operation in it."""

import json
import os
import re
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.server.fake_receipt_verifier import FakeReceiptVerifier
from gatefold.config import SERVER_DIRECTORY
from tests.factories import build_album

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
EXAMPLES_PER_OPERATION = int(os.environ.get("FUZZ_EXAMPLES", "10"))
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
AUTHENTICATED_OPERATIONS = [
    (method, path)
    for method, path in OPERATIONS
    if {} not in DOCUMENT["paths"][path][method].get("security", [{}])
]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def app(create_test_app):
    return create_test_app(receipt_verifier=FakeReceiptVerifier(), ratelimit_enabled=False)


def test_committed_document_is_current(anonymous_client):
    assert anonymous_client.get("/openapi.json").json == DOCUMENT


def test_no_model_is_published_as_a_bare_object():
    """APIFlask does that, silently, for a model whose schema it cannot generate."""
    schemas = DOCUMENT["components"]["schemas"]

    assert [name for name, model in schemas.items() if model.keys() <= {"type", "title"}] == []


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_OPERATIONS)
def test_operation_requires_credentials(anonymous_client, method, path):
    url = re.sub(r"{\w+}", str(uuid4()), path)

    assert anonymous_client.open(url, method=method).status_code == 401


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_requests_get_documented_responses(app, create_client, method, path):
    operation = schemathesis.openapi.from_wsgi("/openapi.json", app)[path][method]

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    def check_response(case):
        # Each request gets its own account, because some operations revoke the token.
        client = create_client()
        if path == "/sync/pull":
            client.push_albums([build_album()])
        case.headers["Authorization"] = f"Bearer {client.token}"

        case.call_and_validate(checks=CHECKS)

    check_response()
