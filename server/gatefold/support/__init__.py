"""Help conversations: the app's API and the agents' inbox."""

from apiflask import APIFlask

from gatefold.support import commands, inbox_pages, routes


def init_support(app: APIFlask) -> None:
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(inbox_pages.blueprint)
    app.cli.add_command(commands.command_group)
