from collections.abc import Callable, Sequence

from wtforms import Field, Form, StringField, TextAreaField
from wtforms.validators import DataRequired, ValidationError

from sotto.catalog.models import MAX_PROSE_LENGTH, SHORT_TEXT_LENGTH
from sotto.email_addresses import InvalidEmailError, normalize_email

Validator = Callable[[Form, Field], None]


def define_text_field(
    label: str,
    max_length: int = SHORT_TEXT_LENGTH,
    *,
    is_required: bool = False,
    is_nullable: bool = False,
    row_count: int = 1,
    description: str = "",
    validators: Sequence[Validator] = (),
) -> Field:
    """Define a field of trimmed text. With `is_nullable`, empty text becomes None."""

    # WTForms' Length sets maxlength, with which a browser silently truncates pasted text.
    def validate_length(form: Form, field: Field) -> None:
        length = len(field.data or "")
        if length > max_length:
            raise ValidationError(f"Use at most {max_length:,} characters. This has {length:,}.")

    def trim_text(value: str | None) -> str | None:
        return (value or "").strip() or (None if is_nullable else "")

    required_validators = [DataRequired("Fill in this field.")] if is_required else []
    field_class = TextAreaField if row_count > 1 else StringField
    return field_class(
        label,
        [*required_validators, validate_length, *validators],
        filters=[trim_text],
        description=description,
        render_kw={"rows": row_count} if row_count > 1 else None,
    )


def define_prose_field(label: str, description: str = "") -> Field:
    return define_text_field(label, MAX_PROSE_LENGTH, row_count=7, description=description)


def validate_email(form: Form, field: Field) -> None:
    if not field.data:
        return
    try:
        normalize_email(field.data)
    except InvalidEmailError as error:
        raise ValidationError("Enter an email address, such as name@example.com.") from error
