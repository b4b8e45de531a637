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
def test_any_text_within_the_limit_gets_a_reply(ask_assistant, text):
    assert ask_assistant(f"?{text}?")["reply"]


def test_requests_above_the_rate_limit_are_refused(client, ask_assistant, monkeypatch):
    monkeypatch.setattr(
        router, "ADDRESS_RATE_LIMIT", replace(router.ADDRESS_RATE_LIMIT, max_attempts=1)
    )
    ask_assistant("hello")

    response = client.post("/assistant", json={"message": "hello"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_an_answered_question_is_not_stored(ask_assistant, session):
    ask_assistant("hello")

    assert list_stored_questions(session) == []


def test_repeats_of_an_unanswered_question_are_counted(ask_assistant, session):
    ask_assistant("Any dinosaurs?")
    ask_assistant("any DINOSAURS")

    assert list_stored_questions(session) == [("Any dinosaurs?", 2)]


def test_contact_details_are_removed_before_storing(ask_assistant, session):
    ask_assistant("Dinosaur news to jo@example.com or +44 (0)7700 900123 please")

    assert list_stored_questions(session) == [("Dinosaur news to [removed] or [removed] please", 1)]


@pytest.mark.parametrize(("day_count", "expected_count"), [(90, 1), (91, 0)])
def test_a_question_is_kept_for_90_days(ask_assistant, session, clock, day_count, expected_count):
    ask_assistant("Any dinosaurs?")
    clock.shift(timedelta(days=day_count))

    ask_assistant("hello")

    assert len(list_stored_questions(session)) == expected_count


def test_the_least_asked_questions_are_deleted_above_the_row_limit(
    ask_assistant, session, monkeypatch
):
    monkeypatch.setattr(unanswered_questions, "MAX_QUESTION_COUNT", 1)

    for message in ("dinosaurs", "dinosaurs", "volcanoes", "hello"):
        ask_assistant(message)

    assert list_stored_questions(session) == [("dinosaurs", 2)]
