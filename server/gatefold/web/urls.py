from flask import request

from gatefold.config import get_settings


def build_public_url(url: str) -> str:
    """Prefix a `url` that is a path with PUBLIC_URL, or else with the request's origin."""
    if not url.startswith("/"):
        return url
    return (get_settings().public_url or request.host_url.rstrip("/")) + url
