"""Generated invalid input to every route. The client raises whatever would have been a 500."""

import json
from pathlib import Path

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.admin.browser_form import parse_forms
from tests.admin.staff_client import find_input_value
from tests.faults.routes import encode_fields, fill_path, list_route_paths
from tests.faults.strategies import draw_api_request, invalid_texts

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
API_OPERATIONS = [
    pytest.param(method, path, id=operation["operationId"])
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if "requestBody" in operation or "parameters" in operation
]
PAGE_QUERY_NAMES = ["q", "page", "filter", "tour", "exhibition", "next"]
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}

# The examples of one test share a database, so each also meets what earlier ones stored.
route_settings = settings(suppress_health_check=list(HealthCheck), max_examples=15)
page_settings = settings(route_settings, max_examples=4)


def list_html_paths(app, method):
    """Return the paths outside the API. Those that end a session come last."""
    paths = set(list_route_paths(app, method)) - {*OPENAPI_DOCUMENT["paths"], app.openapi_url}
    return sorted(paths, key=lambda path: (path.endswith(("/sign-out", "/account/delete")), path))


def assert_no_server_error(response):
    assert response.status_code < 500, f"{response.request.method} {response.request.url}"


@pytest.mark.parametrize(("method", "path"), API_OPERATIONS)
@route_settings
@given(data=st.data())
def test_api_request_gives_no_server_error(signed_in_client, method, path, data):
    request = data.draw(draw_api_request(OPENAPI_DOCUMENT, method, path))

    assert_no_server_error(signed_in_client.request(method, **request))


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_page_address_gives_no_server_error(app, signed_in_client, method):
    @page_settings
    @given(
        path_value=st.none() | invalid_texts,
        name=st.sampled_from(PAGE_QUERY_NAMES),
        value=invalid_texts,
    )
    def request_page(path, fields, path_value, name, value):
        url = f"{fill_path(path, path_value)}?{encode_fields({name: [value]})}"
        response = signed_in_client.request(method, url, data=fields, follow_redirects=False)
        assert_no_server_error(response)

    for path in list_html_paths(app, method):
        sign_in_page = signed_in_client.get(f"/{path.split('/')[1]}/sign-in")
        fields = {"csrf_token": find_input_value(sign_in_page.text, "csrf_token")}
        # Without a seed of its own, every path would get the same few examples.
        seed(path)(request_page)(path, fields)


def test_form_gives_no_server_error(app, client, signed_in_client):
    @route_settings
    @given(data=st.data())
    def submit_form(page_url, form_index, field_names, data):
        changes = data.draw(
            st.dictionaries(st.sampled_from(field_names), invalid_texts, min_size=1, max_size=2)
        )
        # A fresh page has the record's current version, without which nothing would be saved.
        form = parse_forms(signed_in_client.get(page_url).text)[form_index]
        values = form.values_by_name | {name: [value] for name, value in changes.items()}
        assert_no_server_error(
            signed_in_client.post(
                form.action or page_url,
                content=encode_fields(values),
                headers=FORM_HEADERS,
                follow_redirects=False,
            )
        )

    for page_url in map(fill_path, list_html_paths(app, "GET")):
        for form_index, form in enumerate(parse_forms(signed_in_client.get(page_url).text)):
            field_names = sorted(form.values_by_name.keys() - {"csrf_token", "version"})
            if field_names:
                seed(page_url)(submit_form)(page_url, form_index, field_names)

    assert client.get("/sync").status_code == 200


@pytest.mark.parametrize("url", ["uploads/image", "uploads/floor", "uploads/recording", "imports"])
@route_settings
@given(
    suffix=st.sampled_from([".csv", ".xlsx", ""]),
    signature=st.sampled_from([b"", b"\x89PNG\r\n\x1a\n", b"II*\0", b"RIFF", b"ID3", b"PK\3\4"]),
    content=st.binary(max_size=200),
)
def test_uploaded_file_gives_no_server_error(staff_client, url, suffix, signature, content):
    files = {"file": (f"upload{suffix}", signature + content)}

    response = staff_client.submit(f"/admin/{url}", {"importer": "artworks"}, files=files)

    assert_no_server_error(response)
