# mypy: allow-subclassing-any
"""The inputs behind the pin picker."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload
from wtforms import FloatField, SelectField
from wtforms.validators import NumberRange, Optional
from wtforms.widgets import NumberInput

from sotto.admin.fields.text import define_text_field
from sotto.admin.fields.values import ValueField, ValueForm
from sotto.catalog.enums import PinCategory, Wing
from sotto.catalog.models import SHORT_TEXT_LENGTH, MapFloor, MapPin, Museum, Outlet
from sotto.catalog.pins import OWNED_PIN_CATEGORIES, is_pin_shared, release_pin

POSITION_ATTRIBUTES = ("name", "level", "x", "y", "wing")


def get_wing_names(museum: Museum) -> dict[Wing, str]:
    return {Wing.A: museum.wing_a_name or "Wing A", Wing.B: museum.wing_b_name or "Wing B"}


def describe_floor(floor: MapFloor) -> str:
    return f"Floor {floor.level} · {floor.name}" if floor.name else f"Floor {floor.level}"


def describe_pin(pin: MapPin | None) -> str:
    return f"Floor {pin.level} · {pin.name}" if pin else "Not on the map"


class PercentField(FloatField):
    """Stores a fraction of the floor image, and shows it as a percentage."""

    widget = NumberInput(step="any")
    validators = (Optional(), NumberRange(0, 100, "Enter a number from 0 to 100."))

    def process_data(self, value: float | None) -> None:
        self.data = None if value is None else round(value * 100, 2)

    def populate_obj(self, obj: object, name: str) -> None:
        assert self.data is not None
        setattr(obj, name, round(self.data / 100, 4))


class PositionForm(ValueForm):
    """A point on a floor. An empty `level` means that there is none."""

    is_level_required = False

    level = SelectField("Floor", coerce=lambda level: int(level) if level else None)
    wing = SelectField("Wing", coerce=Wing, default=Wing.A)
    x = PercentField("From the left (%)")
    y = PercentField("From the top (%)")
    name = define_text_field("Name on the map")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        session, museum = self.meta.context.session, self.meta.context.museum
        self.floors = session.scalars(
            select(MapFloor).options(joinedload(MapFloor.image)).order_by(MapFloor.level)
        ).all()
        self.pins = session.scalars(select(MapPin).order_by(MapPin.level, MapPin.name)).all()
        empty_choices = [] if self.is_level_required else [("", describe_pin(None))]
        self.level.choices = empty_choices + [
            (floor.level, describe_floor(floor), {"data-image-url": floor.image.url})
            for floor in self.floors
        ]
        self.wing.choices = [*get_wing_names(museum).items()]

    @classmethod
    def describe_value(cls, value: MapPin) -> dict[str, Any]:
        return {name: getattr(value, name) for name in ("id", *POSITION_ATTRIBUTES)}

    def describe_pins(self) -> list[dict[str, Any]]:
        return [self.describe_value(pin) for pin in self.pins]

    def check_combination(self) -> None:
        if self.level.data is not None and None in (self.x.data, self.y.data):
            self.level.errors.append("Click the floor plan to place the pin.")

    def move_pin(self, pin: MapPin) -> None:
        for name in POSITION_ATTRIBUTES:
            self[name].populate_obj(pin, name)


class SharedPositionForm(PositionForm):
    """A point on a floor, or the pin of something else."""

    shared_pin_id = SelectField("Same place as", default="")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        wing_names = dict(self.wing.choices)
        pin_choices = [
            (pin.id, f"{describe_pin(pin)} · {wing_names[pin.wing]}") for pin in self.pins
        ]
        self.shared_pin_id.choices = [("", "Nothing else: it has its own pin"), *pin_choices]


class PinField(ValueField):
    """The pin of the form's record. A pin that it creates has `category`."""

    def __init__(self, category: PinCategory, **options: Any) -> None:
        self.category = category
        self.can_share = category not in OWNED_PIN_CATEGORIES
        self.record = options["_form"].record
        position_form = SharedPositionForm if self.can_share else PositionForm
        super().__init__(position_form, "Place on the map", **options)

    def process(self, formdata: Any, data: Any = None, extra_filters: Any = ()) -> None:
        super().process(formdata, data)
        if formdata is None and data and not self._is_own_pin(data):
            self.form.shared_pin_id.data = data.id

    def populate_obj(self, obj: Any, name: str) -> None:
        previous_pin = getattr(obj, name)
        pin = self._resolve_pin(previous_pin)
        setattr(obj, name, pin)
        if pin is not previous_pin:
            release_pin(self.meta.context.session, previous_pin, obj)

    def _resolve_pin(self, previous_pin: MapPin | None) -> MapPin | None:
        if self.can_share and self.form.shared_pin_id.data:
            shared_pin: MapPin = self.meta.context.session.get(MapPin, self.form.shared_pin_id.data)
            return shared_pin
        if self.form.level.data is None:
            return None
        # Moving a pin that others use would move them too.
        if previous_pin and self._is_own_pin(previous_pin):
            pin = previous_pin
        else:
            pin = MapPin(category=self.category)
        self.form.move_pin(pin)
        title = self.record.name if isinstance(self.record, Outlet) else self.record.title
        pin.name = pin.name or title[:SHORT_TEXT_LENGTH]
        return pin

    def _is_own_pin(self, pin: MapPin) -> bool:
        if not self.can_share:
            return True
        session = self.meta.context.session
        return pin.category == self.category and not is_pin_shared(session, pin, self.record)
