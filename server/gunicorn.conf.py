"""Defaults of `gunicorn "gatefold:create_app()"`. Command-line options override them."""

import os

# Without Redis, sockets and rate limits exist in the memory of one process.
if os.environ.get("REDIS_URL"):
    workers = int(os.environ.get("WEB_CONCURRENCY") or os.cpu_count() or 1)
else:
    workers = 1

worker_class = "gthread"
# Each open socket holds a thread. Threads start on demand, and DATABASE_POOL_SIZE bounds how many
# of them process requests at once.
threads = 1000
worker_connections = 2000
keepalive = 75
# Sockets never finish by themselves, so a restart always waits this long.
graceful_timeout = 10
# Its default path is per user, so two instances on one machine would contend for it.
control_socket_disable = True
