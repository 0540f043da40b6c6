from typing import Any

import orjson
from flask.json.provider import DefaultJSONProvider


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
