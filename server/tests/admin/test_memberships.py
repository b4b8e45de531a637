from datetime import date

import pytest
from sqlalchemy import select

from sotto.accounts.models import Membership
from tests.visitors import build_membership, create_visitor

FIELDS = {
    "email": "ana@example.com",
    "tier": "patron",
    "member_no": "P-7",
    "expires_on": "2040-05-31",
}


def add_membership(staff_client, **fields):
    return staff_client.submit("/admin/memberships/new", FIELDS | fields)


def test_membership_added_before_the_account_reaches_its_profile(staff_client, client, session):
    add_membership(staff_client, email=" ANA@Example.com ")

    profile = create_visitor(client, session, "Ana").call("GET", "/me").json()

    assert profile["membership"] == {"tier": "patron", "memberNo": "P-7", "expiresOn": "2040-05-31"}


def test_edit_can_remove_the_expiry(staff_client, session, save):
    membership = build_membership(expires_on=date(2040, 5, 31))
    save(membership)

    fields = FIELDS | {"expires_on": "", "version": "1"}
    staff_client.submit(f"/admin/memberships/{membership.id}", fields)

    assert session.execute(select(Membership.expires_on)).one() == (None,)


def test_any_expiry_date_that_an_import_accepts_can_be_saved(staff_client):
    assert "Saved." in add_membership(staff_client, expires_on="2999-12-31").text


def test_second_membership_of_an_email_is_refused(staff_client, save):
    save(build_membership())

    assert "already has a membership" in add_membership(staff_client, email="Ana@example.com").text


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "ana"},
        {"tier": "gold"},
        {"member_no": " "},
        {"member_no": "7" * 41},
        {"expires_on": "2040-02-30"},
        {"expires_on": "0040-05-31"},
    ],
)
def test_invalid_value_is_refused(staff_client, session, fields):
    assert add_membership(staff_client, **fields).status_code == 422
    assert session.scalar(select(Membership)) is None


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("filter=active", ["current", "life"]),
        ("filter=expired", ["lapsed"]),
        ("q=LAPSED", ["lapsed"]),
    ],
)
def test_list_is_narrowed_by_status_or_search(staff_client, save, query, expected_names):
    expiry_dates = {"current": date(2090, 1, 1), "lapsed": date(2020, 1, 1), "life": None}
    for name, expires_on in expiry_dates.items():
        save(build_membership(email=f"{name}@example.com", expires_on=expires_on))

    html = staff_client.get(f"/admin/memberships?{query}").text

    assert [name for name in expiry_dates if f"{name}@example.com" in html] == expected_names
