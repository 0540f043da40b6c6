"""The release catalog: import, barcode lookup and search."""

from apiflask import APIFlask

from gatefold.catalog.commands import command_group
from gatefold.catalog.routes import blueprint


def init_catalog(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.cli.add_command(command_group)
