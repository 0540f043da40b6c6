"""Backup and sync of albums."""

from apiflask import APIFlask
from celery.schedules import crontab

from gatefold.sync.commands import command_group
from gatefold.sync.routes import blueprint
from gatefold.sync.tasks import purge_expired_data_task
from gatefold.task_queue import get_celery


def init_sync(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.cli.add_command(command_group)
    get_celery(app).conf.beat_schedule = {
        "purge": {"task": purge_expired_data_task.name, "schedule": crontab(hour=3, minute=30)}
    }
