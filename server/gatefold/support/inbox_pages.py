"""The support inbox, for agents only."""

from functools import partial

from flask import abort, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue

from gatefold.auth.rate_limits import limit_failed_form_logins_per_email, limit_requests_per_address
from gatefold.database import db
from gatefold.live_updates import emit_to_account, emit_to_device
from gatefold.support import agents, inbox, service
from gatefold.support.forms import ReplyForm
from gatefold.support.models import Agent, Conversation
from gatefold.web.forms import SignInForm
from gatefold.web.headers import allow_own_scripts
from gatefold.web.pages import create_page_blueprint

SESSION_KEY = "agent_token"
CONVERSATION_RULE = f"/<int(max={2**63 - 1}):conversation_id>"

blueprint = create_page_blueprint("inbox", __name__, url_prefix="/inbox")
blueprint.after_request(allow_own_scripts)


def require_agent() -> Agent:
    """Return the signed-in agent, or redirect to the sign-in page."""
    agent = agents.find_agent_by_token(db.session, session.get(SESSION_KEY, ""))
    if agent is None:
        abort(redirect(url_for("inbox.sign_in"), 303))
    return agent


def render_inbox(conversation: Conversation | None, form: ReplyForm) -> str:
    is_closed = conversation.is_closed if conversation else request.args.get("status") == "closed"
    page = inbox.get_inbox_page(db.session, is_closed, request.args.get("page", 1, type=int))
    return render_template(
        "support/inbox.html",
        page=page,
        conversation=conversation,
        messages=service.list_messages(db.session, conversation) if conversation else [],
        form=form,
        build_inbox_url=partial(
            url_for,
            "inbox.show_inbox",
            status="closed" if is_closed else None,
            page=request.args.get("page", type=int),
        ),
    )


def notify_author(conversation: Conversation) -> None:
    if conversation.account_id:
        emit_to_account(conversation.account_id, "support_changed")
    elif conversation.device_token_hash:
        emit_to_device(conversation.device_token_hash, "support_changed")


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_requests_per_address
@limit_failed_form_logins_per_email
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        agent = agents.authenticate_agent(db.session, form.data["email"], form.data["password"])
        if agent:
            session[SESSION_KEY] = agents.issue_agent_token(db.session, agent)
            db.session.commit()
            return redirect(url_for(".show_inbox"), 303)
        form.reject_credentials()
    return render_template("support/sign_in.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    agents.revoke_agent_token(db.session, session.pop(SESSION_KEY, ""))
    db.session.commit()
    return redirect(url_for(".sign_in"), 303)


@blueprint.get("", strict_slashes=False)
@blueprint.get(CONVERSATION_RULE)
def show_inbox(conversation_id: int | None = None) -> str:
    require_agent()
    if conversation_id is None:
        return render_inbox(None, ReplyForm())
    conversation = inbox.find_conversation(db.session, conversation_id) or abort(404)
    return render_inbox(conversation, ReplyForm())


@blueprint.post(CONVERSATION_RULE)
def send_reply(conversation_id: int) -> ResponseReturnValue:
    agent = require_agent()
    conversation = inbox.find_conversation(db.session, conversation_id, for_update=True)
    if conversation is None:
        abort(404)
    form = ReplyForm()
    if not form.validate():
        return render_inbox(conversation, form), 422
    service.add_message(db.session, conversation, form.build_message(), agent)
    db.session.commit()
    notify_author(conversation)
    return redirect(url_for(".show_inbox", conversation_id=conversation.id), 303)


@blueprint.post(f"{CONVERSATION_RULE}/status")
def set_status(conversation_id: int) -> ResponseReturnValue:
    require_agent()
    conversation = inbox.find_conversation(db.session, conversation_id, for_update=True)
    if conversation is None:
        abort(404)
    if request.form["status"] == "closed":
        inbox.close_conversation(conversation)
    else:
        inbox.reopen_conversation(db.session, conversation)
    db.session.commit()
    return redirect(url_for(".show_inbox", conversation_id=conversation.id), 303)
