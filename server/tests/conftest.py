import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from dahara.core.clock import get_now
from dahara.core.gateways import Gateways
from dahara.core.settings import Settings
from dahara.main import create_app
from dahara.schema import load_metadata
from dev.data_directory import find_data_path
from dev.database import get_database_url, prepare_database
from dev.gateways import RecordingGateway
from tests.factories.tokens import build_access_token, build_token_family
from tests.factories.users import build_user
from tests.statement_log import record_statements


@pytest.fixture(scope="session")
def settings(worker_id, tmp_path_factory):
    database_url = get_database_url(f"_test_{worker_id}")
    prepare_database(database_url, drops_existing=True)
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="https://dahara.test",
        media_directory=tmp_path_factory.mktemp("media"),
        redis_url=None,
        smtp_host="127.0.0.1",
        smtp_sender="dahara@dahara.test",
    )


@pytest.fixture(scope="session")
async def session_app(settings):
    app = create_app(settings, Gateways(email=RecordingGateway(), sms=None))
    yield app
    await app.state.context.engine.dispose()


@pytest.fixture
def clock():
    """Stops the wall clock, so that neither midnight nor a slow machine changes a result."""
    with time_machine.travel(get_now(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def gateway():
    """Every e-mail and SMS that the test caused."""
    return RecordingGateway()


@pytest.fixture
async def context(session_app, gateway):
    """Tests commit for real, so that locks and after-commit work behave as in production."""
    context = session_app.state.context
    context.gateways = Gateways(email=gateway, sms=gateway)
    yield context
    tables = reversed(load_metadata().sorted_tables)
    deletes = "".join(f'DELETE FROM "{table.name}";' for table in tables)
    async with context.engine.begin() as connection:
        # Otherwise the triggers would write to `map_cells` after it is emptied.
        await connection.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
        await connection.execute(text(f"DO $$ BEGIN {deletes} END $$"))


@pytest.fixture
def app(session_app, context):
    return session_app


@pytest.fixture
def save(context):
    """Commit the given rows in order and return the first."""

    async def save_rows(*rows):
        async with context.open_transaction() as session:
            for row in rows:
                session.add(row)
                await session.flush()
        return rows[0]

    return save_rows


@pytest.fixture
def anonymous(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://dahara.test")


@pytest.fixture
def sign_in(app, settings, save):
    """Create a user and return an HTTP client that has the user's token and `.user`."""

    async def create_client(**user_fields):
        user = build_user(**user_fields)
        await save(user, build_token_family(user))
        token = build_access_token(settings, user)
        client = AsyncClient(
            transport=ASGITransport(app),
            base_url="http://dahara.test",
            headers={"Authorization": f"Bearer {token}"},
        )
        client.user = user
        return client

    return create_client


@pytest.fixture
async def rider(sign_in):
    return await sign_in(display_name="נועה")


@pytest.fixture
async def stranger(sign_in):
    return await sign_in(display_name="יואב")


@pytest.fixture
async def editor(sign_in):
    return await sign_in(display_name="מערכת", is_editor=True)


@pytest.fixture
def executed_statements(context):
    """The SQL statements executed so far; clear it before the call under test."""
    with record_statements(context) as statements:
        yield statements


@pytest.fixture(scope="session")
def require_data_path():
    def get_data_path(relative_path):
        return find_data_path(relative_path) or pytest.skip(f"DATA_DIR has no {relative_path}")

    return get_data_path
