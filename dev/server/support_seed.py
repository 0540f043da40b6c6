"""A support agent and sample conversations for the dev inbox."""

import secrets

from sqlalchemy.orm import Session

from gatefold.support.agents import find_agent, save_agent
from gatefold.support.schemas import NewSupportMessage
from gatefold.support.service import Author, add_author_message

AGENT_EMAIL = "agent@example.com"
AGENT_PASSWORD = "gatefold-dev"

SAMPLE_MESSAGES = [
    NewSupportMessage(id="sample", body="How do I add a record that has no barcode?"),
    NewSupportMessage(
        id="sample",
        body="The scanner won’t read the barcode on a shrink-wrapped LP. Any tips?",
        diagnostics={"App version": "1.0.0", "System": "Android 16", "Albums": "87"},
    ),
]


def seed_support(session: Session) -> None:
    """Create the agent and the conversations unless the agent exists, and commit."""
    if find_agent(session, AGENT_EMAIL):
        return
    save_agent(session, AGENT_EMAIL, AGENT_PASSWORD)
    for message in SAMPLE_MESSAGES:
        add_author_message(session, Author(device_token_hash=secrets.token_hex()), message)
    session.commit()
