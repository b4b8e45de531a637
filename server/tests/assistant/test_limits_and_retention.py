import json
from dataclasses import replace
from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from sotto.assistant import router, unanswered_questions
from sotto.assistant.models import UnansweredQuestion
from sotto.assistant.schemas import MAX_MESSAGE_LENGTH


def list_stored_questions(session):
    return session.execute(select(UnansweredQuestion.text, UnansweredQuestion.ask_count)).all()


@pytest.mark.parametrize("message", ["", "  ", "a" * (MAX_MESSAGE_LENGTH + 1), "\ud800", 7, None])
def test_an_invalid_message_is_refused(client, message):
    body = json.dumps({"message": message})

    response = client.post("/assistant", content=body, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.text(max_size=MAX_MESSAGE_LENGTH - 2))
def test_any_text_within_the_limit_gets_a_reply(ask, text):
    assert ask(f"?{text}?")["reply"]


def test_requests_above_the_rate_limit_are_refused(client, ask, monkeypatch):
    monkeypatch.setattr(
        router, "ADDRESS_RATE_LIMIT", replace(router.ADDRESS_RATE_LIMIT, max_attempts=1)
    )
    ask("hello")

    response = client.post("/assistant", json={"message": "hello"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_an_answered_question_is_not_stored(ask, session):
    ask("hello")

    assert list_stored_questions(session) == []


def test_repeats_of_an_unanswered_question_are_counted(ask, session):
    ask("Any dinosaurs?")
    ask("any DINOSAURS")

    assert list_stored_questions(session) == [("Any dinosaurs?", 2)]


def test_contact_details_are_removed_before_storing(ask, session):
    ask("Dinosaur news to jo@example.com or +44 (0)7700 900123 please")

    assert list_stored_questions(session) == [("Dinosaur news to [removed] or [removed] please", 1)]


@pytest.mark.parametrize(("day_count", "expected_count"), [(90, 1), (91, 0)])
def test_a_question_is_kept_for_90_days(ask, session, clock, day_count, expected_count):
    ask("Any dinosaurs?")
    clock.shift(timedelta(days=day_count))

    ask("hello")

    assert len(list_stored_questions(session)) == expected_count


def test_the_least_asked_questions_are_deleted_above_the_row_limit(ask, session, monkeypatch):
    monkeypatch.setattr(unanswered_questions, "MAX_QUESTION_COUNT", 1)

    for message in ("dinosaurs", "dinosaurs", "volcanoes", "hello"):
        ask(message)

    assert list_stored_questions(session) == [("dinosaurs", 2)]
