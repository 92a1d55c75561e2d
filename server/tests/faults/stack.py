"""The production processes with their private backends, and the faults that a test can cause."""

import asyncio
from contextlib import asynccontextmanager

import psycopg

from dahara.authorities.models import AuthorityAddress
from dahara.core.context import AppContext
from dahara.core.gateways import Gateways
from dahara.core.settings import Settings
from dev.database import prepare_database
from dev.gateways import RecordingGateway
from tests.factories.groups import save_group
from tests.factories.hazards import store_layers
from tests.factories.services import HOST, create_api, create_worker
from tests.factories.tokens import build_access_token, build_token_family
from tests.factories.users import build_user
from tests.faults.clients import OutboxClient

_CLIENT_COUNT = 3
# A client rotates through its accounts, to stay below the rate limits of each.
_ACCOUNTS_PER_CLIENT = 10


class Stack:
    def __init__(self, directory, *, postgresql, redis, smtp_port, message_log):
        self.postgresql = postgresql
        self.redis = redis
        self.message_log = message_log
        self.settings = Settings(
            _env_file=None,
            database_url=f"postgresql://dahara@{HOST}:{postgresql.port}/faults",
            secret_key="test-secret-key-of-at-least-32-characters",
            public_url="https://dahara.test",
            media_directory=directory / "media",
            redis_url=redis and f"redis://{HOST}:{redis.port}",
            smtp_host=HOST,
            smtp_port=smtp_port,
            smtp_sender="dahara@dahara.test",
            smtp_start_tls=False,
            smtp_username=None,
            smtp_password=None,
            sms_gateway_url=None,
        )
        self._storage_directory = directory / "storage"
        self._storage_directory.mkdir()
        self._link_media_directory(self._storage_directory)
        self.api = create_api(directory, self.settings)
        self.api_url = f"http://{HOST}:{self.api.port}"
        self.worker = create_worker(directory, self.settings)
        self.tokens = []
        self.clients = []

    async def prepare_database(self):
        """Create the riders, their group, and a municipality that has an e-mail address."""
        prepare_database(self.settings.database_url, drops_existing=True)
        context = AppContext(self.settings, Gateways(email=RecordingGateway(), sms=None))

        async def save(*rows):
            async with context.open_transaction() as session:
                for row in rows:
                    session.add(row)
                    await session.flush()

        users = [build_user() for _ in range(_CLIENT_COUNT * _ACCOUNTS_PER_CLIENT)]
        await store_layers(context)
        await save(*users, *map(build_token_family, users))
        await save(AuthorityAddress(code="5515", email="moked@example.com"))
        group = await save_group(save, users[0], members=users[1:])
        await context.engine.dispose()
        self.tokens = [build_access_token(self.settings, user) for user in users]
        self.clients = [
            OutboxClient(
                self.api_url,
                tokens=self.tokens[index::_CLIENT_COUNT],
                conversation_id=group.conversation_id,
            )
            for index in range(_CLIENT_COUNT)
        ]

    async def query_values(self, query):
        async with await psycopg.AsyncConnection.connect(self.settings.database_url) as connection:
            return [value for (value,) in await (await connection.execute(query)).fetchall()]

    @asynccontextmanager
    async def stop_services(self, *services):
        await asyncio.gather(*(service.kill() for service in services))
        try:
            yield
        finally:
            await asyncio.gather(*(service.start() for service in services))

    @asynccontextmanager
    async def drop_responses(self):
        for client in self.clients:
            client.transport.drops_responses = True
        yield
        for client in self.clients:
            client.transport.drops_responses = False

    @asynccontextmanager
    async def block_media_directory(self):
        """Put a file at the directory's path. Permissions would not stop root."""
        self._link_media_directory(self.api.log_path)
        yield
        self._link_media_directory(self._storage_directory)

    def _link_media_directory(self, target_path):
        """The swap is atomic, because the API would create a directory that is missing."""
        link_path = self.settings.media_directory.with_suffix(".new")
        link_path.symlink_to(target_path)
        link_path.replace(self.settings.media_directory)
