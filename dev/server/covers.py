"""Serves a generated cover for each release in the catalog."""

from apiflask import APIBlueprint
from flask import Response, abort

from dev.server.cover_art import render_cover
from gatefold.catalog.models import CatalogRelease
from gatefold.database import db

COVER_URL_TEMPLATE = "/dev/covers/{sourceId}.png"

blueprint = APIBlueprint("dev_covers", __name__, enable_openapi=False)


@blueprint.get("/dev/covers/<source_id>.png")
def get_cover(source_id: str) -> Response:
    release = db.session.get(CatalogRelease, source_id) or abort(404)
    headers = {"Cache-Control": "public, max-age=86400"}
    return Response(render_cover(release.album_id), mimetype="image/png", headers=headers)
