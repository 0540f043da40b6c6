"""Routes through which end-to-end tests read mail and run maintenance commands."""

from dataclasses import asdict
from datetime import timedelta

from apiflask import APIBlueprint
from flask import abort, request

from dev.server.mailers import RecordingMailer
from gatefold.auth.service import normalize_email
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.sync.epoch import get_sync_epoch, rotate_sync_epoch
from gatefold.sync.purge import purge_expired_data


def create_dev_blueprint(mailer: RecordingMailer) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.before_request
    def require_loopback() -> None:
        """Keep other machines on the LAN from reading reset codes."""
        if request.remote_addr not in ("127.0.0.1", "::1"):
            abort(404)

    @blueprint.get("/mail")
    def get_last_mail() -> dict[str, str]:
        return asdict(mailer.find_last_mail(normalize_email(request.args["email"])) or abort(404))

    @blueprint.post("/rotate-epoch")
    def rotate_epoch() -> dict[str, str]:
        rotate_sync_epoch(db.session)
        db.session.commit()
        return {"syncEpoch": get_sync_epoch(db.session)}

    @blueprint.post("/purge")
    def run_future_purge() -> dict[str, int]:
        """Purge what will have expired in the body's number of `days`."""
        future_time = get_current_time() + timedelta(days=request.get_json()["days"])
        return asdict(purge_expired_data(db.session, future_time))

    return blueprint
