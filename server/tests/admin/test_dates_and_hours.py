import pytest

from tests.factories import build_event

pytestmark = pytest.mark.usefixtures("floor")


@pytest.fixture
def museum_form(open_form):
    return open_form("/admin/museum").submit({"name": "Meridian", "time_zone": "Europe/London"})


@pytest.fixture
def event_form(museum_form, save, open_form):
    event = build_event(description="Bring a brush.")
    save(event)
    return open_form(f"/admin/events/{event.id}")


def test_event_time_is_shown_in_museum_time(event_form):
    assert event_form["starts_at"] == "2040-06-01T14:00"


def test_event_time_is_entered_in_museum_time(event_form, fetch_catalog):
    event_form.submit({"starts_at": "2040-06-01T09:30"})

    assert fetch_catalog()["events"][0]["startsAt"] == "2040-06-01T08:30:00Z"


@pytest.mark.parametrize(
    ("starts_at", "expected_message"),
    [
        ("2040-03-25T01:30", "the clocks go forward"),
        ("0001-01-01T00:00", "Enter a date from 2020 to 2059."),
        ("2040-06-02T10:00", "The event must end after it starts."),
    ],
)
def test_impossible_event_time_is_refused(event_form, starts_at, expected_message):
    assert expected_message in event_form.submit({"starts_at": starts_at}).text


@pytest.mark.parametrize(
    ("end_date", "expected_message"),
    [
        ("0026-01-01", "Enter a date from 1800 to 2199."),
        ("20260-01-01", "Enter a date from 1800 to 2199."),
        ("2029-12-31", "The last day cannot be before the first day."),
    ],
)
def test_impossible_exhibition_date_is_refused(open_form, end_date, expected_message):
    fields = {"title": "Tides", "start_date": "2030-01-01", "end_date": end_date}

    assert expected_message in open_form("/admin/exhibitions/new").submit(fields).text


def test_weekday_without_times_is_closed(museum_form, fetch_catalog):
    museum_form.submit(
        {"weekly_hours-friday-opens_at": "10:00", "weekly_hours-friday-closes_at": "21:00"}
    )

    expected = [{"weekday": 5, "opensAt": "10:00", "closesAt": "21:00"}]
    assert fetch_catalog()["museum"]["weeklyHours"] == expected


def test_opening_time_needs_a_closing_time(museum_form):
    page = museum_form.submit({"weekly_hours-friday-opens_at": "10:00"})

    assert "Enter both times, or neither." in page.text


def test_special_days_are_sorted_and_may_be_closed(museum_form, fetch_catalog):
    museum_form.submit(
        {
            "hours_exceptions-0-date": "2030-12-25",
            "hours_exceptions-3-date": "2030-12-24",
            "hours_exceptions-3-period-opens_at": "10:00",
            "hours_exceptions-3-period-closes_at": "14:00",
        }
    )

    assert fetch_catalog()["museum"]["hoursExceptions"] == [
        {"date": "2030-12-24", "period": {"opensAt": "10:00", "closesAt": "14:00"}, "note": ""},
        {"date": "2030-12-25", "period": None, "note": ""},
    ]


def test_special_day_cannot_be_listed_twice(museum_form):
    page = museum_form.submit(
        {"hours_exceptions-0-date": "2030-12-25", "hours_exceptions-1-date": "2030-12-25"}
    )

    assert "25 Dec 2030 is listed twice." in page.text


def test_emptied_notice_is_removed(museum_form, fetch_catalog):
    museum_form.submit({"notice": "Lift out of order"}).submit({"notice": " "})

    assert fetch_catalog()["museum"]["notice"] is None


def test_privacy_link_must_be_a_web_address(museum_form):
    page = museum_form.submit({"privacy_url": "javascript:alert(1)"})

    assert "Enter a web address" in page.text


def test_two_first_saves_of_the_museum_conflict(open_form):
    first_form, second_form = open_form("/admin/museum"), open_form("/admin/museum")
    first_form.submit({"name": "Meridian"})

    assert second_form.submit({"name": "Other"}).status_code == 409
