import psycopg
import pytest

from dahara.schema import migrate_database
from dev.database import get_database_url, prepare_database


@pytest.fixture
def database_url(worker_id):
    return get_database_url(f"_test_{worker_id}_migrations")


def test_editor_log_survives_revision_0003(database_url):
    prepare_database(database_url, drops_existing=True, revision="0002")
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "INSERT INTO editor_actions (id, created_at, action, summary)"
            " VALUES (gen_random_uuid(), now(), 'hide_ad', 'אוכף')"
        )

        migrate_database(database_url, revision="0003")

        query = "SELECT action, summary, deleted_account_name FROM editor_actions"
        assert connection.execute(query).fetchall() == [("hide_ad", "אוכף", None)]
