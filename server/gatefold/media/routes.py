import hashlib

from apiflask import APIBlueprint, FileSchema
from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from gatefold.auth.login import (
    BEARER_SECURITY,
    get_current_account,
    get_current_token,
    require_bearer_token,
)
from gatefold.auth.sockets import notify_other_devices
from gatefold.config import MEGABYTE
from gatefold.database import db
from gatefold.media.responses import send_cover
from gatefold.media.schemas import CoverResponse, CoverUpload
from gatefold.media.service import store_cover
from gatefold.sync.covers import is_cover_referenced

MAX_COVER_BYTES = 10 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = APIBlueprint("media", __name__)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_COVER_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@require_bearer_token
@blueprint.input(CoverUpload, location="files")
@blueprint.output(CoverResponse)
@blueprint.doc(security=BEARER_SECURITY)
def upload_cover(files_data: CoverUpload) -> CoverResponse:
    """Store a JPEG, PNG or WebP cover of at most 10 MB and 25 megapixels."""
    content = files_data.file.read()
    if len(content) > MAX_COVER_BYTES:
        raise RequestEntityTooLarge
    owner_id = get_current_account().id
    key = files_data.key or hashlib.sha256(content).hexdigest()
    is_new = store_cover(db.session, owner_id, key, content)
    db.session.commit()
    if is_new and is_cover_referenced(db.session, owner_id, key):
        # Other devices have pulled the album and failed to download its cover.
        notify_other_devices(db.session, get_current_token(), "albums_changed")
    return CoverResponse(key=key)


@blueprint.get("/media/<key>")
@require_bearer_token
@blueprint.output(FileSchema(), content_type="image/jpeg")
@blueprint.doc(security=BEARER_SECURITY)
def download_cover(key: str) -> Response:
    """Return one of the account's covers."""
    return send_cover(get_current_account().id, key)
