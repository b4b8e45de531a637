from fastapi import APIRouter, Response
from sqlalchemy import select

from sotto.admin.catalog.exhibitions import build_on_show_condition
from sotto.admin.context import ContextDependency
from sotto.admin.paging import count_rows
from sotto.catalog.models import Artwork, Event, Exhibition, Tour
from sotto.orm import get_utc_now

router = APIRouter()


@router.get("/")
def show_dashboard(context: ContextDependency) -> Response:
    session = context.session
    exhibitions = select(Exhibition.id).where(build_on_show_condition(context.today))
    events = select(Event.id).where(Event.is_published, Event.ends_at > get_utc_now())
    values = {
        "exhibition_count": count_rows(session, exhibitions),
        "event_count": count_rows(session, events),
        "tour_count": count_rows(session, select(Tour.id).where(Tour.is_published)),
        "artwork_count": count_rows(session, select(Artwork.id).where(Artwork.is_published)),
        "attention_items": [
            item
            for section in context.request.app.state.admin_sections
            for item in section.list_attention_items(context)
            if item.count > 0
        ],
    }
    return context.render_page("admin/dashboard.html", values)
