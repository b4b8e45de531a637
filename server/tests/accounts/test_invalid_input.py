import json
from uuid import uuid4

import pytest

from tests.factories import build_artwork

EMAIL = "ana@example.com"
TIME = "2024-01-01T12:00:00Z"
INVALID_VALUES = [
    "\ud83c",
    "a\ud83c@example.com",
    "\x00",
    "x" * 100_000,
    "0001-01-01T00:00:00+23:00",
    "9999-12-31T23:59:59-23:00",
    10**30,
    None,
]


def list_requests(value):
    """Return one request for each body field, with `value` in that field."""
    change = {"artworkId": "sails", "isSaved": True, "changedAt": TIME}
    return [
        ("POST", "/auth/code/request", {"email": value}),
        ("POST", "/auth/code/verify", {"email": EMAIL, "code": value}),
        ("POST", "/auth/password", {"email": EMAIL, "password": value}),
        ("PATCH", "/me", {"displayName": value}),
        ("PUT", "/me/password", {"password": f"{value} and more", "currentPassword": value}),
        ("PUT", "/favourites", {"changes": [change | {"artworkId": value}]}),
        ("PUT", "/favourites", {"changes": [change | {"changedAt": value}]}),
        ("PUT", "/unlocks", {"unlocks": [{"code": value, "unlockedAt": TIME}]}),
        (
            "PUT",
            "/search-history",
            {"entries": [{"query": value, "createdAt": TIME}], "deletions": []},
        ),
        (
            "PUT",
            "/search-history",
            {"entries": [], "deletions": [{"query": "sails", "deletedAt": value}]},
        ),
        ("POST", "/artworks/sails/comments", {"id": value, "body": "Lovely."}),
        ("POST", "/artworks/sails/comments", {"id": str(uuid4()), "body": value}),
    ]


@pytest.mark.parametrize("value", INVALID_VALUES, ids=lambda value: ascii(value)[:30])
def test_no_field_value_causes_a_server_error(client, save, ana, value):
    save(build_artwork(id="sails"))
    headers = {"Authorization": f"Bearer {ana.token}", "Content-Type": "application/json"}

    for method, path, body in list_requests(value):
        # json.dumps escapes a lone surrogate, which the client's own encoder cannot send.
        response = client.request(method, path, content=json.dumps(body), headers=headers)

        assert response.status_code < 500, path
