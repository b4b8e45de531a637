from sqlalchemy import Select, Text, cast, select
from wtforms import Field, Form
from wtforms.validators import ValidationError

from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.text import define_text_field
from sotto.admin.records.resource import Resource, Row
from sotto.assistant.models import FaqEntry
from sotto.assistant.schemas import MAX_MESSAGE_LENGTH

MAX_ANSWER_LENGTH = 2000
MAX_PHRASING_COUNT = 50
MAX_PHRASINGS_TEXT_LENGTH = 5000


def validate_phrasing_count(form: Form, field: Field) -> None:
    if len(field.data.splitlines()) > MAX_PHRASING_COUNT:
        raise ValidationError(f"Use at most {MAX_PHRASING_COUNT} lines.")


class FaqForm(RecordForm):
    question = define_text_field("Question", MAX_MESSAGE_LENGTH, is_required=True)
    answer = define_text_field(
        "Answer",
        MAX_ANSWER_LENGTH,
        row_count=5,
        description="The assistant gives this reply word for word, so make it complete in itself.",
    )
    alternative_phrasings_text = define_text_field(
        "Other ways to ask",
        MAX_PHRASINGS_TEXT_LENGTH,
        row_count=9,
        description="One on each line. Short ones work best, such as “Lockers”. "
        "Typos and common synonyms are understood already.",
        validators=[validate_phrasing_count],
    )


class FaqResource(Resource[FaqEntry]):
    model = FaqEntry
    slug = "faq"
    singular_name = "FAQ entry"
    plural_name = "Assistant FAQ"
    description = (
        "The assistant answers from these entries, as well as from your hours, listings, map, "
        "tours and artworks."
    )
    icon = "chatbubble-ellipses"
    form_class = FaqForm
    search_columns = (
        FaqEntry.question,
        FaqEntry.answer,
        cast(FaqEntry.alternative_phrasings, Text),
    )
    column_headings = ("Other phrasings",)

    def get_title(self, record: FaqEntry) -> str:
        return record.question

    def select_records(self) -> Select[FaqEntry]:
        return select(FaqEntry).order_by(FaqEntry.question, FaqEntry.id)

    def describe_row(self, context: RequestContext, record: FaqEntry) -> Row:
        return Row(record.answer, [str(len(record.alternative_phrasings))])

    def build_record(self, context: RequestContext) -> FaqEntry:
        return FaqEntry(alternative_phrasings=[])

    def list_missing(self, record: FaqEntry) -> list[str]:
        return [] if record.answer else ["an answer"]
