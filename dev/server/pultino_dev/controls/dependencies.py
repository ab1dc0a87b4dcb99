"""Dependencies of the test controls: routes under /dev through which tests act as administrator and office."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from pultino_dev.environment import DevEnvironment


async def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.environment
    return environment


Environment = Annotated[DevEnvironment, Depends(get_environment)]


def begin_transaction(environment: Environment) -> Iterator[Session]:
    with environment.session_factory.begin() as session:
        yield session


ControlSession = Annotated[Session, Depends(begin_transaction, scope="function")]
