"""The read-only pages of a shared link."""

from flask import Response, abort

from gatefold.database import db
from gatefold.share.service import find_sharing_account
from gatefold.share.viewer import Viewer
from gatefold.web.error_pages import ErrorPage
from gatefold.web.pages import create_page_blueprint

UNAVAILABLE_PAGE = ErrorPage(
    "link",
    "This list is not available",
    "The link may be incomplete, or its owner has stopped sharing. Ask them for a new one.",
)

blueprint = create_page_blueprint("shared", __name__, url_prefix="/s/<slug>")


def get_viewer(slug: str) -> Viewer:
    account = find_sharing_account(db.session, slug)
    if account is None:
        abort(UNAVAILABLE_PAGE.render_response(404))
    return Viewer(account, slug)


@blueprint.get("", strict_slashes=False)
def show_list(slug: str) -> Response:
    return get_viewer(slug).render_list()


@blueprint.get("/albums/<path:album_id>")
def show_album(slug: str, album_id: str) -> Response:
    return get_viewer(slug).render_album(album_id)


@blueprint.get("/covers/<key>")
def get_cover(slug: str, key: str) -> Response:
    return get_viewer(slug).send_cover(key)
