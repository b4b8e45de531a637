from datetime import date

import pytest
from sqlalchemy import select

from sotto.assistant.models import FaqEntry, UnansweredQuestion

QUESTIONS_URL = "/admin/unanswered-questions"
ENTRY_FIELDS = {
    "question": "Is there a prayer room?",
    "answer": "Yes, on Floor 4.",
    "alternative_phrasings_text": "Chapel\r\n\r\n Faith space \r\nChapel",
    "action": "publish",
}


def post_message(client, message):
    return client.post("/assistant", json={"message": message}).json()["reply"]


@pytest.fixture
def question_url(client, database):
    post_message(client, "Any <b>dinosaurs</b>?")
    with database.session_factory() as session:
        return f"{QUESTIONS_URL}/{session.scalar(select(UnansweredQuestion.id))}"


def test_a_published_entry_answers_visitors(staff_client, client):
    staff_client.submit("/admin/faq/new", ENTRY_FIELDS)

    assert post_message(client, "where is the chapel") == "Yes, on Floor 4."


def test_phrasings_are_stored_without_blank_or_repeated_lines(staff_client, session):
    staff_client.submit("/admin/faq/new", ENTRY_FIELDS)

    assert session.scalar(select(FaqEntry.alternative_phrasings)) == ["Chapel", "Faith space"]


def test_an_entry_without_an_answer_stays_a_draft(staff_client):
    response = staff_client.submit("/admin/faq/new", ENTRY_FIELDS | {"answer": ""})

    assert "To be published, it needs an answer." in response.text


def test_too_many_phrasings_are_refused(staff_client):
    fields = ENTRY_FIELDS | {"alternative_phrasings_text": "Chapel\n" * 51}

    assert "Use at most 50 lines." in staff_client.submit("/admin/faq/new", fields).text


def test_the_search_finds_an_entry_by_a_phrasing(staff_client):
    staff_client.submit("/admin/faq/new", ENTRY_FIELDS)

    assert "Is there a prayer room?" in staff_client.get("/admin/faq?q=faith").text


@pytest.mark.usefixtures("question_url")
@pytest.mark.parametrize("url", [QUESTIONS_URL, "/admin/"])
def test_an_unanswered_question_is_shown_as_text(staff_client, url):
    assert "Any &lt;b&gt;dinosaurs&lt;/b&gt;?" in staff_client.get(url).text


def test_an_expired_question_is_not_listed(staff_client, save):
    save(UnansweredQuestion(id="old", text="Any dinosaurs?", last_asked_on=date(2020, 1, 1)))

    assert "No unanswered questions" in staff_client.get(QUESTIONS_URL).text


def test_one_click_turns_a_question_into_a_draft_entry(staff_client, session, question_url):
    response = staff_client.submit(f"{question_url}/convert")

    entry = session.scalars(select(FaqEntry)).one()
    assert (entry.question, entry.is_published) == ("Any <b>dinosaurs</b>?", False)
    assert response.url.path == f"/admin/faq/{entry.id}"


def test_a_second_click_creates_no_second_entry(staff_client, session, question_url):
    staff_client.submit(f"{question_url}/convert")
    staff_client.submit(f"{question_url}/convert")

    assert len(session.scalars(select(FaqEntry)).all()) == 1


def test_dismissing_returns_to_the_same_search(staff_client, question_url):
    assert staff_client.submit(f"{question_url}/delete?q=any&page=2").url.query == b"q=any&page=2"


def test_a_dismissed_question_leaves_the_list(staff_client, question_url):
    assert "No unanswered questions" in staff_client.submit(f"{question_url}/delete").text
