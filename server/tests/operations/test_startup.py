import re
import runpy
from pathlib import Path

import psycopg
import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from dahara.cli import app
from dahara.core.settings import Settings
from dahara.startup import check_database_locale

ENV_EXAMPLE = (Path(__file__).parents[2] / ".env.example").read_text()


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path, settings):
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)


@pytest.fixture
def c_locale_database_url(settings):
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        name = f"{connection.info.dbname}_c"
        connection.execute(f'DROP DATABASE IF EXISTS "{name}"')
        connection.execute(f"""CREATE DATABASE "{name}" TEMPLATE template0 LOCALE 'C'""")
        yield make_url(settings.database_url).set(database=name).render_as_string(False)
        connection.execute(f'DROP DATABASE "{name}"')


def test_env_example_lists_every_setting():
    names = set(re.findall(r"^#?([A-Z_]+)=", ENV_EXAMPLE, re.MULTILINE))

    assert names == {name.upper() for name in Settings.model_fields}


def test_production_entry_refuses_unedited_env_example():
    Path(".env").write_text(ENV_EXAMPLE)

    with pytest.raises(SystemExit, match=r"SECRET_KEY: Field required.*SMTP_HOST: Field required"):
        runpy.run_module("dahara.asgi")


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .*at least 32") as error:
        runpy.run_module("dahara.asgi")

    assert "short-secret" not in str(error.value)


def test_production_entry_starts_with_required_settings(monkeypatch):
    # It would replace pytest's log handlers.
    monkeypatch.setattr("dahara.core.logs.configure_logging", lambda: None)
    Path(".env").write_text(
        f"SECRET_KEY={'a' * 32}\nPUBLIC_URL=https://dahara.test\nMEDIA_DIRECTORY=media\n"
        "SMTP_HOST=127.0.0.1\nSMTP_SENDER=dahara@example.com\n"
    )

    assert runpy.run_module("dahara.asgi")["app"].app.title == "Dahara"


def test_c_locale_is_refused(c_locale_database_url):
    with pytest.raises(SystemExit, match="LC_CTYPE C; search needs a UTF-8 locale"):
        check_database_locale(c_locale_database_url)


def test_migrate_needs_only_database_url():
    result = CliRunner().invoke(app, ["migrate"])

    assert (result.exit_code, result.output) == (0, "The database schema is current.\n")


def test_public_url_loses_its_trailing_slash(settings):
    values = dict(settings) | {"public_url": "https://dahara.test/"}

    assert Settings(**values).public_url == "https://dahara.test"
