"""JSON bodies of requests and responses."""

from typing import Any, NoReturn

import orjson
from flask import Request, Response
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge


def build_json_response(document: object) -> Response:
    """Serialize a large body that already has the API's form, without its response model."""
    return Response(orjson.dumps(document), mimetype="application/json")


class ApiRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        # A chunked body declares no length, so Werkzeug truncates it at the limit.
        if len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        raise BadRequest(f"The request body is not valid JSON: {e}")


class ApiJsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return orjson.loads(s)
        except orjson.JSONDecodeError:
            # orjson refuses the whole body for one lone surrogate, for which a push must reject
            # one album only. The slower standard parser leaves the decision to validation.
            try:
                return super().loads(s, **kwargs)
            except RecursionError as error:
                raise ValueError("The JSON document is nested too deeply.") from error
