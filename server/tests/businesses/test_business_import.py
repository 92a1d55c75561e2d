import pytest
from sqlalchemy import update

from dahara.businesses.importing import import_businesses
from dahara.businesses.models import Business

HEADER = "name,type,phone,lat,lng,service_area\n"
ROW = "אבי פרזול,farrier,050-234-5678,32.7,35.0,הכרמל\n"


@pytest.fixture
def import_text(context, tmp_path):
    async def run_import(text):
        path = tmp_path / "businesses.csv"
        path.write_text(text, encoding="utf-8")
        async with context.open_transaction() as session:
            return await import_businesses(session, path=path)

    return run_import


async def list_values(client, *names):
    items = (await client.get("/businesses")).json()["items"]
    return [tuple(item[name] for name in names) for item in items]


async def test_imports_a_file_as_a_spreadsheet_saves_it(rider, import_text):
    await import_text(
        "\ufeffנותני שירות;;;;\r\n;;;;\r\nName;Type;Phone;Lat;Lng\r\n"
        "אבי פרזול;מפרזל;502345678;32,7;35\r\n;;;;\r\n"
    )

    assert await list_values(rider, "name", "type", "phone", "lat", "verified") == [
        ("אבי פרזול", "farrier", "+972502345678", 32.7, False)
    ]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("ב,vet,050,32,35", "Row 3: phone '050': value is not a valid phone number"),
        (",vet,*3639,32,35", "Row 3: name is missing"),
        ("ב,vet,*3639,35,34", "Row 3: lat '35': Input should be less than or equal to 33.5"),
        (ROW, "Row 3: name and phone repeat row 2"),
    ],
)
async def test_rejection_names_the_row_and_the_cause(import_text, row, expected):
    result = await import_text(HEADER + ROW + row)

    assert (result.imported_count, result.rejections) == (1, [expected])


async def test_second_import_updates_the_listing(rider, import_text):
    await import_text(HEADER + ROW)

    await import_text(HEADER + ROW.replace("הכרמל", "הגליל"))

    assert await list_values(rider, "serviceArea") == [("הגליל",)]


async def test_import_does_not_overwrite_an_owned_listing(context, rider, import_text):
    await import_text(HEADER + ROW)
    async with context.open_transaction() as session:
        await session.execute(update(Business).values(owner_id=rider.user.id))

    result = await import_text(HEADER + ROW.replace("הכרמל", "הגליל"))

    assert result.rejections == ["Row 2: the listing has an owner, so it was not changed"]
    assert await list_values(rider, "serviceArea") == [("הכרמל",)]
