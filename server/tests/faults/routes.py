"""Enumeration of routes, so that a new one is covered without being listed."""

import re
from urllib.parse import quote

from fastapi import FastAPI
from fastapi.routing import iter_route_contexts
from starlette.routing import Mount

from tests.faults.museum_rows import FIRST_ID

# Every other path parameter is the id of a row.
VALID_PATH_VALUES = {"subject": "tour", "upload_kind": "image"}


def list_route_paths(app, method):
    """Return the path templates that accept `method`, including those of mounted applications."""
    paths = []
    for route in iter_route_contexts(app.routes):
        if isinstance(route.original_route, Mount) and isinstance(route.app, FastAPI):
            paths += [route.path + path for path in list_route_paths(route.app, method)]
        elif method in (route.methods or ()):
            paths.append(route.path)
    return paths


def fill_path(path_template, value=None):
    """Put `value` in every parameter of `path_template`, or by default a value that exists."""

    def encode_parameter(match):
        text = VALID_PATH_VALUES.get(match[1], FIRST_ID) if value is None else str(value)
        return encode_text(text)

    return re.sub(r"\{(\w+)\}", encode_parameter, path_template)


def encode_text(text):
    """Percent-encode `text`. A lone surrogate becomes invalid UTF-8."""
    return quote(text, safe="", errors="surrogatepass")


def encode_fields(values_by_name):
    """Encode a query string or a form body."""
    return "&".join(
        f"{encode_text(name)}={encode_text(str(value))}"
        for name, values in values_by_name.items()
        for value in values
    )
