from apiflask import APIFlask


def init_support(app: APIFlask) -> None:
    """Register the routes and commands of this package."""
