"""Showing, saving and publishing the form of any record."""

from http import HTTPStatus
from typing import Any

from fastapi import Response
from sqlalchemy import inspect
from wtforms import Field

from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.records.resource import Resource
from sotto.errors import InvalidRequestError, SottoError
from sotto.web.forms import FormText
from sotto.web.rendering import FlashCategory, redirect_to, set_flash
from sotto.wording import join_phrases

IS_PUBLISHED_BY_ACTION = {"publish": True, "unpublish": False}


class RecordEditor:
    def __init__(self, context: RequestContext, resource: Resource[Any], record: Any) -> None:
        self._context = context
        self._resource = resource
        self._record = record
        self._is_new = not inspect(record).persistent

    def show_form(self) -> Response:
        return self._render_form(self._build_form(), HTTPStatus.OK)

    def submit_form(self, form_text: FormText) -> Response:
        form = self._build_form(form_text)
        is_valid = form.validate()
        current_version = self._resource.get_version(self._record)
        if not self._is_new and form_text.get("version") != current_version:
            return self._render_form(form, HTTPStatus.CONFLICT, self._list_differences(form))
        if not is_valid:
            return self._render_form(form, HTTPStatus.UNPROCESSABLE_ENTITY)
        return self._save_form(form, form_text.get("action", "save"))

    def offer_recreation(self, form_text: FormText) -> Response:
        """Show what was typed for a record that has since been deleted, as a new record."""
        form = self._build_form(form_text)
        form.form_errors.append(
            f"Someone deleted this {self._resource.singular_name} while you were editing it. "
            "Save to add it again."
        )
        return self._render_form(form, HTTPStatus.CONFLICT)

    def _save_form(self, form: RecordForm, action: str) -> Response:
        session, resource, record = self._context.session, self._resource, self._record
        was_published = resource.is_publishable and bool(record.is_published)
        should_publish = resource.is_publishable and IS_PUBLISHED_BY_ACTION.get(
            action, was_published
        )

        savepoint = session.begin_nested()
        try:
            with session.no_autoflush:
                warning = resource.apply_form(self._context, form, record)
                missing = join_phrases(resource.list_missing(record)) if should_publish else ""
            if missing and was_published:
                raise InvalidRequestError(
                    f"A published {resource.singular_name} needs {missing}. "
                    "Add what is missing, or unpublish it."
                )
        except SottoError as error:
            savepoint.rollback()
            form.form_errors.append(f"Nothing was saved. {error.message}")
            return self._render_form(form, error.status_code)
        if resource.is_publishable:
            record.is_published = should_publish and not missing
        # A form may change only related rows, such as a pin, which SQLAlchemy would not count.
        record.version = (record.version or 0) + 1
        session.add(record)
        savepoint.commit()

        if missing:
            outcome = f"Saved as a draft. To be published, it needs {missing}."
        elif should_publish != was_published:
            outcome = "Published." if should_publish else "Unpublished. It is now a draft."
        else:
            outcome = "Saved."
        category: FlashCategory = "warning" if missing or warning else "success"
        set_flash(self._context.request, f"{outcome} {warning or ''}", category)
        return redirect_to(resource.get_record_url(record))

    def _build_form(self, form_text: FormText | None = None) -> RecordForm:
        return self._resource.form_class(self._context, self._record, form_text)

    def _list_differences(self, submitted_form: RecordForm) -> list[Field]:
        """Return the stored record's fields that differ from those of `submitted_form`."""
        stored_form = self._build_form()
        return [field for field in stored_form if field.data != submitted_form[field.name].data]

    def _render_form(
        self, form: RecordForm, status_code: int, conflicting_fields: list[Field] | None = None
    ) -> Response:
        values = {
            "resource": self._resource,
            "record": self._record,
            "is_new": self._is_new,
            "form": form,
            "conflicting_fields": conflicting_fields,
        }
        return self._context.render_page(self._resource.form_template, values, status_code)
