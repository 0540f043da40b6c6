"""Cover files under MEDIA_DIRECTORY, in one directory per account."""

import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from gatefold.config import get_settings

COVER_KEY_PATTERN = r"^[0-9a-f]{64}$"


def get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().media_directory / owner_id.hex[:2] / owner_id.hex


def get_cover_path(owner_id: UUID, key: str) -> Path:
    return get_owner_directory(owner_id) / f"{key}.jpg"


def write_file_atomically(path: Path, content: bytes) -> None:
    """The caller must hold the account's lock, because the temporary name is fixed."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


def delete_owner_directory(owner_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_owner_directory(owner_id))
