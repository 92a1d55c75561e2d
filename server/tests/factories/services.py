"""Private server processes on free loopback ports, which a test can kill and start again."""

import asyncio
import os
import pwd
import shutil
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

from redis.asyncio import Redis

from benchmarks.server import find_free_port

HOST = "127.0.0.1"
TIMEOUT_S = 60
_SERVER_DIRECTORY = Path(__file__).parents[2]


async def wait_until(predicate):
    """Poll the async `predicate` until it is true."""
    async with asyncio.timeout(TIMEOUT_S):
        while not await predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.05)


async def wait_until_subscribed(redis_url):
    """Wait for the Socket.IO subscription of an API process."""

    async def is_subscribed():
        async with Redis.from_url(redis_url) as redis:
            return b"socketio" in await redis.pubsub_channels()

    await wait_until(is_subscribed)


class Service:
    """A command in its own process group, whose output is appended to `log_path`.

    It is ready when it has printed `ready_text`, or else when it listens on `port`.
    """

    def __init__(
        self,
        command,
        *,
        log_path,
        port=None,
        ready_text=None,
        stop_signal=signal.SIGKILL,
        **options,
    ):
        self.port = port
        self._ready_text = ready_text
        self._log_offset = 0
        self.log_path = log_path
        self._command = command
        self._stop_signal = stop_signal
        self._options = options
        self._process = None

    async def start(self):
        with self.log_path.open("ab") as log:
            self._log_offset = log.tell()
            self._process = await asyncio.create_subprocess_exec(
                *self._command,
                cwd=self.log_path.parent,
                stdout=log,
                stderr=log,
                start_new_session=True,
                **self._options,
            )
        await wait_until(self._is_ready)

    async def kill(self):
        if self._process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, self._stop_signal)
        await self._process.wait()
        self._process = None

    async def __aenter__(self):
        try:
            await self.start()
        except BaseException:
            await self.kill()
            raise
        return self

    async def __aexit__(self, *_):
        await self.kill()

    async def _is_ready(self):
        output = self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")
        assert self._process.returncode is None, output
        if self._ready_text:
            return self._ready_text in output
        try:
            _, writer = await asyncio.open_connection(HOST, self.port)
        except OSError:
            return False
        writer.close()
        return True


def _find_postgresql_directory():
    """Debian keeps the server's programs off PATH, where `pg_config` finds them."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


def create_postgresql(directory):
    options = {}
    # PostgreSQL refuses to run as root.
    if os.geteuid() == 0:
        account = pwd.getpwnam("nobody")
        options = {"user": account.pw_uid, "group": account.pw_gid}
        os.chown(directory, account.pw_uid, account.pw_gid)
    programs, port = _find_postgresql_directory(), find_free_port()
    locale = "en_US.UTF-8" if sys.platform == "darwin" else "C.UTF-8"
    initdb_options = ["--username=dahara", "--auth=trust", f"--locale={locale}", "--no-sync"]
    subprocess.check_output(
        [programs / "initdb", *initdb_options, "data"], cwd=directory, **options
    )
    # No test stops the machine, so what the kernel has buffered is durable enough.
    command = [programs / "postgres", "-D", "data", "-h", HOST, "-p", str(port), "-k", "", "-F"]
    # SIGQUIT is the immediate shutdown: no checkpoint, and crash recovery at the next start.
    return Service(
        command,
        log_path=directory / "log",
        port=port,
        ready_text="ready to accept connections",
        stop_signal=signal.SIGQUIT,
        **options,
    )


def create_redis(directory):
    port = find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    return Service(command, log_path=directory / "redis.log", port=port)


def _build_environment(settings):
    values = settings.model_dump() | {"secret_key": settings.secret_key.get_secret_value()}
    variables = {name.upper(): "" if item is None else str(item) for name, item in values.items()}
    return os.environ | variables | {"PYTHONPATH": str(_SERVER_DIRECTORY)}


def create_api(directory, settings):
    """The production entry, with uvicorn's default options."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "dahara.asgi:app", f"--port={port}"]
    environment = _build_environment(settings)
    return Service(command, log_path=directory / "api.log", port=port, env=environment)


def create_worker(directory, settings):
    command = [sys.executable, "-m", "dahara", "worker"]
    environment = _build_environment(settings)
    return Service(
        command, log_path=directory / "worker.log", ready_text="worker_started", env=environment
    )
