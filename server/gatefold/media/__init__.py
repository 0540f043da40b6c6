"""Custom covers."""

from apiflask import APIFlask

from gatefold.media.routes import blueprint


def init_media(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
