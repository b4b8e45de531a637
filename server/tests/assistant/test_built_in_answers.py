from datetime import date, timedelta

import pytest

from sotto.assistant.models import FaqEntry
from sotto.catalog.enums import FacilityType, PinCategory
from sotto.catalog.models import Museum
from sotto.catalog.service import MUSEUM_ID
from tests.factories import (
    build_artwork,
    build_event,
    build_exhibition,
    build_floor,
    build_pin,
    build_tour,
)

REFERRAL = "Sorry, I don’t have an answer to that. The information desk can help."


def build_faq_entry(**fields):
    defaults = {"question": "Can I bring a pushchair?", "answer": "Yes.", "is_published": True}
    return FaqEntry(**defaults | fields)


def build_museum(**fields):
    defaults = {
        "name": "Meridian Gallery",
        "time_zone": "Europe/London",
        "weekly_hours": [
            {"weekday": weekday, "opens_at": "10:00", "closes_at": "18:00"} for weekday in (3, 4, 5)
        ],
        "hours_exceptions": [{"date": "2027-03-12", "period": None, "note": "Founder’s Day"}],
    }
    return Museum(id=MUSEUM_ID, **defaults | fields)


@pytest.fixture(autouse=True)
def _save_floor(save):
    save(build_floor())


def test_an_empty_museum_refers_to_the_information_desk(ask_assistant):
    assert ask_assistant("When do you open?") == {"reply": REFERRAL}


@pytest.mark.parametrize(
    ("message", "expected_reply"),
    [
        ("open today?", "Today, Wednesday 10 March, we’re open from 10:00 to 18:00."),
        ("hours tomorow", "Tomorrow, Thursday 11 March, we’re open from 10:00 to 18:00."),
        ("Are you open on Monday?", "On Monday 15 March, we’re closed."),
        ("open next wednesday", "On Wednesday 17 March, we’re open from 10:00 to 18:00."),
        ("open on the 12th of March", "On Friday 12 March (Founder’s Day), we’re closed."),
        ("open on founders day", "On Friday 12 March (Founder’s Day), we’re closed."),
        ("open on 31 February", REFERRAL),
    ],
)
def test_hours_are_those_of_the_named_day(ask_assistant, save, message, expected_reply):
    save(build_museum())

    assert ask_assistant(message)["reply"] == expected_reply


def test_today_is_the_date_in_the_museums_time_zone(ask_assistant, save):
    save(build_museum(time_zone="Pacific/Kiritimati"))

    assert ask_assistant("open today?")["reply"].startswith("Today, Thursday 11 March")


@pytest.mark.parametrize("message", ["stroller", "can i bring a pushchiar", "Prams OK?"])
def test_an_faq_entry_matches_synonyms_and_typos(ask_assistant, save, message):
    save(build_faq_entry())

    assert ask_assistant(message)["reply"] == "Yes."


def test_an_faq_entry_matches_an_alternative_phrasing(ask_assistant, save):
    save(build_faq_entry(alternative_phrasings=["Baby wagons"]))

    assert ask_assistant("is a baby wagon allowed")["reply"] == "Yes."


@pytest.mark.parametrize(
    "message",
    [
        "Our flight from Oslo lands at dawn and the hotel is shut, can I bring a pushchair?",
        "We fly in from Oslo and I was wondering whether I can bring a pushchair",
        "We flew from Oslo with a pushchair. Can we bring it?",
    ],
)
def test_an_faq_entry_matches_despite_a_preamble(ask_assistant, save, message):
    save(build_faq_entry())

    assert ask_assistant(message)["reply"] == "Yes."


def test_a_topic_of_the_preamble_does_not_answer_another_question(ask_assistant, save):
    save(build_faq_entry())

    assert ask_assistant("We came with a pushchair, where is the zoo?")["reply"] == REFERRAL


def test_a_question_that_an_entry_covers_only_in_part_is_declined(ask_assistant, save):
    save(build_faq_entry())

    assert ask_assistant("Who repairs pushchairs?")["reply"] == REFERRAL


def test_an_edit_is_reflected_at_once(ask_assistant, save):
    entry = build_faq_entry()
    save(entry)
    ask_assistant("pushchair")

    entry.answer = "Not today."
    save()

    assert ask_assistant("pushchair")["reply"] == "Not today."


@pytest.mark.parametrize(
    "build_record",
    [
        lambda: build_faq_entry(question="Blue Heron", is_published=False),
        lambda: build_exhibition(title="Blue Heron", is_published=False),
        lambda: build_exhibition(title="Blue Heron", end_date=date(2027, 3, 9)),
        lambda: build_event(title="Blue Heron", is_published=False),
        lambda: build_tour(title="Blue Heron", is_published=False),
        lambda: build_tour(
            title="Blue Heron", exhibition=build_exhibition(end_date=date(2027, 3, 9))
        ),
        lambda: build_artwork(title="Blue Heron", is_published=False),
        lambda: build_artwork(title="Blue Heron", exclusive=True),
        lambda: build_artwork(artist="Blue Heron", exclusive=True),
    ],
)
def test_draft_ended_and_app_only_records_are_never_revealed(ask_assistant, save, build_record):
    save(build_record())

    assert ask_assistant("Tell me about Blue Heron") == {"reply": REFERRAL}


def test_an_exhibition_disappears_at_midnight_without_an_edit(ask_assistant, save, clock):
    save(build_exhibition(end_date=date(2027, 3, 10)))
    assert "Floor 1" in ask_assistant("Harbour Stories")["reply"]

    clock.shift(timedelta(days=1))

    assert ask_assistant("Harbour Stories")["reply"] == REFERRAL


def test_a_facility_reply_links_to_its_pin(ask_assistant, save):
    save(build_pin(id="wc", category=PinCategory.FACILITY, facility_type=FacilityType.TOILET))

    assert ask_assistant("restroom") == {
        "reply": "There are toilets on Floor 1, in Wing A.",
        "screenLinks": [{"screen": "pin", "id": "wc"}],
    }


def test_artwork_titles_do_not_displace_an_faq_entry(ask_assistant, save):
    save(build_faq_entry(), *(build_artwork(title=f"Pushchair {number}") for number in range(200)))

    assert ask_assistant("pushchair")["reply"] == "Yes."


def test_a_stored_artwork_does_not_answer_a_question_about_facilities(ask_assistant, save):
    save(build_artwork(title="Swimming Pool"))

    assert ask_assistant("Is there a swimming pool?")["reply"] == REFERRAL


def test_titles_that_differ_only_in_punctuation_are_listed_together(ask_assistant, save):
    save(build_artwork(title="Flowers"), build_artwork(title="(Flowers)"))

    assert ask_assistant("Who painted Flowers?")["reply"].startswith("I found 2 works")


def test_the_artist_picks_one_of_many_untitled_works(ask_assistant, save):
    save(
        *(build_artwork(title="Untitled", artist=f"Painter {number}") for number in range(50)),
        build_artwork(id="expected", title="Untitled", artist="Maud Ferriby"),
    )

    assert ask_assistant("Untitled by Ferriby")["screenLinks"] == [
        {"screen": "artwork", "id": "expected"}
    ]
