from datetime import UTC, datetime

from sotto.catalog.time_zones import list_utc_offset_transitions


def test_lists_both_daylight_saving_changes_of_a_year():
    transitions = list_utc_offset_transitions("Europe/London")

    assert [transition for transition in transitions if transition[0].year == 2027] == [
        (datetime(2027, 3, 28, 1, tzinfo=UTC), 60),
        (datetime(2027, 10, 31, 1, tzinfo=UTC), 0),
    ]


def test_zone_without_daylight_saving_has_one_offset():
    assert [offset for _, offset in list_utc_offset_transitions("Asia/Kathmandu")] == [345]
