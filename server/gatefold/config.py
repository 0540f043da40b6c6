"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from flask import Flask, current_app
from pydantic import Field, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
APPLICATION_ID = "app.gatefold.mobile"
MEGABYTE = 1024 * 1024
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    secret_key: str = Field(repr=False)
    public_url: str | None = None
    media_directory: Path = SERVER_DIRECTORY / "instance" / "media"
    cover_url_template: str | None = None

    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str | None = Field(default=None, repr=False)
    redis_key_prefix: str = "gatefold"
    ratelimit_enabled: bool = True
    trusted_proxy_count: int = Field(default=0, ge=0)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str = Field(default="", repr=False)
    smtp_sender: str = "Gatefold <no-reply@localhost>"

    unlock_product_id: str = "unlimited_albums"
    apple_bundle_id: str = APPLICATION_ID
    apple_root_certificate_path: Path | None = None
    google_package_name: str = APPLICATION_ID
    google_play_public_key: str | None = None

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: str | None) -> str | None:
        if url is None:
            return None
        if not url.startswith(("http://", "https://")):
            raise ValueError("PUBLIC_URL must start with http:// or https://")
        return url.rstrip("/")

    @field_validator("cover_url_template")
    @classmethod
    def validate_cover_url_template(cls, template: str | None) -> str | None:
        if template is not None and "{sourceId}" not in template:
            raise ValueError("COVER_URL_TEMPLATE must contain {sourceId}")
        return template

    @field_validator("media_directory")
    @classmethod
    def resolve_media_directory(cls, directory: Path) -> Path:
        return directory.resolve()


def get_settings(app: Flask = current_app) -> Settings:
    settings: Settings = app.extensions["settings"]
    return settings
