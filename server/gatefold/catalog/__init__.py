"""The release catalog: import, barcode lookup and search."""

from apiflask import APIFlask


def init_catalog(app: APIFlask) -> None:
    """Register the routes and commands of this package."""
