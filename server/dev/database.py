"""Creates the databases of development, tests and benchmarks."""

import os
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dahara.schema import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/dahara"


def get_database_url(name_suffix: str = "") -> str:
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[Any]:
    """Connect to the maintenance database, from which others are created and dropped."""
    url = make_url(database_url)
    server_url = url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. Start it or set DATABASE_URL. ({reason})"
        ) from error


def prepare_database(
    database_url: str, *, drops_existing: bool = False, revision: str = "head"
) -> None:
    """Create the database unless it exists, then migrate it."""
    url = make_url(database_url)
    name = sql.Identifier(str(url.database))
    with connect_to_server(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
        ).fetchone():
            raise SystemExit(f"PostGIS is not installed on the PostgreSQL server at {url}.")
        if drops_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [url.database]
        ).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    migrate_database(database_url, revision=revision)
