"""The steps of an import: upload, columns, preview and apply."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Response
from wtforms.form import BaseForm

from sotto.admin.context import ContextDependency, RequestContext, WriteContextDependency
from sotto.admin.paging import PAGE_SIZE, ListQueryDependency, Page
from sotto.admin.sections.imports.options_form import (
    build_options_form,
    list_column_names,
    read_options,
)
from sotto.errors import NotFoundError
from sotto.imports import limits
from sotto.imports.artworks import ArtworkImporter
from sotto.imports.errors import ImportFileError
from sotto.imports.files import READERS_BY_SUFFIX, read_table
from sotto.imports.importer import Importer
from sotto.imports.members import MemberImporter
from sotto.imports.models import ImportUpload
from sotto.imports.plan import ImportPlan, format_value
from sotto.imports.service import apply_plan, plan_import
from sotto.imports.table import Table
from sotto.imports.uploads import create_upload, delete_upload, find_upload, load_table
from sotto.web.forms import UNSTORABLE_CHARACTERS, FormDependency, UploadDependency
from sotto.web.rendering import redirect_to, set_flash

IMPORTS_URL = "/admin/imports"
IMPORTERS = {importer.name: importer for importer in (ArtworkImporter(), MemberImporter())}
TAB_LABELS = {"rejected": "Rejected rows", "changed": "Rows to change", "added": "Rows to add"}

router = APIRouter(prefix="/imports")


@dataclass(frozen=True)
class PendingImport:
    upload: ImportUpload
    importer: Importer
    table: Table
    form: BaseForm

    @property
    def url(self) -> str:
        return f"{IMPORTS_URL}/{self.upload.id}"


@router.get("")
def show_upload_page(context: ContextDependency) -> Response:
    return _render_upload_page(context, errors={})


@router.post("")
def upload_file(
    context: ContextDependency, form_text: FormDependency, file: UploadDependency
) -> Response:
    importer = IMPORTERS.get(form_text.get("importer", ""))
    if importer is None:
        raise NotFoundError("There is no such import.")
    if file is None or not file.filename:
        return _render_upload_page(context, {importer.name: "Choose a file."})
    try:
        table = read_table(file.file, file.filename, importer.fields)
    except ImportFileError as error:
        return _render_upload_page(context, {importer.name: error.message})
    file_name = UNSTORABLE_CHARACTERS.sub("", file.filename)
    upload = create_upload(context.session, importer.name, file_name, table)
    return redirect_to(f"{IMPORTS_URL}/{upload.id}")


@router.get("/{upload_id}")
def show_columns_page(context: ContextDependency, upload_id: str) -> Response:
    return _render_columns_page(context, _find_pending_import(context, upload_id))


@router.get("/{upload_id}/preview")
def show_preview(
    context: ContextDependency, upload_id: str, query: ListQueryDependency
) -> Response:
    pending = _find_pending_import(context, upload_id)
    if pending is None or not pending.form.validate():
        return _render_columns_page(context, pending)
    options = read_options(pending.importer, pending.form)
    plan = plan_import(context.session, pending.importer, pending.table, options)
    rows_by_tab = _group_rows(plan)
    tab = context.request.query_params.get("filter", "")
    tab = tab if tab in rows_by_tab else next(iter(rows_by_tab), "")
    return context.render_page(
        "admin/imports/preview.html",
        {
            "pending": pending,
            "options": options,
            "plan": plan,
            "tabs": [(name, TAB_LABELS[name]) for name in rows_by_tab],
            "tab": tab,
            "page": _slice_page(rows_by_tab.get(tab, []), query.page),
            "format_value": format_value,
        },
    )


@router.post("/{upload_id}/apply")
def apply_import(
    context: WriteContextDependency, upload_id: str, form_text: FormDependency
) -> Response:
    pending = _find_pending_import(context, upload_id)
    if pending is None or not pending.form.validate():
        return _render_columns_page(context, pending)
    options = read_options(pending.importer, pending.form)
    plan = plan_import(context.session, pending.importer, pending.table, options, for_update=True)
    try:
        if form_text.get("fingerprint") != plan.compute_fingerprint():
            raise ImportFileError(
                "Nothing was imported, because some of these records changed after your preview. "
                "Check it again."
            )
        apply_plan(context.session, pending.importer, plan)
    except ImportFileError as error:
        set_flash(context.request, error.message, "error")
        return redirect_to(f"{pending.url}/preview?{context.request.query_params}")
    delete_upload(context.session, upload_id)
    set_flash(context.request, f"The {pending.importer.name} were imported: {plan.format_counts()}")
    return redirect_to(IMPORTS_URL)


@router.post("/{upload_id}/cancel")
def cancel_import(context: ContextDependency, upload_id: str) -> Response:
    delete_upload(context.session, upload_id)
    return redirect_to(IMPORTS_URL)


def _find_pending_import(context: RequestContext, upload_id: str) -> PendingImport | None:
    upload = find_upload(context.session, upload_id)
    if upload is None:
        return None
    importer, table = IMPORTERS[upload.importer_name], load_table(upload)
    form = build_options_form(importer, table, context.request.query_params)
    return PendingImport(upload, importer, table, form)


def _render_upload_page(context: RequestContext, errors: dict[str, str]) -> Response:
    return context.render_page(
        "admin/imports/upload.html",
        {"importers": IMPORTERS, "errors": errors, "limits": limits, "suffixes": READERS_BY_SUFFIX},
        HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK,
    )


def _render_columns_page(context: RequestContext, pending: PendingImport | None) -> Response:
    """Without `pending`, return to the first step."""
    if pending is None:
        message = "That import is already finished, was cancelled, or is more than a day old."
        set_flash(context.request, message, "warning")
        return redirect_to(IMPORTS_URL)
    return context.render_page(
        "admin/imports/columns.html",
        {"pending": pending, "column_names": list_column_names(pending.table)},
        HTTPStatus.UNPROCESSABLE_ENTITY if pending.form.errors else HTTPStatus.OK,
    )


def _group_rows(plan: ImportPlan) -> dict[str, list[Any]]:
    """Return the groups that have rows, starting with the one that most needs checking."""
    groups: dict[str, list[Any]] = {
        "rejected": plan.rejected,
        "changed": plan.changed,
        "added": plan.added,
    }
    return {name: rows for name, rows in groups.items() if rows}


def _slice_page(rows: list[Any], page_number: int) -> Page[Any]:
    page_starts = range(0, len(rows) or 1, PAGE_SIZE)
    number = min(max(1, page_number), len(page_starts))
    start = page_starts[number - 1]
    return Page(rows[start : start + PAGE_SIZE], number, len(page_starts), len(rows))
