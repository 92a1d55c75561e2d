"""Puts one extreme value into an otherwise valid request, which random requests rarely do."""

from base64 import urlsafe_b64encode
from json import dumps
from uuid import uuid4

import pytest
from httpx import URL

from tests.access.table import READ_ROWS, WRITE_ROWS, list_first_rows

EXTREME_TEXTS = ["a\x00b", "\ud800", "\\", "0001-01-01T00:00:00+14:00", "9999-12-31"]
EXTREME_NUMBERS = [float("nan"), 1e308, 2**63, -1]
EXTREME_PARAMETERS = ["a\x00b", "\\", "nan", str(2**63), "-90", "9999-12-31"]
UUID_KEY = str(uuid4())
FORGED_CURSOR_KEYS = [
    ["a\x00b", UUID_KEY],
    ["0001-01-01T00:00:00+14:00", UUID_KEY],
    ["9999-12-31T23:59:59-14:00", UUID_KEY],
    ["0001-01-01T00:00:00", UUID_KEY],
    [float("nan"), UUID_KEY],
    [2**63],
    [2**63, "a", "a"],
]
CURSORS = [urlsafe_b64encode(dumps(keys).encode()).decode() for keys in FORGED_CURSOR_KEYS]


def generate_variants(value):
    """Yield copies of a JSON value in which one leaf is extreme."""
    match value:
        case dict():
            for name, item in value.items():
                yield from (value | {name: variant} for variant in generate_variants(item))
        case [first, *others]:
            yield from ([variant, *others] for variant in generate_variants(first))
        case str():
            yield from EXTREME_TEXTS
        case int() | float():
            yield from EXTREME_NUMBERS


def generate_urls(row, scene):
    url = URL(row.build_url(scene))
    for parameter in row.operation.get("parameters", []):
        name = parameter["name"]
        if parameter["in"] == "query":
            values = CURSORS if name == "cursor" else EXTREME_PARAMETERS
            yield from (url.copy_set_param(name, value) for value in values)


async def test_extreme_query_parameter_is_not_a_server_error(owning_editor, scene):
    rows = [row for row in READ_ROWS if row in list_first_rows(READ_ROWS) or "lat=" in str(row)]
    urls = [url for row in rows for url in generate_urls(row, scene)]

    failed_urls = [url for url in urls if (await owning_editor.get(url)).is_server_error]

    assert failed_urls == []


async def test_extreme_body_field_is_not_a_server_error(owning_editor, scene):
    failures = []

    for row in list_first_rows(WRITE_ROWS):
        for body in generate_variants(row.build_options(scene).get("json")):
            # An id that an earlier variant stored would make this one a replay.
            if isinstance(body.get("id"), str) and len(body["id"]) == len(UUID_KEY):
                body["id"] = str(uuid4())
            response = await owning_editor.request(
                row.method,
                row.build_url(scene),
                content=dumps(body),
                headers={"Content-Type": "application/json"},
            )
            if response.is_server_error:
                failures.append((str(row), body))

    assert failures == []


@pytest.mark.parametrize(
    "path", ["/editor/authorities/a%00b", "/media/a%00b.jpg", "/live/a%00b", "/live/assets/%00"]
)
async def test_nul_in_a_path_is_a_client_error(owning_editor, path):
    assert (await owning_editor.get(path)).is_client_error
