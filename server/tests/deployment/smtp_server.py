"""A mail server on loopback that queues the messages it receives."""

import socket
from contextlib import contextmanager
from queue import Queue

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

START_TIMEOUT_SECONDS = 60


class QueueingSmtpHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = Queue()

    def handle_message(self, message):
        self.messages.put(message)


@contextmanager
def run_smtp_server(**options):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(
        QueueingSmtpHandler(), "127.0.0.1", port, ready_timeout=START_TIMEOUT_SECONDS, **options
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
