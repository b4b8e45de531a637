"""The Labels page and the label PDFs."""

import re
from dataclasses import dataclass
from typing import Any
from unicodedata import normalize

from fastapi import APIRouter, Response
from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from sotto.admin.context import ContextDependency, RequestContext
from sotto.admin.paging import ListQuery, ListQueryDependency, Page, build_search_filter, load_page
from sotto.admin.section import NavigationEntry, NavigationGroup, Section
from sotto.catalog.models import Artwork, Exhibition, Tour
from sotto.errors import NotFoundError
from sotto.labels.content import LabelCatalog
from sotto.labels.drawing import LABEL_HEIGHT_MM, LABEL_WIDTH_MM
from sotto.labels.pdf import LABELS_PER_SHEET, count_sheets, render_labels
from sotto.sync.published_records import load_published_records
from sotto.web.rendering import redirect_to, set_flash
from sotto.wording import format_count

LABELS_URL = "/admin/labels"
MAX_LABEL_COUNT = 1500
MAX_FILE_STEM_LENGTH = 60

LabelledRecord = Artwork | Exhibition | Tour
MODELS_BY_SUBJECT: dict[str, type[LabelledRecord]] = {
    "exhibition": Exhibition,
    "tour": Tour,
    "artwork": Artwork,
}

router = APIRouter(prefix="/labels")
section = Section(
    router, [NavigationEntry("Labels", LABELS_URL, "qr-code", NavigationGroup.MUSEUM)]
)


@dataclass(frozen=True)
class LabelSet:
    record: LabelledRecord
    description: str
    is_printable: bool = True


@router.get("")
def show_labels_page(context: ContextDependency, query: ListQueryDependency) -> Response:
    subject = context.request.query_params.get("filter", "")
    subject = subject if subject in MODELS_BY_SUBJECT else "exhibition"
    page = _load_published_page(context, MODELS_BY_SUBJECT[subject], query)
    return context.render_page(
        "admin/labels/list.html",
        {
            "subject": subject,
            "tabs": [(name, f"{name.capitalize()}s") for name in MODELS_BY_SUBJECT],
            "page": page,
            "label_sets": _describe_label_sets(context, page),
            "search_text": query.q,
            "label_size": f"{LABEL_WIDTH_MM} × {LABEL_HEIGHT_MM} mm",
            "labels_per_sheet": LABELS_PER_SHEET,
        },
    )


@router.get("/{subject}/{record_id}.pdf")
def download_labels(context: ContextDependency, subject: str, record_id: str) -> Response:
    model = MODELS_BY_SUBJECT.get(subject)
    record = context.session.get(model, record_id) if model else None
    if not isinstance(record, LabelledRecord):
        raise NotFoundError(f"There is no such {subject}.")
    labels = LabelCatalog(load_published_records(context.session)).list_labels(record)
    if not labels:
        message = f"This {subject} has no labels yet. Only what is published gets a label."
    elif len(labels) > MAX_LABEL_COUNT:
        message = f"One PDF holds at most {MAX_LABEL_COUNT:,} labels. Print by tour or by artwork."
    else:
        return Response(
            render_labels(labels, record.title),
            media_type="application/pdf",
            headers={"Content-Disposition": f'attachment; filename="{_build_file_name(record)}"'},
        )
    set_flash(context.request, message, "warning")
    return redirect_to(f"{LABELS_URL}?filter={subject}")


def _load_published_page(
    context: RequestContext, model: type[LabelledRecord], query: ListQuery
) -> Page[LabelledRecord]:
    artwork_columns = [Artwork.artist, Artwork.accession_number, Artwork.qr_code]
    search_columns = [model.title, *(artwork_columns if model is Artwork else [])]
    statement: Select[Any] = (
        select(model)
        .where(model.is_published, build_search_filter(query.q, search_columns))
        .order_by(model.title, model.id)
        .options(joinedload(model.image))
    )
    return load_page(context.session, statement, query.page)


def _describe_label_sets(context: RequestContext, page: Page[LabelledRecord]) -> list[LabelSet]:
    if artworks := [record for record in page.items if isinstance(record, Artwork)]:
        return [_describe_artwork(artwork) for artwork in artworks]
    catalog = LabelCatalog(load_published_records(context.session))
    return [_describe_group(record, len(catalog.list_labels(record))) for record in page.items]


def _describe_artwork(artwork: Artwork) -> LabelSet:
    details = (artwork.exclusive and "App-only", artwork.artist, artwork.accession_number)
    return LabelSet(artwork, " · ".join(detail for detail in details if detail))


def _describe_group(record: LabelledRecord, label_count: int) -> LabelSet:
    if label_count == 0:
        return LabelSet(record, "No published artworks or stops yet", is_printable=False)
    sheets = format_count(count_sheets(label_count), "sheet")
    return LabelSet(record, f"{format_count(label_count, 'label')} on {sheets}")


def _build_file_name(record: LabelledRecord) -> str:
    # A header allows only ASCII.
    ascii_title = normalize("NFKD", record.title).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_title.lower())
    return f"{'-'.join(['labels', *words])[:MAX_FILE_STEM_LENGTH]}.pdf"
