"""Accounts, passwords and bearer tokens."""

from apiflask import APIFlask

from gatefold.auth.login import init_login


def init_auth(app: APIFlask) -> None:
    init_login(app)
