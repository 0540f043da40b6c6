"""Checks of openapi.json, and generated requests against every operation in it."""

import json
import os
import re
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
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
EXAMPLES_PER_OPERATION = int(os.environ.get("FUZZ_EXAMPLES", "15"))
AUTHENTICATED_OPERATIONS = [
    (method, path)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if {} not in operation.get("security", [{}])
]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.pytest.from_fixture("served_schema")


@pytest.fixture
def app(create_test_app):
    return create_test_app(receipt_verifier=FakeReceiptVerifier(), ratelimit_enabled=False)


@pytest.fixture
def served_schema(app):
    return schemathesis.openapi.from_wsgi("/openapi.json", app)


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


@schema.parametrize()
@settings(
    max_examples=EXAMPLES_PER_OPERATION,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, create_client):
    # Each request gets its own account, because some operations revoke the token.
    client = create_client()
    if case.path == "/sync/pull":
        client.push_albums([build_album()])

    case.call_and_validate(headers={"Authorization": f"Bearer {client.token}"}, checks=CHECKS)
