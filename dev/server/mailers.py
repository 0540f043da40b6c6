"""Mailers that deliver nothing."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class RecordingMailer:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.mails.append(Mail(recipient, subject, body))

    def find_last_mail(self, recipient: str) -> Mail | None:
        return next((mail for mail in reversed(self.mails) if mail.recipient == recipient), None)


class PrintingMailer(RecordingMailer):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        super().send_mail(recipient, subject, body)
        print(f"\nTo: {recipient}\nSubject: {subject}\n\n{body}", flush=True)
