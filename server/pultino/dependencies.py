"""Request dependencies that every router shares."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from pultino.database import POOL_SIZE
from pultino.integrations import Integrations
from pultino.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_integrations(connection: HTTPConnection) -> Integrations:
    integrations: Integrations = connection.app.state.integrations
    return integrations


def get_session(connection: HTTPConnection) -> Iterator[Session]:
    with connection.app.state.session_factory() as session:
        yield session
        session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
AppIntegrations = Annotated[Integrations, Depends(get_integrations)]
# scope="function" commits before the response is sent. Without max_concurrency, requests that wait for a
# connection occupy the threads that the requests with a connection need to finish.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)]
