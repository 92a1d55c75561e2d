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


def test_revision_0004_counts_existing_business_in_map_cells(database_url):
    prepare_database(database_url, drops_existing=True, revision="0003")
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "INSERT INTO businesses"
            " (id, created_at, name, type, phone, lat, lng, service_area, description, verified)"
            " VALUES (gen_random_uuid(), now(), 'אבי', 'vet', '*0000', 32.7, 35.1, '', '', false)"
        )

        migrate_database(database_url, revision="0004")

        query = "SELECT south, west, facets, item_count FROM map_cells WHERE cell_size = 0.5"
        assert sorted(connection.execute(query)) == [(32.5, 35.0, [], 1), (32.5, 35.0, ["vet"], 1)]
