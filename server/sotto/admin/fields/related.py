# mypy: allow-subclassing-any
"""Fields whose data is another row. The browser submits its id."""

from typing import Any

from wtforms import Field
from wtforms.validators import ValidationError

from sotto.admin.fields.text import define_text_field
from sotto.admin.uploads import UPLOAD_RULES, UploadKind
from sotto.catalog.models import LONG_TEXT_LENGTH
from sotto.media.models import MediaAsset
from sotto.orm import Base


class RelatedRowField(Field):
    def __init__(self, label: str, model: type[Base], **options: Any) -> None:
        super().__init__(label, **options)
        self.model = model

    def process_formdata(self, valuelist: list[str]) -> None:
        if not valuelist:
            return
        row_id = valuelist[0]
        self.data = self.meta.context.session.get(self.model, row_id) if row_id else None
        if row_id and self.data is None:
            raise ValueError("What you chose no longer exists. Choose again.")


class ReferenceField(RelatedRowField):
    """A record of another resource, which staff find by searching `resource_url`.

    `excluded_filter` names that resource's list filter whose records saving would refuse.
    """

    def __init__(
        self,
        label: str,
        model: type[Base],
        resource_url: str,
        excluded_filter: str = "",
        **options: Any,
    ) -> None:
        super().__init__(label, model, **options)
        self.resource_url = resource_url
        self.excluded_filter = excluded_filter

    @property
    def options_url(self) -> str:
        return f"{self.resource_url}/options?exclude={self.excluded_filter}"


class MediaField(RelatedRowField):
    """A file that the page uploads as soon as it is chosen, so it survives a refused form."""

    def __init__(self, label: str, upload_kind: UploadKind, **options: Any) -> None:
        super().__init__(label, MediaAsset, **options)
        self.upload_kind = upload_kind
        self.rule = UPLOAD_RULES[upload_kind]

    def pre_validate(self, form: object) -> None:
        if self.data and self.data.kind not in self.rule.media_kinds:
            raise ValidationError(f"This field needs a {self.rule.format_names} file.")

    def populate_obj(self, obj: object, name: str) -> None:
        super().populate_obj(obj, name)
        if self.data:
            self.data.unused_since = None


def define_alt_text_field(label: str = "Picture description") -> Field:
    return define_text_field(
        label,
        LONG_TEXT_LENGTH,
        row_count=2,
        description="Read aloud to visitors who cannot see the picture.",
    )
