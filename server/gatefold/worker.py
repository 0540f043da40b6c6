"""The entry point of `celery --app gatefold.worker worker` and `... beat`."""

from gatefold import create_app
from gatefold.task_queue import get_celery

celery = get_celery(create_app())
