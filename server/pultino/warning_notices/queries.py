"""Warning notices as devices receive them."""

from collections.abc import Collection

from sqlalchemy.orm import Session

from pultino.queries import fetch_schemas
from pultino.roster.scope import match_enrollments
from pultino.sync.queries import select_versioned_records
from pultino.warning_notices.models import WarningNotice
from pultino.warning_notices.schemas import WarningSchema

SELECT_WARNINGS = (
    select_versioned_records(WarningNotice, WarningSchema.model_fields)
    .where(match_enrollments(WarningNotice))
    .order_by(WarningNotice.date, WarningNotice.id)
)


def list_warnings(session: Session, course_ids: Collection[str]) -> list[WarningSchema]:
    return fetch_schemas(session, WarningSchema, SELECT_WARNINGS, course_ids=course_ids)
