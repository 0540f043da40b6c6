import json
from typing import Any

import orjson
from flask.json.provider import JSONProvider


class OrjsonProvider(JSONProvider):
    """Encodes responses with orjson, which is several times faster on pages of albums."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return orjson.dumps(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        # orjson refuses a whole document for one lone surrogate; a push must reject that row only.
        try:
            return json.loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON document is nested too deeply.") from error
