"""The application factory."""

from fastapi import FastAPI

from pultino.database import create_session_factory
from pultino.integrations import Integrations
from pultino.settings import Settings


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = FastAPI(title="Pultino Server", version="1.0.0", docs=None)
    app.state.settings = settings
    app.state.integrations = integrations
    app.state.session_factory = create_session_factory(settings.database_url)
    return app
