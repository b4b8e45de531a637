# mypy: allow-subclassing-any
from wtforms import Field

from sotto.catalog.models import Stop


class StopOrderField(Field):
    """A tour's stops, in the order in which the browser submits their ids."""

    def process_data(self, value: list[Stop]) -> None:
        self.data = list(value)

    def process_formdata(self, valuelist: list[str]) -> None:
        indices_by_id = {stop_id: index for index, stop_id in enumerate(valuelist)}
        # A stop that was added after the form was opened goes last.
        self.data.sort(key=lambda stop: indices_by_id.get(stop.id, len(valuelist)))

    def populate_obj(self, obj: object, name: str) -> None:
        for order, stop in enumerate(self.data, start=1):
            stop.order = order
