import re
from uuid import UUID

from flask import Response, send_file
from werkzeug.exceptions import NotFound

from gatefold.media.storage import COVER_KEY_PATTERN, get_cover_path


def send_cover(owner_id: UUID, key: str) -> Response:
    """Respond with one of the account's covers, or raise NotFound."""
    if not re.fullmatch(COVER_KEY_PATTERN, key) or not get_cover_path(owner_id, key).is_file():
        raise NotFound("The account has no cover with this key.")
    response = send_file(get_cover_path(owner_id, key), mimetype="image/jpeg")
    response.cache_control.private = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
