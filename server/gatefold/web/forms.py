from flask_wtf import FlaskForm
from wtforms import PasswordField, StringField
from wtforms.validators import InputRequired, Regexp


class PasswordForm(FlaskForm):  # type: ignore[misc]
    password = PasswordField("Password", [InputRequired("Enter your password.")])


class SignInForm(PasswordForm):
    # Not an EmailField: browsers refuse or rewrite addresses with non-ASCII characters.
    email = StringField(
        "Email",
        [
            InputRequired("Enter your email."),
            Regexp(r"[^@\x00]+@[^@\x00]+\Z", message="Enter a valid email."),
        ],
    )

    def reject_credentials(self) -> None:
        self.password.errors = ["That email and password don’t match."]
