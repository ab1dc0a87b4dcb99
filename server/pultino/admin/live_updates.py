"""The WebSocket that forwards PostgreSQL notifications, so that every server process sees every change."""

from contextlib import suppress
from datetime import timedelta

import anyio
import psycopg
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from psycopg.sql import SQL, Identifier

from pultino.admin.security import is_same_origin
from pultino.admin.sessions import find_admin_session
from pultino.database import get_libpq_url
from pultino.dependencies import AppSettings
from pultino.live_updates import NOTIFICATION_CHANNEL

SESSION_CHECK_INTERVAL = timedelta(seconds=30)

router = APIRouter()


def has_valid_session(websocket: WebSocket) -> bool:
    # The DatabaseSession dependency would hold a pooled connection for as long as the socket is open.
    with websocket.app.state.session_factory() as session:
        return find_admin_session(session, websocket.cookies) is not None


async def forward_topics(websocket: WebSocket, connection: psycopg.AsyncConnection) -> None:
    """Send each notification's topic until the session ends."""
    topics = {"subscribed"}
    while await run_in_threadpool(has_valid_session, websocket):
        for topic in topics:
            await websocket.send_text(topic)
        notifications = connection.notifies(timeout=SESSION_CHECK_INTERVAL.total_seconds(), stop_after=1)
        topics = {notification.payload async for notification in notifications}
    await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    # The page sends nothing, so the first event is the disconnect.
    await websocket.receive()
    cancel_scope.cancel()


@router.websocket("/live")
async def stream_topics(websocket: WebSocket, settings: AppSettings) -> None:
    if not is_same_origin(websocket) or not await run_in_threadpool(has_valid_session, websocket):
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION)
    libpq_url = get_libpq_url(settings.database_url)
    async with await psycopg.AsyncConnection.connect(libpq_url, autocommit=True) as connection:
        await connection.execute(SQL("LISTEN {}").format(Identifier(NOTIFICATION_CHANNEL)))
        await websocket.accept()
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(cancel_on_disconnect, websocket, task_group.cancel_scope)
            # Closing the page during a send is a normal end.
            with suppress(WebSocketDisconnect):
                await forward_topics(websocket, connection)
            task_group.cancel_scope.cancel()
