from apiflask import APIBlueprint
from flask import Blueprint

from gatefold.web.cookies import csrf
from gatefold.web.error_pages import register_error_pages
from gatefold.web.headers import add_security_headers


def create_page_blueprint(name: str, import_name: str, url_prefix: str | None = None) -> Blueprint:
    """Return a blueprint whose routes have CSRF protection, security headers and HTML errors."""
    blueprint = APIBlueprint(
        name, import_name, url_prefix=url_prefix, template_folder="templates", enable_openapi=False
    )
    blueprint.before_request(csrf.protect)
    blueprint.after_request(add_security_headers)
    register_error_pages(blueprint)
    return blueprint
