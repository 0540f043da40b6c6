"""The `flask support` commands."""

import click
from flask.cli import AppGroup

from gatefold.auth.schemas import validate_email
from gatefold.database import db
from gatefold.support.agents import find_agent, save_agent

MIN_PASSWORD_LENGTH = 12

command_group = AppGroup("support", help="Manage support agents.")


@command_group.command("create-agent")
@click.argument("email")
@click.password_option()
def create_agent(email: str, password: str) -> None:
    """Create the agent EMAIL, or reset its password and sign it out everywhere."""
    try:
        validate_email(email)
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="EMAIL") from error
    if len(password) < MIN_PASSWORD_LENGTH:
        message = f"must have at least {MIN_PASSWORD_LENGTH} characters"
        raise click.BadParameter(message, param_hint="--password")
    agent = save_agent(db.session, email, password)
    db.session.commit()
    click.echo(f"{agent.email} can sign in at /inbox.")


@command_group.command("delete-agent")
@click.argument("email")
def delete_agent(email: str) -> None:
    """Remove the access of the agent EMAIL. Its replies stay in their conversations."""
    agent = find_agent(db.session, email)
    if agent is None:
        raise click.BadParameter(f"no agent has the email {email}", param_hint="EMAIL")
    db.session.delete(agent)
    db.session.commit()
    click.echo(f"Deleted {agent.email}.")
