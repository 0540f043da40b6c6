"""What all web pages share: templates, styles, cookie sessions, CSRF and security headers."""

from apiflask import APIFlask

from gatefold.urls import build_public_url
from gatefold.web import formatting, routes
from gatefold.web.cookies import init_cookies
from gatefold.web.cover_pattern import render_cover_pattern
from gatefold.web.error_pages import handle_unknown_path


def init_web(app: APIFlask) -> None:
    init_cookies(app)
    app.jinja_env.trim_blocks = app.jinja_env.lstrip_blocks = True
    app.add_template_global(build_public_url)
    app.add_template_global(render_cover_pattern)
    app.add_template_filter(formatting.format_count)
    app.add_template_filter(formatting.format_date)
    app.add_template_filter(formatting.format_price)
    app.add_template_filter(formatting.format_track_length)
    app.add_template_filter(formatting.format_utc_time)
    app.register_error_handler(404, handle_unknown_path)
    app.register_blueprint(routes.home_blueprint)
    app.register_blueprint(routes.assets_blueprint)
