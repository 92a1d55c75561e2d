from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import create_engine

from dahara.core.database import build_driver_url
from dahara.core.settings import DatabaseSettings
from dahara.schema import load_metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url, "psycopg"))

with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        # Celery creates the kombu_* tables when PostgreSQL is the broker.
        include_name=lambda name, kind, _: not (kind == "table" and str(name).startswith("kombu_")),
        # Without these helpers autogenerate drops spatial_ref_sys and duplicates GiST indexes.
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
