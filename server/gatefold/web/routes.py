"""The front page and the static assets."""

from pathlib import Path
from typing import Any

import fontpkg
from apiflask import APIBlueprint
from flask import Response, render_template, send_file, send_from_directory

from gatefold.web.pages import create_page_blueprint

STATIC_DIRECTORY = Path(__file__).parent / "static"
ASSET_MAX_AGE_SECONDS = 30 * 24 * 60 * 60

home_blueprint = create_page_blueprint("web", __name__)
assets_blueprint = APIBlueprint("assets", __name__, url_prefix="/assets", enable_openapi=False)


@home_blueprint.get("/")
def show_home() -> str:
    return render_template("web/home.html")


@assets_blueprint.url_defaults
def add_asset_version(endpoint: str, values: dict[str, Any]) -> None:
    """Change a file's URL with its modification time, so that browsers can cache it."""
    if "filename" in values:
        values["v"] = int((STATIC_DIRECTORY / values["filename"]).stat().st_mtime)


@assets_blueprint.get("/<filename>")
def get_file(filename: str) -> Response:
    return send_from_directory(STATIC_DIRECTORY, filename, max_age=ASSET_MAX_AGE_SECONDS)


@assets_blueprint.get("/fonts/plus-jakarta-sans.ttf")
def get_font() -> Response:
    return send_file(fontpkg.path("Plus Jakarta Sans"), "font/ttf", max_age=ASSET_MAX_AGE_SECONDS)
