"""Backup and sync of albums."""

from apiflask import APIFlask

from gatefold.sync import models  # noqa: F401


def init_sync(app: APIFlask) -> None:
    """Register the routes and commands of this package."""
