"""The pages of a collector who signed in on the web."""

from flask import Response, abort, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue

from gatefold.auth import service as accounts
from gatefold.auth.models import AccessToken
from gatefold.auth.passwords import verify_password
from gatefold.auth.rate_limits import (
    FAILED_PASSWORD_LIMIT,
    limit_failed_form_logins_per_email,
    limit_requests_per_address,
)
from gatefold.auth.tokens import SELECT_ACCESS_TOKEN, hash_token, issue_token
from gatefold.database import db
from gatefold.rate_limits import limiter
from gatefold.share.viewer import Viewer
from gatefold.web.forms import PasswordForm, SignInForm
from gatefold.web.pages import create_page_blueprint

# The cookie names an access token by its hash. A password change therefore ends the web session,
# while the cookie's content is of no use as a bearer token.
SESSION_KEY = "access_token_hash"

blueprint = create_page_blueprint("owner", __name__, url_prefix="/my")


def get_token_hash() -> str:
    token_hash: str = session.get(SESSION_KEY, "")
    return token_hash


def require_access_token(next_page: str | None = None) -> AccessToken:
    """Return the session's access token, or redirect to the sign-in page."""
    access_token = db.session.scalar(SELECT_ACCESS_TOKEN, {"token_hash": get_token_hash()})
    if access_token is None:
        abort(redirect(url_for("owner.sign_in", next=next_page), 303))
    return access_token


def get_viewer() -> Viewer:
    return Viewer(require_access_token().account, slug=None)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_requests_per_address
@limit_failed_form_logins_per_email
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    is_deletion_next = request.args.get("next") == "delete-account"
    if form.validate_on_submit():
        account = accounts.authenticate_account(
            db.session, form.data["email"], form.data["password"]
        )
        if account:
            session[SESSION_KEY] = hash_token(issue_token(db.session, account))
            db.session.commit()
            return redirect(url_for(".delete_account" if is_deletion_next else ".show_list"), 303)
        form.reject_credentials()
    return render_template("share/sign_in.html", form=form, is_deletion_next=is_deletion_next)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    accounts.sign_out_token(db.session, require_access_token())
    session.pop(SESSION_KEY)
    return redirect(url_for(".sign_in"), 303)


@blueprint.get("", strict_slashes=False)
def show_list() -> Response:
    return get_viewer().render_list()


@blueprint.get("/albums/<path:album_id>")
def show_album(album_id: str) -> Response:
    return get_viewer().render_album(album_id)


@blueprint.get("/covers/<key>")
def get_cover(key: str) -> Response:
    return get_viewer().send_cover(key)


@blueprint.route("/delete-account", methods=["GET", "POST"])
@limiter.limit(FAILED_PASSWORD_LIMIT, methods=["POST"], key_func=get_token_hash)
def delete_account() -> ResponseReturnValue:
    account = require_access_token(next_page="delete-account").account
    form = PasswordForm()
    if form.validate_on_submit():
        if verify_password(account.password_hash, form.data["password"]):
            accounts.delete_account(db.session, account)
            session.pop(SESSION_KEY)
            flash("Your account and its data have been deleted.")
            return redirect(url_for("web.show_home"), 303)
        form.password.errors = ["That password is not correct."]
    viewer = Viewer(account, slug=None)
    return render_template(
        "share/delete_account.html", form=form, email=account.email, viewer=viewer
    )
