"""Share links, and the web pages that show a list to viewers and to its owner."""

from apiflask import APIFlask

from gatefold.share import routes


def init_share(app: APIFlask) -> None:
    app.register_blueprint(routes.blueprint)
