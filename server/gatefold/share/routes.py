from apiflask import APIBlueprint

from gatefold.auth.login import BEARER_SECURITY, get_current_account, require_bearer_token
from gatefold.database import db
from gatefold.live_updates import emit_to_account
from gatefold.schemas import ApiModel
from gatefold.share import service
from gatefold.urls import build_share_url

blueprint = APIBlueprint("share", __name__)


class ShareLink(ApiModel):
    slug: str
    url: str


def build_share_link(slug: str) -> ShareLink:
    return ShareLink(slug=slug, url=build_share_url(slug))


def commit_account_change() -> None:
    db.session.commit()
    emit_to_account(get_current_account().id, "account_changed")


@blueprint.post("/share")
@require_bearer_token
@blueprint.output(ShareLink)
@blueprint.doc(security=BEARER_SECURITY)
def enable_sharing() -> ShareLink:
    """Turn sharing on. If it is already on, the link stays the same."""
    slug = service.enable_sharing(db.session, get_current_account())
    commit_account_change()
    return build_share_link(slug)


@blueprint.post("/share/regenerate")
@require_bearer_token
@blueprint.output(ShareLink)
@blueprint.doc(security=BEARER_SECURITY)
def regenerate_link() -> ShareLink:
    """Issue a new link and invalidate the previous one."""
    slug = service.replace_slug(get_current_account())
    commit_account_change()
    return build_share_link(slug)


@blueprint.delete("/share")
@require_bearer_token
@blueprint.output({}, status_code=204)
@blueprint.doc(security=BEARER_SECURITY)
def disable_sharing() -> None:
    """Turn sharing off and invalidate the link permanently."""
    get_current_account().share_slug = None
    commit_account_change()
