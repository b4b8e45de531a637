"""Hypothesis strategies for invalid input."""

import json

from hypothesis import strategies as st

from tests.faults.museum_rows import FIRST_ID
from tests.faults.routes import encode_fields, encode_text, fill_path

BOUNDARY_TEXTS = [
    *("", " ", "\x00", "\ud83c", "\r\n", "%", "\\", "'\"<>", "é" * 300, "😀" * 600, "x" * 5000),
    *("0", "-1", "2147483648", "9" * 30, "9" * 5000, "²", "1e999", "nan", "0.5"),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00", "9999-12-31T23:59", "24:00"),
    *("0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"),
    *("a\ud83c@example.com", "é@例.jp", "https://[", "../", FIRST_ID),
]
VALID_TEXT_BY_FORMAT = {
    "date-time": "2024-01-01T12:00:00Z",
    "uuid": "6f1c1f0e-5f0b-4c57-9d53-0a4d1c1f0e5f",
}

invalid_texts = st.sampled_from(BOUNDARY_TEXTS) | st.text(st.characters(), max_size=20)
invalid_json_values = invalid_texts | st.one_of(
    st.none(), st.booleans(), st.integers(), st.floats(), st.just([]), st.just({}), st.just([[{}]])
)


def build_valid_value(schema, components, name=""):
    """Return a value that satisfies the JSON Schema `schema` of the property `name`."""
    if "$ref" in schema:
        return build_valid_value(components[schema["$ref"].split("/")[-1]], components, name)
    if "anyOf" in schema:
        return build_valid_value(schema["anyOf"][0], components, name)
    if "enum" in schema:
        return schema["enum"][0]
    match schema["type"]:
        case "object":
            properties = schema["properties"].items()
            return {key: build_valid_value(value, components, key) for key, value in properties}
        case "array":
            return [build_valid_value(schema["items"], components, name)]
        case "boolean":
            return True
        case "string" if name == "email":
            return "ana@example.com"
        case "string":
            return VALID_TEXT_BY_FORMAT.get(schema.get("format"), FIRST_ID)
    raise NotImplementedError(f"No valid value is defined for the schema {schema}.")


@st.composite
def corrupt_json(draw, value):
    """Replace one node of `value`, so that the rest passes validation and reaches the handler."""
    if not isinstance(value, dict | list) or draw(st.integers(0, 9)) == 9:
        return draw(invalid_json_values)
    if isinstance(value, list):
        return [*value, draw(corrupt_json(value[0]))]
    key = draw(st.sampled_from(list(value)))
    return value | {key: draw(corrupt_json(value[key]))}


@st.composite
def draw_api_request(draw, document, method, path):
    """Return the client's arguments for a request with one invalid parameter or body node."""
    operation = document["paths"][path][method]
    url, headers, body = fill_path(path), {"Content-Type": "application/json"}, None
    targets = list(operation.get("parameters", []))
    if "requestBody" in operation:
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        body = build_valid_value(schema, document["components"]["schemas"])
        targets.append({"in": "body"})
    match draw(st.sampled_from(targets)):
        case {"in": "body"}:
            body = draw(corrupt_json(body))
        case {"in": "path"}:
            url = fill_path(path, draw(invalid_texts))
        case {"in": "query", "name": name}:
            url += f"?{encode_fields({name: [draw(invalid_texts)]})}"
        case {"in": "header", "name": name}:
            headers[name] = encode_text(draw(invalid_texts))
    # json.dumps escapes a lone surrogate, which the client's own encoder cannot send.
    return {"url": url, "headers": headers, "content": json.dumps(body)}
