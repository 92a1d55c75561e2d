"""Checks that stop a misconfigured process with one clear line."""

from typing import TypeVar

from pydantic import ValidationError
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from dahara.core.database import build_driver_url
from dahara.core.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        # The error's own text quotes the input values, which include secrets.
        reasons = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings (see .env.example). {'; '.join(reasons)}") from None


def check_database_locale(database_url: str) -> None:
    """Exit unless LC_CTYPE is UTF-8; pg_trgm extracts no Hebrew trigrams under the C locale."""
    engine = create_engine(build_driver_url(database_url, "psycopg"), poolclass=NullPool)
    query = text("SELECT datctype FROM pg_database WHERE datname = current_database()")
    try:
        with engine.connect() as connection:
            locale: str = connection.execute(query).scalar_one()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to DATABASE_URL. ({reason})") from None
    if "utf8" not in locale.lower().replace("-", ""):
        raise SystemExit(f"The database has LC_CTYPE {locale}; search needs a UTF-8 locale.")
