"""Runs the production entry points as child processes of a test or benchmark."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Sequence
from contextlib import ExitStack
from pathlib import Path

from gatefold.config import SERVER_DIRECTORY, Settings


class ProcessGroup(ExitStack):
    """Kills its processes on exit. Settings go in `environment`; none is inherited."""

    def __init__(self, database_url: str, media_directory: Path) -> None:
        super().__init__()
        self.environment = {
            name: value
            for name, value in os.environ.items()
            if name.lower() not in Settings.model_fields
        } | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "test-secret-key",
            "MEDIA_DIRECTORY": str(media_directory),
        }

    def start_module(self, *arguments: str, pass_fds: Sequence[int] = ()) -> None:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            pass_fds=pass_fds,
            stdout=subprocess.DEVNULL,
            start_new_session=True,
        )
        self.enter_context(process)
        self.callback(os.killpg, process.pid, signal.SIGKILL)

    def start_gunicorn(self, *options: str) -> str:
        """Return the server's URL. The socket queues requests until the server accepts them."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            # gunicorn sets this too late for a connection that is opened while it starts.
            listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            descriptor = listener.fileno()
            self.start_module(
                "gunicorn",
                "--log-level=warning",
                f"--bind=fd://{descriptor}",
                *options,
                "gatefold:create_app()",
                pass_fds=[descriptor],
            )
            return f"http://127.0.0.1:{listener.getsockname()[1]}"
