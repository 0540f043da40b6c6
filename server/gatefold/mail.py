"""Outgoing mail."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from flask import current_app

from gatefold.config import Settings
from gatefold.errors import ApiError

SMTP_TIMEOUT_SECONDS = 8


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, host: str, settings: Settings) -> None:
        self._host = host
        self._settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        with self._open_connection() as connection:
            if self._settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self._settings.smtp_username:
                connection.login(self._settings.smtp_username, self._settings.smtp_password)
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        port = self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(self._host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(self._host, port, timeout=SMTP_TIMEOUT_SECONDS)


def create_smtp_mailer(settings: Settings) -> Mailer | None:
    return SmtpMailer(settings.smtp_host, settings) if settings.smtp_host else None


def require_mailer() -> Mailer:
    mailer: Mailer | None = current_app.extensions["mailer"]
    if mailer is None:
        message = "This server cannot send mail, because SMTP_HOST is not set."
        raise ApiError(503, "mail_not_configured", message)
    return mailer
