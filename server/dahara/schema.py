from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import MetaData

from dahara.core.models import Base

_PACKAGE_DIRECTORY = Path(__file__).parent
# A wheel has the migrations inside the package, and a checkout has them beside it.
_MIGRATIONS_DIRECTORY = next(
    directory / "migrations"
    for directory in (_PACKAGE_DIRECTORY, _PACKAGE_DIRECTORY.parent)
    if (directory / "migrations").is_dir()
)


def load_metadata() -> MetaData:
    """Import the `models` module of every domain and return the complete table metadata."""
    for path in sorted(_PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"dahara.{path.parent.name}.models")
    return Base.metadata


def migrate_database(database_url: str, *, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(_MIGRATIONS_DIRECTORY))
    command.upgrade(config, revision)
