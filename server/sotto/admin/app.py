from datetime import timedelta

from fastapi import FastAPI
from starlette.middleware import Middleware

from sotto.admin import dashboard, uploads
from sotto.admin.catalog import (
    artworks,
    events,
    exhibitions,
    floors,
    museum,
    outlets,
    pins,
    stops,
    tours,
)
from sotto.admin.sections import faq, imports, labels, memberships, moderation
from sotto.admin.staff import accounts, sign_in
from sotto.admin.staff.middleware import RequireStaffMiddleware
from sotto.web.app import mount_web_app

MAX_STAFF_BODY_BYTES = 1024**3

# Navigation entries and dashboard items appear in this order.
SECTIONS = [
    museum.section,
    exhibitions.section,
    events.section,
    outlets.section,
    artworks.section,
    tours.section,
    stops.section,
    floors.section,
    pins.section,
    moderation.section,
    memberships.section,
    faq.section,
    imports.section,
    labels.section,
    accounts.section,
]


def mount_admin(app: FastAPI) -> None:
    admin_app = mount_web_app(
        app,
        "/admin",
        cookie_name="sotto_staff",
        cookie_lifetime=timedelta(days=14),
        middleware=[Middleware(RequireStaffMiddleware, max_body_bytes=MAX_STAFF_BODY_BYTES)],
        static_packages=["sotto.admin"],
    )
    admin_app.state.admin_sections = SECTIONS
    for router in (sign_in.router, dashboard.router, uploads.router):
        admin_app.include_router(router)
    for section in SECTIONS:
        admin_app.include_router(section.router)
