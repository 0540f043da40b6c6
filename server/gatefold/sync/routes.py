from uuid import UUID

import orjson
from apiflask import APIBlueprint
from flask import Response, request

from gatefold.auth.login import BEARER_SECURITY, get_current_token, require_bearer_token
from gatefold.auth.models import Account
from gatefold.auth.sockets import notify_other_devices
from gatefold.clock import UNIX_EPOCH, format_timestamp
from gatefold.config import MEGABYTE
from gatefold.database import db
from gatefold.json_provider import build_json_response
from gatefold.sync.epoch import get_sync_epoch
from gatefold.sync.pull import count_remaining_rows, pull_page
from gatefold.sync.push import push_albums
from gatefold.sync.schemas import BackupStatus, PullQuery, PullResponse, PushRequest, PushResponse
from gatefold.sync.token_history import record_pulled_page

MAX_PUSH_BYTES = 10 * MEGABYTE

blueprint = APIBlueprint("sync", __name__)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_PUSH_BYTES


@blueprint.post("/sync/push")
@require_bearer_token
@blueprint.input(PushRequest)
@blueprint.output(PushResponse)
@blueprint.doc(security=BEARER_SECURITY)
def push_changes(json_data: PushRequest) -> PushResponse:
    """Store changed albums in one transaction. An invalid album is rejected alone."""
    token = get_current_token()
    outcome = push_albums(db.session, token.account_id, json_data.albums, token.id)
    sync_epoch = get_sync_epoch(db.session)
    db.session.commit()
    if outcome.has_changes:
        notify_other_devices(db.session, token, "albums_changed")
    return PushResponse(
        results=outcome.results,
        written_range=outcome.written_range,
        missing_cover_keys=outcome.missing_cover_keys,
        sync_epoch=sync_epoch,
    )


@blueprint.get("/sync/pull")
@require_bearer_token
@blueprint.input(PullQuery, location="query")
@blueprint.output(PullResponse)
@blueprint.doc(security=BEARER_SECURITY)
def pull_changes(query_data: PullQuery) -> Response:
    """Return one page of the rows that the server stored after `since`, oldest first."""
    token = get_current_token()
    since = query_data.since or UNIX_EPOCH
    page = pull_page(db.session, token.account_id, since, query_data.limit)
    remaining_count = None
    if query_data.since is None:
        remaining_count = count_remaining_rows(db.session, token.account, page)
    body = {
        "albums": [orjson.Fragment(document) for document in page.documents],
        "lastPulledAt": format_timestamp(page.cursor),
        "hasMore": page.has_more,
        "remainingCount": remaining_count,
        "syncEpoch": get_sync_epoch(db.session),
    }
    if page.cursor > since:
        record_pulled_page(db.session, token.id, since, page.cursor, page.has_more)
        db.session.commit()
    return build_json_response(body)


@blueprint.get("/accounts/<uuid:user_id>")
@require_bearer_token
@blueprint.output(BackupStatus)
@blueprint.doc(security=BEARER_SECURITY)
def get_backup_status(user_id: UUID) -> BackupStatus:
    """Tell whether an account still exists.

    A device asks this about its previous account before it removes that account's albums.
    """
    exists = db.session.get(Account, user_id) is not None
    return BackupStatus(exists=exists, sync_epoch=get_sync_epoch(db.session))
