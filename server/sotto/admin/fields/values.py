# mypy: allow-subclassing-any
"""A group of inputs that edits one structured value."""

from functools import partial
from typing import Any

from wtforms import FormField

from sotto.admin.fields.form import AdminForm
from sotto.web.forms import FormText


class ValueForm(AdminForm):
    @classmethod
    def describe_value(cls, value: Any) -> dict[str, Any]:
        """Return the data of each field for the stored `value`."""
        raise NotImplementedError

    def build_value(self) -> Any:
        """Return the value of the valid form, or None if it was left empty."""
        raise NotImplementedError

    def validate(self, extra_validators: object = None) -> bool:
        if super().validate(extra_validators):
            self.check_combination()
        return not self.errors

    def check_combination(self) -> None:
        """Append errors to the fields that are valid alone but not together."""


class ValueField(FormField):
    def __init__(self, value_form: type[ValueForm], label: str = "", **options: Any) -> None:
        super().__init__(value_form, label, **options)
        self.value_form = value_form
        self.form_class = partial(value_form, meta={"context": self.meta.context})

    def process(self, formdata: FormText | None, data: Any = None, extra_filters: Any = ()) -> None:
        super().process(formdata, self.value_form.describe_value(data) if data else {})

    def populate_obj(self, obj: object, name: str) -> None:
        setattr(obj, name, self.form.build_value())
