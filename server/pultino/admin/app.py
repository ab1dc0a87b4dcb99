"""The administration pages, an application of their own so that the API's error format does not apply to them."""

from fastapi import Depends, FastAPI
from fastapi.responses import RedirectResponse
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware
from starlette.routing import Mount

from pultino.admin import live_updates
from pultino.admin.error_pages import add_error_pages
from pultino.admin.i18n import apply_language
from pultino.admin.pages import (
    access,
    account,
    administrators,
    columns,
    course,
    devices,
    exposure,
    grade_entry,
    licence,
    login,
    overview,
    pairing,
    school_system,
    shared_column,
    student_photo,
    students,
    sync_log,
    terms,
    transfers,
    warning_notices,
)
from pultino.admin.security import add_security_headers, refuse_cross_origin_form
from pultino.admin.static_files import add_static_files

MAX_FORM_BYTES = 256 * 1024
PAGE_MODULES = (
    login,
    overview,
    devices,
    pairing,
    sync_log,
    grade_entry,
    columns,
    shared_column,
    course,
    warning_notices,
    students,
    student_photo,
    access,
    exposure,
    terms,
    school_system,
    transfers,
    licence,
    administrators,
    account,
)


def create_admin_app() -> FastAPI:
    admin_app = FastAPI(openapi_url=None, docs=None, max_body_size=MAX_FORM_BYTES)
    for page_module in PAGE_MODULES:
        admin_app.include_router(page_module.router, dependencies=[Depends(refuse_cross_origin_form)])
    admin_app.include_router(live_updates.router)
    add_static_files(admin_app)
    add_error_pages(admin_app)
    return admin_app


def mount_admin(app: FastAPI) -> None:
    admin_app = create_admin_app()
    admin_app.state = app.state
    # On the mount, the middleware also applies to the page for unhandled errors.
    middleware = [
        Middleware(BaseHTTPMiddleware, dispatch=add_security_headers),
        Middleware(BaseHTTPMiddleware, dispatch=apply_language),
    ]
    app.routes.append(Mount("/admin", admin_app, middleware=middleware))
    for path in ("/", "/admin"):
        app.add_route(path, lambda request: RedirectResponse("admin/"), include_in_schema=False)
