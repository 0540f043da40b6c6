from celery import shared_task

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.sync.purge import purge_expired_data


@shared_task
def purge_expired_data_task() -> None:
    purge_expired_data(db.session, get_current_time())
