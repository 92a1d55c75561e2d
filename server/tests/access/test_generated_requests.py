"""Schemathesis builds valid and invalid requests from openapi.json; none may return a 5xx.

FUZZ_EXAMPLE_COUNT and FUZZ_SEED lengthen and vary a manual run.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from requests import Request
from schemathesis import GenerationMode

from tests.access.table import OPENAPI, ROWS, list_first_rows

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 5))
SEED = int(os.environ.get("FUZZ_SEED", 8))
BASE_URL = "http://dahara.test"
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)


def has_input(row):
    """The path is not generated: it holds real ids, so that the request reaches the service."""
    parameters = row.operation.get("parameters", [])
    return "requestBody" in row.operation or any(item["in"] == "query" for item in parameters)


def generate_cases(row, mode):
    cases = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(SCHEMA[row.operation["path"]][row.method].as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def serialize_case(case, path):
    """Return the arguments of an httpx request. Schemathesis serialises for `requests`."""
    options = case.as_transport_kwargs(base_url=BASE_URL) | {"url": BASE_URL + path}
    request = Request(**options).prepare()
    return {"url": request.url, "content": request.body, "headers": dict(request.headers)}


@pytest.mark.parametrize("row", list(filter(has_input, list_first_rows(ROWS))), ids=str)
async def test_generated_request_is_not_a_server_error(row, owning_editor, scene):
    path = row.build_url(scene).partition("?")[0]
    requests = [
        serialize_case(case, path) for mode in GenerationMode for case in generate_cases(row, mode)
    ]

    responses = [await owning_editor.request(row.method, **options) for options in requests]

    outcomes = zip(requests, responses, strict=True)
    assert [options for options, response in outcomes if response.is_server_error] == []
