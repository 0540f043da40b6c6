"""Runs the production entry points as child processes."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack

from gatefold.config import SERVER_DIRECTORY, Settings

# An upper bound for events that normally take milliseconds.
TIMEOUT_SECONDS = 60


class ProcessGroup(ExitStack):
    def __init__(self, database_url, media_directory):
        super().__init__()
        self.environment = {
            name: value
            for name, value in os.environ.items()
            if name.lower() not in Settings.model_fields
        } | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "test-secret-key",
            "MEDIA_DIRECTORY": str(media_directory),
            "WEB_CONCURRENCY": "1",
        }

    def start_module(self, *arguments, pass_fds=()):
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            pass_fds=pass_fds,
            start_new_session=True,
        )
        self.enter_context(process)
        self.callback(os.killpg, process.pid, signal.SIGKILL)

    def start_gunicorn(self):
        """Return the server's URL. The socket queues requests until the server accepts them."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            descriptor = listener.fileno()
            self.start_module(
                "gunicorn",
                f"--bind=fd://{descriptor}",
                "gatefold:create_app()",
                pass_fds=[descriptor],
            )
            return f"http://127.0.0.1:{listener.getsockname()[1]}"
