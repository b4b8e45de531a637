"""Templates, redirects and the messages that survive a redirect."""

from collections.abc import Mapping
from http import HTTPStatus
from pathlib import Path
from textwrap import shorten
from typing import Any, Literal

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, PrefixLoader, StrictUndefined

from sotto.web.csrf import get_csrf_token

PACKAGE_DIRECTORY = Path(__file__).parents[1]
# Messages travel in the session cookie, and a browser drops a cookie above 4 kB.
MAX_FLASH_LENGTH = 220

FlashCategory = Literal["success", "warning", "error"]

# "admin/list.html" names sotto/admin/templates/list.html.
template_environment = Environment(
    loader=PrefixLoader(
        {
            package: FileSystemLoader(PACKAGE_DIRECTORY / package / "templates")
            for package in ("web", "admin", "website")
        }
    ),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, Any] | None = None,
    status_code: int = HTTPStatus.OK,
) -> HTMLResponse:
    """Render a template with `request`, `static_url`, `csrf_token` and `flash` in its context."""
    html = template_environment.get_template(template_name).render(
        request=request,
        static_url=f"{request.scope['root_path']}/static",
        csrf_token=get_csrf_token(request),
        flash=request.session.pop("flash", None),
        **(context or {}),
    )
    return HTMLResponse(html, status_code)


def set_flash(request: Request, message: str, category: FlashCategory = "success") -> None:
    """Show `message` once, on the next page that is rendered."""
    text = shorten(message, MAX_FLASH_LENGTH, placeholder="…")
    request.session["flash"] = {"category": category, "text": text}


def redirect_to(url: str) -> RedirectResponse:
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)
