from dahara.account.export_sections import EXCLUDED_MODELS, SECTIONS
from tests.factories.accounts import PRIVATE_TEXT, SHARE_TOKEN, list_user_columns
from tests.factories.trips import build_trip, build_trip_body
from tests.factories.users import build_block, build_friendship


def test_every_table_with_a_user_column_is_exported_or_excluded():
    models = [*(section.model for section in SECTIONS), *EXCLUDED_MODELS]

    table_names = {column.table.name for column in list_user_columns()}

    assert table_names - {model.__tablename__ for model in models} == set()


async def test_export_has_rows_in_every_section(full_account):
    export = (await full_account.get("/me/export")).json()

    assert [name for name, rows in export.items() if rows == []] == []


async def test_export_holds_the_owners_phone(full_account):
    export = (await full_account.get("/me/export")).json()

    assert export["users"][0]["phone"] == "+972501234567"


async def test_export_has_camel_case_keys_and_iso_dates(full_account):
    export = (await full_account.get("/me/export")).json()

    assert export["careRecords"][0]["nextDue"] == "2027-01-07"


async def test_export_holds_no_private_data_of_others(full_account):
    text = (await full_account.get("/me/export")).raise_for_status().text

    assert PRIVATE_TEXT not in text


async def test_export_holds_no_live_link(full_account):
    text = (await full_account.get("/me/export")).raise_for_status().text

    assert SHARE_TOKEN not in text


async def test_export_of_new_account_holds_only_its_profile(full_account, stranger):
    export = (await stranger.get("/me/export")).json()

    assert [name for name, rows in export.items() if isinstance(rows, list) and rows] == ["users"]


async def test_export_reveals_no_block_or_refusal_by_another_user(rider, stranger, save):
    await save(
        build_block(stranger.user, rider.user),
        build_friendship(rider.user, stranger.user, "declined"),
    )

    export = (await rider.get("/me/export")).json()

    assert (export["blocks"], export["friendships"]) == ([], [])


async def test_export_holds_the_untrimmed_track_with_altitudes(rider):
    geometry = {"type": "LineString", "coordinates": [[35, 32.7, 100], [35, 32.7005, 102.5]]}
    (await rider.post("/trips", json=build_trip_body() | {"geometry": geometry})).raise_for_status()

    [trip] = (await rider.get("/me/export")).json()["trips"]

    assert trip["geometry"] == geometry


async def test_export_holds_each_row_once_across_batches(rider, save):
    await save(*(build_trip(rider.user, title=str(index)) for index in range(5)))

    trips = (await rider.get("/me/export")).json()["trips"]

    assert sorted(trip["title"] for trip in trips) == ["0", "1", "2", "3", "4"]
