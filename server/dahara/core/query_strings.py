"""Parses a query string in one Pydantic call.

FastAPI's `Query()` inspects each field's annotation on every request, about 25 µs a field. Use
this module where a frequent list has many filters, none of which is a list.
"""

from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from dahara.core.schemas import ApiModel

QueryT = TypeVar("QueryT", bound=ApiModel)


def parse_query(request: Request, model: type[QueryT]) -> QueryT:
    values = {name: value for name, value in request.query_params.items() if value}
    try:
        return model.model_validate(values)
    except ValidationError as error:
        details = [{**detail, "loc": ("query", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error


def describe_query(model: type[ApiModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of an operation that calls `parse_query`."""
    schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
    required_names = schema.get("required", [])
    return {
        "parameters": [
            {"name": name, "in": "query", "required": name in required_names, "schema": field}
            for name, field in schema["properties"].items()
        ]
    }
