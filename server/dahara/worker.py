"""The Celery worker. Its beat scheduler runs the sweeps of every domain."""

from datetime import timedelta
from functools import partial

import structlog
from celery import Celery
from celery.beat import ScheduleEntry, Scheduler
from celery.signals import setup_logging
from kombu import Connection, Producer, Queue
from sqlalchemy import NullPool, func, select, text

from dahara.ads.tasks import SWEEPS as AD_SWEEPS
from dahara.auth.tasks import SWEEPS as AUTH_SWEEPS
from dahara.command_runner import run_with_context
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.database import build_driver_url
from dahara.core.gateways import Gateways
from dahara.core.logs import configure_logging
from dahara.core.settings import Settings
from dahara.core.sweeps import Sweep
from dahara.hazards.tasks import SWEEPS as HAZARD_SWEEPS
from dahara.live_rides.tasks import SWEEPS as LIVE_RIDE_SWEEPS
from dahara.media.tasks import SWEEPS as MEDIA_SWEEPS
from dahara.notifications.tasks import SWEEPS as NOTIFICATION_SWEEPS

SWEEPS: list[Sweep] = [
    *AD_SWEEPS,
    *AUTH_SWEEPS,
    *HAZARD_SWEEPS,
    *LIVE_RIDE_SWEEPS,
    *MEDIA_SWEEPS,
    *NOTIFICATION_SWEEPS,
]

logger = structlog.get_logger()


class ReconnectingScheduler(Scheduler):
    """Sends each task on a new channel.

    A channel of the PostgreSQL transport stays unusable after one failed send, and beat keeps its
    channel forever. The schedule is in memory: every sweep runs at start-up, so it needs no file.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, producer=Producer(connection, auto_declare=False))


async def delete_consumed_broker_messages(context: AppContext) -> None:
    """The PostgreSQL transport marks a consumed message as invisible and never deletes it."""
    async with context.open_transaction() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def build_broker_url(settings: Settings, *, application_name: str) -> str:
    url = build_driver_url(settings.database_url, "psycopg")
    named_url = url.update_query_dict({"application_name": application_name})
    return f"sqla+{named_url.render_as_string(hide_password=False)}"


def create_broker_tables(settings: Settings) -> None:
    """Create the tables and the queue, which the worker and beat would otherwise race to do."""
    # Kombu caches an engine per URL. A separate one keeps beat's fork from sharing a connection.
    url = build_broker_url(settings, application_name="dahara-broker-setup")
    with Connection(url, transport_options={"poolclass": NullPool}) as connection:
        Queue("celery").declare(channel=connection.default_channel)


def get_task_name(sweep: Sweep) -> str:
    return f"{sweep.run.__module__}.{sweep.run.__name__}"


async def run_sweep_exclusively(sweep: Sweep, context: AppContext) -> None:
    """Skip this run if an earlier run of `sweep` is still in progress on any worker."""
    lock_key = func.hashtextextended(get_task_name(sweep), 0)
    async with context.engine.begin() as connection:
        if await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await sweep.run(context)


def create_worker(settings: Settings, gateways: Gateways) -> Celery:
    if settings.redis_url:
        broker_url, sweeps = settings.redis_url, SWEEPS
    else:
        broker_url = build_broker_url(settings, application_name="dahara-worker")
        sweeps = [*SWEEPS, Sweep(delete_consumed_broker_messages, timedelta(minutes=10))]

    worker = Celery("dahara", broker=broker_url, set_as_current=False)
    worker.conf.update(
        task_ignore_result=True,
        # By default the worker and beat exit after 100 attempts to reach the broker.
        broker_connection_max_retries=None,
        # Sweeps wait for I/O, and each runs its own event loop.
        worker_pool="threads",
        worker_concurrency=4,
        beat_scheduler="dahara.worker:ReconnectingScheduler",
    )
    sweeps_by_name = {get_task_name(sweep): sweep for sweep in sweeps}

    @worker.task(name="dahara.run_sweep", shared=False)
    def run_sweep(name: str) -> None:
        operation = partial(run_sweep_exclusively, sweeps_by_name[name])
        with structlog.contextvars.bound_contextvars(sweep=name, run_id=run_sweep.request.id):
            try:
                run_with_context(settings, gateways, operation)
            except Exception:
                # Celery would log the exception's message. The next run covers the same rows.
                logger.exception("sweep_failed")

    worker.conf.beat_schedule = {
        name: {
            "task": run_sweep.name,
            "args": [name],
            "schedule": sweep.interval,
            "last_run_at": get_now() - sweep.interval,
            # A backlog is pointless, because the next run covers the same rows.
            "options": {"expires": sweep.interval.total_seconds(), "shadow": name},
        }
        for name, sweep in sweeps_by_name.items()
    }
    return worker


def run_worker(settings: Settings, gateways: Gateways, *, log_level: str) -> None:
    """Run a worker with its own beat. Several may run at once, since sweeps are idempotent."""
    configure_logging(log_level)
    # Celery leaves logging alone if this signal has a receiver.
    setup_logging.connect(lambda **_: None, weak=False)
    if not settings.redis_url:
        create_broker_tables(settings)
    logger.info("worker_started")
    create_worker(settings, gateways).worker_main(["--quiet", "worker", "--beat"])
