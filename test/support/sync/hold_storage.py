"""Keep a temporary database and media directory until standard input ends.

Prints their settings as JSON, then executes each input line as SQL and answers it with one line.
"""

import json
import sys
from tempfile import TemporaryDirectory

import psycopg

from dev.server.databases import create_temporary_database

with (
    create_temporary_database() as database_url,
    TemporaryDirectory() as media_directory,
    psycopg.connect(database_url, autocommit=True) as connection,
):
    settings = {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": media_directory}
    print(json.dumps(settings), flush=True)
    for statement in sys.stdin:
        print(connection.execute(statement).statusmessage, flush=True)
