"""The device API: its routes, error format and middleware."""

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from pultino.auth.router import router as auth_router
from pultino.devices.router import router as devices_router
from pultino.error_handlers import add_error_handlers
from pultino.health import router as health_router
from pultino.middleware import disable_caching, format_body_limit_errors, require_https
from pultino.photos.router import router as photos_router
from pultino.roster.router import router as roster_router
from pultino.schemas import MAX_BODY_BYTES
from pultino.seating.router import router as seating_router
from pultino.sync.router import router as sync_router

ROUTERS = (devices_router, auth_router, sync_router, photos_router, roster_router, seating_router, health_router)
GZIP_LEVEL = 5


def create_api() -> FastAPI:
    app = FastAPI(
        title="Pultino Server",
        version="1.0.0",
        docs=None,
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in ROUTERS:
        app.include_router(router, max_body_size=MAX_BODY_BYTES)
    add_error_handlers(app)
    # The middleware added last is the outermost.
    app.add_middleware(format_body_limit_errors)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(require_https)
    app.add_middleware(disable_caching)
    return app
