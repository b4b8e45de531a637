from datetime import date

import pytest
from sqlalchemy import select

from sotto.accounts.models import Membership, MembershipTier
from sotto.imports.dates import DateOrder
from sotto.imports.members import MemberImporter
from tests.imports.source_files import build_workbook, import_source, list_rejections, plan_source

IMPORTER = MemberImporter()
HEADER = "E-mail Address;Membership Level;Member No.;Expires\n"


def build_source(*expiry_dates):
    rows = (f"m{index}@example.com;Friend;1;{text}\n" for index, text in enumerate(expiry_dates))
    return HEADER + "".join(rows)


def list_expiry_dates(plan):
    return [row.record["expires_on"] for row in plan.added]


def test_a_membership_is_created_before_its_account(session):
    import_source(session, IMPORTER, f"{HEADER} Ana@Example.com ;PATRON;0042;2030-12-31")

    membership = session.scalars(select(Membership)).one()
    assert (membership.email, membership.tier) == ("ana@example.com", MembershipTier.PATRON)
    assert (membership.member_no, membership.expires_on) == ("0042", date(2030, 12, 31))


def test_a_renewal_changes_only_the_columns_in_the_file(session):
    import_source(session, IMPORTER, build_source("2030-12-31"))

    import_source(session, IMPORTER, "Email,Expiry\nm0@example.com,2031-12-31")

    membership = session.scalars(select(Membership)).one()
    assert (membership.tier, membership.expires_on) == (MembershipTier.FRIEND, date(2031, 12, 31))
    assert membership.version == 2


def test_a_second_import_changes_nothing(session):
    source = build_source("2030-12-31", "")
    import_source(session, IMPORTER, source)

    assert import_source(session, IMPORTER, source).write_count == 0


def test_the_word_never_removes_an_expiry_date(session):
    import_source(session, IMPORTER, build_source("2030-12-31"))

    import_source(session, IMPORTER, build_source("Never"))

    assert session.scalars(select(Membership)).one().expires_on is None


@pytest.mark.parametrize(
    "text",
    [
        *("2030-03-14", "2030/3/14", "20300314", "2030-03-14T00:00:00Z", "2030-03-14 23:59"),
        *("14/03/2030", "3/14/2030", "14.03.30", "14-Mar-30", "14th March 2030", "Mar 14, 2030"),
        "47556",
    ],
)
def test_any_unambiguous_spelling_of_a_date_is_read(session, text):
    plan = plan_source(session, IMPORTER, build_source(text))

    assert list_expiry_dates(plan) == [date(2030, 3, 14)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[("4512.0", "4512"), ("4,512", "4512"), ("\uff14\uff15", "45")],
        *[("0042", "0042"), ("123 456", "123 456"), ("12.000", "12.000"), ("F-1,000", "F-1,000")],
    ],
)
def test_a_member_number_loses_only_the_formatting_of_a_spreadsheet(session, text, expected):
    [row] = plan_source(session, IMPORTER, f"{HEADER}ana@example.com;Friend;{text};").added

    assert row.record["member_no"] == expected


def test_a_card_number_that_excel_has_rounded_is_rejected(session):
    workbook = build_workbook(HEADER.split(";"), ["ana@example.com", "Friend", 6011123456789010])

    [rejection] = list_rejections(plan_source(session, IMPORTER, workbook))

    assert "a spreadsheet has shortened it" in rejection


def test_a_missing_column_is_named_as_the_cause(session):
    plan = plan_source(session, IMPORTER, "Email,Grade,Number\nana@example.com,Friend,1")

    assert list_rejections(plan) == [
        "2: This row is new, so it needs “Tier”. No column is chosen for that."
    ]


def test_a_workbook_date_is_read(session):
    workbook = build_workbook(
        HEADER.strip().split(";"), ["ana@example.com", "Friend", 42, date(2030, 2, 1)]
    )

    assert list_expiry_dates(plan_source(session, IMPORTER, workbook)) == [date(2030, 2, 1)]


def test_an_ambiguous_date_is_rejected_with_both_readings(session):
    [rejection] = list_rejections(plan_source(session, IMPORTER, build_source("01/02/2030")))

    assert rejection.startswith("2: The date “01/02/2030” could be 1 February 2030 or 2 January")


@pytest.mark.parametrize(
    ("other_date", "expected"), [("31/12/2030", date(2030, 2, 1)), ("12/31/2030", date(2030, 1, 2))]
)
def test_the_other_dates_of_the_column_resolve_an_ambiguous_one(session, other_date, expected):
    plan = plan_source(session, IMPORTER, build_source("01/02/2030", other_date))

    assert list_expiry_dates(plan)[0] == expected


def test_dates_in_both_orders_resolve_nothing(session):
    plan = plan_source(session, IMPORTER, build_source("01/02/2030", "31/12/2030", "12/31/2030"))

    assert [row.row_number for row in plan.rejected] == [2]


def test_the_chosen_date_order_leaves_iso_dates_alone(session):
    source = build_source("01/02/2030", "2030-01-02")

    plan = plan_source(session, IMPORTER, source, date_order=DateOrder.DAY_FIRST)

    assert list_expiry_dates(plan) == [date(2030, 2, 1), date(2030, 1, 2)]


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("ana;Friend;1;", "“ana” is not an email address."),
        ("ana@example.com;Gold;1;", "“Gold” is not a tier."),
        ("ana@example.com;;1;", "A new member needs a tier."),
        ("ana@example.com;Friend;;", "A new member needs a member number."),
        ("ana@example.com;Friend;1;010230", "“010230” is not a valid, complete date."),
        ("ana@example.com;Friend;1;March 2030", "“March 2030” is not a valid, complete date."),
        ("ana@example.com;Friend;1;31/02/2030", "“31/02/2030” is not a valid, complete date."),
        (f"ana@example.com;Friend;1;{'9' * 30}", f"“{'9' * 30}” is not a valid, complete date."),
    ],
)
def test_a_bad_row_is_rejected_with_its_cause(session, row, reason):
    [rejection] = list_rejections(plan_source(session, IMPORTER, HEADER + row))

    assert rejection.startswith(f"2: {reason}")
