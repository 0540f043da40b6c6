"""The state of a list page, which its query string holds."""

from typing import Any, Literal
from urllib.parse import urlencode

from pydantic import BaseModel, ValidationError, ValidatorFunctionWrapHandler, field_validator
from pydantic_core import PydanticUseDefault

MAX_SEARCH_LENGTH = 200

LIST_LABELS = {"collection": "Collection", "wishlist": "Wish List"}
FORMAT_LABELS = {"vinyl": "Vinyl", "cd": "CD"}
SORT_LABELS = {"artist": "Artist", "title": "Title", "newest": "Newest", "oldest": "Oldest"}


class ListQuery(BaseModel, str_strip_whitespace=True):
    list: Literal["collection", "wishlist"] = "collection"
    q: str = ""
    format: Literal["all", "vinyl", "cd"] = "all"
    sort: Literal["artist", "title", "newest", "oldest"] = "artist"
    view: Literal["grid", "rows", "print"] = "grid"
    page: int = 1

    @field_validator("*", mode="wrap")
    @classmethod
    def use_default_if_invalid(cls, value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
        """Ignore an invalid parameter, so that a truncated link still opens the list."""
        try:
            return validate(value)
        except ValidationError:
            raise PydanticUseDefault from None

    @property
    def is_filtered(self) -> bool:
        return bool(self.q) or self.format != "all"

    def build_parameters(self, **changes: Any) -> dict[str, Any]:
        """Return the query parameters that differ from their defaults after `changes`."""
        return self.model_copy(update=changes).model_dump(exclude_defaults=True)

    def build_query_string(self, **changes: Any) -> str:
        """Return `build_parameters` as a URL suffix, which is empty for the default state."""
        parameters = self.build_parameters(**changes)
        return f"?{urlencode(parameters)}" if parameters else ""
