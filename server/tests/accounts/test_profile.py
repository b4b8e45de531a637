from datetime import date

import pytest

from sotto.accounts.models import MembershipStatus, MembershipTier
from sotto.comments.models import FilteredWord
from tests.visitors import (
    build_membership,
    create_visitor,
    get_error,
)


def rename(visitor, display_name):
    return visitor.call("PATCH", "/me", {"displayName": display_name})


def test_membership_set_before_the_account_appears_in_the_profile(client, session, save):
    save(build_membership(expires_on=date(2040, 5, 31)))

    profile = create_visitor(client, session, "Ana").call("GET", "/me").json()

    assert profile["membership"] == {"tier": "patron", "memberNo": "P-1", "expiresOn": "2040-05-31"}


def test_tier_none_is_no_membership(save, ana):
    save(build_membership(tier=MembershipTier.NONE))

    assert ana.call("GET", "/me").json()["membership"] is None


@pytest.mark.parametrize(
    ("expires_on", "expected_status"),
    [
        (None, MembershipStatus.ACTIVE),
        (date(2040, 5, 31), MembershipStatus.ACTIVE),
        (date(2040, 5, 30), MembershipStatus.EXPIRED),
    ],
)
def test_membership_is_active_through_its_last_day(expires_on, expected_status):
    assert build_membership(expires_on=expires_on).get_status(date(2040, 5, 31)) == expected_status


@pytest.mark.parametrize(
    ("display_name", "expected_name"), [("  Ana \n Lima ", "Ana Lima"), ("🎨" * 40, "🎨" * 40)]
)
def test_display_name_is_saved_as_one_trimmed_line(ana, display_name, expected_name):
    rename(ana, display_name)

    assert ana.call("GET", "/me").json()["displayName"] == expected_name


@pytest.mark.parametrize("display_name", ["", "  ", "\u200b", "a" * 41])
def test_empty_or_overlong_display_name_is_refused(ana, display_name):
    assert get_error(rename(ana, display_name)) == (422, "display_name_length")


@pytest.mark.parametrize("display_name", ["ana@example.com", "Casino Ana"])
def test_email_or_filtered_word_is_refused_as_display_name(save, ana, display_name):
    save(FilteredWord(text="casino"))

    assert get_error(rename(ana, display_name)) == (422, "display_name_not_allowed")
