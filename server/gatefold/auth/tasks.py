from celery import shared_task

from gatefold.auth.password_reset import send_reset_code
from gatefold.database import db
from gatefold.mail import require_mailer


# OSError covers both SMTP and network errors.
@shared_task(autoretry_for=(OSError,), max_retries=2, default_retry_delay=15)
def send_reset_code_task(email: str) -> None:
    """The task creates the code itself, so that the code never passes through the broker."""
    send_reset_code(db.session, require_mailer(), email)
