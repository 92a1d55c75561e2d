import asyncio
from datetime import timedelta
from importlib import import_module
from pathlib import Path

import pytest
from celery.beat import Scheduler
from sqlalchemy import text

import dahara
from dahara.command_runner import run_in_transaction
from dahara.core.sweeps import Sweep
from dahara.media.models import Media
from dahara.users.models import User
from dahara.worker import (
    SWEEPS,
    create_broker_tables,
    create_worker,
    delete_consumed_broker_messages,
    run_sweep_exclusively,
)
from tests.factories.media import build_media
from tests.factories.queries import count_rows
from tests.factories.users import build_user


@pytest.fixture
def worker(context):
    with create_worker(context.settings, context.gateways) as celery_app:
        yield celery_app


def test_worker_lists_sweeps_of_every_domain():
    paths = Path(dahara.__file__).parent.glob("*/tasks.py")
    modules = [import_module(f"dahara.{path.parent.name}.tasks") for path in paths]

    assert set(SWEEPS) == {sweep for module in modules for sweep in module.SWEEPS}


def test_every_sweep_is_due_at_start_up(worker):
    schedule = Scheduler(worker).schedule

    assert {schedule[name].is_due().is_due for name in worker.conf.beat_schedule} == {True}


def test_redis_url_selects_redis_broker(context):
    settings = context.settings.model_copy(update={"redis_url": "redis://redis.test/0"})

    assert create_worker(settings, context.gateways).conf.broker_url == "redis://redis.test/0"


async def test_task_runs_named_sweep(worker, context, rider, save):
    media = build_media(rider.user)
    media.created_at = rider.user.created_at - timedelta(days=8)
    await save(media)

    await asyncio.to_thread(
        worker.tasks["dahara.run_sweep"], "dahara.media.tasks.delete_abandoned_uploads"
    )

    assert await count_rows(context, Media) == 0


async def test_sweep_is_skipped_while_earlier_run_is_in_progress(context):
    runs = []

    async def start_second_run(_):
        runs.append("run")
        if len(runs) == 1:
            await run_sweep_exclusively(sweep, context)

    sweep = Sweep(start_second_run, timedelta(seconds=1))

    await run_sweep_exclusively(sweep, context)

    assert runs == ["run"]


async def test_broker_queue_exists_before_worker_starts(context):
    create_broker_tables(context.settings)

    async with context.open_read_session() as session:
        assert "celery" in list(await session.scalars(text("SELECT name FROM kombu_queue")))


async def test_purge_keeps_only_unconsumed_broker_messages(worker, context):
    with worker.connection() as connection:
        queue = connection.SimpleQueue("purge-test")
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()

    await delete_consumed_broker_messages(context)

    async with context.open_read_session() as session:
        assert list(await session.scalars(text("SELECT visible FROM kombu_message"))) == [True]


async def test_command_commits_its_transaction(context, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", context.settings.database_url)

    async def add_user(session):
        session.add(build_user())

    await asyncio.to_thread(run_in_transaction, add_user)

    assert await count_rows(context, User) == 1
