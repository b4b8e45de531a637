from typing import Any

from wtforms import RadioField
from wtforms.validators import Optional

from sotto.admin.fields.text import define_text_field
from sotto.admin.fields.values import ValueForm
from sotto.catalog.models import LONG_TEXT_LENGTH
from sotto.catalog.values import QuizQuestion

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 4


class QuizForm(ValueForm):
    prompt = define_text_field("Question")
    option_0 = define_text_field("Answer 1")
    option_1 = define_text_field("Answer 2")
    option_2 = define_text_field("Answer 3")
    option_3 = define_text_field("Answer 4")
    correct_index = RadioField(
        "Right answer",
        [Optional()],
        choices=[(index, f"Answer {index + 1}") for index in range(MAX_OPTION_COUNT)],
        coerce=int,
    )
    hint = define_text_field("Hint", LONG_TEXT_LENGTH, description="Shown after a wrong answer.")
    explanation = define_text_field(
        "Explanation", LONG_TEXT_LENGTH, description="Shown after the right answer."
    )

    @classmethod
    def describe_value(cls, value: QuizQuestion) -> dict[str, Any]:
        options = {f"option_{index}": option for index, option in enumerate(value.options)}
        return dict(value) | options

    def check_combination(self) -> None:
        if self._is_empty():
            return
        for field in (self.prompt, self.hint, self.explanation):
            if not field.data:
                field.errors.append("Fill in this field, or empty the whole question.")
        options = self._get_options_by_index()
        if len(options) < MIN_OPTION_COUNT:
            self.option_1.errors.append(f"Give at least {MIN_OPTION_COUNT} answers.")
        elif len(set(options.values())) < len(options):
            self.option_1.errors.append("Make every answer different.")
        if self.correct_index.data not in options:
            self.correct_index.errors.append("Mark one of your answers as the right one.")

    def build_value(self) -> QuizQuestion | None:
        if self._is_empty():
            return None
        options = self._get_options_by_index()
        return QuizQuestion(
            prompt=self.prompt.data,
            options=list(options.values()),
            correct_index=list(options).index(self.correct_index.data),
            hint=self.hint.data,
            explanation=self.explanation.data,
        )

    def _get_options_by_index(self) -> dict[int, str]:
        texts = (self[f"option_{index}"].data for index in range(MAX_OPTION_COUNT))
        return {index: text for index, text in enumerate(texts) if text}

    def _is_empty(self) -> bool:
        # A radio button cannot be cleared, so it does not count.
        return not any(field.data for field in self if field is not self.correct_index)
