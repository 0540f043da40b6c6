"""Prepare a development database and serve the app with its stand-ins."""

import argparse
import logging
import signal
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

from werkzeug.serving import make_server

from dev.server.app import create_dev_app, seed_database
from dev.server.collector_seed import COLLECTOR_EMAIL, COLLECTOR_PASSWORD
from dev.server.databases import (
    DatabaseUnreachableError,
    create_temporary_database,
    get_database_url,
    prepare_database,
)
from dev.server.support_seed import AGENT_EMAIL, AGENT_PASSWORD
from gatefold.config import get_settings

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.server", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database and media directory, and delete both on exit",
    )
    return parser.parse_args()


def handle_stop_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Stop serving. Further signals are ignored, so that they cannot interrupt the cleanup."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    raise KeyboardInterrupt


def run_server(host: str, port: int, is_temporary: bool) -> None:
    with ExitStack() as resources:
        if is_temporary:
            database_url = resources.enter_context(create_temporary_database())
            app = create_dev_app(database_url, Path(resources.enter_context(TemporaryDirectory())))
        else:
            prepare_database(get_database_url())
            app = create_dev_app(get_database_url())
        server = make_server(host, port, app, threaded=True)
        url_host = "localhost" if host == "0.0.0.0" else host
        server_url = get_settings(app).public_url or f"http://{url_host}:{server.port}"
        seed_database(app, server_url)
        print(f"Gatefold server: {server_url}")
        print(f"  Test account:  {COLLECTOR_EMAIL} / {COLLECTOR_PASSWORD}")
        print(f"  Support agent: {AGENT_EMAIL} / {AGENT_PASSWORD}", flush=True)
        server.serve_forever()


def main() -> None:
    arguments = parse_arguments()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, handle_stop_signal)
    try:
        with suppress(KeyboardInterrupt):
            run_server(arguments.host, arguments.port, arguments.temporary_database)
    except DatabaseUnreachableError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
