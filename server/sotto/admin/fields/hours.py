import calendar
from datetime import time
from typing import Any

from wtforms import TimeField
from wtforms.validators import Optional

from sotto.admin.fields.scalars import define_date_field
from sotto.admin.fields.text import define_text_field
from sotto.admin.fields.values import ValueField, ValueForm
from sotto.catalog.values import HoursException, OpeningPeriod, WeekdayHours


class PeriodForm(ValueForm):
    """Two empty times mean closed."""

    opens_at = TimeField("Opens", [Optional()])
    closes_at = TimeField("Closes", [Optional()])

    @classmethod
    def describe_value(cls, value: OpeningPeriod) -> dict[str, Any]:
        return {
            "opens_at": time.fromisoformat(value.opens_at),
            "closes_at": time.fromisoformat(value.closes_at),
        }

    def check_combination(self) -> None:
        empty_fields = [field for field in self if field.data is None]
        if len(empty_fields) == 1:
            empty_fields[0].errors.append("Enter both times, or neither.")

    def build_value(self) -> OpeningPeriod | None:
        if self.opens_at.data is None:
            return None
        return OpeningPeriod(
            opens_at=f"{self.opens_at.data:%H:%M}", closes_at=f"{self.closes_at.data:%H:%M}"
        )


class WeekForm(ValueForm):
    monday = ValueField(PeriodForm, "Monday")
    tuesday = ValueField(PeriodForm, "Tuesday")
    wednesday = ValueField(PeriodForm, "Wednesday")
    thursday = ValueField(PeriodForm, "Thursday")
    friday = ValueField(PeriodForm, "Friday")
    saturday = ValueField(PeriodForm, "Saturday")
    sunday = ValueField(PeriodForm, "Sunday")

    @classmethod
    def describe_value(cls, value: list[WeekdayHours]) -> dict[str, Any]:
        return {calendar.day_name[hours.weekday - 1].lower(): hours for hours in value}

    def build_value(self) -> list[WeekdayHours]:
        periods = (day.form.build_value() for day in self)
        return [
            WeekdayHours(weekday=weekday, **dict(period))
            for weekday, period in enumerate(periods, start=1)
            if period
        ]


class HoursExceptionForm(ValueForm):
    date = define_date_field("Date", is_required=False)
    period = ValueField(PeriodForm)
    note = define_text_field("Occasion")

    @classmethod
    def describe_value(cls, value: HoursException) -> dict[str, Any]:
        return dict(value)

    def check_combination(self) -> None:
        if self.date.data is None and (self.note.data or self.period.form.build_value()):
            self.date.errors.append("Enter the date.")

    def build_value(self) -> HoursException | None:
        if self.date.data is None:
            return None
        period = self.period.form.build_value()
        return HoursException(date=self.date.data, period=period, note=self.note.data)
