"""The Celery app. Without REDIS_URL, tasks run inline."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from gatefold.config import REDIS_TIMEOUT_OPTIONS, get_settings


def get_celery(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    return celery


def init_task_queue(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    settings = get_settings(app)
    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
    )
    celery.set_default()
    app.extensions["celery"] = celery
