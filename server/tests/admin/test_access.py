"""Who may use the back office. Routes are read from the application, so none is left out."""

import re

import pytest
from fastapi.routing import iter_route_contexts

from sotto.body_limit import MAX_REQUEST_BODY_BYTES
from sotto.passwords import hash_password
from tests.admin.staff_client import find_input_value
from tests.visitors import PASSWORD, create_visitor

SIGN_IN_PATH = "/admin/sign-in"


@pytest.fixture
def protected_routes(app):
    """Return the method and an example path of every route but signing in."""
    mount = next(
        route for route in app.routes if hasattr(route, "routes") and route.path == "/admin"
    )
    routes = [
        (method, "/admin" + re.sub(r"\{.*?\}", "1", route.path))
        for route in iter_route_contexts(mount.routes)
        for method in route.methods or ()
    ]
    assert {("GET", "/admin/"), ("POST", "/admin/comments/1/hide")} <= set(routes)
    return [(method, path) for method, path in routes if path != SIGN_IN_PATH]


@pytest.fixture
def visitor(client, session):
    return create_visitor(client, session, password_hash=hash_password(PASSWORD))


def list_reachable_routes(client, routes):
    form = {"csrf_token": client.read_csrf_token()}

    def is_sent_to_sign_in(method, path):
        response = client.request(method, path, data=form, follow_redirects=False)
        return response.headers.get("Location", "").startswith(SIGN_IN_PATH)

    return [route for route in routes if not is_sent_to_sign_in(*route)]


def test_guest_reaches_no_route(guest_client, protected_routes):
    assert list_reachable_routes(guest_client, protected_routes) == []


def test_visitor_with_an_app_token_reaches_no_route(guest_client, visitor, protected_routes):
    guest_client.headers["Authorization"] = f"Bearer {visitor.token}"

    assert list_reachable_routes(guest_client, protected_routes) == []


def test_visitor_signed_in_on_the_website_reaches_no_route(guest_client, visitor, protected_routes):
    url = "/account/sign-in/password"
    csrf_token = find_input_value(guest_client.get(url).text, "csrf_token")
    form = {"csrf_token": csrf_token, "email": visitor.user.email, "password": PASSWORD}
    assert guest_client.post(url, data=form).url.path == "/account/"

    assert list_reachable_routes(guest_client, protected_routes) == []


def test_visitor_password_does_not_sign_in_to_the_back_office(guest_client, visitor):
    assert guest_client.sign_in(visitor.user.email, PASSWORD).status_code == 422


def test_every_post_needs_the_csrf_token(staff_client, protected_routes):
    paths = [SIGN_IN_PATH, *(path for method, path in protected_routes if method == "POST")]

    responses = {path: staff_client.post(path, data={"csrf_token": "stale"}) for path in paths}

    assert [path for path, response in responses.items() if response.status_code != 403] == []


@pytest.mark.parametrize(
    ("path", "expected_status"), [(SIGN_IN_PATH, 413), ("/admin/uploads/image", 303)]
)
def test_guest_cannot_send_a_large_body(guest_client, path, expected_status):
    files = {"file": ("scan.tiff", bytes(MAX_REQUEST_BODY_BYTES + 1))}

    response = guest_client.submit(path, files=files, follow_redirects=False)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/admin/", "/admin/missing", SIGN_IN_PATH])
def test_pages_have_a_content_security_policy(staff_client, path):
    policy = staff_client.get(path).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")


@pytest.mark.parametrize("path", ["/admin/", "/admin/missing", "/admin/session", SIGN_IN_PATH])
def test_pages_are_not_cached(staff_client, path):
    assert staff_client.get(path).headers["Cache-Control"] == "no-store"
