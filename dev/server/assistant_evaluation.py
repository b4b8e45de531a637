"""Scores the built-in assistant. dev/assistant-evaluation/README.md describes the files."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from fnmatch import fnmatchcase
from pathlib import Path

import time_machine
from pydantic import BaseModel, ConfigDict
from sqlalchemy.orm import Session

from dev.server.sample_catalog import SampleCatalogLoader, read_sample_file
from dev.server.sample_faq import load_sample_faq
from sotto.assistant.artwork_index import ArtworkIndex
from sotto.assistant.knowledge_base import KnowledgeBase, load_knowledge_base
from sotto.assistant.knowledge_service import Answer

QUESTION_DIRECTORY = Path(__file__).parents[1] / "assistant-evaluation"
EVALUATION_TIME = datetime(2027, 3, 10, 10, 15, tzinfo=UTC)
ANSWERS_BY_FAQ_ID = {entry["id"]: entry["answer"] for entry in read_sample_file("faq.json")}


class Outcome(StrEnum):
    CORRECT = "correct"
    WRONG = "wrong"
    DECLINED = "declined"


class Expectation(BaseModel):
    model_config = ConfigDict(extra="forbid")

    faq: str | None = None
    link: str | None = None
    text: str | None = None

    def is_met_by(self, answer: Answer) -> bool:
        links = [f"{link.screen}:{link.id}" if link.id else link.screen for link in answer.links]
        return (
            (self.faq is None or answer.text == ANSWERS_BY_FAQ_ID[self.faq])
            and (self.link is None or any(fnmatchcase(link, self.link) for link in links))
            and (self.text is None or self.text.casefold() in answer.text.casefold())
        )


class LabelledQuestion(BaseModel):
    question: str
    expected: list[Expectation]

    def classify_answer(self, answer: Answer) -> Outcome:
        if answer.is_declined:
            return Outcome.DECLINED if self.expected else Outcome.CORRECT
        is_expected = any(expectation.is_met_by(answer) for expectation in self.expected)
        return Outcome.CORRECT if is_expected else Outcome.WRONG


@dataclass(frozen=True)
class Result:
    question: str
    reply: str
    outcome: Outcome


def load_sample_knowledge_base(session: Session, media_directory: Path) -> KnowledgeBase:
    """Add the sample museum to an empty database as of EVALUATION_TIME, and index it."""
    with time_machine.travel(EVALUATION_TIME):
        SampleCatalogLoader(session, media_directory).load_catalog()
        load_sample_faq(session)
        session.commit()
        session.expunge_all()
        return load_knowledge_base(session, ArtworkIndex(), EVALUATION_TIME)


def evaluate_file(knowledge_base: KnowledgeBase, path: Path) -> list[Result]:
    results = []
    for line in filter(str.strip, path.read_text(encoding="utf-8").splitlines()):
        labelled = LabelledQuestion.model_validate_json(line)
        answer = knowledge_base.answer_question(labelled.question, EVALUATION_TIME)
        results.append(Result(labelled.question, answer.text, labelled.classify_answer(answer)))
    return results


def compute_rate(results: list[Result], outcome: Outcome) -> float:
    return sum(result.outcome == outcome for result in results) / len(results)
