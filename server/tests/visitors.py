"""Signed-in API clients for tests."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

from fastapi.testclient import TestClient

from sotto.accounts.models import Membership, MembershipTier, User
from sotto.accounts.tokens import APP_TOKEN_LIFETIME, issue_token
from sotto.comments.models import Comment

PASSWORD = "red sails at evening"


@dataclass
class Visitor:
    user: User
    client: TestClient
    token: str

    def call(self, method, path, body=None, headers=None):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, json=body, headers=headers)

    def post_comment(self, artwork, body="A fine picture.", comment_id=None):
        comment = {"id": comment_id or str(uuid4()), "body": body}
        return self.call("POST", f"/artworks/{artwork.id}/comments", comment)

    def list_comment_bodies(self, artwork):
        return get_comment_bodies(self.call("GET", f"/artworks/{artwork.id}/comments"))

    def change_favourite(self, artwork, is_saved=True, minute=0):
        change = {"artworkId": artwork.id, "isSaved": is_saved, "changedAt": format_minute(minute)}
        return self.call("PUT", "/favourites", {"changes": [change]})

    def list_favourite_ids(self):
        return [item["artworkId"] for item in self.call("GET", "/favourites").json()["favourites"]]

    def send_unlocks(self, *codes, minute=0):
        unlocks = [{"code": code, "unlockedAt": format_minute(minute)} for code in codes]
        return self.call("PUT", "/unlocks", {"unlocks": unlocks})


def create_visitor(client, session, name="Ana", **fields):
    user = User(email=f"{name.lower()}@example.com", display_name=name, **fields)
    return sign_in_user(client, session, user)


def sign_in_user(client, session, user):
    token = issue_token(session, user, APP_TOKEN_LIFETIME, is_issued_for_code=False)
    session.commit()
    return Visitor(user, client, token)


def build_comment(artwork, author, body="A fine picture.", **fields):
    return Comment(id=str(uuid4()), artwork=artwork, author=author, body=body, **fields)


def build_membership(**fields):
    defaults = {"email": "ana@example.com", "tier": MembershipTier.PATRON, "member_no": "P-1"}
    return Membership(**defaults | fields)


def format_minute(minute):
    return datetime(2024, 1, 1, 12, minute, tzinfo=UTC).isoformat().replace("+00:00", "Z")


def get_comment_bodies(response):
    return [comment["body"] for comment in response.json()["comments"]]


def get_error(response):
    return response.status_code, response.json()["code"]
