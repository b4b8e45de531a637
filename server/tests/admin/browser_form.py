"""Submits a rendered record form as a browser would, so tests also cover the templates."""

from dataclasses import dataclass, field
from html import unescape
from html.parser import HTMLParser


@dataclass
class ParsedForm:
    action: str | None = None
    css_class: str | None = None
    values_by_name: dict[str, list[str]] = field(default_factory=dict)


class FormParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.forms = []
        self._values_by_name = {}
        self._open_tag = None
        self._open_name = None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        name = attributes.get("name")
        if tag == "form":
            form = ParsedForm(attributes.get("action"), attributes.get("class"))
            self._values_by_name = form.values_by_name
            if attributes.get("method") == "post":
                self.forms.append(form)
        elif tag == "input" and name:
            if attributes["type"] not in ("checkbox", "radio") or "checked" in attributes:
                self._values_by_name.setdefault(name, []).append(attributes.get("value", ""))
        elif tag in ("select", "textarea"):
            self._open_tag, self._open_name = tag, name
        elif tag == "option" and "selected" in attributes:
            self._values_by_name[self._open_name] = [attributes["value"]]
        elif tag == "option":
            self._values_by_name.setdefault(self._open_name, [attributes["value"]])

    def handle_data(self, text):
        if self._open_tag == "textarea":
            self._values_by_name[self._open_name] = [text.removeprefix("\r\n")]

    def handle_endtag(self, tag):
        if tag == self._open_tag:
            self._open_tag = None


def parse_forms(html):
    """Return the forms of `html` that post."""
    parser = FormParser()
    parser.feed(html)
    return parser.forms


class BrowserForm:
    """The record form in `response`. After a submission, it is the page that came back."""

    def __init__(self, client, response):
        forms = parse_forms(response.text)
        form = next((form for form in forms if form.css_class == "record-form"), ParsedForm())
        self._client = client
        self._action = form.action
        self.values_by_name = form.values_by_name
        self.status_code = response.status_code
        self.text = unescape(response.text)

    def __getitem__(self, name):
        return self.values_by_name[name][0]

    def submit(self, changes=None, action="save"):
        """Post the form with `changes`, in which None unticks a checkbox."""
        values = self.values_by_name | (changes or {}) | {"action": action}
        data = {name: value for name, value in values.items() if value is not None}
        return BrowserForm(self._client, self._client.post(self._action, data=data))
