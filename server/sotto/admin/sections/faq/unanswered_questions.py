from fastapi import APIRouter, Response
from sqlalchemy import delete

from sotto.admin.context import (
    ContextDependency,
    RequestContext,
    WriteContextDependency,
    format_date,
)
from sotto.admin.paging import ListQueryDependency, build_search_filter, count_rows, load_page
from sotto.admin.section import MAX_ATTENTION_LINKS, AttentionItem, Link
from sotto.admin.sections.faq.entries import FaqResource
from sotto.assistant.models import FaqEntry, UnansweredQuestion
from sotto.assistant.unanswered_questions import RETENTION_PERIOD, select_retained_questions
from sotto.web.rendering import redirect_to, set_flash

URL = "/admin/unanswered-questions"
ICON = "help-circle"

router = APIRouter(prefix=URL.removeprefix("/admin"))


@router.get("")
def list_questions(context: ContextDependency, query: ListQueryDependency) -> Response:
    search_filter = build_search_filter(query.q, [UnansweredQuestion.text])
    values = {
        "page": load_page(
            context.session, select_retained_questions().where(search_filter), query.page
        ),
        "url": URL,
        "is_narrowed": bool(query.q),
        "retention_day_count": RETENTION_PERIOD.days,
        "format_date": format_date,
    }
    return context.render_page("admin/faq/unanswered_questions.html", values)


@router.post("/{question_id}/convert")
def convert_question(context: WriteContextDependency, question_id: str) -> Response:
    """Replace the question with a draft FAQ entry, and open that entry's form."""
    question = context.session.get(UnansweredQuestion, question_id, with_for_update=True)
    if question is None:
        set_flash(context.request, "Someone has already dealt with that question.", "warning")
        return redirect_to(URL)
    entry = FaqEntry(question=question.text, answer="")
    context.session.add(entry)
    context.session.delete(question)
    context.session.flush()
    set_flash(context.request, "Added to the FAQ as a draft. Write the answer, then publish it.")
    return redirect_to(FaqResource().get_record_url(entry))


@router.post("/{question_id}/delete")
def dismiss_question(context: ContextDependency, question_id: str) -> Response:
    context.session.execute(delete(UnansweredQuestion).filter_by(id=question_id))
    set_flash(context.request, "The question is dismissed.")
    return redirect_to(f"{URL}?{context.request.url.query}")


def list_attention_items(context: RequestContext) -> list[AttentionItem]:
    statement = select_retained_questions()
    links = [
        Link(question.text, URL, _describe_ask_count(question.ask_count))
        for question in context.session.scalars(statement.limit(MAX_ATTENTION_LINKS))
    ]
    return [
        AttentionItem(
            "Unanswered questions", ICON, count_rows(context.session, statement), URL, links
        )
    ]


def _describe_ask_count(ask_count: int) -> str:
    return "Asked once" if ask_count == 1 else f"Asked {ask_count:,} times"
