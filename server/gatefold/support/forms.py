import hashlib
import secrets

from flask_wtf import FlaskForm
from wtforms import HiddenField, TextAreaField
from wtforms.validators import DataRequired, ValidationError

from gatefold.support.schemas import MAX_BODY_LENGTH, NewSupportMessage


def normalize_body(body: str | None) -> str:
    """Trim `body`, drop NUL, and undo the CRLF line breaks of a form submission."""
    return (body or "").replace("\r\n", "\n").replace("\x00", "").strip()


class ReplyForm(FlaskForm):  # type: ignore[misc]
    # Generated with the page, so that submitting the form twice sends one reply.
    nonce = HiddenField(default=secrets.token_urlsafe)
    body = TextAreaField("Reply", [DataRequired("Write a reply first.")], filters=[normalize_body])

    def validate_body(self, field: TextAreaField) -> None:
        # The Length validator would set maxlength, with which browsers cut pasted text silently.
        if len(field.data or "") > MAX_BODY_LENGTH:
            raise ValidationError(f"A reply can have at most {MAX_BODY_LENGTH:,} characters.")

    def build_message(self) -> NewSupportMessage:
        # The id covers the body too: after the Back button, the same form can send another reply.
        message_id = hashlib.sha256(f"{self.nonce.data}{self.body.data}".encode()).hexdigest()
        return NewSupportMessage(id=message_id, body=self.data["body"])
