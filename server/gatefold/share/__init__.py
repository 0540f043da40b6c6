from apiflask import APIFlask


def init_share(app: APIFlask) -> None:
    """Register the routes and commands of this package."""
