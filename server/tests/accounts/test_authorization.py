from uuid import uuid4

import pytest

from sotto.accounts.tokens import APP_TOKEN_LIFETIME
from tests.factories import build_artwork
from tests.visitors import (
    PASSWORD,
    build_comment,
    build_membership,
    create_visitor,
    format_minute,
    get_error,
    sign_in_user,
)

TIME = format_minute(30)
AUTHENTICATED_ROUTES = {
    "POST /auth/sign-out": None,
    "GET /me": None,
    "PATCH /me": {"displayName": "Renamed"},
    "DELETE /me": None,
    "PUT /me/password": {"password": PASSWORD},
    "GET /favourites": None,
    "PUT /favourites": {"changes": [{"artworkId": "sails", "isSaved": False, "changedAt": TIME}]},
    "PUT /unlocks": {"unlocks": []},
    "PUT /search-history": {"entries": [], "deletions": [{"query": "harbour", "deletedAt": TIME}]},
    "POST /artworks/{artworkId}/comments": {"id": str(uuid4()), "body": "Lovely."},
    "DELETE /comments/{commentId}": None,
    "POST /comments/{commentId}/report": {},
    "GET /blocks": None,
    "PUT /blocks/{userId}": None,
    "DELETE /blocks/{userId}": None,
}
OPTIONALLY_AUTHENTICATED_ROUTE = "GET /artworks/{artworkId}/comments"


def read_account(visitor):
    return [
        visitor.call("GET", "/me").json(),
        visitor.call("GET", "/favourites").json(),
        visitor.call("GET", "/blocks").json(),
        visitor.send_unlocks().json(),
        visitor.call("PUT", "/search-history", {"entries": [], "deletions": []}).json(),
        [
            comment
            for comment in visitor.call("GET", "/artworks/sails/comments").json()["comments"]
            if comment["userId"] == visitor.user.id
        ],
    ]


def test_route_list_is_complete(app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    }

    assert routes == {*AUTHENTICATED_ROUTES, OPTIONALLY_AUTHENTICATED_ROUTE}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
@pytest.mark.parametrize("route", AUTHENTICATED_ROUTES)
def test_route_refuses_a_missing_or_unknown_token(client, route, headers):
    method, path = route.split()

    response = client.request(method, path, json=AUTHENTICATED_ROUTES[route], headers=headers)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", AUTHENTICATED_ROUTES)
def test_route_neither_reveals_nor_changes_another_users_data(
    client, session, save, ana, ben, exclusive_artwork, route
):
    artwork = build_artwork(id="sails")
    comment = build_comment(artwork, ana.user)
    save(comment, build_membership())
    blocked_user = create_visitor(client, session, "Cleo").user
    entries = [{"query": query, "createdAt": format_minute(0)} for query in ("harbour", "lantern")]
    ana.change_favourite(artwork)
    ana.change_favourite(exclusive_artwork)
    ana.send_unlocks(exclusive_artwork.qr_code)
    ana.call("PUT", "/search-history", {"entries": entries, "deletions": []})
    ana.call("PUT", f"/blocks/{blocked_user.id}")
    expected_account = read_account(ana)
    method, path = route.split()
    path = path.format(artworkId="sails", commentId=comment.id, userId=blocked_user.id)

    response = ben.call(method, path, AUTHENTICATED_ROUTES[route])

    assert response.status_code < 500
    assert read_account(ana) == expected_account
    private_values = [ana.user.email, "P-1", exclusive_artwork.id, blocked_user.id, "lantern"]
    assert [value for value in private_values if value in response.text] == []


def test_comment_list_refuses_a_revoked_token(ana, artwork):
    ana.call("POST", "/auth/sign-out")

    response = ana.call("GET", f"/artworks/{artwork.id}/comments")

    assert get_error(response) == (401, "unauthenticated")


def test_sign_out_revokes_only_its_own_token(client, session, ana):
    other_phone = sign_in_user(client, session, ana.user)

    ana.call("POST", "/auth/sign-out")

    assert [phone.call("GET", "/me").status_code for phone in (ana, other_phone)] == [401, 200]


def test_deletion_revokes_every_token(client, session, ana):
    other_phone = sign_in_user(client, session, ana.user)

    ana.call("DELETE", "/me")

    assert [phone.call("GET", "/me").status_code for phone in (ana, other_phone)] == [401, 401]


def test_token_expires(clock, ana):
    clock.shift(APP_TOKEN_LIFETIME)

    assert get_error(ana.call("GET", "/me")) == (401, "unauthenticated")
