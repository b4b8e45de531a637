"""Submits a rendered record form as a browser would, so tests also cover the templates."""

from html import unescape
from html.parser import HTMLParser


class RecordFormParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.action = None
        self.values_by_name = {}
        self._open_tag = None
        self._open_name = None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        name = attributes.get("name")
        if tag == "form" and attributes.get("class") == "record-form":
            self.action = attributes["action"]
        elif self.action is None:
            return
        elif tag == "input" and name:
            if attributes["type"] not in ("checkbox", "radio") or "checked" in attributes:
                self.values_by_name.setdefault(name, []).append(attributes.get("value", ""))
        elif tag in ("select", "textarea"):
            self._open_tag, self._open_name = tag, name
        elif tag == "option" and "selected" in attributes:
            self.values_by_name[self._open_name] = [attributes["value"]]
        elif tag == "option":
            self.values_by_name.setdefault(self._open_name, [attributes["value"]])

    def handle_data(self, text):
        if self._open_tag == "textarea":
            self.values_by_name[self._open_name] = [text.removeprefix("\r\n")]

    def handle_endtag(self, tag):
        if tag == self._open_tag:
            self._open_tag = None


class BrowserForm:
    """The record form in `response`. After a submission, it is the page that came back."""

    def __init__(self, client, response):
        parser = RecordFormParser()
        parser.feed(response.text)
        self._client = client
        self._action = parser.action
        self.values_by_name = parser.values_by_name
        self.status_code = response.status_code
        self.text = unescape(response.text)

    def __getitem__(self, name):
        return self.values_by_name[name][0]

    def submit(self, changes=None, action="save"):
        """Post the form with `changes`, in which None unticks a checkbox."""
        values = self.values_by_name | (changes or {}) | {"action": action}
        data = {name: value for name, value in values.items() if value is not None}
        return BrowserForm(self._client, self._client.post(self._action, data=data))
