"""Accounts, passwords and bearer tokens."""

from apiflask import APIFlask

from gatefold.auth.login import init_login
from gatefold.auth.routes import blueprint
from gatefold.auth.sockets import handle_connect, handle_disconnect
from gatefold.live_updates import get_socketio


def init_auth(app: APIFlask) -> None:
    init_login(app)
    app.register_blueprint(blueprint)
    get_socketio(app).on_event("connect", handle_connect)
    get_socketio(app).on_event("disconnect", handle_disconnect)
