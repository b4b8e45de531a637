from typing import Annotated

from fastapi import APIRouter, Query, Response

from sotto.accounts.models import User
from sotto.admin.context import ContextDependency, RequestContext
from sotto.admin.paging import ListQueryDependency, build_search_filter, count_rows, load_page
from sotto.admin.section import MAX_ATTENTION_LINKS, AttentionItem, Link
from sotto.catalog.models import Artwork
from sotto.comments import moderation
from sotto.comments.models import Comment, CommentStatus
from sotto.web.rendering import redirect_to, set_flash

COMMENTS_URL = "/admin/comments"
REPORTED_URL = f"{COMMENTS_URL}?filter=reported"
SEARCH_COLUMNS = [Comment.body, User.display_name, Artwork.title]
CONDITIONS_BY_FILTER = {
    "reported": moderation.IS_REPORTED,
    "hidden": Comment.status == CommentStatus.HIDDEN,
}

router = APIRouter(prefix="/comments")


@router.get("")
def list_comments(
    context: ContextDependency,
    query: ListQueryDependency,
    filter_name: Annotated[str, Query(alias="filter")] = "",
) -> Response:
    statement = moderation.select_comments().where(build_search_filter(query.q, SEARCH_COLUMNS))
    if filter_name in CONDITIONS_BY_FILTER:
        statement = statement.where(CONDITIONS_BY_FILTER[filter_name])
    page = load_page(context.session, statement, query.page)
    values = {
        "page": page,
        "report_counts": moderation.count_open_reports(context.session, page.items),
        "query": query,
        "filter_name": filter_name,
    }
    return context.render_page("admin/moderation/comments.html", values)


@router.post("/{comment_id}/hide")
def hide_comment(context: ContextDependency, comment_id: str) -> Response:
    message = "The comment is hidden. Only its author can still see it."
    return _review_comment(context, comment_id, CommentStatus.HIDDEN, message)


@router.post("/{comment_id}/restore")
def restore_comment(context: ContextDependency, comment_id: str) -> Response:
    message = "The comment is visible again."
    return _review_comment(context, comment_id, CommentStatus.VISIBLE, message)


@router.post("/{comment_id}/dismiss-reports")
def dismiss_reports(context: ContextDependency, comment_id: str) -> Response:
    return _review_comment(context, comment_id, None, "The reports are dismissed.")


def list_attention_items(context: RequestContext) -> list[AttentionItem]:
    statement = moderation.select_comments().where(moderation.IS_REPORTED)
    links = [
        Link(comment.body, REPORTED_URL, comment.artwork.title)
        for comment in context.session.scalars(statement.limit(MAX_ATTENTION_LINKS))
    ]
    count = count_rows(context.session, statement)
    return [AttentionItem("Reported comments", "flag", count, REPORTED_URL, links)]


def redirect_to_comments(context: RequestContext) -> Response:
    """Return to the search, tab and page that the form's action carries in its query."""
    return redirect_to(f"{COMMENTS_URL}?{context.request.url.query}")


def _review_comment(
    context: RequestContext, comment_id: str, status: CommentStatus | None, message: str
) -> Response:
    if moderation.review_comment(context.session, comment_id, status):
        set_flash(context.request, message)
    else:
        set_flash(context.request, "That comment has been deleted.", "warning")
    return redirect_to_comments(context)
