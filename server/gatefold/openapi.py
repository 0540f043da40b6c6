"""Settings of the generated OpenAPI document."""

from typing import Any

from apiflask import APIFlask

from gatefold.errors import ErrorResponse

SCHEMA_REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def complete_document(document: Any) -> Any:
    """Declare the error shape on every operation, and mark request bodies as required."""
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_REFERENCE_TEMPLATE)
    document["components"]["schemas"].update(error_schema.pop("$defs"), ErrorResponse=error_schema)
    reference = {"$ref": SCHEMA_REFERENCE_TEMPLATE.format(model="ErrorResponse")}
    content = {"application/json": {"schema": reference}}
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["4XX"] = {"description": "Client error", "content": content}
            operation["responses"]["5XX"] = {"description": "Server error", "content": content}
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={
            "BearerAuth": {"type": "http", "scheme": "bearer"},
            "DeviceToken": {"type": "apiKey", "in": "header", "name": "X-Device-Token"},
        },
    )
    app.spec_processor(complete_document)
