"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import shutil
from typing import Annotated

import typer

from dahara.command_runner import run_with_context
from dahara.core.gateways import Gateways
from dahara.startup import check_database_locale
from dev.database import prepare_database
from dev.demo.seeding import seed_demo_once
from dev.demo.users import TEST_LOGINS
from dev.gateways import RecordingGateway
from dev.message_log import get_message_log
from dev.settings import build_dev_settings, get_state_path


def prepare_development(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    demo: Annotated[bool, typer.Option(help="Seed a database that has no users.")] = True,
) -> None:
    settings = build_dev_settings()
    prepare_database(settings.database_url, drops_existing=reset)
    check_database_locale(settings.database_url)
    if reset:
        get_message_log().path.unlink(missing_ok=True)
        # Only the default directory: a MEDIA_DIRECTORY from the environment may hold other files.
        shutil.rmtree(get_state_path("media"), ignore_errors=True)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    if not demo:
        return
    gateway = RecordingGateway()
    run_with_context(settings, Gateways(email=gateway, sms=gateway), seed_demo_once)
    typer.echo("Test logins:")
    for email, description in TEST_LOGINS.items():
        typer.echo(f"  {email:<22}{description}")
    typer.echo(f"The code is printed here and listed at {settings.public_url}/dev/messages")


if __name__ == "__main__":
    typer.run(prepare_development)
