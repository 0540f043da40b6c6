from apiflask import APIFlask


def init_web(app: APIFlask) -> None:
    """Register the routes and commands of this package."""
