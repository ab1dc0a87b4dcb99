"""Warning notices as devices receive them."""

from collections.abc import Collection

from sqlalchemy.orm import Session

from pultino.queries import fetch_schemas
from pultino.roster.scope import match_enrollments
from pultino.sync.queries import select_versioned_records
from pultino.warning_notices.models import WarningNotice
from pultino.warning_notices.schemas import WarningSchema


def list_warnings(session: Session, course_ids: Collection[str]) -> list[WarningSchema]:
    statement = (
        select_versioned_records(WarningNotice, WarningSchema.model_fields)
        .where(match_enrollments(WarningNotice, course_ids))
        .order_by(WarningNotice.date, WarningNotice.id)
    )
    return fetch_schemas(session, WarningSchema, statement)
