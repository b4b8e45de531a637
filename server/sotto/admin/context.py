"""What nearly every back-office route needs: the request, its transaction and museum time."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from http import HTTPStatus
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.orm import Session

from sotto.catalog.models import Museum
from sotto.catalog.revision import lock_catalog
from sotto.catalog.service import get_museum
from sotto.database import SessionDependency
from sotto.web.rendering import render_page


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


@dataclass
class RequestContext:
    request: Request
    session: Session

    @cached_property
    def museum(self) -> Museum:
        return get_museum(self.session)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.museum.time_zone)

    @property
    def today(self) -> date:
        return datetime.now(self.zone).date()

    def format_time(self, instant: datetime) -> str:
        local_time = instant.astimezone(self.zone)
        return f"{format_date(local_time)}, {local_time:%H:%M}"

    def render_page(
        self, template_name: str, values: Mapping[str, Any], status_code: int = HTTPStatus.OK
    ) -> HTMLResponse:
        """Render a template, which also gets this object as `context`."""
        return render_page(self.request, template_name, {"context": self, **values}, status_code)


async def create_context(request: Request, session: SessionDependency) -> RequestContext:
    return RequestContext(request, session)


def create_write_context(request: Request, session: SessionDependency) -> RequestContext:
    lock_catalog(session)
    return RequestContext(request, session)


ContextDependency = Annotated[RequestContext, Depends(create_context, scope="function")]
# Writers take turns, so that what a form's validation read still holds when it is saved.
WriteContextDependency = Annotated[RequestContext, Depends(create_write_context, scope="function")]
