from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations need, so that they run without the API's secrets."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str


class Settings(DatabaseSettings):
    """Read from the environment; `.env.example` documents each variable."""

    secret_key: SecretStr = Field(min_length=32)
    # Without a trailing slash, so that a path can be appended.
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    media_directory: Path
    redis_url: str | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str
    smtp_start_tls: bool = True
    sms_gateway_url: str | None = None

    codes_per_destination_per_hour: int = 5
    codes_per_address_per_hour: int = 30
    storage_quota_bytes: int = 2 * 1024**3
