"""Absolute URLs of this server."""

from flask import request

from gatefold.config import get_settings


def build_public_url(path: str) -> str:
    """Prefix `path` with PUBLIC_URL, or else with the address of the current request."""
    return (get_settings().public_url or request.url_root.rstrip("/")) + path


def build_share_url(slug: str) -> str:
    return build_public_url(f"/s/{slug}")
