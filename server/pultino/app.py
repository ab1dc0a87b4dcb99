"""The application factory."""

from fastapi import FastAPI

from pultino.admin.app import mount_admin
from pultino.api import create_api
from pultino.database import create_session_factory
from pultino.integrations import Integrations
from pultino.settings import Settings


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.integrations = integrations
    app.state.session_factory = create_session_factory(settings.database_url)
    mount_admin(app)
    return app
