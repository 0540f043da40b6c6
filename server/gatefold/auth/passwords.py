"""Password hashing. NFKC makes the encodings that keyboards produce for one character equal."""

import unicodedata

from werkzeug.security import check_password_hash, generate_password_hash


def hash_password(password: str) -> str:
    return generate_password_hash(unicodedata.normalize("NFKC", password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """For an unknown email pass None, which takes as long and so does not reveal that."""
    if password_hash is None:
        hash_password(password)
        return False
    return check_password_hash(password_hash, unicodedata.normalize("NFKC", password))
