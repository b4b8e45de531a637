"""The list, form and delete routes of any resource."""

from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, Query, Response
from sqlalchemy import Select

from sotto.admin.context import ContextDependency, RequestContext, WriteContextDependency
from sotto.admin.paging import ListQueryDependency, build_search_filter, load_page
from sotto.admin.records.editing import RecordEditor
from sotto.admin.records.resource import Resource
from sotto.admin.section import NavigationEntry, NavigationGroup, Section
from sotto.errors import NotFoundError
from sotto.web.forms import FormDependency
from sotto.web.rendering import redirect_to, set_flash


def build_resource_section(resource: Resource[Any], group: NavigationGroup) -> Section:
    entry = NavigationEntry(resource.plural_name, resource.url, resource.icon, group)
    return Section(build_resource_router(resource), [entry], resource.list_attention_items)


def build_resource_router(resource: Resource[Any]) -> APIRouter:
    router = APIRouter(prefix=f"/{resource.slug}")

    def load_record(context: RequestContext, record_id: str) -> Any:
        record = context.session.get(resource.model, record_id)
        if record is None:
            raise NotFoundError(f"No {resource.singular_name} has the id {record_id!r}.")
        return record

    def select_matches(search_text: str) -> Select[Any]:
        search_filter = build_search_filter(search_text, resource.search_columns)
        return resource.select_records().where(search_filter)

    @router.get("")
    def list_records(
        context: ContextDependency,
        query: ListQueryDependency,
        filter_name: Annotated[str, Query(alias="filter")] = "",
    ) -> Response:
        filters = resource.build_filters(context)
        statement = select_matches(query.q)
        if filter_name in filters:
            statement = statement.where(filters[filter_name].condition)
        values = {
            "resource": resource,
            "page": load_page(context.session, statement, query.page),
            "filters": filters,
            "is_narrowed": bool(query.q) or filter_name in filters,
        }
        return context.render_page(resource.list_template, values)

    @router.get("/options")
    def list_options(
        context: ContextDependency, query: ListQueryDependency, exclude: str = ""
    ) -> Response:
        """Return a ReferenceField's search results, without those of the list filter `exclude`."""
        statement = select_matches(query.q)
        if excluded_filter := resource.build_filters(context).get(exclude):
            statement = statement.where(~excluded_filter.condition)
        values = {"resource": resource, "page": load_page(context.session, statement, 1)}
        return context.render_page("admin/records/options.html", values)

    @router.get("/new")
    def show_new_record(context: ContextDependency) -> Response:
        return RecordEditor(context, resource, resource.build_record(context)).show_form()

    @router.post("/new")
    def create_record(context: WriteContextDependency, form_text: FormDependency) -> Response:
        record = resource.build_record(context)
        return RecordEditor(context, resource, record).submit_form(form_text)

    @router.get("/{record_id}")
    def show_record(context: ContextDependency, record_id: str) -> Response:
        return RecordEditor(context, resource, load_record(context, record_id)).show_form()

    @router.post("/{record_id}")
    def update_record(
        context: WriteContextDependency, record_id: str, form_text: FormDependency
    ) -> Response:
        record = context.session.get(resource.model, record_id)
        if record is None:
            editor = RecordEditor(context, resource, resource.build_record(context))
            return editor.offer_recreation(form_text)
        return RecordEditor(context, resource, record).submit_form(form_text)

    @router.get("/{record_id}/delete")
    def confirm_deletion(context: ContextDependency, record_id: str) -> Response:
        return _render_deletion(context, resource, load_record(context, record_id), HTTPStatus.OK)

    @router.post("/{record_id}/delete")
    def delete_record(
        context: WriteContextDependency, record_id: str, form_text: FormDependency
    ) -> Response:
        record = load_record(context, record_id)
        is_stale = form_text.get("version") != resource.get_version(record)
        if is_stale or resource.list_usages(context, record):
            return _render_deletion(context, resource, record, HTTPStatus.CONFLICT, is_stale)
        parent_url = resource.get_parent_link(record).url
        resource.delete_record(context, record)
        set_flash(context.request, f"The {resource.singular_name} is deleted.")
        return redirect_to(parent_url)

    return router


def _render_deletion(
    context: RequestContext,
    resource: Resource[Any],
    record: Any,
    status_code: int,
    is_stale: bool = False,
) -> Response:
    values = {
        "resource": resource,
        "record": record,
        "usages": resource.list_usages(context, record),
        "dependents": resource.list_dependents(context, record),
        "is_stale": is_stale,
    }
    return context.render_page("admin/records/delete.html", values, status_code)
