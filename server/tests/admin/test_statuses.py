import re
from datetime import UTC, date, datetime

import pytest

from tests.factories import build_asset, build_event, build_exhibition, build_tour
from tests.visitors import build_membership

pytestmark = pytest.mark.usefixtures("floor")

PAST_DATE = date(2021, 1, 1)


def list_badges(staff_client, slug):
    return re.findall(r'class="badge[^>]*>(.*?)<', staff_client.get(f"/admin/{slug}").text)


@pytest.mark.parametrize(
    ("fields", "expected_badge"),
    [
        ({}, "Published"),
        ({"is_published": False}, "Draft"),
        ({"summary": ""}, "Incomplete"),
        ({"end_date": PAST_DATE}, "Ended"),
    ],
)
def test_exhibition_is_listed_with_its_status(staff_client, save, fields, expected_badge):
    save(build_exhibition(**{"summary": "Boats.", "image": build_asset()} | fields))

    assert list_badges(staff_client, "exhibitions") == [expected_badge]


def test_past_event_is_listed_as_ended(staff_client, save):
    save(build_event(description="Bring a brush.", ends_at=datetime(2021, 1, 1, tzinfo=UTC)))

    assert list_badges(staff_client, "events") == ["Ended"]


def test_tour_of_a_past_exhibition_is_listed_as_ended(staff_client, save):
    save(build_tour(image=build_asset(), exhibition=build_exhibition(end_date=PAST_DATE)))

    assert list_badges(staff_client, "tours") == ["Ended"]


def test_lapsed_membership_is_listed_as_expired(staff_client, save):
    save(build_membership(expires_on=PAST_DATE))

    assert list_badges(staff_client, "memberships") == ["Expired"]
