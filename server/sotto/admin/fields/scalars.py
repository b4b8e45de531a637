# mypy: allow-subclassing-any
"""Fields for choices, numbers, dates and museum-local times."""

from collections.abc import Mapping
from datetime import UTC, date
from enum import StrEnum
from typing import Any, TypeVar

from wtforms import DateField, DateTimeLocalField, Field, Form, IntegerField, SelectField
from wtforms.validators import InputRequired, Optional, StopValidation

from sotto.admin.fields.text import Validator
from sotto.catalog.time_zones import RANGE_END, RANGE_START

# The app refuses a whole catalogue in which one date has no four-digit year.
DATE_YEARS = range(1800, 2200)
# The app knows the museum's UTC offsets only for these years.
TIME_YEARS = range(RANGE_START.year, RANGE_END.year)

EnumT = TypeVar("EnumT", bound=StrEnum)


def define_enum_field(label: str, labels: Mapping[EnumT, str], description: str = "") -> Field:
    enum_type = type(next(iter(labels)))
    return SelectField(label, choices=[*labels.items()], coerce=enum_type, description=description)


def define_integer_field(
    label: str, allowed_values: range, *, is_required: bool, description: str = ""
) -> Field:
    def validate_range(form: Form, field: Field) -> None:
        if field.data not in allowed_values:
            field.errors.clear()
            raise StopValidation(
                f"Enter a whole number from {allowed_values[0]} to {allowed_values[-1]}."
            )

    validators = [_build_presence_validator(is_required), validate_range]
    limits = {"min": allowed_values[0], "max": allowed_values[-1]}
    return IntegerField(label, validators, description=description, render_kw=limits)


def define_date_field(
    label: str, years: range = DATE_YEARS, *, is_required: bool, description: str = ""
) -> Field:
    def validate_year(form: Form, field: Field) -> None:
        if not _has_year_in(field.data, years):
            field.errors.clear()
            raise StopValidation(f"Enter a date from {years[0]} to {years[-1]}.")

    validators = [_build_presence_validator(is_required), validate_year]
    limits = {"min": f"{years[0]}-01-01", "max": f"{years[-1]}-12-31"}
    return DateField(label, validators, description=description, render_kw=limits)


class MuseumTimeField(DateTimeLocalField):
    """A required instant, which is entered and shown in the museum's time zone."""

    validators = (InputRequired("Enter a date and a time."),)
    data: Any

    def __init__(self, label: str, **options: Any) -> None:
        limits = {"min": f"{TIME_YEARS[0]}-01-01T00:00", "max": f"{TIME_YEARS[-1]}-12-31T23:59"}
        super().__init__(label, render_kw=limits, **options)

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = None
        super().process_formdata(valuelist)
        wall_time, self.data = self.data, None
        if not _has_year_in(wall_time, TIME_YEARS):
            raise ValueError(f"Enter a date from {TIME_YEARS[0]} to {TIME_YEARS[-1]}.")
        zone = self.meta.context.zone
        instant = wall_time.replace(tzinfo=zone).astimezone(UTC)
        if instant.astimezone(zone).replace(tzinfo=None) != wall_time:
            raise ValueError("This time does not exist, because the clocks go forward that night.")
        self.data = instant

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return f"{self.data.astimezone(self.meta.context.zone):%Y-%m-%dT%H:%M}" if self.data else ""


def _build_presence_validator(is_required: bool) -> Validator:
    validator: Validator = InputRequired("Fill in this field.") if is_required else Optional()
    return validator


def _has_year_in(value: date | None, years: range) -> bool:
    return value is not None and value.year in years
