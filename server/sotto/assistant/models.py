from datetime import date

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from sotto.assistant.schemas import MAX_MESSAGE_LENGTH
from sotto.catalog.models import PublishableRecord
from sotto.orm import Base, ValidatedJson, define_exact_string


class FaqEntry(PublishableRecord):
    __tablename__ = "faq_entries"

    question: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    answer: Mapped[str] = mapped_column(Text)
    alternative_phrasings: Mapped[list[str]] = mapped_column(ValidatedJson(list[str]), default=list)

    @property
    def alternative_phrasings_text(self) -> str:
        """The alternative phrasings, one on each line."""
        return "\n".join(self.alternative_phrasings)

    @alternative_phrasings_text.setter
    def alternative_phrasings_text(self, text: str) -> None:
        lines = (line.strip() for line in text.splitlines())
        self.alternative_phrasings = list(dict.fromkeys(filter(None, lines)))


class UnansweredQuestion(Base):
    """One row per wording. It has no time of day, which access logs could tie to a visitor."""

    __tablename__ = "unanswered_questions"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    text: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    ask_count: Mapped[int] = mapped_column(default=1)
    last_asked_on: Mapped[date] = mapped_column(index=True)
