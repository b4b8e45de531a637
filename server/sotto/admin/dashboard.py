from fastapi import APIRouter, Response

from sotto.admin.context import ContextDependency

router = APIRouter()


@router.get("/")
def show_dashboard(context: ContextDependency) -> Response:
    attention_items = [
        item
        for section in context.request.app.state.admin_sections
        for item in section.list_attention_items(context)
        if item.count > 0
    ]
    return context.render_page("admin/dashboard.html", {"attention_items": attention_items})
