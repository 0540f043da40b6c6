import re

import pytest

from gatefold.live_updates import get_socketio
from gatefold.support.inbox import PAGE_SIZE
from tests.support.actions import claim_thread, get_bodies, send_message
from tests.web.browser import MARKUP, find_link, find_texts, read_hidden_fields, submit_form


def get_previews(agent_browser, path="/inbox"):
    return find_texts(agent_browser.get(path), "conversation-preview")


@pytest.fixture
def thread_path(agent_browser, device):
    """The inbox path of the conversation that `device` starts with "Question"."""
    send_message(device, "Question")
    return re.search(r'href="(/inbox/\d+)"', agent_browser.get("/inbox").text)[1]


@pytest.fixture
def set_status(agent_browser, thread_path):
    return lambda status: submit_form(
        agent_browser, thread_path, f"{thread_path}/status", status=status
    )


def test_reply_reaches_the_device(agent_browser, device, thread_path):
    submit_form(agent_browser, thread_path, body="First line\r\nSecond line")

    reply = device.get("/support/messages").json["messages"][-1]

    assert (reply["body"], reply["fromSupport"]) == ("First line\nSecond line", True)


def test_reply_notifies_only_its_device(app, agent_browser, device, create_device, thread_path):
    sockets = [
        get_socketio(app).test_client(app, auth={"deviceToken": token})
        for token in (device.token, create_device().token)
    ]

    submit_form(agent_browser, thread_path, body="Answer")

    event_names = [[event["name"] for event in socket.get_received()] for socket in sockets]
    assert event_names == [["support_changed"], []]


def test_reply_notifies_the_account(app, agent_browser, client, device, thread_path):
    claim_thread(client, device)
    socket = get_socketio(app).test_client(app, auth={"token": client.token})

    submit_form(agent_browser, thread_path, body="Answer")

    assert socket.get_received()[0]["name"] == "support_changed"


def test_form_submitted_twice_sends_one_reply(agent_browser, device, thread_path):
    fields = read_hidden_fields(agent_browser, thread_path) | {"body": "Answer"}

    for _ in range(2):
        agent_browser.post(thread_path, data=fields)

    assert get_bodies(device) == ["Question", "Answer"]


def test_form_submitted_with_new_text_sends_both_replies(agent_browser, device, thread_path):
    fields = read_hidden_fields(agent_browser, thread_path)

    for body in ("Answer", "Correction"):
        agent_browser.post(thread_path, data=fields | {"body": body})

    assert get_bodies(device) == ["Question", "Answer", "Correction"]


def test_reply_to_a_claimed_thread_reaches_the_account(agent_browser, client, device, thread_path):
    claim_thread(client, device)

    submit_form(agent_browser, thread_path, body="Answer")

    assert get_bodies(client) == ["Question", "Answer"]


@pytest.mark.usefixtures("thread_path")
def test_claimed_thread_is_listed_once_as_unanswered(agent_browser, client, device):
    claim_thread(client, device)

    assert get_previews(agent_browser) == ["Question"]
    assert "1 waiting for a reply" in agent_browser.get("/inbox").text


@pytest.mark.parametrize(
    ("length", "expected_status"), [(0, 422), (1, 303), (5000, 303), (5001, 422)]
)
def test_reply_length_limit(agent_browser, thread_path, length, expected_status):
    assert (
        submit_form(agent_browser, thread_path, body="🎵" * length).status_code == expected_status
    )


def test_refused_reply_stays_in_the_form(agent_browser, thread_path):
    assert "a" * 5001 in submit_form(agent_browser, thread_path, body="a" * 5001).text


def test_status_change_requires_a_csrf_token(agent_browser, thread_path):
    assert agent_browser.post(f"{thread_path}/status", data={"status": "closed"}).status_code == 400


def test_unanswered_threads_come_first_by_waiting_time(agent_browser, create_device, thread_path):
    send_message(create_device(), "Earlier")
    send_message(create_device(), "Later")

    submit_form(agent_browser, thread_path, body="Answer")

    assert get_previews(agent_browser) == ["Earlier", "Later", "Answer"]


def test_closing_moves_the_conversation_to_the_closed_list(agent_browser, set_status):
    set_status("closed")

    assert get_previews(agent_browser) == []
    assert get_previews(agent_browser, "/inbox?status=closed") == ["Question"]


def test_reopened_conversation_is_unanswered_again(agent_browser, set_status):
    set_status("closed")

    set_status("open")

    assert "1 waiting for a reply" in agent_browser.get("/inbox").text


def test_new_message_reopens_the_conversation(agent_browser, device, set_status):
    set_status("closed")

    send_message(device, "One more thing")

    assert get_previews(agent_browser) == ["One more thing"]


def test_thread_shows_the_diagnostics(agent_browser, device, thread_path):
    send_message(device, diagnostics={"App version": "1.2.3"})

    assert "<dt>App version</dt><dd>1.2.3</dd>" in agent_browser.get(thread_path).text


def test_markup_in_messages_stays_text(agent_browser, device, thread_path):
    submit_form(agent_browser, thread_path, body=MARKUP)
    send_message(device, MARKUP, diagnostics={MARKUP: MARKUP})

    response = agent_browser.get(thread_path)

    assert find_texts(response, "bubble") == ["Question", MARKUP, MARKUP]
    assert "<b id=injected>" not in response.text


def test_conversation_after_a_full_page_is_on_the_next_page(agent_browser, create_device):
    for index in range(PAGE_SIZE + 1):
        send_message(create_device(), str(index))

    next_path = find_link(agent_browser.get("/inbox"), "Next page")

    assert get_previews(agent_browser, next_path) == [str(PAGE_SIZE)]


@pytest.mark.parametrize("conversation_id", [0, 2**63 - 1, 2**63])
def test_unknown_conversation_is_not_found(agent_browser, conversation_id):
    assert agent_browser.get(f"/inbox/{conversation_id}").status_code == 404
