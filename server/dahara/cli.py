"""The `dahara` command. A domain adds its commands with `app.add_typer(<commands.py>.app)`."""

import typer

from dahara.authorities import commands as authority_commands
from dahara.businesses import commands as business_commands
from dahara.core.settings import DatabaseSettings, Settings
from dahara.editor import commands as editor_commands
from dahara.gateways import create_gateways
from dahara.routes import commands as route_commands
from dahara.schema import migrate_database
from dahara.startup import check_database_locale, load_settings
from dahara.worker import run_worker

# Local variables in a traceback would print secrets.
app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(authority_commands.app)
app.add_typer(business_commands.app)
app.add_typer(editor_commands.app)
app.add_typer(route_commands.app)


@app.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    database_url = load_settings(DatabaseSettings).database_url
    check_database_locale(database_url)
    migrate_database(database_url)
    typer.echo("The database schema is current.")


@app.command("worker")
def start_worker(log_level: str = "INFO") -> None:
    """Run the Celery worker and its scheduler."""
    settings = load_settings(Settings)
    check_database_locale(settings.database_url)
    run_worker(settings, create_gateways(settings), log_level=log_level)
