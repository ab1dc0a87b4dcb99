from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from pultino.admin.context import AdminContext
from pultino.admin.listing import fetch_page
from pultino.admin.queries.sync_log import (
    ChangeFilters,
    SyncLogFilters,
    select_event_changes,
    select_filtered_sync_events,
    select_sync_events,
)
from pultino.sync.models import SyncEvent

router = APIRouter(prefix="/sync-log")


@router.get("")
def show_sync_log(context: AdminContext, filters: Annotated[SyncLogFilters, Query()]) -> Response:
    page = fetch_page(context.session, select_filtered_sync_events(filters, context.settings.time_zone), filters.page)
    return context.render_page("sync_log", page=page, filters=filters)


@router.get("/{event_id}")
def show_sync_event(context: AdminContext, event_id: UUID, filters: Annotated[ChangeFilters, Query()]) -> Response:
    event, teacher, device = context.session.execute(select_sync_events().where(SyncEvent.id == event_id)).one()
    page = fetch_page(context.session, select_event_changes(event, filters), filters.page)
    return context.render_page("sync_event", event=event, teacher=teacher, device=device, page=page, filters=filters)
