"""Reads access_table.txt, and matches each row to its operation in openapi.json."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from tests.access.bodies import build_request_options

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
CALLER_NAMES = ("anonymous", "stranger", "blocked", "owner", "editor")


def _remove_parameters(path):
    return re.sub(r"\{\w+\}", "{}", path.partition("?")[0])


# Keyed by the method and the path, as in ("GET", "/routes/{}").
OPERATIONS = {
    (method.upper(), _remove_parameters(path)): operation | {"path": path}
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class Row:
    method: str
    url_template: str
    expected_statuses: dict[str, int]

    def __str__(self):
        return f"{self.method} {self.url_template}"

    @property
    def operation(self):
        return OPERATIONS[self.method, _remove_parameters(self.url_template)]

    def build_url(self, scene):
        return self.url_template.format(**scene, new=uuid4(), parks="parks", ad_type="ad")

    def build_options(self, scene):
        return build_request_options(self.operation["operationId"], scene)

    async def send(self, client, scene):
        return await client.request(self.method, self.build_url(scene), **self.build_options(scene))


def _parse_row(line):
    *statuses, method, url_template = line.split()
    return Row(method, url_template, dict(zip(CALLER_NAMES, map(int, statuses), strict=True)))


ROWS = [
    _parse_row(line)
    for line in Path(__file__).with_name("access_table.txt").read_text().splitlines()
    if line and not line.startswith("#")
]
READ_ROWS = [row for row in ROWS if row.method == "GET"]
WRITE_ROWS = [row for row in ROWS if row.method != "GET"]


def list_first_rows(rows):
    """Return the first row of each operation, which is one that the owner or an editor may call."""
    rows_by_operation_id = {row.operation["operationId"]: row for row in reversed(rows)}
    return list(reversed(rows_by_operation_id.values()))
