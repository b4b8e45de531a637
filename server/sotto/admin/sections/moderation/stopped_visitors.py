from fastapi import APIRouter, Response
from sqlalchemy import select

from sotto.accounts.models import User
from sotto.admin.context import ContextDependency, RequestContext
from sotto.admin.paging import ListQueryDependency, build_search_filter, load_page
from sotto.admin.sections.moderation.comments import COMMENTS_URL, redirect_to_comments
from sotto.comments.moderation import set_commenting_permission
from sotto.web.rendering import redirect_to, set_flash

router = APIRouter(prefix="/comments/stopped")


@router.get("")
def list_stopped_visitors(context: ContextDependency, query: ListQueryDependency) -> Response:
    statement = (
        select(User)
        .where(~User.can_comment, build_search_filter(query.q, [User.display_name, User.email]))
        .order_by(User.display_name, User.id)
    )
    values = {"page": load_page(context.session, statement, query.page), "query": query}
    return context.render_page("admin/moderation/stopped_visitors.html", values)


@router.post("/{user_id}")
def stop_visitor(context: ContextDependency, user_id: str) -> Response:
    message = "They can no longer comment. Their earlier comments stay until you hide them."
    _set_permission(context, user_id, message, can_comment=False)
    return redirect_to_comments(context)


@router.post("/{user_id}/allow")
def allow_visitor(context: ContextDependency, user_id: str) -> Response:
    _set_permission(context, user_id, "They can comment again.", can_comment=True)
    return redirect_to(f"{COMMENTS_URL}/stopped")


def _set_permission(
    context: RequestContext, user_id: str, message: str, *, can_comment: bool
) -> None:
    if set_commenting_permission(context.session, user_id, can_comment=can_comment):
        set_flash(context.request, message)
    else:
        set_flash(context.request, "That account has been deleted.", "warning")
