from http import HTTPStatus

from fastapi import APIRouter, Response
from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from wtforms import Field, Form
from wtforms.validators import ValidationError

from sotto.admin.context import ContextDependency, RequestContext
from sotto.admin.fields.form import AdminForm
from sotto.admin.fields.text import define_text_field
from sotto.admin.paging import ListQuery, ListQueryDependency, build_search_filter, load_page
from sotto.admin.sections.moderation.comments import COMMENTS_URL
from sotto.catalog.models import MAX_PROSE_LENGTH
from sotto.comments.models import MAX_FILTERED_WORD_LENGTH, FilteredWord
from sotto.comments.word_filter import normalize_words
from sotto.user_text import clean_line
from sotto.web.forms import FormDependency
from sotto.web.rendering import redirect_to, set_flash

WORD_FILTER_URL = f"{COMMENTS_URL}/word-filter"

router = APIRouter(prefix="/comments/word-filter")


def parse_words(text: str) -> list[str]:
    return [word for line in text.splitlines() if (word := clean_line(line).lower())]


def validate_words(form: Form, field: Field) -> None:
    for word in parse_words(field.data):
        if len(word) > MAX_FILTERED_WORD_LENGTH:
            raise ValidationError(
                f"“{word[:20]}…” is too long. Use at most {MAX_FILTERED_WORD_LENGTH} characters."
            )
        if not normalize_words(word):
            raise ValidationError(f"“{word}” has no letters or digits, so it cannot be filtered.")


class WordsForm(AdminForm):
    words = define_text_field(
        "Words or phrases",
        MAX_PROSE_LENGTH,
        is_required=True,
        row_count=4,
        description="One on each line. Capitals and accents make no difference. "
        "Only whole words match, so add plurals too.",
        validators=[validate_words],
    )


@router.get("")
def list_words(context: ContextDependency, query: ListQueryDependency) -> Response:
    return _render_word_filter(context, query, WordsForm(), HTTPStatus.OK)


@router.post("")
def add_words(context: ContextDependency, form_text: FormDependency) -> Response:
    form = WordsForm(form_text)
    if not form.validate():
        return _render_word_filter(context, ListQuery(), form, HTTPStatus.UNPROCESSABLE_ENTITY)
    upsert = insert(FilteredWord).on_duplicate_key_update(text=FilteredWord.text)
    context.session.execute(upsert, [{"text": word} for word in parse_words(form.words.data)])
    set_flash(context.request, "The word filter is saved.")
    return redirect_to(WORD_FILTER_URL)


@router.post("/{word_id}/delete")
def delete_word(context: ContextDependency, word_id: str) -> Response:
    context.session.execute(delete(FilteredWord).filter_by(id=word_id))
    set_flash(context.request, "It is no longer filtered.")
    return redirect_to(f"{WORD_FILTER_URL}?{context.request.url.query}")


def _render_word_filter(
    context: RequestContext, query: ListQuery, form: WordsForm, status_code: int
) -> Response:
    statement = (
        select(FilteredWord)
        .where(build_search_filter(query.q, [FilteredWord.text]))
        .order_by(FilteredWord.text)
    )
    page = load_page(context.session, statement, query.page)
    values = {"page": page, "query": query, "form": form}
    return context.render_page("admin/moderation/word_filter.html", values, status_code)
