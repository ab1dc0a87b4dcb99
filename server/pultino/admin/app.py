"""The administration pages, an application of their own so that the API's error format does not apply to them."""

from fastapi import FastAPI


def mount_admin(app: FastAPI) -> None:
    admin_app = FastAPI(openapi_url=None, docs=None)
    admin_app.state = app.state
    app.mount("/admin", admin_app)
