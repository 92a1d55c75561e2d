"""The settings of every development process. No variable is required."""

import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from dahara.core.settings import Settings
from dev.database import get_database_url

LOOPBACK_HOST = "127.0.0.1"
_STATE_DIRECTORY = Path(__file__).parents[2] / ".dev"


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", "8000"))


def get_smtp_port() -> int:
    return int(os.environ.get("SMTP_PORT", "1025"))


def get_state_path(kind: str) -> Path:
    """Return a path per database, so that development and test stacks can run side by side."""
    return _STATE_DIRECTORY / kind / str(make_url(get_database_url()).database)


def build_dev_settings() -> Settings:
    return Settings(
        # A production .env must never make development send real messages.
        _env_file=None,
        database_url=get_database_url(),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        public_url=os.environ.get("PUBLIC_URL", f"http://{LOOPBACK_HOST}:{get_api_port()}"),
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY", get_state_path("media"))),
        smtp_host=LOOPBACK_HOST,
        smtp_port=get_smtp_port(),
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Dahara <no-reply@example.com>",
        smtp_start_tls=False,
        # Every development client has the same address.
        codes_per_address_per_hour=100_000,
    )
