"""Share links, and the web pages that show a list to viewers and to its owner."""

from apiflask import APIFlask

from gatefold.share import owner_pages, routes, shared_pages


def init_share(app: APIFlask) -> None:
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(shared_pages.blueprint)
    app.register_blueprint(owner_pages.blueprint)
