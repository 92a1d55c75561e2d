"""openapi.json states a limit for every input string, array and number."""

from tests.access.table import OPENAPI, OPERATIONS

_FIXED_LENGTH_FORMATS = {"uuid", "date", "date-time"}
# `stream_file_field` limits an upload, and `build_coordinates` each value of a position.
_LIMITED_IN_CODE = {
    "upload_media.file",
    "parse_gpx_file.file",
    "create_trip.geometry.coordinates[][]",
    "create_route.geometry.coordinates[][]",
    "preview_geometry_route.geometry.coordinates[][]",
}


def has_limit(schema):
    if schema.keys() & {"enum", "const"}:
        return True
    match schema.get("type"):
        case "string":
            return "maxLength" in schema or schema.get("format") in _FIXED_LENGTH_FORMATS
        case "array":
            return "maxItems" in schema
        case "integer" | "number":
            has_minimum = schema.keys() & {"minimum", "exclusiveMinimum"}
            return bool(has_minimum and schema.keys() & {"maximum", "exclusiveMaximum"})
        case "object":
            return not schema.get("additionalProperties")
    return schema.get("type") in ("boolean", "null")


def find_unlimited_fields(schema, name):
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    for variant in schema.get("anyOf", []):
        yield from find_unlimited_fields(variant, name)
    if "anyOf" not in schema and not has_limit(schema):
        yield name
    if "items" in schema:
        yield from find_unlimited_fields(schema["items"], f"{name}[]")
    for field_name, field in schema.get("properties", {}).items():
        yield from find_unlimited_fields(field, f"{name}.{field_name}")


def find_unlimited_inputs(operation):
    name = operation["operationId"]
    for parameter in operation.get("parameters", []):
        yield from find_unlimited_fields(parameter["schema"], f"{name}.{parameter['name']}")
    for content in operation.get("requestBody", {}).get("content", {}).values():
        yield from find_unlimited_fields(content["schema"], name)


def test_every_input_has_a_stated_limit():
    unlimited_inputs = {
        name for operation in OPERATIONS.values() for name in find_unlimited_inputs(operation)
    }

    assert unlimited_inputs == _LIMITED_IN_CODE
