"""Support agents and their sign-in tokens."""

import secrets

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from gatefold.auth.passwords import hash_password, verify_password
from gatefold.auth.service import normalize_email
from gatefold.auth.tokens import TOKEN_BYTE_COUNT, hash_token
from gatefold.support.models import Agent, AgentToken


def find_agent(session: Session, email: str) -> Agent | None:
    return session.scalar(select(Agent).filter_by(email=normalize_email(email)))


def save_agent(session: Session, email: str, password: str) -> Agent:
    """Create the agent, or replace an existing agent's password and revoke its tokens."""
    agent = find_agent(session, email) or Agent(email=normalize_email(email))
    agent.password_hash = hash_password(password)
    session.add(agent)
    session.flush()
    session.execute(delete(AgentToken).filter_by(agent_id=agent.id))
    return agent


def authenticate_agent(session: Session, email: str, password: str) -> Agent | None:
    agent = find_agent(session, email)
    return agent if verify_password(agent.password_hash if agent else None, password) else None


def issue_agent_token(session: Session, agent: Agent) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    session.add(AgentToken(token_hash=hash_token(token), agent_id=agent.id))
    return token


def find_agent_by_token(session: Session, token: str) -> Agent | None:
    return session.scalar(select(Agent).join(AgentToken).filter_by(token_hash=hash_token(token)))


def revoke_agent_token(session: Session, token: str) -> None:
    session.execute(delete(AgentToken).filter_by(token_hash=hash_token(token)))
